import type { Point } from '../analysis/types';

/** A dartboard's numbers, clockwise from the top. */
export const BOARD_ORDER = [
  20, 1, 18, 4, 13, 6, 10, 15, 2, 17, 3, 19, 7, 16, 8, 11, 14, 9, 12, 5,
];

/** Returns a point relative to the bull. `position` counts sectors clockwise from the middle of the 20. */
export function getBoardPoint(position: number, radius: number): Point {
  const angleRadians = (position / BOARD_ORDER.length) * 2 * Math.PI;
  return {
    x: radius * Math.sin(angleRadians),
    y: -radius * Math.cos(angleRadians),
  };
}

/** Returns the SVG path of the sector at `position`, between the radii `inner` and `outer`. */
export function formatBedPath(
  position: number,
  inner: number,
  outer: number,
): string {
  const formatPoint = (offset: number, radius: number): string => {
    const { x, y } = getBoardPoint(position + offset, radius);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  return (
    `M${formatPoint(-0.5, outer)}A${outer} ${outer} 0 0 1 ${formatPoint(0.5, outer)}` +
    `L${formatPoint(0.5, inner)}A${inner} ${inner} 0 0 0 ${formatPoint(-0.5, inner)}Z`
  );
}
