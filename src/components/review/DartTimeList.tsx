import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dart } from '../../analysis/types';
import { formatClock } from '../../capture/formatClock';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DartBadge } from '../DartBadge';

/** When each dart was found in the video. */
export function DartTimeList({ darts }: { darts: Dart[] }): ReactElement {
  return (
    <Card>
      <AppText variant="overline" color="textMuted">
        Released at
      </AppText>
      <View style={styles.darts}>
        {darts.map(({ index, releaseMs }) => (
          <View key={index} accessible style={styles.dart}>
            <DartBadge dartNumber={index} />
            <AppText variant="numeral">
              {formatClock(releaseMs, 'tenths')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  darts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  dart: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
