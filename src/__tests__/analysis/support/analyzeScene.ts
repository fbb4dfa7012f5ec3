import { getGroundTruth } from '../../../../dev/synthetic/groundTruth';
import { createRandom } from '../../../../dev/synthetic/random';
import { Analysis } from '../../../analysis/Analysis';
import { createSequence, findMinimum } from '../../../analysis/statistics';

/** A YCbCr picture of an irregular grid of tiles, displaced by `shiftPx`. */
export function createBackground({ luma = 120, shiftPx = 0 } = {}) {
  const width = 320;
  const height = 180;
  const data = new Uint8Array(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const tile = Math.sin(
        Math.floor((x + shiftPx) / 13) * 14.9 + Math.floor(y / 11) * 77.2,
      );
      data[(y * width + x) * 3] = luma * (1 + 0.6 * tile);
    }
  }
  return { data, width, height, channelCount: 3 };
}

function isInside({ x, y }, region) {
  return (
    x >= region.x &&
    x <= region.x + region.width &&
    y >= region.y &&
    y <= region.y + region.height
  );
}

/** Moves each keypoint by up to `amplitudePx` on each axis. */
export function addNoise(frame, amplitudePx, seed = frame.t) {
  const random = createRandom(seed);
  const getOffset = () => random.getNumber(-amplitudePx, amplitudePx);
  const keypoints = frame.keypoints.map(point => ({
    ...point,
    x: point.x + getOffset(),
    y: point.y + getOffset(),
  }));
  return { ...frame, keypoints };
}

export function removeKeypoints(frame, namePattern) {
  return {
    ...frame,
    keypoints: frame.keypoints.filter(({ name }) => !namePattern.test(name)),
  };
}

export function getTrueReleases(scene) {
  return getGroundTruth(scene)
    .visits.flat()
    .map(({ releaseMs }) => releaseMs);
}

/**
 * Runs the analysis on a scene's true joints, without pixels or the model.
 * `editFrame(frame, region, isMirrored)` injects faults, and the other options are the analysis's own.
 */
export async function analyzeScene(
  scene,
  { editFrame = frame => frame, getImage, frameTimesMs, ...options } = {},
) {
  const truth = getGroundTruth(scene);
  const { width, height, fps } = scene.camera;
  const timesMs =
    frameTimesMs ?? createSequence(0, truth.durationMs, 1000 / fps);
  const [firstMs] = timesMs;
  const background = createBackground();
  const inferences = new Set();
  let batchCount = 0;
  const estimatePose = (sceneMs, region, isMirrored) => {
    const { keypoints } = editFrame(
      truth.getPoseFrame(sceneMs),
      region,
      isMirrored,
    );
    return {
      t: sceneMs - firstMs,
      keypoints: keypoints.filter(point => isInside(point, region)),
    };
  };
  const source = {
    metadata: { width, height, fps, durationMs: timesMs.at(-1) - firstMs },
    async estimateMirroredPose({ t }, crop) {
      inferences.add(['mirrored', t].join());
      return estimatePose(t + firstMs, crop, true);
    },
    openBatch: request => {
      const batchIndex = batchCount++;
      const extractedTimesMs = request.timesMs.map(targetMs =>
        findMinimum(timesMs, timeMs => Math.abs(timeMs - firstMs - targetMs)),
      );
      return {
        close() {},
        readImage: async timeMs => getImage?.(timeMs) ?? background,
        async estimatePose(targetMs, region = request.crop) {
          const sceneMs = findMinimum(extractedTimesMs, timeMs =>
            Math.abs(timeMs - firstMs - targetMs),
          );
          inferences.add([batchIndex, sceneMs, region.x, region.y].join());
          return estimatePose(sceneMs, region, false);
        },
      };
    },
  };
  const analysis = new Analysis(source, {
    hand: scene.player.hand,
    bodyHeightCm: scene.player.heightCm,
    ...options,
  });
  return { ...(await analysis.run()), inferenceCount: inferences.size };
}

export function expectReleases(
  actualThrows,
  expectedTimesMs,
  toleranceMs = 20,
) {
  expect(actualThrows).toHaveLength(expectedTimesMs.length);
  actualThrows.forEach(({ releaseMs }, index) =>
    expect(Math.abs(releaseMs - expectedTimesMs[index])).toBeLessThan(
      toleranceMs,
    ),
  );
}

export function expectSameMetrics(actualRound, expectedRound) {
  expect(
    Math.abs(actualRound.consistencyIndex - expectedRound.consistencyIndex),
  ).toBeLessThanOrEqual(3);
  expect(
    Math.abs(
      actualRound.metrics.release.spread - expectedRound.metrics.release.spread,
    ),
  ).toBeLessThan(0.3);
}
