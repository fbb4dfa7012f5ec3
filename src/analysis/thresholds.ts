/**
 * The thresholds of the analysis, with their units. The parameters of one fit
 * or one sampling stage stand in its own file. A name that ends in `_ARMS` is a
 * multiple of the player's arm length (upper arm plus forearm), so it holds at
 * any distance and resolution.
 */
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

/** Two throws belong to different visits when the player was this far away for this long between them. */
export const MIN_WALK_DISTANCE_ARMS = 1;
export const MIN_WALK_DURATION_MS = 2500;

/** A walk to the board and back does not fit between two throws that are closer than this. */
export const MIN_VISIT_GAP_MS = 6000;

// Scale

export const DEFAULT_BODY_HEIGHT_CM = 175;

/** Arm length divided by body height. */
export const ARM_TO_HEIGHT_RATIO = 0.332;

/** Arm length divided by the distance from the shoulders to the hips. */
export const ARM_TO_TORSO_RATIO = 1.1;

// Recording

export const MAX_RECORDING_DURATION_MS = 10 * 60 * 1000;

/** A recorder overruns its limit slightly, so the analysis accepts this much more. */
export const DURATION_MARGIN_MS = 10 * 1000;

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
    movenet_thunder: { midpoint: 0.23, slope: 2.7 },
    movenet_lightning: { midpoint: 0.26, slope: 2.3 },
  };

/** A keypoint counts only at this calibrated confidence or above. */
export const MIN_KEYPOINT_CONFIDENCE = 0.5;

/** A pose is a person when the confidences of its keypoints add up to this. */
export const MIN_PERSON_CONFIDENCE_SUM = 4.5;

/** Somebody whose arm is shorter than this share of the picture's shorter side is too far away to be the player. */
export const MIN_ARM_TO_PICTURE_RATIO = 0.06;

/** How much likelier than a bystander of equal size an aiming person is to be the player. */
export const AIMING_PLAYER_WEIGHT = 1.5;

/** The other arm's label is taken as a swap when that arm is this much further forward and up. */
export const LABEL_SWAP_MARGIN_ARMS = 0.3;

/** An elbow belongs to the other shoulder when that one is this much nearer. */
export const SHOULDER_SWAP_MARGIN_ARMS = 0.15;

/** A wrist further than this from an elbow does not belong to it. */
export const MAX_FOREARM_ARMS = 0.7;

/** The same test, for when the arm length is not yet known. */
export const MAX_FOREARM_TO_UPPER_ARM_RATIO = 1.3;

/** The hand is known when this share of the throws' frames gives the arm the same label. */
export const MIN_HAND_AGREEMENT = 0.9;

/** A joint is an outlier when its limb differs from the median length by more than this share. */
export const MAX_LIMB_LENGTH_ERROR = 0.5;

/** A position this far from the fitted curve has half the weight. */
export const OUTLIER_SCALE_ARMS = 0.04;

// Scan

/** The time between whole pictures while the player's position is unknown. */
export const SEARCH_INTERVAL_MS = 700;

/** The time between upper-body crops while the player stands still. */
export const SCAN_INTERVAL_MS = 1000 / 6;

/** The scan runs at half its rate while both elbows and wrists are this far below the shoulders. */
export const MIN_RESTING_DROP_ARMS = 0.35;

/** A hint from the live counter is at most this far from the release. */
export const HINT_TOLERANCE_MS = 1000;

/** Two poses share a stance when their shoulders and their arm lengths are this close. */
export const STANCE_TOLERANCE_ARMS = 0.35;

/** A forearm is raised when the wrist is this far above the elbow... */
export const MIN_WRIST_ABOVE_ELBOW_ARMS = 0.15;
/** ...and at most this far below the shoulder. */
export const MAX_AIM_BELOW_SHOULDER_ARMS = 0.25;

/** A candidate throw goes from a raised forearm to an extended arm within this time. */
export const MAX_CANDIDATE_DURATION_MS = 550;

/** An extended arm has at least this elbow angle... */
export const MIN_EXTENDED_ELBOW_DEG = 115;
/** ...with the wrist this far in front of the shoulder... */
export const MIN_EXTENDED_REACH_ARMS = 0.45;
/** ...and at most this far below it. */
export const MAX_EXTENDED_BELOW_SHOULDER_ARMS = 0.55;

// Throws

/** The wrist's peak speed toward the board, above its baseline, in metres a second. */
export const MIN_THROW_SPEED_MPS = 1.5;

/** A slower stroke is dismissed before all its frames are analysed. Sparse samples understate the peak. */
export const MIN_SPARSE_THROW_SPEED_MPS = 1;

/** A stroke moves the wrist forward by this much... */
export const MIN_STROKE_TRAVEL_ARMS = 0.25;
/** ...and opens the elbow by this many degrees. */
export const MIN_ELBOW_EXTENSION_DEG = 25;

/** Two releases are at least this far apart. */
export const MIN_THROW_INTERVAL_MS = 450;

/** A throw is partial unless the video covers this much time before and after its release. */
export const MIN_LEAD_IN_MS = 350;
export const MIN_FOLLOW_THROUGH_MS = 100;

/** A release cannot be measured inside a longer gap between wrist positions. */
export const MAX_RELEASE_GAP_MS = 180;

/** A round's throws start with the forward stroke when the median backswing is shallower than this... */
export const MIN_BACKSWING_DEPTH_ARMS = 0.1;
/** ...or covers less than this in a second, which is a drifting aim... */
export const MIN_BACKSWING_SPEED_ARMS = 0.2;
/** ...or ends longer than this before the stroke, which makes it part of the aim. */
export const MAX_BACKSWING_PAUSE_MS = 500;

/** A backswing that was not found is hidden, not absent, unless the wrist was first seen this long before the stroke. */
export const MIN_OBSERVED_BACKSWING_MS = 500;

/** A longer retraction, such as one from a straight arm, counts as the backswing only over this last part. */
export const MAX_BACKSWING_DEPTH_ARMS = 0.4;

/** Head drift is not measured when the nose lies further than this from its curve, on average. */
export const MAX_NOSE_SCATTER_ARMS = 0.008;

/** A round whose wrist positions scatter more than this around their paths gets a second, mirrored pass. */
export const MAX_SINGLE_PASS_NOISE_ARMS = 0.015;

// Quality

/** With more scatter than this, the arm is not clear enough for a Good round. */
export const MAX_GOOD_NOISE_ARMS = 0.025;

/** A throw is occluded when the wrist or the elbow is missing for more than this share of its time. */
export const MAX_OCCLUDED_SHARE = 0.2;

/** The arm is not clear when the wrist is missing for longer than this around a backswing's start. */
export const MAX_START_GAP_MS = 150;

/** Without a throw, the player is out of frame when visible for less than this share of the time. */
export const MIN_PRESENCE_SHARE = 0.4;

/** Without a round, the arm is hidden when visible for less than this share of the player's time. */
export const MIN_ARM_VISIBLE_SHARE = 0.5;

/** The camera moved when the best shift of the background leaves at most this share of the mismatch... */
export const MAX_SHIFTED_MISMATCH_RATIO = 0.7;
/** ...or when less than this share of its horizontal, or of its vertical, edges is still there. */
export const MIN_REMAINING_EDGE_SHARE = 0.35;

// Live camera

/** The time between live frames: with nobody in the picture, in the Setup guide, and while counting darts. */
export const LIVE_FRAME_INTERVALS_MS = {
  empty: 300,
  framing: 100,
  counting: 50,
};

/** A live throw is not counted when its release falls in a longer gap between wrist positions. */
export const MAX_LIVE_RELEASE_GAP_MS = 350;

/** The time constant of the live luma average. */
export const LIVE_LUMA_SMOOTHING_MS = 2000;

/** The low-light state is first decided after this much live video. */
export const LIVE_LUMA_WARM_UP_MS = 1000;

/** The low-light state ends only this far above `LOW_LIGHT_LUMA`. */
export const LOW_LIGHT_HYSTERESIS_LUMA = 8;
