import type { Rect, VideoMetadata } from '../../services/VideoService';
import { hasBackswing, hasHiddenBackswing } from '../fit/backswing';
import { measureWristNoise } from '../fit/sharedPath';
import { getStrokeStartMs } from '../fit/stroke';
import { computeMeanLuma } from '../frames/image';
import { computeMedianPoint } from '../geometry';
import { measureDuration } from '../measureDuration';
import { getSide, hasArm } from '../pose/arm';
import { findBody } from '../pose/body';
import { computeMean } from '../statistics';
import {
  LOW_LIGHT_LUMA,
  MAX_GOOD_NOISE_ARMS,
  MAX_OCCLUDED_SHARE,
  MAX_RELEASE_GAP_MS,
  MAX_START_GAP_MS,
  MIN_ARM_VISIBLE_SHARE,
  MIN_FOLLOW_THROUGH_MS,
  MIN_PRESENCE_SHARE,
} from '../thresholds';
import type { SampledThrow } from '../ThrowSampler';
import type { Hand, PoseFrame, QualityReason, TimeRange } from '../types';
import { hasCameraMoved } from './cameraMotion';

/** The head and the hand at release are this far above the shoulders, in arm lengths. */
const HEADROOM_ARMS = 0.4;

/** The wrist ends the stroke this far in front of the shoulder, in arm lengths. */
const REACH_ARMS = 0.85;

/** The wrist's positions within this time of a backswing's start determine it. */
const START_RADIUS_MS = 250;

export function isMeasurable({ stroke }: SampledThrow): boolean {
  return stroke.releaseGapMs <= MAX_RELEASE_GAP_MS;
}

export function isOccluded(sampledThrow: SampledThrow): boolean {
  const { track, stroke, backswing } = sampledThrow;
  const startMs = backswing?.startMs ?? getStrokeStartMs(stroke);
  const endMs = stroke.centerMs + MIN_FOLLOW_THROUGH_MS;
  const hiddenMs = measureDuration(
    track.samples,
    { startMs, endMs },
    ({ wrist, elbow }) => !wrist || !elbow,
  );
  return (
    hiddenMs > MAX_OCCLUDED_SHARE * (endMs - startMs) ||
    !isMeasurable(sampledThrow)
  );
}

/** A backswing that begins while the wrist is hidden reads too short. */
function isStartHidden({ track, backswing }: SampledThrow): boolean {
  if (!backswing) {
    return false;
  }
  const range = {
    startMs: backswing.startMs - START_RADIUS_MS,
    endMs: backswing.startMs + START_RADIUS_MS,
  };
  return (
    measureDuration(track.samples, range, ({ wrist }) => !wrist) >
    MAX_START_GAP_MS
  );
}

/** The model guesses joints beyond the picture's edge, so the arm's reach decides. */
function isCutOff(
  { track, candidate }: SampledThrow,
  video: VideoMetadata,
): boolean {
  const shoulder = computeMedianPoint(
    track.samples.flatMap(sample => sample.shoulder ?? []),
  );
  const wristX =
    shoulder.x + candidate.direction * REACH_ARMS * track.armLength;
  return (
    wristX < 0 ||
    wristX > video.width ||
    shoulder.y < HEADROOM_ARMS * track.armLength
  );
}

/** The reasons that one throw gives, whether or not it is in a round. */
export function getThrowReasons(
  sampledThrow: SampledThrow,
  video: VideoMetadata,
): QualityReason[] {
  if (isCutOff(sampledThrow, video)) {
    return ['personOutOfFrame'];
  }
  return isOccluded(sampledThrow) ? ['occludedArm'] : [];
}

/** The part of the overview that the player's body and arm can cover. */
function getPlayerArea(
  { candidate, overview }: SampledThrow,
  video: VideoMetadata,
): Rect {
  const { center, armLength } = candidate.stance;
  const scale = overview.width / video.width;
  return {
    x: (center.x + (0.35 * candidate.direction - 1) * armLength) * scale,
    y: (center.y - 0.8 * armLength) * scale,
    width: 2 * armLength * scale,
    height: overview.height,
  };
}

export function getRoundReasons(
  throws: SampledThrow[],
  video: VideoMetadata,
): QualityReason[] {
  const reasons = throws.flatMap(sampledThrow =>
    getThrowReasons(sampledThrow, video),
  );
  if (
    measureWristNoise(throws) > MAX_GOOD_NOISE_ARMS ||
    hasHiddenBackswing(throws) ||
    (hasBackswing(throws) && throws.some(isStartHidden))
  ) {
    reasons.push('occludedArm');
  }
  const [first, ...others] = throws;
  if (
    computeMean(throws.map(({ overview }) => computeMeanLuma(overview))) <
    LOW_LIGHT_LUMA
  ) {
    reasons.push('tooDark');
  }
  if (
    others.some(({ overview }) =>
      hasCameraMoved(first.overview, overview, getPlayerArea(first, video)),
    )
  ) {
    reasons.push('cameraMoved');
  }
  return reasons;
}

export interface FailureEvidence {
  range: TimeRange;
  hand: Hand;
  /** The scanned poses, in ascending time. */
  frames: PoseFrame[];
  lumas: number[];
  /** The reasons that each detected throw gave. */
  reasonsByThrow: QualityReason[][];
}

/** Explains a recording without a round. */
export function getFailureReasons({
  range,
  hand,
  frames,
  lumas,
  reasonsByThrow,
}: FailureEvidence): QualityReason[] {
  const reasons = reasonsByThrow.flat();
  const presentMs = measureDuration(
    frames,
    range,
    frame => findBody(frame) !== null,
  );
  const armVisibleMs = measureDuration(
    frames,
    range,
    frame => findBody(frame) !== null && hasArm(getSide(frame, hand)),
  );
  if (computeMean(lumas) < LOW_LIGHT_LUMA) {
    reasons.push('tooDark');
  }
  if (
    reasonsByThrow.length === 0 &&
    presentMs <= MIN_PRESENCE_SHARE * (range.endMs - range.startMs)
  ) {
    return [...reasons, 'personOutOfFrame'];
  }
  if (armVisibleMs < MIN_ARM_VISIBLE_SHARE * presentMs) {
    reasons.push('occludedArm');
  }
  return [...reasons, 'tooFewDarts'];
}
