import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnalysisResult } from '../../analysis/types';
import { formatCount } from '../../coaching/metricFormat';
import { QUALITY_LABELS } from '../../coaching/qualityText';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { colors, spacing } from '../../theme';
import { Check, TriangleAlert, X } from '../../theme/icons';
import { AppText } from '../AppText';
import { IndexRing } from '../IndexRing';
import { SegmentRing } from '../SegmentRing';

const QUALITY_STYLES = {
  good: { icon: Check, color: 'success' },
  usable: { icon: TriangleAlert, color: 'warning' },
  failed: { icon: X, color: 'error' },
} as const;

function describeResult({ quality, rounds, throws }: AnalysisResult): string {
  if (quality === 'failed') {
    const found =
      throws.length === 0
        ? 'No throw was found'
        : `${formatCount(throws.length, 'throw')} found`;
    return `${found}.\nA round needs three clear darts.`;
  }
  const subject =
    rounds.length === 1
      ? 'All three darts'
      : formatCount(rounds.length, 'round');
  return quality === 'good'
    ? `${subject} measured clearly.`
    : `${subject} measured, but less precisely. Usable rounds stay out of your baseline.`;
}

/** Good, Usable or Failed, under the index when the recording holds one round. */
export function QualityVerdict({
  result,
}: {
  result: AnalysisResult;
}): ReactElement {
  const { icon: Icon, color } = QUALITY_STYLES[result.quality];
  const onlyRound = result.rounds.length === 1 ? result.rounds[0] : null;
  const isLandscape = useIsPhoneLandscape();
  return (
    <View style={styles.verdict}>
      {onlyRound ? (
        <View style={styles.gauge}>
          <AppText aria-hidden variant="overline" color="textMuted">
            Consistency
          </AppText>
          <IndexRing
            consistencyIndex={onlyRound.consistencyIndex}
            level={onlyRound.level}
            size={result.quality === 'good' && !isLandscape ? 164 : 132}
            isAnimated
          />
        </View>
      ) : (
        <SegmentRing
          size={108}
          fraction={result.quality === 'failed' ? 0 : 1}
          color={colors[color]}
          isAnimated
        >
          <Icon size={44} color={colors[color]} />
        </SegmentRing>
      )}
      <View style={styles.text}>
        <AppText variant="overline" color="textMuted" align="center">
          Recording quality
        </AppText>
        <View style={styles.titleRow}>
          {onlyRound && (
            <Icon size={28} strokeWidth={2.5} color={colors[color]} />
          )}
          <AppText role="heading" variant="title" color={color}>
            {QUALITY_LABELS[result.quality]}
          </AppText>
        </View>
        <AppText color="textMuted" align="center">
          {describeResult(result)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  gauge: { alignItems: 'center', gap: spacing.sm },
  text: { alignItems: 'center', gap: spacing.xs, maxWidth: 320 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
