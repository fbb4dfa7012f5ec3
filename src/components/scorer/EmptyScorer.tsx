import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Dartboard } from './Dartboard';

export function EmptyScorer(): ReactElement {
  const isLandscape = useIsPhoneLandscape();
  const align = isLandscape ? 'left' : 'center';
  return (
    <View style={[styles.container, isLandscape && styles.row]}>
      <View
        aria-hidden
        style={isLandscape ? styles.sideBoard : styles.topBoard}
      >
        <Dartboard target={20} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="headline" align={align}>
          No games yet
        </AppText>
        <AppText color="textMuted" align={align}>
          Score 501, 301, Cricket or Around the Clock, alone or with friends.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  row: { flexDirection: 'row' },
  topBoard: { flexGrow: 1, maxHeight: 300 },
  sideBoard: { width: 180 },
  text: { alignSelf: 'center', maxWidth: 320, gap: spacing.sm },
});
