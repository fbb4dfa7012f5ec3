import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function CaptureScreen(): ReactElement {
  return <Screen title="Capture" />;
}
