import { findKeypoint, getSide } from '../pose/arm';
import type {
  BodyPart,
  Hand,
  LiveStatus,
  Point,
  PoseFrame,
  RgbaImage,
} from '../types';

/** A joint stays this long after its last detection, so that the framing box does not blink. */
const HOLD_DURATION_MS = 600;

/** The throwing side's most recently detected joints. */
export class JointMemory {
  private readonly sightings = new Map<
    BodyPart,
    { timeMs: number; point: Point }
  >();

  constructor(private readonly hand: Hand) {}

  pushFrame(frame: PoseFrame, { width, height }: RgbaImage): void {
    const { nose, shoulder, elbow, wrist, hip } = getSide(frame, this.hand);
    const head =
      nose ?? findKeypoint(frame, 'leftEar') ?? findKeypoint(frame, 'rightEar');
    const parts: [BodyPart, Point | undefined][] = [
      ['head', head],
      ['shoulder', shoulder],
      ['elbow', elbow],
      ['wrist', wrist],
      ['hip', hip],
    ];
    for (const [part, point] of parts) {
      // The crop can extend beyond the picture, where the model only guesses.
      if (
        point &&
        point.x >= 0 &&
        point.x <= width &&
        point.y >= 0 &&
        point.y <= height
      ) {
        this.sightings.set(part, {
          timeMs: frame.t,
          point: { x: point.x / width, y: point.y / height },
        });
      }
    }
  }

  getJoints(nowMs: number): LiveStatus['joints'] {
    const joints: LiveStatus['joints'] = {};
    this.sightings.forEach(({ timeMs, point }, part) => {
      if (Math.abs(nowMs - timeMs) <= HOLD_DURATION_MS) {
        joints[part] = point;
      }
    });
    return joints;
  }
}
