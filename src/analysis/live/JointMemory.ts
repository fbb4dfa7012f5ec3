import { findKeypoint } from '../pose/arm';
import type {
  BodyPart,
  Hand,
  LiveStatus,
  Point,
  PoseFrame,
  RgbaImage,
} from '../types';
import { ArmSelector } from './ArmSelector';

/** A joint stays this long after its last detection, so that the framing box does not blink. */
const HOLD_DURATION_MS = 600;

/** The throwing side's most recently detected joints. */
export class JointMemory {
  private readonly detections = new Map<
    BodyPart,
    { timeMs: number; point: Point }
  >();
  private readonly armSelector: ArmSelector;

  constructor(hand: Hand) {
    this.armSelector = new ArmSelector(hand);
  }

  pushFrame(
    frame: PoseFrame,
    { width, height }: RgbaImage,
    armLength: number,
  ): void {
    const { nose, shoulder, elbow, wrist, hip } = this.armSelector.selectSide(
      frame,
      armLength,
    );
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
        this.detections.set(part, {
          timeMs: frame.t,
          point: { x: point.x / width, y: point.y / height },
        });
      }
    }
  }

  getJoints(nowMs: number): LiveStatus['joints'] {
    const joints: LiveStatus['joints'] = {};
    this.detections.forEach(({ timeMs, point }, part) => {
      if (Math.abs(nowMs - timeMs) <= HOLD_DURATION_MS) {
        joints[part] = point;
      }
    });
    return joints;
  }
}
