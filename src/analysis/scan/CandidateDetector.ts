import {
  computeElbowAngleDeg,
  getRepairedSide,
  hasArm,
  isForearmRaised,
  selectThrowingSide,
  type Arm,
  type SideSample,
} from '../pose/arm';
import {
  computeMedianStance,
  findBody,
  type Body,
  type Stance,
} from '../pose/body';
import { interpolate } from '../statistics';
import {
  MAX_AIM_BELOW_SHOULDER_ARMS,
  MAX_CANDIDATE_DURATION_MS,
  MAX_EXTENDED_BELOW_SHOULDER_ARMS,
  MIN_ELBOW_EXTENSION_DEG,
  MIN_EXTENDED_ELBOW_DEG,
  MIN_EXTENDED_REACH_ARMS,
  MIN_STROKE_TRAVEL_ARMS,
} from '../thresholds';
import {
  HANDS,
  type Hand,
  type PoseFrame,
  type ThrowDirection,
} from '../types';

/** The poses of this period give a candidate's stance. */
const HISTORY_MS = 1000;

const PROBE_FRAME_COUNT = 7;
const MIN_PROBE_DURATION_MS = 400;
const MIN_PROBE_MARGIN_MS = 100;

const MIN_HIDDEN_AIM_FRAME_COUNT = 3;

/** A movement that may be a throw. */
export interface Candidate {
  /** The last sample with the arm still bent. */
  bentMs: number;
  /** The first sample with the arm extended. */
  extendedMs: number;
  direction: ThrowDirection;
  /** The model's label for the arm. */
  hand: Hand;
  stance: Stance;
}

/** Evenly spaced times that show whether the candidate is a throw. */
export function getProbeTimes({ bentMs, extendedMs }: Candidate): number[] {
  const marginMs = Math.max(
    MIN_PROBE_MARGIN_MS,
    (MIN_PROBE_DURATION_MS - (extendedMs - bentMs)) / 2,
  );
  return Array.from({ length: PROBE_FRAME_COUNT }, (_, index) =>
    interpolate(
      bentMs - marginMs,
      extendedMs + marginMs,
      index / (PROBE_FRAME_COUNT - 1),
    ),
  );
}

function computeReach(
  { wrist, shoulder }: Arm,
  direction: ThrowDirection,
): number {
  return direction * (wrist.x - shoulder.x);
}

function isExtended(
  arm: Arm,
  direction: ThrowDirection,
  armLength: number,
): boolean {
  return (
    computeElbowAngleDeg(arm) >= MIN_EXTENDED_ELBOW_DEG &&
    computeReach(arm, direction) >= MIN_EXTENDED_REACH_ARMS * armLength &&
    arm.wrist.y - arm.shoulder.y <= MAX_EXTENDED_BELOW_SHOULDER_ARMS * armLength
  );
}

/** True when the arm went from a raised, bent position to one further forward and straighter. */
export function isStrokeShape(
  from: Arm,
  to: Arm,
  direction: ThrowDirection,
  armLength: number,
): boolean {
  return (
    isForearmRaised(from, armLength) &&
    computeReach(to, direction) - computeReach(from, direction) >=
      MIN_STROKE_TRAVEL_ARMS * armLength &&
    computeElbowAngleDeg(to) - computeElbowAngleDeg(from) >=
      MIN_ELBOW_EXTENSION_DEG
  );
}

/**
 * A bent arm near the head is the hardest to detect, so an arm that is suddenly
 * extended and high is a candidate too. Returns the sample before the stroke.
 */
function findHiddenAim(
  earlierSides: SideSample[],
  arm: Arm,
  direction: ThrowDirection,
  armLength: number,
): SideSample | undefined {
  // The very last sample may show the arm in the middle of the stroke.
  const lastSides = earlierSides.slice(-2).reverse();
  const hiddenSide = lastSides.find(side => !hasArm(side)) ?? lastSides[0];
  const isNewlyExtended =
    earlierSides.length >= MIN_HIDDEN_AIM_FRAME_COUNT &&
    !earlierSides.some(
      side => hasArm(side) && isExtended(side, direction, armLength),
    );
  const isHigh =
    arm.wrist.y - arm.shoulder.y <= MAX_AIM_BELOW_SHOULDER_ARMS * armLength;
  return isNewlyExtended && isHigh ? hiddenSide : undefined;
}

/** Finds candidate throws in sparse poses, by either arm and in either direction. */
export class CandidateDetector {
  private history: { frame: PoseFrame; body: Body }[] = [];
  private lastExtendedMs = -Infinity;

  /** A frame that goes back in time replaces the frames after it. */
  pushFrame(frame: PoseFrame): Candidate | null {
    const body = findBody(frame);
    if (!body) {
      return null;
    }
    this.history = [
      ...this.history.filter(
        ({ frame: { t } }) => t >= frame.t - HISTORY_MS && t < frame.t,
      ),
      { frame, body },
    ];
    const stance = computeMedianStance(this.history.map(entry => entry.body));
    const [candidate = null] = HANDS.flatMap(
      hand => this.findCandidate(frame, hand, stance) ?? [],
    );
    if (candidate) {
      this.lastExtendedMs = frame.t;
    }
    return candidate;
  }

  private findCandidate(
    frame: PoseFrame,
    hand: Hand,
    stance: Stance,
  ): Candidate | null {
    const { armLength } = stance;
    const arm = getRepairedSide(frame, hand, armLength);
    if (!hasArm(arm)) {
      return null;
    }
    const direction = arm.wrist.x > arm.shoulder.x ? 1 : -1;
    if (!isExtended(arm, direction, armLength)) {
      return null;
    }
    const sides = this.history
      .filter(({ frame: { t } }) => t > this.lastExtendedMs && t < frame.t)
      .map(entry =>
        selectThrowingSide(entry.frame, direction, hand, armLength),
      );
    const bentSide =
      sides
        .filter(side => side.t >= frame.t - MAX_CANDIDATE_DURATION_MS)
        .filter(
          side =>
            hasArm(side) && isStrokeShape(side, arm, direction, armLength),
        )
        .pop() ?? findHiddenAim(sides, arm, direction, armLength);
    return bentSide
      ? { bentMs: bentSide.t, extendedMs: frame.t, direction, hand, stance }
      : null;
  }
}
