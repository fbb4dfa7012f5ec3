import type { ReactElement } from 'react';
import { CameraStep } from '../components/onboarding/CameraStep';
import { FocusStep } from '../components/onboarding/FocusStep';
import { WelcomeStep } from '../components/onboarding/WelcomeStep';
import { ONBOARDING_STEPS, useOnboarding } from '../hooks/useOnboarding';

export function OnboardingScreen(): ReactElement {
  const onboarding = useOnboarding();
  switch (ONBOARDING_STEPS[onboarding.stepIndex]) {
    case 'welcome':
      return <WelcomeStep onboarding={onboarding} />;
    case 'focus':
      return <FocusStep onboarding={onboarding} />;
    case 'camera':
      return <CameraStep onboarding={onboarding} />;
  }
}
