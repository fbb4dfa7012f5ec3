import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AREA_LABELS, METRIC_AREAS } from '../../coaching/areas';
import { joinQuantity } from '../../coaching/metricFormat';
import {
  getProgramSeries,
  MIN_STARTING_ROUND_COUNT,
} from '../../coaching/programTargets';
import { useSeriesFormat } from '../../hooks/progress/useSeriesFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Program } from '../../storage/coachingRecords';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SegmentRing } from '../SegmentRing';
import { GOAL_TITLES } from './goalText';

const RING_SIZE = 88;
/** A ring of this scale holds its text at 200%. */
const MAX_RING_SCALE = 1.6;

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
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const series = getProgramSeries(program);
  const formatValue = useSeriesFormat(series);
  const sessionCount = program.sessions.length;
  const isComplete = doneCount === sessionCount;
  const areaLabel = AREA_LABELS[METRIC_AREAS[program.metricName]];
  return (
    <Card style={!isLargeText && styles.row}>
      <View
        accessible
        role="img"
        aria-label={`${doneCount} of ${sessionCount} sessions done`}
      >
        <SegmentRing
          isAnimated
          size={RING_SIZE * Math.min(fontScale, MAX_RING_SCALE)}
          fraction={doneCount / sessionCount}
          color={isComplete ? colors.success : colors.accentLight}
        >
          <AppText variant="numeralLarge">{doneCount}</AppText>
          <AppText variant="caption" color="textMuted" style={styles.total}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  total: { marginTop: -spacing.xs },
  text: { flexShrink: 1, gap: 2 },
});
