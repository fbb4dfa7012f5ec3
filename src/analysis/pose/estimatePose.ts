import type {
  InferenceService,
  ModelName,
} from '../../services/InferenceService';
import type { Rect } from '../../services/VideoService';
import {
  CONFIDENCE_CALIBRATIONS,
  MIN_KEYPOINT_CONFIDENCE,
  type ConfidenceCalibration,
} from '../thresholds';
import { KEYPOINT_NAMES, type Keypoint } from '../types';
import type { Image } from '../frames/image';

/** On rendered video, a keypoint with confidence 0.5 has about three times the variance of a certain one. */
const VARIANCE_PER_MISSING_CONFIDENCE = 4;

/** Maps the model's raw score to the probability that the keypoint is correct. */
export function calibrateScore(
  score: number,
  { midpoint, slope }: ConfidenceCalibration,
): number {
  return 1 / (1 + (midpoint / score) ** slope);
}

/** The keypoint's expected error, relative to that of one with full confidence. */
export function getRelativeError({ conf }: Keypoint): number {
  return Math.sqrt(1 + VARIANCE_PER_MISSING_CONFIDENCE * (1 - conf));
}

/**
 * Runs the model on `image`, which shows the rectangle `crop` of the picture.
 * Returns the confident keypoints in the picture's coordinates. With
 * `isMirrored`, they are the keypoints of the mirror image.
 */
export async function estimatePose(
  inference: InferenceService,
  modelName: ModelName,
  image: Image,
  crop: Rect,
  isMirrored = false,
): Promise<Keypoint[]> {
  const output = await inference.runModel(modelName, {
    data: image.data,
    dims: [1, image.height, image.width, image.channelCount],
    isMirrored,
  });
  return KEYPOINT_NAMES.map((name, index) => ({
    name,
    x: crop.x + output[index * 3 + 1] * crop.width,
    y: crop.y + output[index * 3] * crop.height,
    conf: calibrateScore(
      output[index * 3 + 2],
      CONFIDENCE_CALIBRATIONS[modelName],
    ),
  })).filter(keypoint => keypoint.conf >= MIN_KEYPOINT_CONFIDENCE);
}
