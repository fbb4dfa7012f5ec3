import { computeMean } from '../analysis/statistics';
import type { Round } from '../storage/schemas';
import { computePooledIndex } from './pooling';
import { findRecurringFault, type RecurringFault } from './recurringFault';
import { findSlopeSign } from './slopeTest';

const MIN_ROUNDS_PER_HALF = 2;

/** A smaller change in the index is too small to mention, however regular the day was. */
const MIN_INDEX_CHANGE = 5;

interface HalvesComparison {
  earlyIndex: number;
  lateIndex: number;
  /** `steady` when the day's own scatter explains the difference. */
  verdict: 'improved' | 'faded' | 'steady';
}

interface DaySummary {
  pooledIndex: number | null;
  halves: HalvesComparison | null;
  fault: RecurringFault | null;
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
  // With x as the half's index, the slope test is the two-sample test.
  const sign = findSlopeSign(
    halves.flatMap((half, x) => half.map(y => ({ x, y }))),
  );
  const isChanged =
    sign !== 0 && Math.abs(lateMean - earlyMean) >= MIN_INDEX_CHANGE;
  const direction = sign > 0 ? 'improved' : 'faded';
  return {
    earlyIndex: Math.round(earlyMean),
    lateIndex: Math.round(lateMean),
    verdict: isChanged ? direction : 'steady',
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
