import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeHalves, summarizeDay } from '../../coaching/daySummary';
import { addDays, formatDay, type LocalDay } from '../../coaching/localDay';
import { formatCount } from '../../coaching/metricFormat';
import type { PracticeDay } from '../../coaching/practiceDays';
import { describeRecurringFault } from '../../coaching/recurringFault';
import { colors, spacing, type ColorName } from '../../theme';
import {
  MoveRight,
  Repeat,
  TrendingDown,
  TrendingUp,
  type LucideIcon,
} from '../../theme/icons';
import { AppText } from '../AppText';

const VERDICT_STYLES = {
  improved: { icon: TrendingUp, color: 'success' },
  faded: { icon: TrendingDown, color: 'warning' },
  steady: { icon: MoveRight, color: 'textMuted' },
} as const;

function formatDayTitle(day: LocalDay, today: LocalDay): string {
  if (day === today) {
    return 'Today';
  }
  if (day === addDays(today, -1)) {
    return 'Yesterday';
  }
  const isThisYear = formatDay(day, 'YYYY') === formatDay(today, 'YYYY');
  return formatDay(day, isThisYear ? 'dddd D MMMM' : 'ddd D MMM YYYY');
}

function Insight({
  icon: Icon,
  color,
  text,
}: {
  icon: LucideIcon;
  color: ColorName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Icon size={16} color={colors[color]} />
      <AppText variant="detail" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

interface DayHeaderProps {
  practiceDay: PracticeDay;
  today: LocalDay;
}

/** The summary of a practice day. It is computed here, so only drawn days cost time. */
export function DayHeader({
  practiceDay: { day, rounds },
  today,
}: DayHeaderProps): ReactElement {
  const { pooledIndex, halves, fault } = useMemo(
    () => summarizeDay(rounds),
    [rounds],
  );
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {formatDayTitle(day, today)}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {formatCount(rounds.length, 'round')}
          </AppText>
        </View>
        <View
          accessible
          role="group"
          aria-label={`Consistency for the day, ${pooledIndex}`}
          style={styles.row}
        >
          <AppText variant="overline" color="textMuted">
            Average
          </AppText>
          <AppText variant="numeralLarge">{pooledIndex}</AppText>
        </View>
      </View>
      {halves && (
        <Insight
          {...VERDICT_STYLES[halves.verdict]}
          text={describeHalves(halves)}
        />
      )}
      {fault && (
        <Insight
          icon={Repeat}
          color="warning"
          text={describeRecurringFault(fault)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
