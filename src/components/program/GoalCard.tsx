import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AREA_LABELS, METRIC_AREAS } from '../../coaching/areas';
import { joinQuantity } from '../../coaching/metricFormat';
import {
  getProgramSeries,
  MIN_STARTING_ROUND_COUNT,
} from '../../coaching/programTargets';
import { useSeriesFormat } from '../../hooks/progress/useSeriesFormat';
import type { Program } from '../../storage/coachingRecords';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SegmentRing } from '../SegmentRing';
import { GOAL_TITLES } from './goalText';

interface GoalCardProps {
  program: Program;
  doneCount: number;
  startingLevel: number | null;
}

export function GoalCard({
  program,
  doneCount,
  startingLevel,
}: GoalCardProps): ReactElement {
  const series = getProgramSeries(program);
  const formatValue = useSeriesFormat(series);
  const sessionCount = program.sessions.length;
  const isComplete = doneCount === sessionCount;
  const areaLabel = AREA_LABELS[METRIC_AREAS[program.metricName]];
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`${doneCount} of ${sessionCount} sessions done`}
      >
        <SegmentRing
          isAnimated
          size={88}
          fraction={doneCount / sessionCount}
          color={isComplete ? colors.success : colors.accentLight}
        >
          <AppText variant="numeralLarge" maxFontSizeMultiplier={1.2}>
            {doneCount}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
            style={styles.total}
          >
            of {sessionCount}
          </AppText>
        </SegmentRing>
      </View>
      <View style={styles.text}>
        <AppText
          variant="overline"
          color={isComplete ? 'success' : 'textMuted'}
        >
          {isComplete ? 'Program complete' : `4 weeks · ${areaLabel}`}
        </AppText>
        <AppText variant="headline">{GOAL_TITLES[program.goal]}</AppText>
        <AppText variant="detail" color="textMuted">
          {startingLevel === null
            ? `Your first ${MIN_STARTING_ROUND_COUNT} rounds set the targets.`
            : `Starting level: ${joinQuantity(formatValue(startingLevel))}`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  total: { marginTop: -spacing.xs },
  text: { flex: 1, gap: 2 },
});
