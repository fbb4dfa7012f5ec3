import { computeDistance } from '../geometry';
import {
  getRepairedSide,
  hasArm,
  isForearmRaised,
  type Arm,
} from '../pose/arm';
import { findBody, isResting } from '../pose/body';
import { MAX_STILL_WRIST_SHIFT_ARMS } from '../thresholds';
import { HANDS, type PoseFrame } from '../types';
import { isExtended } from './CandidateDetector';

function findArms(frame: PoseFrame, armLength: number): Arm[] {
  return HANDS.map(hand => getRepairedSide(frame, hand, armLength)).filter(
    hasArm,
  );
}

/** True when one of `earlierArms` is raised, and `laterArms` have a wrist in the position of every raised one. */
function isRaisedArmStill(
  earlierArms: Arm[],
  laterArms: Arm[],
  armLength: number,
): boolean {
  const raisedArms = earlierArms.filter(arm => isForearmRaised(arm, armLength));
  const maxShift = MAX_STILL_WRIST_SHIFT_ARMS * armLength;
  return (
    raisedArms.length > 0 &&
    raisedArms.every(({ wrist }) =>
      laterArms.some(arm => computeDistance(arm.wrist, wrist) < maxShift),
    )
  );
}

/**
 * False when two poses, two scan intervals apart, rule out a stroke between
 * them. That time is too short to raise an arm and throw, or to throw and
 * return to the same position.
 */
export function canHideStroke(earlier: PoseFrame, later: PoseFrame): boolean {
  const armLength = findBody(earlier)?.armLength;
  if (!armLength) {
    return true;
  }
  const laterArms = findArms(later, armLength);
  // The model can miss an aiming arm altogether, so `earlier` proves nothing once an arm is extended.
  if (
    laterArms.some(
      arm => isExtended(arm, 1, armLength) || isExtended(arm, -1, armLength),
    )
  ) {
    return true;
  }
  return (
    !isResting(earlier) &&
    !isRaisedArmStill(findArms(earlier, armLength), laterArms, armLength)
  );
}
