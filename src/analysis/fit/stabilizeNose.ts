import { computeCentroid, computeMedianPoint } from '../geometry';
import { findKeypoint } from '../pose/arm';
import type { KeypointName, Point, PoseFrame } from '../types';

/** The ears are left out, because they move less than the nose when the head nods. */
const EYE_NAMES: KeypointName[] = ['leftEye', 'rightEye'];

/** An eye is used when more than this share of the frames shows it with the nose. */
const MIN_VISIBLE_SHARE = 0.6;

/** Returns the usual offset from the eye to the nose, or null when the eye is seen too rarely. */
function findNoseOffset(
  frames: PoseFrame[],
  eyeName: KeypointName,
): Point | null {
  const offsets = frames.flatMap(frame => {
    const nose = findKeypoint(frame, 'nose');
    const eye = findKeypoint(frame, eyeName);
    return nose && eye ? { x: nose.x - eye.x, y: nose.y - eye.y } : [];
  });
  return offsets.length > MIN_VISIBLE_SHARE * frames.length
    ? computeMedianPoint(offsets)
    : null;
}

/** The eyes move with the nose, so each gives another estimate of its position. Returns frames with their mean. */
export function stabilizeNose(frames: PoseFrame[]): PoseFrame[] {
  const offsets = EYE_NAMES.map(name => findNoseOffset(frames, name));
  return frames.map(frame => {
    const estimates = EYE_NAMES.flatMap((name, index) => {
      const eye = findKeypoint(frame, name);
      const offset = offsets[index];
      return eye && offset ? { x: eye.x + offset.x, y: eye.y + offset.y } : [];
    });
    const keypoints = frame.keypoints.map(keypoint =>
      keypoint.name === 'nose'
        ? { ...keypoint, ...computeCentroid([keypoint, ...estimates]) }
        : keypoint,
    );
    return { ...frame, keypoints };
  });
}
