import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function GameScreen(): ReactElement {
  return <Screen title="Game" />;
}
