import { computeMean, computeStandardDeviation } from '../analysis/statistics';
import type { Round } from '../storage/schemas';
import type { LocalDay } from './localDay';
import { computePooledIndex } from './pooling';
import { findRecurringFault, type RecurringFault } from './recurringFault';

const MIN_ROUNDS_PER_HALF = 2;

/** The floor on the standard deviation of a day's indexes, in index points. */
const MIN_INDEX_SD = 5;

export interface PracticeDay {
  localDay: LocalDay;
  /** Oldest first. */
  rounds: Round[];
}

export interface HalvesComparison {
  earlyIndex: number;
  lateIndex: number;
  /** `steady` when the day's own scatter explains the difference. */
  verdict: 'improved' | 'faded' | 'steady';
}

export interface DaySummary {
  pooledIndex: number | null;
  halves: HalvesComparison | null;
  fault: RecurringFault | null;
}

/** Groups `rounds`, which are ordered oldest first, into days, newest first. */
export function groupRoundsByDay(rounds: readonly Round[]): PracticeDay[] {
  const days = new Map<LocalDay, PracticeDay>();
  for (const round of rounds) {
    const { localDay } = round;
    const day = days.get(localDay) ?? { localDay, rounds: [] };
    day.rounds.push(round);
    days.set(localDay, day);
  }
  return [...days.values()].sort((first, second) =>
    first.localDay < second.localDay ? 1 : -1,
  );
}

/** Approximates the two-sided 5% critical value of Student's t. */
function computeCriticalT(degreesOfFreedom: number): number {
  return 1.96 + 2.3 / degreesOfFreedom + 4.4 / degreesOfFreedom ** 2;
}

/** A two-sample t-test of the first half against the last. An odd day leaves out its middle round. */
function compareHalves(rounds: readonly Round[]): HalvesComparison | null {
  const halfCount = Math.floor(rounds.length / 2);
  if (halfCount < MIN_ROUNDS_PER_HALF) {
    return null;
  }
  const indexes = rounds.map(round => round.consistencyIndex);
  const halves = [indexes.slice(0, halfCount), indexes.slice(-halfCount)];
  const [earlyMean, lateMean] = halves.map(computeMean);
  const variance = Math.max(
    computeMean(halves.map(half => computeStandardDeviation(half) ** 2)),
    MIN_INDEX_SD ** 2,
  );
  const t = (lateMean - earlyMean) / Math.sqrt((2 * variance) / halfCount);
  const direction = t > 0 ? 'improved' : 'faded';
  return {
    earlyIndex: Math.round(earlyMean),
    lateIndex: Math.round(lateMean),
    verdict:
      Math.abs(t) > computeCriticalT(2 * halfCount - 2) ? direction : 'steady',
  };
}

/** `rounds` holds one day, oldest first. */
export function summarizeDay(rounds: readonly Round[]): DaySummary {
  return {
    pooledIndex: computePooledIndex(rounds),
    halves: compareHalves(rounds),
    fault: findRecurringFault(rounds),
  };
}

const VERDICT_TEXT: Record<HalvesComparison['verdict'], string> = {
  improved: 'Steadier as you went',
  faded: 'Less steady as you went',
  steady: 'No clear change',
};

export function describeHalves(halves: HalvesComparison): string {
  return `${VERDICT_TEXT[halves.verdict]}: ${halves.earlyIndex} early, ${halves.lateIndex} late`;
}
