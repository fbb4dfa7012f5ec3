import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function HomeScreen(): ReactElement {
  return <Screen variant="tab" title="Home" />;
}
