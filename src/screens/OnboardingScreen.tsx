import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { OpenSettingsButton } from '../components/capture/OpenSettingsButton';
import { PermissionDeniedMessage } from '../components/capture/PermissionDeniedMessage';
import { CameraStep } from '../components/onboarding/CameraStep';
import { FocusStep } from '../components/onboarding/FocusStep';
import { WelcomeStep } from '../components/onboarding/WelcomeStep';
import { Screen } from '../components/Screen';
import { ONBOARDING_STEPS, useOnboarding } from '../hooks/useOnboarding';
import { spacing } from '../theme';

export function OnboardingScreen(): ReactElement {
  const onboarding = useOnboarding();
  const { stepIndex, setStepIndex, preferences, changePreferences } =
    onboarding;
  const step = ONBOARDING_STEPS[stepIndex];
  const isDenied = onboarding.permission === 'denied';

  const renderFooter = (): ReactElement => {
    if (step !== 'camera') {
      return (
        <Button label="Continue" onPress={() => setStepIndex(stepIndex + 1)} />
      );
    }
    if (!isDenied) {
      // App Review expects a neutral label on the button that leads to a system prompt.
      return <Button label="Continue" onPress={onboarding.allowCamera} />;
    }
    return (
      <>
        <OpenSettingsButton />
        <Button
          label="Continue without the camera"
          variant="link"
          onPress={onboarding.finishOnboarding}
        />
      </>
    );
  };

  return (
    <Screen
      key={step}
      variant={stepIndex === 0 ? 'plain' : 'stack'}
      onBack={() => setStepIndex(stepIndex - 1)}
      actions={
        <AppText variant="label" color="textMuted" style={styles.stepCount}>
          {stepIndex + 1} of {ONBOARDING_STEPS.length}
        </AppText>
      }
      footer={renderFooter()}
    >
      {step === 'welcome' && (
        <WelcomeStep
          hand={preferences.hand}
          onChange={hand => changePreferences({ hand })}
        />
      )}
      {step === 'focus' && (
        <FocusStep
          focus={preferences.focus}
          onChange={focus => changePreferences({ focus })}
        />
      )}
      {step === 'camera' &&
        (isDenied ? (
          <PermissionDeniedMessage />
        ) : (
          <CameraStep hand={preferences.hand} />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepCount: { marginRight: spacing.md },
});
