import { normalizeSpread } from '../analysis/consistency';
import type { MetricName } from '../analysis/types';
import type { Round } from '../storage/schemas';
import { METRIC_AREAS } from './areas';
import { getBaselineRounds, getEarlierRounds } from './baseline';
import { getDrillsForArea, type Drill } from './drills';
import { computeFinding, type Finding } from './finding';
import { computeRoundDeltas, type SubjectDeltas } from './roundDeltas';
import { getTips } from './tips';

export interface RoundCoaching {
  finding: Finding;
  /** Every tip for the weakest metric. Consecutive rounds start with different ones. */
  tips: string[];
  drill: Drill;
  /** The index first. Null when there is no previous round. */
  deltas: SubjectDeltas[] | null;
  /** The number of Good rounds that this round is judged against. */
  baselineRoundCount: number;
}

/** A larger spread selects a more basic drill. */
function selectDrill(round: Round, metricName: MetricName): Drill {
  const drills = getDrillsForArea(METRIC_AREAS[metricName]);
  const spread = round.metrics[metricName]?.spread ?? Infinity;
  const steadiness = 1 - normalizeSpread(metricName, spread);
  const index = Math.floor(steadiness * drills.length);
  return drills[Math.min(index, drills.length - 1)];
}

/** Derives the advice for `round` from the rounds before it in `allRounds`, which is ordered oldest first. */
export function computeRoundCoaching(
  round: Round,
  allRounds: readonly Round[],
): RoundCoaching {
  const earlierRounds = getEarlierRounds(round, allRounds);
  const previousRound = earlierRounds.at(-1);
  const baselineRounds = getBaselineRounds(earlierRounds);
  const finding = computeFinding(round, baselineRounds);
  const tips = getTips(finding.metricName);
  const firstTipIndex = earlierRounds.length % tips.length;
  return {
    finding,
    tips: [...tips.slice(firstTipIndex), ...tips.slice(0, firstTipIndex)],
    drill: selectDrill(round, finding.metricName),
    deltas: previousRound
      ? computeRoundDeltas(round, previousRound, baselineRounds)
      : null,
    baselineRoundCount: baselineRounds.length,
  };
}
