import { createHistory } from '../../../dev/scenarios/createHistory';
import type { Round } from '../../storage/schemas';

/** Creates `roundCount` rounds, oldest first, with the ids `round-1` and up. The last is today. */
export function createRounds(roundCount: number, dayCount = 0): Round[] {
  return createHistory({ roundCount, dayCount, nowMs: Date.now() });
}

export function createRound(overrides: Partial<Round> = {}): Round {
  return { ...createRounds(1)[0], ...overrides };
}
