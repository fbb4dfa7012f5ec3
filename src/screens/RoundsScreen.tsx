import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function RoundsScreen(): ReactElement {
  return <Screen variant="tab" title="Rounds" />;
}
