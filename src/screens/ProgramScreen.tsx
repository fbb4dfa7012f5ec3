import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function ProgramScreen(): ReactElement {
  return <Screen variant="tab" title="Program" />;
}
