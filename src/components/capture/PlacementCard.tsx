import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppSelector } from '../../hooks/useStore';
import { selectPreferences } from '../../store/profileSlice';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { PlacementDiagram } from './PlacementDiagram';

/** Where to put the phone, in a picture and in words. */
export function PlacementCard(): ReactElement {
  const hand = useAppSelector(state => selectPreferences(state).hand);
  const isInline = !useIsLargeText();
  return (
    <Card style={[styles.card, isInline && styles.inlineCard]}>
      <PlacementDiagram
        hand={hand}
        style={isInline ? styles.inlineDiagram : styles.stackedDiagram}
      />
      <View style={isInline && styles.inlineText}>
        <AppText variant="bodyStrong">Side-on, hip height</AppText>
        <AppText variant="detail" color="textMuted">
          2–3 m to your {hand === 'R' ? 'right' : 'left'}. Same target and
          stance for all three.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  inlineDiagram: { width: '40%', minHeight: 84, alignSelf: 'stretch' },
  stackedDiagram: { height: 128 },
  inlineText: { flex: 1, gap: 2 },
});
