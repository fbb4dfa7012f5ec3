import { getGroundTruth } from '../../dev/synthetic/groundTruth';
import type { Scene } from '../../dev/synthetic/scene';
import { computeConsistencyIndex } from '../../src/analysis/consistency';
import { computeRoundMetrics } from '../../src/analysis/metrics';
import { computeMean } from '../../src/analysis/statistics';
import {
  areReleasesEqual,
  checkAtLeast,
  checkAtMost,
  getReleaseTimes,
} from './checks';
import {
  formatResult,
  formatRound,
  formatScene,
  type RoundScore,
} from './details';
import { computeRankCorrelation } from './rankCorrelation';
import type { Check, EvaluationContext, JobResult } from './types';

export const MAX_RELEASE_ERROR_CM = 0.5;
export const MAX_INDEX_ERROR = 5;
const MIN_RANK_CORRELATION = 0.95;

/** One rendered visit, as measured and as it truly was. */
export interface Comparison {
  result: JobResult;
  truth: RoundScore;
  /** Undefined unless the analysis found a round with the true three throws. */
  measured: RoundScore | undefined;
  detail: string;
}

export function scoreTrueRound(scene: Scene): RoundScore {
  const { visits, metersPerPixel } = getGroundTruth(scene);
  const metrics = computeRoundMetrics(visits[0], metersPerPixel);
  return {
    darts: visits[0],
    metrics,
    consistencyIndex: computeConsistencyIndex(metrics),
  };
}

export async function compareScene(
  context: EvaluationContext,
  name: string,
  scene: Scene,
): Promise<Comparison> {
  const result = await context.runJob({ scene });
  const truth = scoreTrueRound(scene);
  return {
    result,
    truth,
    measured: result.rounds.find(round =>
      areReleasesEqual(
        getReleaseTimes(round.darts),
        getReleaseTimes(truth.darts),
      ),
    ),
    detail: [
      formatResult(`${name} (${formatScene(scene)})`, result),
      formatRound('true', truth),
    ].join('\n'),
  };
}

export function getReleaseSpreadCm(round: RoundScore | undefined): number {
  return round?.metrics.release?.spread ?? NaN;
}

export function getIndex(round: RoundScore | undefined): number {
  return round?.consistencyIndex ?? NaN;
}

export function computeReleaseErrorCm({ measured, truth }: Comparison): number {
  return Math.abs(getReleaseSpreadCm(measured) - getReleaseSpreadCm(truth));
}

export function computeIndexError({ measured, truth }: Comparison): number {
  return Math.abs(getIndex(measured) - getIndex(truth));
}

/** Checks the measured rounds among `comparisons` against the true joints. */
export function checkAgreement(
  name: string,
  comparisons: Comparison[],
): Check[] {
  const rounds = comparisons.filter(({ measured }) => measured !== undefined);
  const correlation = computeRankCorrelation(
    rounds.map(({ measured }) => getIndex(measured)),
    rounds.map(({ truth }) => getIndex(truth)),
  );
  return [
    checkAtMost(
      `${name}: mean release spread error (cm)`,
      computeMean(rounds.map(computeReleaseErrorCm)),
      MAX_RELEASE_ERROR_CM,
      2,
    ),
    checkAtMost(
      `${name}: mean index error`,
      computeMean(rounds.map(computeIndexError)),
      MAX_INDEX_ERROR,
      1,
    ),
    // A single round has no ranks.
    ...(rounds.length > 1
      ? [
          checkAtLeast(
            `${name}: index rank correlation`,
            correlation,
            MIN_RANK_CORRELATION,
            3,
          ),
        ]
      : []),
  ];
}
