import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function CompareScreen(): ReactElement {
  return <Screen title="Compare" />;
}
