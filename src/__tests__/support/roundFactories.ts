import {
  computeConsistencyIndex,
  computeLevel,
} from '../../analysis/consistency';
import { computeRoundMetrics } from '../../analysis/metrics';
import type { Dart, MetricName } from '../../analysis/types';
import type { Round } from '../../storage/schemas';
import { createRound } from './factories';

const BASE_ROUND = createRound();

/** One pixel is one centimetre. */
const METERS_PER_PIXEL = 0.01;

const BASE_DART = {
  releaseX: 100,
  releaseY: 100,
  rhythmMs: 500,
  elbowDriftPx: 1,
  elbowAngleDeg: 100,
  headDriftPx: 1,
};

type DartValues = { [Field in keyof typeof BASE_DART]?: Dart[Field][] };

/** Creates a round whose darts are identical, except in the fields that `values` lists for each dart. */
export function createRoundWithDarts(
  values: DartValues = {},
  overrides: Partial<Round> = {},
): Round {
  const darts = BASE_ROUND.darts.map((dart, index) => ({
    ...dart,
    ...BASE_DART,
    ...Object.fromEntries(
      Object.entries(values).map(([field, list]) => [field, list[index]]),
    ),
  }));
  const metrics = computeRoundMetrics(darts, METERS_PER_PIXEL);
  const consistencyIndex = computeConsistencyIndex(metrics);
  return {
    ...BASE_ROUND,
    metersPerPixel: METERS_PER_PIXEL,
    direction: 1,
    darts,
    metrics,
    consistencyIndex,
    level: computeLevel(consistencyIndex),
    ...overrides,
  };
}

/** Creates a round in which every spread that `spreads` omits is zero. */
export function createRoundWithSpreads(
  spreads: Partial<Record<MetricName, number | null>>,
  overrides: Partial<Round> = {},
): Round {
  const round = createRoundWithDarts();
  const metrics = Object.entries(spreads).map(([name, spread]) => [
    name,
    spread === null ? null : { value: spread, spread },
  ]);
  return {
    ...round,
    metrics: { ...round.metrics, ...Object.fromEntries(metrics) },
    ...overrides,
  };
}

/** Returns `count` copies of `round` with the ids `copy-1` and up. */
export function repeatRound(round: Round, count: number): Round[] {
  return Array.from({ length: count }, (_, index) => ({
    ...round,
    id: `copy-${index + 1}`,
  }));
}
