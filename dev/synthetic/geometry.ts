import type { Point } from '../../src/analysis/types';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function translatePoint(point: Point, x: number, y: number): Point {
  return { x: point.x + x, y: point.y + y };
}

export function translatePolar(
  point: Point,
  angleDeg: number,
  length: number,
): Point {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  return translatePoint(
    point,
    length * Math.cos(angle),
    length * Math.sin(angle),
  );
}

export function getHeadingDeg(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x) / RADIANS_PER_DEGREE;
}
