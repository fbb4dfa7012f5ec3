import { computeCentroid } from '../analysis/geometry';
import type { MetricName, RoundMeasurement } from '../analysis/types';
import type { Units } from '../storage/schemas';
import {
  formatLength,
  formatMetric,
  formatNumber,
  type Quantity,
} from './metricFormat';

/** The one-dimensional quantities in which a round's darts can differ. */
export const TRAIT_NAMES = [
  'releaseHeight',
  'releaseReach',
  'duration',
  'elbowLift',
  'elbowAngle',
  'headDrift',
] as const;
export type TraitName = (typeof TRAIT_NAMES)[number];

export const METRIC_TRAITS: Record<MetricName, TraitName[]> = {
  release: ['releaseHeight', 'releaseReach'],
  rhythm: ['duration'],
  elbowDrift: ['elbowLift'],
  elbowAngle: ['elbowAngle'],
  headDrift: ['headDrift'],
};

/**
 * Centimetres, except seconds for `duration` and degrees for `elbowAngle`.
 * Positive is upward or toward the board, and the release is relative to the
 * round's centroid. A trait that could not be measured is null.
 */
export type DartTraits = Record<TraitName, number | null>;

export function measureTraits(round: RoundMeasurement): DartTraits[] {
  const cmPerPixel = round.metersPerPixel * 100;
  const centroid = computeCentroid(
    round.darts.map(dart => ({ x: dart.releaseX, y: dart.releaseY })),
  );
  return round.darts.map(dart => ({
    releaseHeight: (centroid.y - dart.releaseY) * cmPerPixel,
    releaseReach: (dart.releaseX - centroid.x) * round.direction * cmPerPixel,
    duration: dart.rhythmMs / 1000,
    elbowLift:
      dart.elbowDriftPx === null ? null : -dart.elbowDriftPx * cmPerPixel,
    elbowAngle: dart.elbowAngleDeg,
    headDrift: dart.headDriftPx === null ? null : dart.headDriftPx * cmPerPixel,
  }));
}

/** Returns one value for each dart, or none unless every dart has one. */
export function getTraitValues(
  darts: readonly DartTraits[],
  traitName: TraitName,
): number[] {
  const values = darts.flatMap(traits => traits[traitName] ?? []);
  return values.length === darts.length ? values : [];
}

export function formatTrait(
  traitName: TraitName,
  value: number,
  units: Units,
): Quantity {
  switch (traitName) {
    case 'duration':
      return { amount: formatNumber(value, 2), unit: 's' };
    case 'elbowAngle':
      return formatMetric('elbowAngle', value, units);
    default:
      return formatLength(value, units);
  }
}
