import { JointMemory } from '../../analysis/live/JointMemory';

const IMAGE = { data: new Uint8Array(), width: 200, height: 200 };
const ARM_LENGTH = 60;
const SHOULDER = { x: 100, y: 100 };
const AIMING_ARM = { Elbow: { x: 132, y: 104 }, Wrist: { x: 130, y: 76 } };
const HANGING_ARM = { Elbow: { x: 100, y: 134 }, Wrist: { x: 100, y: 160 } };
const IDLE_ARM = { Elbow: { x: 90, y: 132 }, Wrist: { x: 110, y: 150 } };

/** Returns the wrist shown, in pixels, to a right-handed player after `poses`, which are 100 ms apart. */
function getShownWrist(poses) {
  const memory = new JointMemory('R');
  poses.forEach((pose, index) => {
    const keypoints = ['left', 'right'].flatMap(side =>
      Object.entries({ Shoulder: SHOULDER, ...pose[side] }).map(
        ([joint, point]) => ({ name: side + joint, ...point, conf: 1 }),
      ),
    );
    memory.pushFrame({ t: index * 100, keypoints }, IMAGE, ARM_LENGTH);
  });
  const { wrist } = memory.getJoints((poses.length - 1) * 100);
  return (
    wrist && {
      x: Math.round(wrist.x * IMAGE.width),
      y: Math.round(wrist.y * IMAGE.height),
    }
  );
}

describe('the live skeleton', () => {
  const aimingPose = { right: AIMING_ARM, left: IDLE_ARM };
  const restingPose = { right: HANGING_ARM, left: IDLE_ARM };

  it('shows the arm of the profile while both arms are down', () => {
    expect(getShownWrist([restingPose])).toEqual(HANGING_ARM.Wrist);
  });

  it('shows the raised arm when the model swaps its labels', () => {
    const swappedPose = { right: IDLE_ARM, left: AIMING_ARM };

    expect(getShownWrist([swappedPose])).toEqual(AIMING_ARM.Wrist);
  });

  it('keeps the raised arm when the model misses it for one frame', () => {
    expect(getShownWrist([aimingPose, { right: IDLE_ARM }])).toEqual(
      AIMING_ARM.Wrist,
    );
  });

  it('follows an arm that stays lowered', () => {
    const poses = [aimingPose, ...Array(4).fill(restingPose)];

    expect(getShownWrist(poses)).toEqual(HANGING_ARM.Wrist);
  });

  it('does not take the idle arm for a throwing arm that is out of view', () => {
    expect(getShownWrist([{ left: IDLE_ARM }])).toBeUndefined();
  });
});
