import { z } from 'zod';
import {
  HANDS,
  KEYPOINT_NAMES,
  QUALITIES,
  QUALITY_REASONS,
} from '../analysis/types';
import { FOCUSES } from '../coaching/focus';

export const WEEKLY_GOAL_RANGE = { min: 1, max: 14 };
export const BODY_HEIGHT_RANGE_CM = { min: 100, max: 230 };
export const MAX_ROUND_NAME_LENGTH = 60;

export const timestampSchema = z.iso.datetime();

export const profileSchema = z.object({
  id: z.string(),
  hand: z.enum(HANDS),
  focus: z.enum(FOCUSES),
  weeklyGoal: z.int().min(WEEKLY_GOAL_RANGE.min).max(WEEKLY_GOAL_RANGE.max),
  units: z.enum(['metric', 'imperial']),
  bodyHeightCm: z
    .number()
    .min(BODY_HEIGHT_RANGE_CM.min)
    .max(BODY_HEIGHT_RANGE_CM.max)
    .nullable(),
  cameraFacing: z.enum(['back', 'front']),
  hasWeeklyGoalReminder: z.boolean(),
  hasMonthlySummaryReminder: z.boolean(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
export type Units = Profile['units'];

export const recordingSchema = z.object({
  id: z.string(),
  /** Relative to the data directory. Null after the player removed the video. */
  videoUri: z.string().nullable(),
  width: z.number(),
  height: z.number(),
  fps: z.number(),
  durationMs: z.number(),
  createdAt: timestampSchema,
  quality: z.enum(QUALITIES),
  qualityReasons: z.array(z.enum(QUALITY_REASONS)),
  autoTrimmed: z.boolean(),
});
export type Recording = z.infer<typeof recordingSchema>;

/** A video that is being recorded or processed, and is not saved yet. */
export const pendingRecordingSchema = z.object({
  id: z.string(),
  createdAt: timestampSchema,
  /** Whether this video has already used one of the free auto-trims. */
  hasUsedAutoTrim: z.boolean(),
});
export type PendingRecording = z.infer<typeof pendingRecordingSchema>;

const metricSchema = z
  .object({ value: z.number(), spread: z.number() })
  .nullable();

const dartSchema = z.object({
  index: z.number(),
  startMs: z.number(),
  releaseMs: z.number(),
  releaseX: z.number(),
  releaseY: z.number(),
  rhythmMs: z.number(),
  elbowDriftPx: z.number().nullable(),
  elbowAngleDeg: z.number().nullable(),
  headDriftPx: z.number().nullable(),
});

export const roundMeasurementSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  consistencyIndex: z.number().min(0).max(100),
  level: z.number().min(1).max(10),
  metrics: z.object({
    release: metricSchema,
    rhythm: metricSchema,
    elbowDrift: metricSchema,
    elbowAngle: metricSchema,
    headDrift: metricSchema,
  }),
  metersPerPixel: z.number(),
  direction: z.literal([1, -1]),
  darts: z.array(dartSchema).length(3),
});

export const roundSchema = roundMeasurementSchema.extend({
  id: z.string(),
  recordingId: z.string(),
  name: z.string(),
  createdAt: timestampSchema,
  /** The calendar day, as YYYY-MM-DD, in the time zone where the round was thrown. */
  localDay: z.iso.date(),
  /** The recording's quality. Only good rounds enter the baseline. */
  quality: z.enum(['good', 'usable']),
  isSample: z.boolean(),
});
export type Round = z.infer<typeof roundSchema>;

const pointSchema = z.object({ x: z.number(), y: z.number() });

/** The `DartMotion` of each of a round's darts. */
export const motionsSchema = z.array(
  z.array(
    z.object({
      t: z.number(),
      wrist: pointSchema,
      elbow: pointSchema,
      shoulder: pointSchema,
      nose: pointSchema.nullable(),
      hip: pointSchema.nullable(),
    }),
  ),
);

export const poseFramesSchema = z.array(
  z.object({
    t: z.number(),
    keypoints: z.array(
      pointSchema.extend({ name: z.enum(KEYPOINT_NAMES), conf: z.number() }),
    ),
  }),
);

export const subscriptionSchema = z.object({
  isPro: z.boolean(),
  source: z.enum(['trial', 'monthly', 'yearly', 'lifetime']).nullable(),
  expiresAt: timestampSchema.nullable(),
  autoTrimsUsed: z.int().min(0),
});
/** The last entitlement that the store reported, and the free auto-trims used. */
export type Subscription = z.infer<typeof subscriptionSchema>;
