import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function ExportScreen(): ReactElement {
  return <Screen title="Export" />;
}
