import { clamp } from '../../src/analysis/statistics';
import type { Point } from '../../src/analysis/types';
import type { Camera } from './scene';
import { easeCosine } from './Timeline';

/** A phone's main camera: 67 degrees across the longer side. */
const FOCAL_LENGTH_RATIO = 0.75;
const SHIFT_DURATION_MS = 250;

/** pixel = origin + scale x world, for each axis. */
export interface Projection {
  origin: Point;
  scale: Point;
}

export function getPixelsPerMeter(camera: Camera): number {
  const focalLengthPx =
    FOCAL_LENGTH_RATIO * Math.max(camera.width, camera.height);
  return focalLengthPx / camera.distanceM;
}

export function getShiftPx({ shift }: Camera, timeMs: number): Point {
  if (shift === null) {
    return { x: 0, y: 0 };
  }
  const fraction = easeCosine(
    clamp((timeMs - shift.startMs) / SHIFT_DURATION_MS, 0, 1),
  );
  return { x: fraction * shift.xPx, y: fraction * shift.yPx };
}

/** Frames the upper body, and as much of the way to the board as fits. */
export function getProjection(camera: Camera, timeMs: number): Projection {
  const pixelsPerMeter = getPixelsPerMeter(camera);
  const visibleWidthM = camera.width / pixelsPerMeter;
  const centerX = Math.min(1.05, Math.max(0.2, visibleWidthM / 2 - 0.72));
  const centerY = camera.width > camera.height ? 1.4 : 1.2;
  const shift = getShiftPx(camera, timeMs);
  const scale = { x: camera.direction * pixelsPerMeter, y: -pixelsPerMeter };
  return {
    origin: {
      x: camera.width / 2 - scale.x * centerX + shift.x,
      y: camera.height / 2 - scale.y * centerY + shift.y,
    },
    scale,
  };
}

export function projectPoint(
  { origin, scale }: Projection,
  point: Point,
): Point {
  return { x: origin.x + scale.x * point.x, y: origin.y + scale.y * point.y };
}
