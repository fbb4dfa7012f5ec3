import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function RoundDetailScreen(): ReactElement {
  return <Screen title="RoundDetail" />;
}
