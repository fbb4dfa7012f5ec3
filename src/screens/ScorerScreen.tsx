import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function ScorerScreen(): ReactElement {
  return <Screen variant="tab" title="Scorer" />;
}
