import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';
import type { Point } from '../../analysis/types';
import type { Rect } from '../../services/VideoService';

export interface PaintOptions {
  color: string;
  opacity?: number;
  /** Without it, the shape is filled. */
  strokeWidth?: number;
  /** Draws a stroke as dots this far apart. */
  dotSpacing?: number;
}

/** Calls `draw` with a paint that is disposed afterwards. */
export function withPaint(
  { color, opacity, strokeWidth, dotSpacing }: PaintOptions,
  draw: (paint: SkPaint) => void,
): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (opacity !== undefined) {
    paint.setAlphaf(opacity);
  }
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  if (dotSpacing !== undefined) {
    const dots = Skia.PathEffect.MakeDash([0.1, dotSpacing]);
    paint.setPathEffect(dots);
    dots.dispose();
  }
  draw(paint);
  paint.dispose();
}

export function drawPolyline(
  canvas: SkCanvas,
  points: Point[],
  options: PaintOptions,
): void {
  if (points.length < 2) {
    return;
  }
  const path = Skia.Path.Polygon(points, false);
  withPaint(options, paint => canvas.drawPath(path, paint));
  path.dispose();
}

export function drawCircle(
  canvas: SkCanvas,
  { x, y }: Point,
  radius: number,
  options: PaintOptions,
): void {
  withPaint(options, paint => canvas.drawCircle(x, y, radius, paint));
}

export function drawRoundedRect(
  canvas: SkCanvas,
  rect: Rect,
  radius: number,
  options: PaintOptions,
): void {
  withPaint(options, paint =>
    canvas.drawRRect({ rect, rx: radius, ry: radius }, paint),
  );
}

/** Draws the smaller sector at `vertex` between the directions of `from` and `to`. */
export function drawSector(
  canvas: SkCanvas,
  [from, vertex, to]: Point[],
  radius: number,
  options: PaintOptions,
): void {
  const getAngleDeg = ({ x, y }: Point): number =>
    (Math.atan2(y - vertex.y, x - vertex.x) * 180) / Math.PI;
  const startDeg = getAngleDeg(from);
  const sweepDeg = ((getAngleDeg(to) - startDeg + 540) % 360) - 180;
  const oval = {
    x: vertex.x - radius,
    y: vertex.y - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
  withPaint(options, paint =>
    canvas.drawArc(oval, startDeg, sweepDeg, true, paint),
  );
}
