import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function ReviewScreen(): ReactElement {
  return <Screen title="Review" />;
}
