import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { normalizeSpread } from '../../analysis/consistency';
import type { MetricName } from '../../analysis/types';
import {
  formatMetric,
  joinQuantity,
  METRIC_LABELS,
} from '../../coaching/metricFormat';
import {
  describeMetricValue,
  METRIC_EXPLANATIONS,
} from '../../coaching/metricText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Round, Units } from '../../storage/schemas';
import { colors, radii, spacing } from '../../theme';
import { ChevronDown, ChevronUp } from '../../theme/icons';
import { AppText } from '../AppText';
import { QuantityText } from '../QuantityText';
import { Touchable } from '../Touchable';

const BAR_WIDTH = 72;
const BAR_HEIGHT = 5;

interface MetricRowProps {
  round: Round;
  metricName: MetricName;
  isWeakPoint: boolean;
  units: Units;
}

function SteadinessBar({
  fraction,
  color,
}: {
  fraction: number;
  color: string;
}): ReactElement {
  const width = Math.max(BAR_HEIGHT, fraction * BAR_WIDTH);
  return (
    <View style={[styles.bar, styles.track]}>
      <View style={[styles.bar, { width, backgroundColor: color }]} />
    </View>
  );
}

/** One metric, which explains itself when pressed. */
export function MetricRow({
  round,
  metricName,
  isWeakPoint,
  units,
}: MetricRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLargeText = useIsLargeText();
  const metric = round.metrics[metricName];
  const spread = metric && formatMetric(metricName, metric.spread, units);
  const valueText = describeMetricValue(round, metricName, units);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const label = [
    METRIC_LABELS[metricName],
    spread && `varied by ${joinQuantity(spread)}`,
    valueText,
    isWeakPoint && 'weakest point',
  ];
  return (
    <View>
      <Touchable
        label={label.filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={[styles.content, !isLargeText && styles.inlineContent]}>
          <View style={!isLargeText && styles.text}>
            <AppText variant="bodyStrong">{METRIC_LABELS[metricName]}</AppText>
            <AppText variant="detail" color="textMuted">
              {isWeakPoint && (
                <AppText variant="label" color="warning">
                  Weakest ·{' '}
                </AppText>
              )}
              {valueText}
            </AppText>
          </View>
          {metric && spread && (
            <View style={isLargeText ? styles.wideScore : styles.score}>
              <QuantityText
                quantity={{ ...spread, amount: `±${spread.amount}` }}
                variant="numeral"
              />
              <SteadinessBar
                fraction={1 - normalizeSpread(metricName, metric.spread)}
                color={isWeakPoint ? colors.warning : colors.accentLight}
              />
            </View>
          )}
        </View>
        <Chevron size={18} color={colors.textMuted} />
      </Touchable>
      {isExpanded && (
        <View style={styles.explanation}>
          <AppText variant="detail">{METRIC_EXPLANATIONS[metricName]}</AppText>
          <AppText variant="detail" color="textMuted">
            {metric
              ? 'A smaller figure and a fuller bar are steadier.'
              : 'The camera did not see this clearly on all three darts, so the index leaves it out.'}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  content: { flex: 1 },
  inlineContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  wideScore: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  score: { alignItems: 'flex-end', gap: 2 },
  bar: { height: BAR_HEIGHT, borderRadius: radii.pill },
  track: { width: BAR_WIDTH, backgroundColor: colors.border },
  explanation: {
    gap: spacing.xs,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
