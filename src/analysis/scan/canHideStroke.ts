import { computeDistance } from '../geometry';
import { getRepairedSide, hasArm, isForearmRaised } from '../pose/arm';
import { findBody, isResting } from '../pose/body';
import { MAX_STILL_WRIST_SHIFT_ARMS } from '../thresholds';
import { HANDS, type PoseFrame } from '../types';

/** True when `earlier` shows a raised forearm, and `later` shows every raised wrist in the same position. */
function isRaisedArmStill(earlier: PoseFrame, later: PoseFrame): boolean {
  const armLength = findBody(earlier)?.armLength;
  if (!armLength) {
    return false;
  }
  const [earlierArms, laterArms] = [earlier, later].map(frame =>
    HANDS.map(hand => getRepairedSide(frame, hand, armLength)).filter(hasArm),
  );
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
  return !isResting(earlier) && !isRaisedArmStill(earlier, later);
}
