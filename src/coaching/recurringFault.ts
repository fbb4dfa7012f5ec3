import { DARTS_PER_ROUND } from '../analysis/thresholds';
import type { Round } from '../storage/schemas';
import {
  getTraitValues,
  measureTraits,
  TRAIT_NAMES,
  type TraitName,
} from './dartTraits';

const EXTREMES = ['min', 'max'] as const;
type Extreme = (typeof EXTREMES)[number];

/** A 5% chance of a false fault in a day, shared among every trait, extreme and dart. */
const MAX_P_VALUE =
  0.05 / (TRAIT_NAMES.length * EXTREMES.length * DARTS_PER_ROUND);

export interface RecurringFault {
  traitName: TraitName;
  extreme: Extreme;
  dartNumber: number;
  /** The number of rounds in which this dart alone held the extreme. */
  matchCount: number;
  /** The number of rounds that measured the trait. */
  roundCount: number;
}

/** The binomial probability of at least `matchCount` matches when every dart is equally likely. */
function computePValue({ matchCount, roundCount }: RecurringFault): number {
  const probability = 1 / DARTS_PER_ROUND;
  // Logarithms keep the terms from underflowing on a long day.
  let logTerm = roundCount * Math.log(probability);
  let pValue = 0;
  for (let count = roundCount; count >= matchCount; count--) {
    pValue += Math.exp(logTerm);
    logTerm += Math.log(
      (count / (roundCount - count + 1)) * ((1 - probability) / probability),
    );
  }
  return pValue;
}

/** Returns null for a tie. */
function findExtremeDartNumber(
  values: number[],
  extreme: Extreme,
): number | null {
  const extremeValue = Math[extreme](...values);
  const index = values.indexOf(extremeValue);
  return index === values.lastIndexOf(extremeValue) ? index + 1 : null;
}

function listCandidates(rounds: readonly Round[]): RecurringFault[] {
  const dartsByRound = rounds.map(measureTraits);
  return TRAIT_NAMES.flatMap(traitName => {
    const valuesByRound = dartsByRound
      .map(darts => getTraitValues(darts, traitName))
      .filter(values => values.length > 0);
    return EXTREMES.flatMap(extreme => {
      const dartNumbers = valuesByRound.map(values =>
        findExtremeDartNumber(values, extreme),
      );
      return Array.from({ length: DARTS_PER_ROUND }, (_, index) => ({
        traitName,
        extreme,
        dartNumber: index + 1,
        matchCount: dartNumbers.filter(number => number === index + 1).length,
        roundCount: dartNumbers.length,
      }));
    });
  });
}

/** Returns the pattern that chance explains least, or null when chance explains them all. */
export function findRecurringFault(
  rounds: readonly Round[],
): RecurringFault | null {
  const [strongest] = listCandidates(rounds)
    .map(fault => ({ fault, pValue: computePValue(fault) }))
    .sort((first, second) => first.pValue - second.pValue);
  return strongest.pValue <= MAX_P_VALUE ? strongest.fault : null;
}

const PREDICATES: Record<TraitName, Record<Extreme, string>> = {
  releaseHeight: { min: 'was released lowest', max: 'was released highest' },
  releaseReach: {
    min: 'was released furthest back',
    max: 'was released furthest forward',
  },
  duration: { min: 'was quickest', max: 'was slowest' },
  elbowLift: {
    min: 'had the most elbow drop',
    max: 'had the least elbow drop',
  },
  elbowAngle: { min: 'had the most bent arm', max: 'had the straightest arm' },
  headDrift: {
    min: 'had the stillest head',
    max: 'had the most head movement',
  },
};

export function describeRecurringFault(fault: RecurringFault): string {
  const predicate = PREDICATES[fault.traitName][fault.extreme];
  return `Dart ${fault.dartNumber} ${predicate} in ${fault.matchCount} of ${fault.roundCount} rounds`;
}
