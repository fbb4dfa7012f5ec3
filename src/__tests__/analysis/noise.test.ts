import { getGroundTruth } from '../../../dev/synthetic/groundTruth';
import { createScene, createVisit } from '../../../dev/synthetic/scene';
import { computeCentroid } from '../../analysis/geometry';
import { mirrorPose } from '../../analysis/pose/mirrorPose';
import {
  addNoise,
  analyzeScene,
  expectReleases,
  expectSameMetrics,
  getTrueReleases,
  removeKeypoints,
} from './support/analyzeScene';
import { UNEVEN_SCENE } from './support/scenes';

const { metersPerPixel } = getGroundTruth(UNEVEN_SCENE);
const NO_BACKSWING = { backswingDeg: 3, backswingMs: 40 };

/** Scatters the joints by about 1.5 cm, independently in the two passes. */
function addModelNoise(frame, _region, isMirrored) {
  return addNoise(frame, 0.018 / metersPerPixel, `${frame.t} ${isMirrored}`);
}

async function countMirroredFrames(scene, editFrame = frame => frame) {
  let frameCount = 0;
  await analyzeScene(scene, {
    editFrame: (frame, region, isMirrored) => {
      frameCount += Number(isMirrored);
      return editFrame(frame, region, isMirrored);
    },
  });
  return frameCount;
}

describe('fitting the darts together', () => {
  it('keeps the metrics when one dart loses the wrist at the end of its stroke', async () => {
    const reference = await analyzeScene(UNEVEN_SCENE);
    const releaseMs = getTrueReleases(UNEVEN_SCENE)[1];

    const { rounds } = await analyzeScene(UNEVEN_SCENE, {
      editFrame: frame =>
        frame.t > releaseMs + 20 && frame.t < releaseMs + 250
          ? removeKeypoints(frame, /rightWrist/)
          : frame,
    });

    expectSameMetrics(rounds[0], reference.rounds[0]);
  });

  it('still shows one dart that is released 6 cm lower in noisy video', async () => {
    const scene = createScene({
      actions: createVisit([{}, {}, { releaseDropCm: 6 }]),
    });

    const { rounds } = await analyzeScene(scene, { editFrame: addModelNoise });

    const [first, , third] = rounds[0].darts;
    expect(
      100 * metersPerPixel * (third.releaseY - first.releaseY),
    ).toBeGreaterThan(4.5);
  });

  it('gives finite metrics when the elbow is hidden around every release', async () => {
    const releasesMs = getTrueReleases(UNEVEN_SCENE);

    const { rounds } = await analyzeScene(UNEVEN_SCENE, {
      editFrame: frame =>
        releasesMs.some(
          releaseMs => frame.t > releaseMs - 100 && frame.t < releaseMs + 100,
        )
          ? removeKeypoints(frame, /rightElbow/)
          : frame,
    });

    expect(rounds[0].metrics.elbowAngle.spread).not.toBeNaN();
  });
});

describe('the mirrored pass', () => {
  it('is skipped for clear throws with a backswing', async () => {
    expect(await countMirroredFrames(UNEVEN_SCENE)).toBe(0);
  });

  it('is skipped when a single wrist position is wrong', async () => {
    const releaseMs = getTrueReleases(UNEVEN_SCENE)[1];
    const moveWrist = point =>
      point.name === 'rightWrist'
        ? { ...point, y: point.y + 0.08 / metersPerPixel }
        : point;

    const frameCount = await countMirroredFrames(UNEVEN_SCENE, frame =>
      Math.abs(frame.t - releaseMs) < 1000 / 60
        ? { ...frame, keypoints: frame.keypoints.map(moveWrist) }
        : frame,
    );

    expect(frameCount).toBe(0);
  });

  it('runs for noisy poses', async () => {
    expect(
      await countMirroredFrames(UNEVEN_SCENE, addModelNoise),
    ).toBeGreaterThan(0);
  });

  it('runs for throws without a backswing', async () => {
    expect(
      await countMirroredFrames(createScene({ style: NO_BACKSWING })),
    ).toBeGreaterThan(0);
  });

  it.each([30, 240])(
    'stays within the inference budget at %d fps',
    async fps => {
      const scene = createScene({ camera: { fps } }, UNEVEN_SCENE);

      const { inferenceCount } = await analyzeScene(scene, {
        editFrame: addModelNoise,
      });

      expect(inferenceCount).toBeLessThanOrEqual(
        (8 * getGroundTruth(scene).durationMs) / 1000 + 40 * 3 + 20,
      );
    },
  );

  it('confirms throws that only the first pass sees as too slow', async () => {
    const scene = createScene({ style: { strokeMs: 400 } });
    const { getJoints } = getGroundTruth(scene);
    // Averages the wrist over a long exposure, which lowers its peak speed.
    const blurWrist = (point, timeMs) =>
      point.name === 'rightWrist'
        ? {
            ...point,
            ...computeCentroid(
              [-110, 0, 110].map(
                offsetMs => getJoints(timeMs + offsetMs).wrist,
              ),
            ),
          }
        : point;

    const { throws } = await analyzeScene(scene, {
      editFrame: (frame, _region, isMirrored) =>
        isMirrored
          ? frame
          : {
              ...frame,
              keypoints: frame.keypoints.map(point =>
                blurWrist(point, frame.t),
              ),
            },
    });

    expectReleases(throws, getTrueReleases(scene), 40);
  });
});

describe('mirroring', () => {
  it('reflects keypoints and swaps their sides', () => {
    const keypoints = [
      { name: 'leftWrist', x: 90, y: 5, conf: 0.8 },
      { name: 'nose', x: 120, y: 1, conf: 0.9 },
    ];

    expect(mirrorPose({ t: 0, keypoints }, 100).keypoints).toEqual([
      { name: 'rightWrist', x: 110, y: 5, conf: 0.8 },
      { name: 'nose', x: 80, y: 1, conf: 0.9 },
    ]);
  });
});
