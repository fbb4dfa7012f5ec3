import { DARTS_PER_ROUND } from '../analysis/thresholds';

/** A longer gap between two throws is taken as a walk to the board. */
const MAX_THROW_GAP_MS = 10_000;

export interface DartCount {
  /** Darts of the current visit, from 0 to 3. */
  dartCount: number;
  completeRoundCount: number;
}

/** Counts live throws by visit, so that one missed dart does not shift every later round. */
export function countDartsByVisit(releaseTimesMs: number[]): DartCount {
  let dartCount = 0;
  let completeRoundCount = 0;
  releaseTimesMs.forEach((timeMs, index) => {
    const isAfterWalk =
      index > 0 && timeMs - releaseTimesMs[index - 1] > MAX_THROW_GAP_MS;
    dartCount =
      isAfterWalk || dartCount === DARTS_PER_ROUND ? 1 : dartCount + 1;
    if (dartCount === DARTS_PER_ROUND) {
      completeRoundCount += 1;
    }
  });
  return { dartCount, completeRoundCount };
}
