import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { computeDistance } from '../../../src/analysis/geometry';
import { interpolate } from '../../../src/analysis/statistics';
import type { Point } from '../../../src/analysis/types';
import { getHeadingDeg, RADIANS_PER_DEGREE } from '../geometry';

export type Context = SKRSContext2D;
type Paint = Context['fillStyle'];

/** Mixes two `#rrggbb` colours. A weight of 1 gives `to`. */
export function mixColors(from: string, to: string, weight: number): string {
  const channels = [1, 3, 5].map(offset => {
    const [start, end] = [from, to].map(color =>
      parseInt(color.slice(offset, offset + 2), 16),
    );
    return Math.round(interpolate(start, end, weight))
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function darkenColor(color: string, weight: number): string {
  return mixColors(color, '#1c0d14', weight);
}

export function lightenColor(color: string, weight: number): string {
  return mixColors(color, '#fff3e0', weight);
}

/** Returns a linear gradient with evenly spaced `colors`. */
export function createGradient(
  context: Context,
  from: Point,
  to: Point,
  colors: string[],
): Paint {
  const gradient = context.createLinearGradient(from.x, from.y, to.x, to.y);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  return gradient;
}

/** Returns the gradient of a cylinder that is lit from the side of `to`. */
export function createShading(
  context: Context,
  from: Point,
  to: Point,
  color: string,
): Paint {
  return createGradient(context, from, to, [
    darkenColor(color, 0.42),
    darkenColor(color, 0.14),
    color,
    lightenColor(color, 0.12),
    darkenColor(color, 0.06),
  ]);
}

/** Runs `draw` in coordinates with the given origin, rotation and scale. */
export function drawTransformed(
  context: Context,
  transform: Point & { angleDeg?: number; scaleX?: number; scaleY?: number },
  draw: () => void,
): void {
  const { x, y, angleDeg = 0, scaleX = 1, scaleY = scaleX } = transform;
  context.save();
  context.translate(x, y);
  context.rotate(angleDeg * RADIANS_PER_DEGREE);
  context.scale(scaleX, scaleY);
  draw();
  context.restore();
}

/** `path` is SVG path data. */
export function fillPath(context: Context, path: string, paint: Paint): void {
  context.fillStyle = paint;
  context.fill(new Path2D(path));
}

export function strokePath(
  context: Context,
  path: string,
  paint: Paint,
  width: number,
): void {
  context.strokeStyle = paint;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(new Path2D(path));
}

export function fillEllipse(
  context: Context,
  center: Point,
  radiusX: number,
  radiusY: number,
  paint: Paint,
): void {
  context.fillStyle = paint;
  context.beginPath();
  context.ellipse(center.x, center.y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

export function fillRectangle(
  context: Context,
  [x, y, width, height]: [number, number, number, number],
  paint: Paint,
): void {
  context.fillStyle = paint;
  context.fillRect(x, y, width, height);
}

/** Fills a disc that fades from `color` at `opacity` to transparent. */
export function fillGlow(
  context: Context,
  center: Point,
  radius: number,
  color: string,
  opacity: number,
): void {
  const { x, y } = center;
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  for (let step = 0; step <= 8; step++) {
    const alpha = Math.round(255 * opacity * (1 - (step / 8) ** 2) ** 3);
    gradient.addColorStop(
      step / 8,
      color + alpha.toString(16).padStart(2, '0'),
    );
  }
  fillEllipse(context, center, radius, radius, gradient);
}

/** Draws a shaded limb whose radii are given at its start, its widest part and its end. */
export function drawLimb(
  context: Context,
  from: Point,
  to: Point,
  [start, middle, end]: number[],
  color: string,
  endCap: 'round' | 'flat' = 'round',
): void {
  const length = computeDistance(from, to);
  const bulge = 2 * middle - (start + end) / 2;
  const cap =
    endCap === 'round'
      ? `A ${end} ${end} 0 0 0 ${length} ${-end}`
      : `Q ${length + 0.25 * end} 0 ${length} ${-end}`;
  drawTransformed(context, { ...from, angleDeg: getHeadingDeg(from, to) }, () =>
    fillPath(
      context,
      `M 0 ${start} Q ${0.35 * length} ${bulge} ${length} ${end} ${cap}
       Q ${0.35 * length} ${-bulge} 0 ${-start} A ${start} ${start} 0 0 0 0 ${start} Z`,
      createShading(context, { x: 0, y: -middle }, { x: 0, y: middle }, color),
    ),
  );
}
