import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function NewGameScreen(): ReactElement {
  return <Screen title="NewGame" />;
}
