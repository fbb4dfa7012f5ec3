import { HANDS, type MetricName } from '../../src/analysis/types';
import { createRandom, type Random } from './random';
import {
  type Camera,
  createScene,
  createVisit,
  type DartVariation,
  type Player,
  type Room,
  type Scene,
  type ThrowingStyle,
} from './scene';

const SKIN_COLORS = ['#f1c7a8', '#e3a982', '#c68a5e', '#9a6440', '#6d432b'];
const HAIR_COLORS = ['#17130f', '#35231b', '#6e4526', '#b48a4a', '#8d8a86'];
const SHIRT_COLORS = [
  '#c2413a',
  '#2266cc',
  '#1e2024',
  '#e6e4de',
  '#3c8457',
  '#d9a520',
  '#74787f',
];
const TROUSER_COLORS = ['#252c3b', '#3d5578', '#a08c6c', '#1b1b1d'];
const WALL_COLORS = ['#5b7c86', '#d6cdbb', '#a9b7a0', '#9c6f5e', '#b9c0c9'];
const PANEL_COLORS = ['#27414b', '#5b3d29', '#8d9094', '#3d5140'];

/** How much each metric differs between the darts, as a fraction of a wild player's difference. */
export type Inconsistency = Partial<Record<MetricName, number>>;

function createRandomPlayer(random: Random): Player {
  return {
    hand: random.pickItem(HANDS),
    heightCm: Math.round(random.getNumber(158, 192)),
    girth: random.getNumber(0.86, 1.24),
    skinColor: random.pickItem(SKIN_COLORS),
    hairColor: random.pickItem(HAIR_COLORS),
    hairStyle: random.pickItem(['short', 'bearded', 'ponytail'] as const),
    shirtColor: random.pickItem(SHIRT_COLORS),
    trouserColor: random.pickItem(TROUSER_COLORS),
    swayCm: random.getNumber(0, 0.3),
  };
}

function createRandomRoom(random: Random): Room {
  return {
    seed: random.getNumber(0, 1),
    wallColor: random.pickItem(WALL_COLORS),
    panelColor: random.pickItem(PANEL_COLORS),
    isCluttered: random.pickItem([true, false]),
  };
}

function createRandomCamera(random: Random): Partial<Camera> {
  return {
    ...random.pickItem([
      { width: 1280, height: 720 },
      { width: 720, height: 1280 },
    ]),
    distanceM: random.getNumber(2, 3),
    direction: random.pickItem([1, -1] as const),
    exposureMs: random.getNumber(8, 17),
    lightLevel: random.getNumber(0.85, 1),
    noiseStrength: Math.round(random.getNumber(5, 10)),
  };
}

function createRandomStyle(random: Random): Partial<ThrowingStyle> {
  const backswing = random.pickItem([
    { backswingDeg: 3, backswingMs: 40 },
    { backswingDeg: 24, backswingMs: 260 },
    { backswingDeg: 34, backswingMs: 380 },
    { backswingDeg: 42, backswingMs: 500 },
  ]);
  return {
    ...backswing,
    raiseMs: random.getNumber(650, 900),
    aimMs: random.getNumber(300, 700),
    pumpCount: random.pickItem([0, 0, 0, 1, 2]),
    upperArmDeg: random.getNumber(-28, -6),
    cockedForearmDeg: random.getNumber(120, 134),
    strokeMs: random.getNumber(235, 310),
    strokeSkew: random.getNumber(0.9, 1.25),
    elbowLiftDeg: random.getNumber(16, 32),
    followThroughMs: random.getNumber(200, 500),
    lowerMs: random.getNumber(600, 800),
  };
}

/** Returns three values with mean 0 and the given sample standard deviation. */
function createDeviations(random: Random, standardDeviation: number): number[] {
  const phase = random.getNumber(0, 2 * Math.PI);
  return [0, 1, 2].map(
    index =>
      standardDeviation *
      Math.sqrt(4 / 3) *
      Math.cos(phase + (index * 2 * Math.PI) / 3),
  );
}

/** An inconsistency of 1 gives a spread near the metric's normalisation limit. */
export function createVariations(
  random: Random,
  inconsistency: Inconsistency,
): DartVariation[] {
  const {
    release = 0,
    rhythm = 0,
    elbowDrift = 0,
    elbowAngle = 0,
    headDrift = 0,
  } = inconsistency;
  const forward = createDeviations(random, 5.5 * release);
  const drop = createDeviations(random, 4.5 * release);
  const duration = createDeviations(random, 0.32 * rhythm);
  const elbowDrop = createDeviations(random, 4 * elbowDrift);
  const extension = createDeviations(random, 12 * elbowAngle);
  const head = createDeviations(random, 3 * headDrift);
  return [0, 1, 2].map(index => ({
    releaseForwardCm: forward[index],
    releaseDropCm: drop[index],
    durationScale: 1 + duration[index],
    elbowDropCm: elbowDrop[index],
    elbowExtensionDeg: extension[index],
    // Head drift is a distance, so its values start at 0.
    headDriftCm: head[index] - Math.min(...head),
    framePhase: random.getNumber(0, 1),
  }));
}

/** Returns one visit at 30 fps by a player, in a room and from a viewpoint that `seed` selects. */
export function createRandomScene(
  seed: number | string,
  inconsistency: Inconsistency,
): Scene {
  const random = createRandom(seed);
  return createScene({
    player: createRandomPlayer(random),
    room: createRandomRoom(random),
    camera: createRandomCamera(random),
    style: createRandomStyle(random),
    actions: createVisit(createVariations(random, inconsistency)),
  });
}
