import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function DrillScreen(): ReactElement {
  return <Screen title="Drill" />;
}
