import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function GameSummaryScreen(): ReactElement {
  return <Screen title="GameSummary" />;
}
