import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Dartboard } from './Dartboard';

export function EmptyScorer(): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.board}>
        <Dartboard target={20} />
      </View>
      <AppText role="heading" variant="headline" align="center">
        No games yet
      </AppText>
      <AppText color="textMuted" align="center">
        Score 501, 301, Cricket or Around the Clock, on your own or with up to
        three others.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  board: { flexGrow: 1, maxHeight: 300, marginBottom: spacing.sm },
});
