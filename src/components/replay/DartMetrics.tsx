import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  formatTrait,
  measureTraits,
  type DartTraits,
  type TraitName,
} from '../../coaching/dartTraits';
import { joinQuantity } from '../../coaching/metricFormat';
import type { Round, Units } from '../../storage/schemas';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { DartValueGrid } from '../round/DartValueGrid';

interface DartMetricsProps {
  round: Round;
  dartIndex: number;
  units: Units;
}

function getColumns({ elbowLift }: DartTraits): [TraitName, string][] {
  return [
    ['duration', 'Time'],
    ['elbowAngle', 'Angle'],
    ['headDrift', 'Head'],
    [
      'elbowLift',
      elbowLift !== null && elbowLift > 0 ? 'Elbow rise' : 'Elbow drop',
    ],
  ];
}

/** One dart's measurements at release. */
export function DartMetrics({
  round,
  dartIndex,
  units,
}: DartMetricsProps): ReactElement {
  const isLargeText = useIsLargeText();
  const traits = measureTraits(round)[dartIndex];
  const measurements = getColumns(traits).map(([traitName, label]) => {
    const value = traits[traitName];
    return {
      label,
      quantity:
        value === null ? null : formatTrait(traitName, Math.abs(value), units),
    };
  });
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
      aria-label={`Dart ${dartIndex + 1}: ${summary}`}
      style={stripStyles.strip}
    >
      <DartValueGrid
        dartNumber={dartIndex + 1}
        values={measurements}
        columnCount={isLargeText ? 2 : measurements.length}
      />
    </Card>
  );
}

/** Exported so that the finding for all three darts takes the same space, and the picture stays still. */
export const stripStyles = StyleSheet.create({
  strip: {
    justifyContent: 'center',
    minHeight: 64,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
