import { computeDistance } from '../../analysis/geometry';
import type { Point } from '../../analysis/types';
import { getPose } from '../../replay/clip';
import { drawPathOverlay } from '../../replay/drawing/drawComparison';
import {
  drawReplay,
  type Layer,
  type ReplayScene,
} from '../../replay/drawing/drawReplay';
import { createFootage } from '../../replay/footage';
import { alignFootages, frameFootage } from '../../replay/framing';
import { transformPoint } from '../../replay/transform';
import { DART_COLORS, ROUND_COLORS } from '../../theme';
import {
  createSampleFootage,
  parseColor,
  renderPixels,
  SAMPLE_ROUND,
} from '../support/replayFixtures';

const SIZE = { width: 358, height: 400 };
const FOOTAGE = createSampleFootage(null);
const TRANSFORM = frameFootage(FOOTAGE, SIZE);
const RELEASE_FRAME = { dartIndex: 0, offsetMs: 0, image: null };

function renderScene(overrides: Partial<ReplayScene>) {
  return renderPixels(SIZE, canvas =>
    drawReplay(canvas, {
      footage: FOOTAGE,
      frame: RELEASE_FRAME,
      size: SIZE,
      transform: TRANSFORM,
      layers: [],
      showsAllDarts: false,
      units: 'metric',
      ...overrides,
    }),
  );
}

function findNearestDistance(points: Point[], target: Point) {
  return Math.min(...points.map(point => computeDistance(point, target)));
}

/** The sample as filmed from the other side and twice as near. */
function createMirroredFootage() {
  const move = (point: Point) => ({
    x: 2000 - 2 * point.x,
    y: 2 * point.y - 100,
  });
  const motions = SAMPLE_ROUND.motions.map(motion =>
    motion.map(({ t, wrist, elbow, shoulder }) => ({
      t,
      wrist: move(wrist),
      elbow: move(elbow),
      shoulder: move(shoulder),
      nose: null,
      hip: null,
    })),
  );
  return createFootage(
    { ...SAMPLE_ROUND, motions, direction: -1 },
    { width: 2560, height: 1440, fps: 240 },
    null,
  );
}

describe('layers', () => {
  it('draws no dart colour when every layer is off', () => {
    expect(renderScene({}).findPoints(parseColor(DART_COLORS[0]))).toEqual([]);
  });

  it.each<[Layer, 'wrist' | 'elbow' | 'nose']>([
    ['handPath', 'wrist'],
    ['releaseMarker', 'wrist'],
    ['elbowAngle', 'elbow'],
    ['headDrift', 'nose'],
  ])('draws %s at the %s', (layer, jointName) => {
    const joint = transformPoint(
      TRANSFORM,
      getPose(FOOTAGE.clips[0], 0)[jointName]!,
    );

    const points = renderScene({ layers: [layer] }).findPoints(
      parseColor(DART_COLORS[0]),
      30,
    );

    expect(findNearestDistance(points, joint)).toBeLessThan(4);
  });

  it('draws a different head drift label in inches', () => {
    const metric = renderScene({ layers: ['headDrift'] });
    const imperial = renderScene({ layers: ['headDrift'], units: 'imperial' });

    expect(Buffer.compare(imperial.bytes, metric.bytes)).not.toBe(0);
  });

  it('draws no head drift when the nose was not measured', () => {
    const footage = createMirroredFootage();

    const pixels = renderScene({
      footage,
      transform: frameFootage(footage, SIZE),
      layers: ['headDrift'],
    });

    expect(pixels.findPoints(parseColor(DART_COLORS[0]), 30)).toEqual([]);
  });
});

describe('all three', () => {
  it('draws the odd dart’s elbow where it was, without shifting it onto the others', () => {
    const elbow = transformPoint(TRANSFORM, getPose(FOOTAGE.clips[2], 0).elbow);

    const pixels = renderScene({ showsAllDarts: true, layers: ['skeleton'] });

    const ring = pixels
      .findPoints(parseColor(DART_COLORS[2]))
      .filter(point => computeDistance(point, elbow) < 6);
    expect(ring.length).toBeGreaterThan(25);
  });

  it.each(DART_COLORS)('draws a hand path in %s', color => {
    const countPixels = (layers: Layer[]) =>
      renderScene({ showsAllDarts: true, layers }).findPoints(
        parseColor(color),
        30,
      ).length;

    expect(countPixels(['handPath'])).toBeGreaterThan(countPixels([]));
  });
});

describe('comparison', () => {
  it('lines up a round filmed from another side and distance', () => {
    const footages = [FOOTAGE, createMirroredFootage()];

    const [first, second] = alignFootages(footages, SIZE).map(
      (transform, index) =>
        transformPoint(transform, getPose(footages[index].clips[1], 120).wrist),
    );

    expect(computeDistance(first, second)).toBeLessThan(0.01);
  });

  it.each(ROUND_COLORS)('overlays one round in %s', color => {
    const scene = {
      footages: [FOOTAGE, FOOTAGE],
      dartIndexes: [0, 2],
      offsetMs: 0,
      size: SIZE,
    };

    const pixels = renderPixels(SIZE, canvas => drawPathOverlay(canvas, scene));

    expect(pixels.findPoints(parseColor(color)).length).toBeGreaterThan(200);
  });
});
