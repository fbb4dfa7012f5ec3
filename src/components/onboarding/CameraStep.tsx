import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MicOff, ShieldCheck, WifiOff } from '../../theme/icons';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { OpenSettingsButton } from '../capture/OpenSettingsButton';
import { PermissionDeniedMessage } from '../capture/PermissionDeniedMessage';
import { PlacementDiagram } from '../capture/PlacementDiagram';
import { Card } from '../Card';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { StepScreen, type StepProps } from './StepScreen';

export function CameraStep({ onboarding }: StepProps): ReactElement {
  if (onboarding.permission === 'denied') {
    return (
      <StepScreen
        onboarding={onboarding}
        layout="singleColumn"
        footer={
          <>
            <OpenSettingsButton />
            <Button
              label="Continue without the camera"
              variant="link"
              onPress={onboarding.finishOnboarding}
            />
          </>
        }
      >
        <PermissionDeniedMessage />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      onboarding={onboarding}
      layout="centered"
      aside={
        <ListCard>
          <ListRow icon={ShieldCheck} title="Videos stay on this phone" />
          <ListRow icon={WifiOff} title="No account, works offline" />
          <ListRow icon={MicOff} title="No sound is recorded" />
        </ListCard>
      }
      // App Review expects a neutral label on the button that leads to a system prompt.
      footer={<Button label="Continue" onPress={onboarding.allowCamera} />}
    >
      <AppText role="heading" variant="title">
        Film your throw
      </AppText>
      <AppText color="textMuted">
        Throwprint needs your camera. It films you from the side, at hip height,
        and follows your arm.
      </AppText>
      <Card style={styles.card}>
        <PlacementDiagram
          hand={onboarding.preferences.hand}
          style={styles.diagram}
        />
      </Card>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  diagram: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 280,
    minHeight: 140,
  },
});
