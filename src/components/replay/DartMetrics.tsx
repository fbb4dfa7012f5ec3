import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dart, MetricName } from '../../analysis/types';
import {
  formatMetric,
  formatNumber,
  joinQuantity,
  type Quantity,
} from '../../coaching/metricFormat';
import type { Units } from '../../storage/schemas';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DartBadge } from '../DartBadge';

interface DartMetricsProps {
  dart: Dart;
  metersPerPixel: number;
  units: Units;
}

function getMeasurements({
  dart,
  metersPerPixel,
  units,
}: DartMetricsProps): { label: string; quantity: Quantity | null }[] {
  const { rhythmMs, elbowAngleDeg, elbowDriftPx, headDriftPx } = dart;
  const format = (
    metricName: MetricName,
    value: number | null,
    scale: number,
  ): Quantity | null =>
    value === null
      ? null
      : formatMetric(metricName, Math.abs(value) * scale, units);
  const cmPerPixel = metersPerPixel * 100;
  return [
    {
      label: 'Time',
      quantity: { amount: formatNumber(rhythmMs / 1000, 2), unit: 's' },
    },
    { label: 'Angle', quantity: format('elbowAngle', elbowAngleDeg, 1) },
    {
      label:
        elbowDriftPx !== null && elbowDriftPx < 0 ? 'Elbow rise' : 'Elbow drop',
      quantity: format('elbowDrift', elbowDriftPx, cmPerPixel),
    },
    { label: 'Head', quantity: format('headDrift', headDriftPx, cmPerPixel) },
  ];
}

/** One dart's measurements at release. */
export function DartMetrics(props: DartMetricsProps): ReactElement {
  const measurements = getMeasurements(props);
  const summary = measurements
    .map(
      ({ label, quantity }) =>
        `${label} ${quantity ? joinQuantity(quantity) : 'not measured'}`,
    )
    .join(', ');
  return (
    <Card
      accessible
      role="group"
      aria-label={`Dart ${props.dart.index}: ${summary}`}
      style={stripStyles.strip}
    >
      <DartBadge dartNumber={props.dart.index} />
      <View style={styles.cells}>
        {measurements.map(({ label, quantity }, index) => (
          <View key={index} style={styles.cell}>
            <AppText variant="numeral">
              {quantity?.amount ?? '–'}
              {quantity?.unit === '°' ? (
                '°'
              ) : (
                <AppText variant="caption" color="textMuted">
                  {quantity && ` ${quantity.unit}`}
                </AppText>
              )}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** Exported so that the finding for all three darts takes the same space, and the picture stays still. */
export const stripStyles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});

const styles = StyleSheet.create({
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, minWidth: '23%' },
});
