import { getGroundTruth } from '../../dev/synthetic/groundTruth';
import { createScene } from '../../dev/synthetic/scene';
import { normalizeSpread } from '../../src/analysis/consistency';
import { computeSum } from '../../src/analysis/statistics';
import { DARTS_PER_ROUND } from '../../src/analysis/thresholds';
import {
  METRIC_NAMES,
  type MetricName,
  type RoundMetrics,
} from '../../src/analysis/types';
import {
  areReleasesEqual,
  checkAtLeast,
  checkAtMost,
  checkReleases,
  getReleaseTimes,
} from './checks';
import {
  checkAgreement,
  compareScene,
  type Comparison,
  computeIndexError,
  computeReleaseErrorCm,
  getIndex,
  getReleaseSpreadCm,
  MAX_INDEX_ERROR,
  MAX_RELEASE_ERROR_CM,
} from './comparison';
import { formatResult } from './details';
import {
  createFaultScene,
  createIdenticalScene,
  createSeededScenes,
  createSessionScene,
  POOR_CONDITIONS,
} from './scenes';
import type { Check, EvaluationContext, RowReport } from './types';

const FRAME_RATES = [30, 60, 120, 240];
const MIN_IDENTICAL_INDEX = 90;
const SEEDED_SCENE_COUNT = 20;
const FULL_SEEDED_SCENE_COUNT = 40;
const SCENE_COUNT_PER_CONDITION = 2;
/** One Good round is wrong when its error exceeds this multiple of the limit for the mean. */
const WRONG_GOOD_FACTOR = 2;
const FAULT_SCENE_COUNT = 10;
const MIN_IDENTIFIED_FAULT_COUNT = 9;

function getDetails(comparisons: Comparison[]): string[] {
  return comparisons.map(({ detail }) => detail);
}

export async function evaluateIdenticalThrows(
  context: EvaluationContext,
): Promise<RowReport> {
  const comparisons = await Promise.all(
    FRAME_RATES.map(fps =>
      compareScene(context, `${fps} fps`, createIdenticalScene(fps)),
    ),
  );
  return {
    checks: comparisons.flatMap(({ measured }, index) => [
      checkAtMost(
        `${FRAME_RATES[index]} fps: release spread (cm)`,
        getReleaseSpreadCm(measured),
        MAX_RELEASE_ERROR_CM,
        2,
      ),
      checkAtLeast(
        `${FRAME_RATES[index]} fps: index`,
        getIndex(measured),
        MIN_IDENTICAL_INDEX,
      ),
    ]),
    details: getDetails(comparisons),
  };
}

export async function evaluateSeededRounds(
  context: EvaluationContext,
): Promise<RowReport> {
  const sceneCount = context.isFullSet
    ? FULL_SEEDED_SCENE_COUNT
    : SEEDED_SCENE_COUNT;
  const comparisons = await Promise.all(
    createSeededScenes(sceneCount, context.seed).map((scene, index) =>
      compareScene(context, `seed ${index}`, scene),
    ),
  );
  const measuredCount = comparisons.filter(({ measured }) => measured).length;
  const name = `${sceneCount} rounds`;
  return {
    checks: [
      checkAtLeast(`${name}: measured`, measuredCount, sceneCount),
      ...checkAgreement(name, comparisons),
    ],
    details: getDetails(comparisons),
  };
}

function isMeasuredCorrectly(comparison: Comparison): boolean {
  return (
    computeReleaseErrorCm(comparison) <=
      WRONG_GOOD_FACTOR * MAX_RELEASE_ERROR_CM &&
    computeIndexError(comparison) <= WRONG_GOOD_FACTOR * MAX_INDEX_ERROR
  );
}

function checkUnexcusedRounds(
  condition: string,
  comparisons: Comparison[],
): Check[] {
  const unexcused = comparisons.filter(
    ({ result }) => result.qualityReasons.length === 0,
  );
  const name = `${condition}, ${unexcused.length} Good of ${comparisons.length}`;
  const wrongCount = unexcused.filter(
    comparison => !isMeasuredCorrectly(comparison),
  ).length;
  return [
    checkAtMost(`${name}: wrong Good`, wrongCount, 0),
    ...(unexcused.length > 0 ? checkAgreement(name, unexcused) : []),
  ];
}

export async function evaluatePoorConditions(
  context: EvaluationContext,
): Promise<RowReport> {
  const scenes = [
    ...createSeededScenes(SEEDED_SCENE_COUNT, context.seed).entries(),
  ];
  const stride = SEEDED_SCENE_COUNT / SCENE_COUNT_PER_CONDITION;
  const conditions = Object.entries(POOR_CONDITIONS);
  const groups = await Promise.all(
    conditions.map(([condition, camera], conditionIndex) => {
      // The default set gives each condition different seeds, which together span steady to wild.
      const offset = Math.floor(
        ((conditionIndex + 0.5) * stride) / conditions.length,
      );
      return Promise.all(
        scenes
          .filter(([index]) => context.isFullSet || index % stride === offset)
          .map(([index, scene]) =>
            compareScene(
              context,
              `${condition}, seed ${index}`,
              createScene({ camera }, scene),
            ),
          ),
      );
    }),
  );
  return {
    checks: context.isFullSet
      ? groups.flatMap((group, index) =>
          checkUnexcusedRounds(conditions[index][0], group),
        )
      : checkUnexcusedRounds('all', groups.flat()),
    details: getDetails(groups.flat()),
  };
}

/** Whether `fault` has a higher normalised spread than every other metric. */
export function isFaultIdentified(
  metrics: RoundMetrics,
  fault: MetricName,
): boolean {
  const getSpread = (name: MetricName): number =>
    normalizeSpread(name, metrics[name]?.spread ?? 0);
  return METRIC_NAMES.every(
    name => name === fault || getSpread(name) < getSpread(fault),
  );
}

export async function evaluateFaults(
  context: EvaluationContext,
): Promise<RowReport> {
  const sceneCount = context.isFullSet
    ? FAULT_SCENE_COUNT
    : FAULT_SCENE_COUNT / METRIC_NAMES.length;
  const groups = await Promise.all(
    METRIC_NAMES.map(fault =>
      Promise.all(
        Array.from({ length: sceneCount }, (_, index) =>
          compareScene(
            context,
            `${fault} ${index}`,
            createFaultScene(fault, index, context.seed),
          ),
        ),
      ),
    ),
  );
  const identifiedCounts = METRIC_NAMES.map(
    (fault, index) =>
      groups[index].filter(
        ({ measured }) =>
          measured && isFaultIdentified(measured.metrics, fault),
      ).length,
  );
  const checkCount = (name: string, count: number): Check =>
    checkAtLeast(
      `${name}: identified of ${FAULT_SCENE_COUNT}`,
      count,
      MIN_IDENTIFIED_FAULT_COUNT,
    );
  return {
    checks: context.isFullSet
      ? METRIC_NAMES.map((fault, index) =>
          checkCount(fault, identifiedCounts[index]),
        )
      : [checkCount('all', computeSum(identifiedCounts))],
    details: getDetails(groups.flat()),
  };
}

export async function evaluateGrouping(
  context: EvaluationContext,
): Promise<RowReport> {
  const scene = createSessionScene();
  const result = await context.runJob({ scene });
  const { visits } = getGroundTruth(scene);
  const trueRounds = visits.filter(darts => darts.length === DARTS_PER_ROUND);
  const correctCount = trueRounds.filter(darts =>
    result.rounds.some(round =>
      areReleasesEqual(getReleaseTimes(round.darts), getReleaseTimes(darts)),
    ),
  ).length;
  const trueReleasesMs = getReleaseTimes(visits.flat());
  return {
    checks: [
      checkAtLeast('correctly grouped rounds', correctCount, trueRounds.length),
      checkAtMost('other rounds', result.rounds.length - correctCount, 0),
      checkReleases('throws', getReleaseTimes(result.throws), trueReleasesMs),
    ],
    details: [
      `${formatResult('session', result)}\n  true releases [${trueReleasesMs.map(Math.round).join(' ')}]`,
    ],
  };
}
