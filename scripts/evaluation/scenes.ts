import { createRandom } from '../../dev/synthetic/random';
import {
  createRandomScene,
  createVariations,
  type Inconsistency,
} from '../../dev/synthetic/randomScene';
import {
  type Action,
  type Camera,
  createScene,
  createThrows,
  createVisit,
  type Scene,
} from '../../dev/synthetic/scene';
import { interpolate } from '../../src/analysis/statistics';
import { METRIC_NAMES, type MetricName } from '../../src/analysis/types';

const STEADY_INCONSISTENCY = 0.06;
const WILD_INCONSISTENCY = 0.8;
const FAULT_INCONSISTENCY = 0.6;
const VISIT_COUNT = 10;
const TWO_DART_VISIT_INDEX = 3;

export const POOR_CONDITIONS: Record<string, Partial<Camera>> = {
  // Most rooms stay just above the low-light threshold, where no reason excuses an error.
  'dim light': { lightLevel: 0.55, noiseStrength: 16, exposureMs: 25 },
  'heavy blur': { exposureMs: 33 },
  '24 fps': { fps: 24, exposureMs: 20 },
  '1.5 m': { distanceM: 1.5 },
};

function createInconsistency(
  getLevel: (metricName: MetricName) => number,
): Inconsistency {
  return Object.fromEntries(METRIC_NAMES.map(name => [name, getLevel(name)]));
}

export function createIdenticalScene(fps: number): Scene {
  return createScene({
    camera: { fps },
    actions: createVisit([0, 1 / 3, 2 / 3].map(framePhase => ({ framePhase }))),
  });
}

/** Returns scenes in order from steady to wild. */
export function createSeededScenes(sceneCount: number, seed = ''): Scene[] {
  return Array.from({ length: sceneCount }, (_, index) => {
    const random = createRandom(`${seed}inconsistency ${index}`);
    const level = interpolate(
      STEADY_INCONSISTENCY,
      WILD_INCONSISTENCY,
      index / (sceneCount - 1),
    );
    return createRandomScene(
      `${seed}seeded ${index}`,
      createInconsistency(() => level * random.getNumber(0.7, 1.3)),
    );
  });
}

/** Returns a steady player with one fault. */
export function createFaultScene(
  fault: MetricName,
  index: number,
  seed = '',
): Scene {
  return createRandomScene(
    `${seed}${fault} ${index}`,
    createInconsistency(name =>
      name === fault ? FAULT_INCONSISTENCY : STEADY_INCONSISTENCY,
    ),
  );
}

export function createSessionScene(): Scene {
  const random = createRandom('session');
  const visits = Array.from({ length: VISIT_COUNT }, (_, index): Action[] => {
    const variations = createVariations(
      random,
      createInconsistency(() => 0.25),
    );
    const dartCount = index === TWO_DART_VISIT_INDEX ? 2 : 3;
    return [
      ...createThrows(variations.slice(0, dartCount)),
      { type: 'collectDarts' },
    ];
  });
  return createScene({ actions: [{ type: 'walkIn' }, ...visits.flat()] });
}
