import { BULL_SEGMENT, NUMBERED_SEGMENTS } from './darts';
import type { Dart, DartOutcome, GameRules, Standing } from './types';

/** A player's score is the index of their next target. */
export const CLOCK_TARGETS = [...NUMBERED_SEGMENTS, BULL_SEGMENT];

/** Returns the segment to hit next. It stays the bull after the win. */
export function getClockTarget(hitCount: number): number {
  return CLOCK_TARGETS[Math.min(hitCount, CLOCK_TARGETS.length - 1)];
}

function scoreDart(dart: Dart, standing: Standing): DartOutcome {
  const isHit = dart.seg === getClockTarget(standing.score);
  const score = standing.score + (isHit ? 1 : 0);
  return {
    standing: { ...standing, score },
    markCount: 0,
    status: score === CLOCK_TARGETS.length ? 'win' : null,
  };
}

export const CLOCK_RULES: GameRules = { initialScore: 0, scoreDart };
