import { computeMean, computeMedian, interpolate } from './statistics';
import type { Point } from './types';

export function computeDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The interior angle at `vertex`, from 0 to 180 degrees. */
export function computeAngleDeg(a: Point, vertex: Point, b: Point): number {
  const ax = a.x - vertex.x;
  const ay = a.y - vertex.y;
  const bx = b.x - vertex.x;
  const by = b.y - vertex.y;
  const radians = Math.atan2(Math.abs(ax * by - ay * bx), ax * bx + ay * by);
  return (radians * 180) / Math.PI;
}

export function computeCentroid(points: readonly Point[]): Point {
  return {
    x: computeMean(points.map(point => point.x)),
    y: computeMean(points.map(point => point.y)),
  };
}

/** The mean distance of `points` from their centroid. */
export function computePointSpread(points: readonly Point[]): number {
  const centroid = computeCentroid(points);
  return computeMean(points.map(point => computeDistance(point, centroid)));
}

export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number,
): Point {
  return {
    x: interpolate(from.x, to.x, fraction),
    y: interpolate(from.y, to.y, fraction),
  };
}

/** The median of each coordinate. */
export function computeMedianPoint(points: readonly Point[]): Point {
  return {
    x: computeMedian(points.map(point => point.x)),
    y: computeMedian(points.map(point => point.y)),
  };
}
