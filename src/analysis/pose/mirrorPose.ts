import { KEYPOINT_NAMES, type KeypointName, type PoseFrame } from '../types';

function getOppositeName(name: KeypointName): KeypointName {
  const oppositeName = name.replace(/^(left|right)/, side =>
    side === 'left' ? 'right' : 'left',
  );
  return KEYPOINT_NAMES.find(other => other === oppositeName) ?? name;
}

/** Reflects the pose in the vertical line at `axisX`, which also swaps its left and right sides. */
export function mirrorPose(
  { t, keypoints }: PoseFrame,
  axisX: number,
): PoseFrame {
  return {
    t,
    keypoints: keypoints.map(keypoint => ({
      ...keypoint,
      name: getOppositeName(keypoint.name),
      x: 2 * axisX - keypoint.x,
    })),
  };
}
