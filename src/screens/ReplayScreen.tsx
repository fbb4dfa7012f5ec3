import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function ReplayScreen(): ReactElement {
  return <Screen title="Replay" />;
}
