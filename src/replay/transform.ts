import { clamp } from '../analysis/statistics';
import type { Point } from '../analysis/types';
import type { Size } from '../hooks/useElementSize';
import type { Rect } from '../services/VideoService';

/** Scales a point, then moves it by `x` and `y`. A negative `scaleX` mirrors. */
export interface Transform extends Point {
  scaleX: number;
  scaleY: number;
}

export function transformPoint(transform: Transform, point: Point): Point {
  return {
    x: point.x * transform.scaleX + transform.x,
    y: point.y * transform.scaleY + transform.y,
  };
}

/** Returns the transform that applies `first` and then `second`. */
export function composeTransforms(
  first: Transform,
  second: Transform,
): Transform {
  return {
    ...transformPoint(second, first),
    scaleX: first.scaleX * second.scaleX,
    scaleY: first.scaleY * second.scaleY,
  };
}

export function computeBounds(points: Point[], padding = 0): Rect {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const x = Math.min(...xs) - padding;
  const y = Math.min(...ys) - padding;
  return {
    x,
    y,
    width: Math.max(...xs) + padding - x,
    height: Math.max(...ys) + padding - y,
  };
}

export function getCorners({ x, y, width, height }: Rect): Point[] {
  return [
    { x, y },
    { x: x + width, y: y + height },
  ];
}

/** Centres `rect` in `size`, as large as fits. */
export function fitRect(rect: Rect, size: Size): Transform {
  const scale = Math.min(size.width / rect.width, size.height / rect.height);
  return {
    scaleX: scale,
    scaleY: scale,
    x: size.width / 2 - (rect.x + rect.width / 2) * scale,
    y: size.height / 2 - (rect.y + rect.height / 2) * scale,
  };
}

/** Returns the shift that makes a span cover 0 to `viewLength`, or centres one that is too short. */
function computeCoverShift(
  start: number,
  length: number,
  viewLength: number,
): number {
  const spareLength = viewLength - length;
  return (
    (spareLength > 0 ? spareLength / 2 : clamp(start, spareLength, 0)) - start
  );
}

/** Moves an unmirrored `transform` as little as needed for `rect` to cover `size`. */
export function shiftToCover(
  transform: Transform,
  rect: Rect,
  size: Size,
): Transform {
  const { x, y } = transformPoint(transform, rect);
  return {
    ...transform,
    x:
      transform.x +
      computeCoverShift(x, rect.width * transform.scaleX, size.width),
    y:
      transform.y +
      computeCoverShift(y, rect.height * transform.scaleY, size.height),
  };
}
