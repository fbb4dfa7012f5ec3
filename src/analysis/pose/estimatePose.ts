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

/** Maps the model's raw score to the probability that the keypoint is correct. */
export function calibrateScore(
  score: number,
  { midpoint, slope }: ConfidenceCalibration,
): number {
  return 1 / (1 + (midpoint / score) ** slope);
}

/**
 * Runs the model on `image`, which shows the rectangle `crop` of the picture.
 * Returns the confident keypoints in the picture's coordinates.
 */
export async function estimatePose(
  inference: InferenceService,
  modelName: ModelName,
  image: Image,
  crop: Rect,
): Promise<Keypoint[]> {
  const output = await inference.runModel(modelName, {
    data: image.data,
    dims: [1, image.height, image.width, image.channelCount],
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
