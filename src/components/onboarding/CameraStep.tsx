import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Hand } from '../../analysis/types';
import { spacing } from '../../theme';
import { MicOff, ShieldCheck, WifiOff } from '../../theme/icons';
import { AppText } from '../AppText';
import { PlacementDiagram } from '../capture/PlacementDiagram';
import { Card } from '../Card';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

export function CameraStep({ hand }: { hand: Hand }): ReactElement {
  return (
    <>
      <AppText role="heading" variant="title">
        Let it see your throw
      </AppText>
      <AppText color="textMuted">
        Your phone films you from the side, at hip height, and follows your arm.
      </AppText>
      <Card style={styles.diagram}>
        <PlacementDiagram hand={hand} width={250} />
      </Card>
      <ListCard>
        <ListRow icon={ShieldCheck} title="Videos stay on this phone" />
        <ListRow icon={WifiOff} title="No account, works offline" />
        <ListRow icon={MicOff} title="No sound is recorded" />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  diagram: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
  },
});
