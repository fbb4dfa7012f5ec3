import { interpolate } from '../../analysis/statistics';
import type { Point } from '../../analysis/types';

/** Maps `domain` linearly to `range`. A domain of zero width maps to the middle. */
export function createScale(
  [domainStart, domainEnd]: [number, number],
  [rangeStart, rangeEnd]: [number, number],
): (value: number) => number {
  const width = domainEnd - domainStart;
  return value =>
    interpolate(
      rangeStart,
      rangeEnd,
      width === 0 ? 0.5 : (value - domainStart) / width,
    );
}

export function getExtent(values: number[]): [number, number] {
  return [Math.min(...values), Math.max(...values)];
}

/** Formats the `points` attribute of an SVG polyline. */
export function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}
