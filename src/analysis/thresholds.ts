/** Every threshold of the analysis, with its unit. */
import type { ModelName } from '../services/InferenceService';
import type { MetricName } from './types';

// Rounds and scores

export const DARTS_PER_ROUND = 3;

/** The spread at which a metric scores 0, in the metric's unit. These are product choices. */
export const SPREAD_LIMITS: Record<MetricName, number> = {
  release: 6,
  rhythm: 0.25,
  elbowDrift: 4,
  elbowAngle: 12,
  headDrift: 3,
};

/** The number of columns and of rows in the heatmap. */
export const HEATMAP_GRID_SIZE = 20;

// Scale

export const DEFAULT_BODY_HEIGHT_CM = 175;

// Recording

export const MAX_RECORDING_DURATION_MS = 10 * 60 * 1000;

/** Mean luma, from 0 to 255, below which the picture is too dark. */
export const LOW_LIGHT_LUMA = 60;

// Keypoints

export interface ConfidenceCalibration {
  /** The raw score at which half of the keypoints are correct. */
  midpoint: number;
  /** The slope of the log-odds against the logarithm of the raw score. */
  slope: number;
}

/** Fitted by scripts/calibrateConfidence.ts. */
export const CONFIDENCE_CALIBRATIONS: Record<ModelName, ConfidenceCalibration> =
  {
    movenet_thunder: { midpoint: 0.25, slope: 3 },
    movenet_lightning: { midpoint: 0.25, slope: 3 },
  };

/** A keypoint counts only at this calibrated confidence or above. */
export const MIN_KEYPOINT_CONFIDENCE = 0.5;
