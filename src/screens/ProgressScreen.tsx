import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function ProgressScreen(): ReactElement {
  return <Screen variant="tab" title="Progress" />;
}
