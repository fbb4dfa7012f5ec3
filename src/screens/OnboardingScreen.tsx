import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function OnboardingScreen(): ReactElement {
  return <Screen title="Onboarding" />;
}
