import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ONBOARDING_STEPS, type Onboarding } from '../../hooks/useOnboarding';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Screen, type ScreenProps } from '../Screen';

export interface StepProps {
  onboarding: Onboarding;
}

/** The frame of an onboarding step. Without a `footer`, its button leads to the next step. */
export function StepScreen({
  onboarding: { stepIndex, setStepIndex },
  ...screenProps
}: StepProps & ScreenProps): ReactElement {
  return (
    <Screen
      variant={stepIndex === 0 ? 'plain' : 'stack'}
      onBack={() => setStepIndex(stepIndex - 1)}
      actions={
        <AppText variant="label" color="textMuted" style={styles.stepCount}>
          {stepIndex + 1} of {ONBOARDING_STEPS.length}
        </AppText>
      }
      footer={
        <Button label="Continue" onPress={() => setStepIndex(stepIndex + 1)} />
      }
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  stepCount: { marginRight: spacing.md },
});
