import { BULL_SEGMENT } from './darts';
import type { Dart, DartOutcome, GameRules, Standing } from './types';

/** In the order of the marks grid. */
export const CRICKET_SEGMENTS = [20, 19, 18, 17, 16, 15, BULL_SEGMENT];

const MARKS_TO_CLOSE = 3;

export function getMarkCount(standing: Standing, seg: number): number {
  return standing.marks[seg] ?? 0;
}

export function isClosedByAll(standings: Standing[], seg: number): boolean {
  return standings.every(
    standing => getMarkCount(standing, seg) === MARKS_TO_CLOSE,
  );
}

export function countClosedSegments(standing: Standing): number {
  return CRICKET_SEGMENTS.filter(seg => isClosedByAll([standing], seg)).length;
}

function hasWon(standing: Standing, opponents: Standing[]): boolean {
  return (
    countClosedSegments(standing) === CRICKET_SEGMENTS.length &&
    opponents.every(opponent => standing.score >= opponent.score)
  );
}

function scoreDart(
  { seg, mult }: Dart,
  standing: Standing,
  opponents: Standing[],
): DartOutcome {
  if (!CRICKET_SEGMENTS.includes(seg)) {
    return { standing, markCount: 0, status: null };
  }
  const previousCount = getMarkCount(standing, seg);
  const closingCount = Math.min(mult, MARKS_TO_CLOSE - previousCount);
  const scoringCount = isClosedByAll(opponents, seg) ? 0 : mult - closingCount;
  const nextStanding = {
    score: standing.score + scoringCount * seg,
    marks: { ...standing.marks, [seg]: previousCount + closingCount },
  };
  return {
    standing: nextStanding,
    markCount: closingCount + scoringCount,
    status: hasWon(nextStanding, opponents) ? 'win' : null,
  };
}

export const CRICKET_RULES: GameRules = { initialScore: 0, scoreDart };
