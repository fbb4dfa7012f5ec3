import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function LicensesScreen(): ReactElement {
  return <Screen title="Licenses" />;
}
