import { computeStandardDeviation } from '../analysis/statistics';
import type { MetricName } from '../analysis/types';
import type { Round, Units } from '../storage/schemas';
import {
  formatTrait,
  getTraitValues,
  measureTraits,
  METRIC_TRAITS,
  type TraitName,
} from './dartTraits';
import { joinQuantity } from './metricFormat';
import { rankMetrics, type MetricScore } from './weakestPoint';

/** A spread below this fraction of its limit is too small to act on. */
const MIN_WEAK_RELATIVE_SPREAD = 0.25;

/** A spread with a lower z-score is no worse than the player's usual one. */
const MIN_WEAK_Z_SCORE = 0.5;

/** An outlier is at least this many times as far from the middle dart as the remaining dart is. */
const MIN_OUTLIER_GAP_RATIO = 1.5;

interface DartDifference {
  traitName: TraitName;
  dartNumber: number;
  /** The dart at the other extreme, or null when the reference is the mean of the other two. */
  referenceDartNumber: number | null;
  value: number;
  /** `value` minus the reference, in the trait's unit. */
  difference: number;
}

/** `metricName` is the weakest metric, whether or not it is a real weak point. */
export type Finding =
  | ({ kind: 'weakPoint'; metricName: MetricName } & DartDifference)
  | { kind: 'matched' | 'usual'; metricName: MetricName };

/** Compares the dart that is furthest from the others in the metric's most variable trait. */
function findDartDifference(
  round: Round,
  metricName: MetricName,
): DartDifference {
  const darts = measureTraits(round);
  const computeSpread = (name: TraitName): number =>
    computeStandardDeviation(getTraitValues(darts, name));
  const [traitName] = [...METRIC_TRAITS[metricName]].sort(
    (first, second) => computeSpread(second) - computeSpread(first),
  );
  const [lowest, middle, highest] = getTraitValues(darts, traitName)
    .map((value, index) => ({ value, dartNumber: index + 1 }))
    .sort((first, second) => first.value - second.value);
  const lowerGap = middle.value - lowest.value;
  const upperGap = highest.value - middle.value;
  const [subject, opposite] =
    lowerGap >= upperGap ? [lowest, highest] : [highest, lowest];
  const isOutlier =
    Math.max(lowerGap, upperGap) >=
    MIN_OUTLIER_GAP_RATIO * Math.min(lowerGap, upperGap);
  const reference = isOutlier
    ? (middle.value + opposite.value) / 2
    : opposite.value;
  return {
    ...subject,
    traitName,
    referenceDartNumber: isOutlier ? null : opposite.dartNumber,
    difference: subject.value - reference,
  };
}

function isWorseThanUsual({ relativeSpread, zScore }: MetricScore): boolean {
  return (
    relativeSpread >= MIN_WEAK_RELATIVE_SPREAD &&
    zScore !== null &&
    zScore >= MIN_WEAK_Z_SCORE
  );
}

export function computeFinding(
  round: Round,
  baselineRounds: readonly Round[],
): Finding {
  const scores = rankMetrics(round, baselineRounds);
  const { metricName, zScore } = scores[0];
  if (scores.every(score => score.relativeSpread < MIN_WEAK_RELATIVE_SPREAD)) {
    return { kind: 'matched', metricName };
  }
  if (zScore !== null && !scores.some(isWorseThanUsual)) {
    return { kind: 'usual', metricName };
  }
  return {
    kind: 'weakPoint',
    metricName,
    ...findDartDifference(round, metricName),
  };
}

function describeDifference(
  { traitName, dartNumber, value, difference }: DartDifference,
  units: Units,
): string {
  const size = joinQuantity(
    formatTrait(traitName, Math.abs(difference), units),
  );
  const isGreater = difference > 0;
  const referenceValue = value - difference;
  const dart = `Dart\u00A0${dartNumber}`;
  const onDart = `on dart\u00A0${dartNumber}`;
  switch (traitName) {
    case 'releaseHeight':
      return `${dart} was released ${size} ${isGreater ? 'higher' : 'lower'}`;
    case 'releaseReach':
      return `${dart} was released ${size} further ${isGreater ? 'forward' : 'back'}`;
    case 'duration':
      return `${dart} was ${size} ${isGreater ? 'slower' : 'quicker'}`;
    case 'elbowLift':
      // When the darts move in opposite directions, the larger movement names the direction.
      return value + referenceValue > 0
        ? `Your elbow rose ${size} ${isGreater ? 'more' : 'less'} ${onDart}`
        : `Your elbow dropped ${size} ${isGreater ? 'less' : 'more'} ${onDart}`;
    case 'elbowAngle':
      return `Your arm was ${size} ${isGreater ? 'straighter' : 'more bent'} ${onDart}`;
    case 'headDrift':
      return `Your head moved ${size} ${isGreater ? 'more' : 'less'} ${onDart}`;
  }
}

export function describeFinding(finding: Finding, units: Units): string {
  switch (finding.kind) {
    case 'matched':
      return 'All three darts matched closely';
    case 'usual':
      return 'Nothing stood out from your usual throw';
    case 'weakPoint': {
      const sentence = describeDifference(finding, units);
      return finding.referenceDartNumber === null
        ? sentence
        : `${sentence} than dart\u00A0${finding.referenceDartNumber}`;
    }
  }
}
