import { getGroundTruth } from '../../../dev/synthetic/groundTruth';
import { createScene, createVisit } from '../../../dev/synthetic/scene';
import { computeDistance } from '../../analysis/geometry';
import { computeRoundMetrics } from '../../analysis/metrics';
import { interpolateMotion } from '../../analysis/motion';
import { createSequence } from '../../analysis/statistics';
import {
  addNoise,
  analyzeScene,
  expectReleases,
  expectSameMetrics,
  getTrueReleases,
  removeKeypoints,
} from './support/analyzeScene';
import { IDENTICAL_SCENE, UNEVEN_SCENE } from './support/scenes';

const TRUTH = getGroundTruth(UNEVEN_SCENE);
const RELEASES_MS = getTrueReleases(UNEVEN_SCENE);

async function measureScene(scene, options) {
  const { rounds } = await analyzeScene(scene, options);
  return rounds[0];
}

/** Applies `editKeypoint` to `frameCount` frames from `offsetMs` after the second release. */
function editFrames(offsetMs, frameCount, editKeypoint) {
  const startMs = RELEASES_MS[1] + offsetMs;
  return frame =>
    frame.t >= startMs && frame.t < startMs + (frameCount * 1000) / 30
      ? {
          ...frame,
          keypoints: frame.keypoints.map(point =>
            editKeypoint(point, TRUTH.getJoints(frame.t)),
          ),
        }
      : frame;
}

function swapLabel(point) {
  return {
    ...point,
    name: point.name.replace(/left|right/, side =>
      side === 'left' ? 'right' : 'left',
    ),
  };
}

let referenceRound;
beforeAll(async () => {
  referenceRound = await measureScene(UNEVEN_SCENE);
});

describe('measurement', () => {
  it.each([
    ['release', 0.3],
    ['rhythm', 0.02],
    ['elbowDrift', 0.3],
    ['elbowAngle', 1],
    ['headDrift', 0.3],
  ])('matches the true %s spread within %d', (metricName, tolerance) => {
    const trueMetrics = computeRoundMetrics(
      TRUTH.visits[0],
      TRUTH.metersPerPixel,
    );

    const error =
      referenceRound.metrics[metricName].spread -
      trueMetrics[metricName].spread;

    expect(Math.abs(error)).toBeLessThan(tolerance);
  });

  it('gives a dropping elbow a positive drift', async () => {
    const scene = createScene({
      style: { elbowLiftDeg: 0 },
      actions: createVisit(Array(3).fill({ elbowDropCm: 4 })),
    });

    const { metrics } = await measureScene(scene);

    expect(metrics.elbowDrift.value).toBeCloseTo(4, 0);
  });

  it('follows the true hand path from the start to the follow-through', () => {
    const { darts, motions } = referenceRound;

    const errorsPx = createSequence(
      darts[0].startMs,
      darts[0].releaseMs + 300,
      10,
    ).map(timeMs =>
      computeDistance(
        interpolateMotion(motions[0], timeMs).wrist,
        TRUTH.getJoints(timeMs).wrist,
      ),
    );

    expect(Math.max(...errorsPx) * TRUTH.metersPerPixel).toBeLessThan(0.02);
  });

  it('gives a steady rhythm to a player with almost no backswing', async () => {
    const scene = createScene(
      { style: { backswingDeg: 3, backswingMs: 40 } },
      IDENTICAL_SCENE,
    );

    const { metrics } = await measureScene(scene, {
      editFrame: frame => addNoise(frame, 1),
    });

    expect(metrics.rhythm.spread).toBeLessThan(0.04);
  });

  it('measures a backswing that lasts longer than a second', async () => {
    const scene = createScene({
      style: { backswingDeg: 45, backswingMs: 1400 },
    });

    const { darts } = await measureScene(scene);

    expect(darts[0].rhythmMs).toBeGreaterThan(1200);
  });

  it('does not take a dart whose backswing is hidden for a rushed one', async () => {
    const releaseMs = getTrueReleases(IDENTICAL_SCENE)[1];

    const { metrics } = await measureScene(IDENTICAL_SCENE, {
      editFrame: frame =>
        frame.t > releaseMs - 2500 && frame.t < releaseMs - 220
          ? removeKeypoints(frame, /rightWrist/)
          : frame,
    });

    expect(metrics.rhythm.spread).toBeLessThan(0.04);
  });

  it('does not take a dart whose backswing precedes the video for a rushed one', async () => {
    const scene = createScene(
      { style: { backswingDeg: 45, backswingMs: 1400 } },
      IDENTICAL_SCENE,
    );
    const frameTimesMs = createSequence(
      getTrueReleases(scene)[0] - 374,
      getGroundTruth(scene).durationMs,
      1000 / 30,
    );

    const { metrics } = await measureScene(scene, { frameTimesMs });

    expect(metrics.rhythm.spread).toBeLessThan(0.04);
  });

  it('leaves head drift unmeasured, not zero, when the nose is hidden', async () => {
    const { metrics } = await measureScene(UNEVEN_SCENE, {
      editFrame: frame => removeKeypoints(frame, /nose/),
    });

    expect(metrics.headDrift).toBeNull();
  });

  it('leaves head drift unmeasured when the nose and eyes are mostly noise', async () => {
    const { metrics } = await measureScene(UNEVEN_SCENE, {
      editFrame: frame => ({
        ...frame,
        keypoints: addNoise(frame, 8).keypoints.map((point, index) =>
          /nose|Eye/.test(point.name) ? point : frame.keypoints[index],
        ),
      }),
    });

    expect(metrics.headDrift).toBeNull();
  });

  it('scales centimetres with the body height', async () => {
    const { metrics } = await measureScene(UNEVEN_SCENE, {
      bodyHeightCm: 1.1 * 175,
    });

    expect(metrics.release.spread).toBeCloseTo(
      1.1 * referenceRound.metrics.release.spread,
    );
  });

  it('is the same for mirrored throws with the other hand', async () => {
    const scene = createScene(
      { player: { hand: 'L' }, camera: { direction: -1 } },
      UNEVEN_SCENE,
    );

    expectSameMetrics(await measureScene(scene), referenceRound);
  });

  it('is the same from further away', async () => {
    const scene = createScene({ camera: { distanceM: 4 } }, UNEVEN_SCENE);

    expectSameMetrics(await measureScene(scene), referenceRound);
  });
});

describe('frame timing', () => {
  it.each([24, 30, 60, 120, 240])(
    'gives identical throws no spread at %d fps',
    async fps => {
      const round = await measureScene(
        createScene({ camera: { fps } }, IDENTICAL_SCENE),
      );

      expect(round.consistencyIndex).toBeGreaterThanOrEqual(97);
    },
  );

  it.each([
    ['17, 16 and 34 ms', 67, [0, 17, 33]],
    ['5 and 3.33 ms', 8.33, [0, 5]],
  ])(
    'uses timestamps when frame gaps alternate between %s',
    async (_, periodMs, offsetsMs) => {
      const frameTimesMs = createSequence(
        0,
        TRUTH.durationMs,
        periodMs,
      ).flatMap(timeMs => offsetsMs.map(offsetMs => timeMs + offsetMs));

      expectSameMetrics(
        await measureScene(UNEVEN_SCENE, { frameTimesMs }),
        referenceRound,
      );
    },
  );
});

describe.each([-400, -150, -20, 100])(
  'a model error at %d ms from the release',
  offsetMs => {
    async function expectNoEffect(editFrame) {
      const { throws, rounds } = await analyzeScene(UNEVEN_SCENE, {
        editFrame,
      });
      expectReleases(throws, RELEASES_MS);
      expectSameMetrics(rounds[0], referenceRound);
    }

    it('has no effect when left and right swap for 3 frames', () =>
      expectNoEffect(editFrames(offsetMs, 3, swapLabel)));

    it('has no effect when only the wrists swap', () =>
      expectNoEffect(
        editFrames(offsetMs, 3, point =>
          /Wrist/.test(point.name) ? swapLabel(point) : point,
        ),
      ));

    it('has no effect when the wrist jumps 50 cm', () =>
      expectNoEffect(
        editFrames(offsetMs, 1, point =>
          point.name === 'rightWrist'
            ? { ...point, x: point.x + 0.5 / TRUTH.metersPerPixel }
            : point,
        ),
      ));

    it('has no effect when the forearm doubles in length', () =>
      expectNoEffect(
        editFrames(offsetMs, 1, (point, { elbow }) =>
          point.name === 'rightWrist'
            ? { ...point, x: 2 * point.x - elbow.x, y: 2 * point.y - elbow.y }
            : point,
        ),
      ));
  },
);
