import { getCheckoutDartCounts } from './checkout';
import { getDartPoints } from './darts';
import {
  DARTS_PER_VISIT,
  type Dart,
  type DartOutcome,
  type GameRules,
  type GameType,
  type Standing,
  type VisitStatus,
  type VisitTotal,
} from './types';

const MAX_VISIT_TOTAL = 180;

/** No three darts sum to these. */
const IMPOSSIBLE_TOTALS = [163, 166, 169, 172, 173, 175, 176, 178, 179];

/** D1 is the lowest finish. */
const MIN_FINISH_SCORE = 2;

export function isX01(type: GameType): boolean {
  return type === '501' || type === '301';
}

export function isValidVisitTotal(total: number): boolean {
  return (
    Number.isInteger(total) &&
    total >= 0 &&
    total <= MAX_VISIT_TOTAL &&
    !IMPOSSIBLE_TOTALS.includes(total)
  );
}

/** Returns whether a visit that starts on `remainingScore` can bust at all. */
export function canBust(remainingScore: number): boolean {
  return remainingScore - MAX_VISIT_TOTAL < MIN_FINISH_SCORE;
}

/** Returns whether `total` can be a checkout from `remainingScore`. */
export function isCheckoutTotal(
  total: number,
  remainingScore: number,
): boolean {
  return total === remainingScore && getCheckoutDartCounts(total).length > 0;
}

function scoreDart(dart: Dart, standing: Standing): DartOutcome {
  const score = standing.score - getDartPoints(dart);
  if (score === 0 && dart.mult === 2) {
    return { standing: { ...standing, score }, markCount: 0, status: 'win' };
  }
  if (score < MIN_FINISH_SCORE) {
    return { standing, markCount: 0, status: 'bust' };
  }
  return { standing: { ...standing, score }, markCount: 0, status: null };
}

export function createX01Rules(initialScore: number): GameRules {
  return { initialScore, scoreDart };
}

/** Returns how a typed visit ends. Throws when it could not have been thrown. */
export function resolveVisitTotal(
  { total, dartCount, isBust }: VisitTotal,
  remainingScore: number,
): VisitStatus {
  if (!isValidVisitTotal(total)) {
    throw new RangeError(`Three darts cannot score the total ${total}.`);
  }
  if (isBust && !canBust(remainingScore)) {
    throw new RangeError(`A visit cannot bust from ${remainingScore}.`);
  }
  const isWin = !isBust && isCheckoutTotal(total, remainingScore);
  const dartCounts = isWin ? getCheckoutDartCounts(total) : [DARTS_PER_VISIT];
  if (!dartCounts.includes(dartCount)) {
    throw new RangeError(
      `dartCount is ${dartCount}; expected ${dartCounts.join(' or ')} for the total ${total}.`,
    );
  }
  if (isWin) {
    return 'win';
  }
  return isBust || remainingScore - total < MIN_FINISH_SCORE
    ? 'bust'
    : 'complete';
}
