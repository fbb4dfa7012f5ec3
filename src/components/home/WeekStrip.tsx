import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay, type LocalDay } from '../../coaching/localDay';
import { formatCount } from '../../coaching/metricFormat';
import type { PracticeDay } from '../../coaching/practiceDays';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface WeekStripProps {
  days: PracticeDay[];
  today: LocalDay;
}

/** The number of rounds on each day from Monday to Sunday. */
export function WeekStrip({ days, today }: WeekStripProps): ReactElement {
  const summary = days
    .filter(({ day }) => day <= today)
    .map(
      ({ day, rounds }) =>
        `${formatDay(day, 'dddd')} ${formatCount(rounds.length, 'round')}`,
    );
  return (
    <Card accessible role="img" aria-label={`This week: ${summary.join(', ')}`}>
      <AppText variant="overline" color="textMuted">
        Rounds this week
      </AppText>
      <View style={styles.row}>
        {days.map(({ day, rounds }) => (
          <View key={day} style={styles.day}>
            <View
              style={[
                styles.count,
                rounds.length > 0 && styles.played,
                day === today && styles.today,
              ]}
            >
              <AppText variant="label" maxFontSizeMultiplier={1.2}>
                {rounds.length > 0 && rounds.length}
              </AppText>
            </View>
            <AppText
              variant="caption"
              color={day === today ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.4}
            >
              {formatDay(day, 'ddd')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
  count: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  played: { backgroundColor: colors.accent },
  today: { borderWidth: 2, borderColor: colors.accentLight },
});
