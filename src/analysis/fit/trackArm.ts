import { computeDistance } from '../geometry';
import {
  computeArmLength,
  hasArm,
  selectThrowingSide,
  type JointName,
  type SideSample,
} from '../pose/arm';
import type { Candidate } from '../scan/CandidateDetector';
import { computeMedian } from '../statistics';
import {
  MAX_EXTENDED_BELOW_SHOULDER_ARMS,
  MAX_LIMB_LENGTH_ERROR,
} from '../thresholds';
import type { Hand, Point, PoseFrame } from '../types';
import { stabilizeNose } from './stabilizeNose';

/** An elbow this far below the shoulder hangs at the side. */
const HANGING_ELBOW_ARMS = 0.45;

/** A wrist this far below the elbow is not aiming or throwing. */
const HANGING_WRIST_ARMS = 0.2;

/** An extended arm stays up for at least this long. */
const EXTENSION_HOLD_MS = 150;

/** The throwing side through one throw. */
export interface ArmTrack {
  /** In ascending time, without implausible joints. */
  samples: SideSample[];
  /** In pixels. NaN when no frame shows the whole arm. */
  armLength: number;
}

function createTrack(samples: SideSample[]): ArmTrack {
  return {
    samples,
    armLength: computeMedian(samples.filter(hasArm).map(computeArmLength)),
  };
}

function computeLimbLength(
  sample: SideSample,
  from: JointName,
  to: JointName,
): number | null {
  const [a, b] = [sample[from], sample[to]];
  return a && b ? computeDistance(a, b) : null;
}

/** Removes the joint `to` wherever its distance from the joint `from` is implausible. */
function removeLimbOutliers(
  samples: SideSample[],
  from: JointName,
  to: JointName,
): SideSample[] {
  const lengths = samples.map(sample => computeLimbLength(sample, from, to));
  const median = computeMedian(lengths.filter(length => length !== null));
  return samples.map((sample, index) =>
    Math.abs((lengths[index] ?? median) / median - 1) > MAX_LIMB_LENGTH_ERROR
      ? { ...sample, [to]: undefined }
      : sample,
  );
}

/** When the throwing arm is hidden, the model reports the idle arm, which has the other label and hangs low. */
function removeIdleArm(
  sample: SideSample,
  hand: Hand,
  armLength: number,
): SideSample {
  const { shoulder, elbow, wrist } = sample;
  const isLow = [elbow, wrist].some(
    joint =>
      joint &&
      shoulder &&
      joint.y - shoulder.y > HANGING_ELBOW_ARMS * armLength,
  );
  const isRaised = wrist && shoulder && wrist.y < shoulder.y;
  return sample.hand !== hand && isLow && !isRaised
    ? { t: sample.t, hand, nose: sample.nose }
    : sample;
}

/** When the throwing hand is blurred or hidden by the head, the model may report the idle hand. */
function removeIdleWrist(
  sample: SideSample,
  { extendedMs, stance }: Candidate,
): SideSample {
  const { t, shoulder, elbow, wrist } = sample;
  const isBelow = (joint: Point | undefined, distanceArms: number): boolean =>
    Boolean(
      joint && wrist && wrist.y - joint.y > distanceArms * stance.armLength,
    );
  const isIdle =
    (t < extendedMs && isBelow(elbow, HANGING_WRIST_ARMS)) ||
    (t < extendedMs + EXTENSION_HOLD_MS &&
      isBelow(shoulder, MAX_EXTENDED_BELOW_SHOULDER_ARMS));
  return isIdle ? { ...sample, wrist: undefined } : sample;
}

export function trackArm(frames: PoseFrame[], candidate: Candidate): ArmTrack {
  const { direction, hand, stance } = candidate;
  const sortedFrames = stabilizeNose(frames).sort((a, b) => a.t - b.t);
  const selectSides = (expectedHand: Hand): SideSample[] =>
    sortedFrames.map(frame =>
      selectThrowingSide(frame, direction, expectedHand, stance.armLength),
    );
  const leftCount = selectSides(hand).filter(side => side.hand === 'L').length;
  const majorityHand = leftCount > frames.length / 2 ? 'L' : 'R';
  const sides = selectSides(majorityHand).map(side =>
    removeIdleWrist(
      removeIdleArm(side, majorityHand, stance.armLength),
      candidate,
    ),
  );
  const samples = removeLimbOutliers(
    removeLimbOutliers(sides, 'shoulder', 'elbow'),
    'elbow',
    'wrist',
  );
  return createTrack(samples);
}

/** Returns a track with the samples of both, so a frame that both cover has two. */
export function mergeTracks(first: ArmTrack, second: ArmTrack): ArmTrack {
  return createTrack(
    [...first.samples, ...second.samples].sort((a, b) => a.t - b.t),
  );
}
