import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function LegalScreen(): ReactElement {
  return <Screen title="Legal" />;
}
