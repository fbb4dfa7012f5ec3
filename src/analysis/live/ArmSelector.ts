import { getRepairedSide, hasArm, type SideSample } from '../pose/arm';
import { MAX_AIM_BELOW_SHOULDER_ARMS } from '../thresholds';
import { HANDS, type Hand, type PoseFrame } from '../types';

/** A raised arm that vanishes for at most this long was missed by the model, not lowered. */
const MAX_DROPOUT_MS = 300;

function isArmRaised(
  { shoulder, elbow, wrist }: SideSample,
  armLength: number,
): boolean {
  if (!shoulder) {
    return false;
  }
  const maxY = shoulder.y + MAX_AIM_BELOW_SHOULDER_ARMS * armLength;
  return [elbow, wrist].some(joint => joint && joint.y <= maxY);
}

/**
 * Chooses the throwing arm in live frames, where the direction of the throw is
 * not known yet. The model swaps its left and right labels at times, so a
 * raised arm wins, and `hand` decides only when both or neither are raised.
 */
export class ArmSelector {
  private readonly handsByPriority: Hand[];
  private lastRaisedMs = -Infinity;

  constructor(hand: Hand) {
    this.handsByPriority = [hand, ...HANDS.filter(other => other !== hand)];
  }

  /** During a dropout the side has no elbow or wrist, since those in `frame` are the idle arm's. */
  selectSide(frame: PoseFrame, armLength: number): SideSample {
    const sides = this.handsByPriority.map(hand =>
      getRepairedSide(frame, hand, armLength),
    );
    const raisedSides = sides.filter(side => isArmRaised(side, armLength));
    if (raisedSides.length > 0) {
      this.lastRaisedMs = frame.t;
      return raisedSides.find(hasArm) ?? raisedSides[0];
    }
    const isDropout = Math.abs(frame.t - this.lastRaisedMs) <= MAX_DROPOUT_MS;
    return isDropout
      ? { ...sides[0], elbow: undefined, wrist: undefined }
      : sides[0];
  }
}
