import type { SkCanvas } from '@shopify/react-native-skia';
import type { Point } from '../../analysis/types';
import { colors } from '../../theme';
import { getHandPath, getPose, type Clip } from '../clip';
import { transformPoint, type Transform } from '../transform';
import { drawCircle, drawPolyline, type PaintOptions } from './shapes';

/** One dart at one moment. Lines keep their width on screen at any zoom. */
export interface Figure {
  clip: Clip;
  offsetMs: number;
  /** From video pixels to the canvas. */
  transform: Transform;
  color: string;
  /** Multiplies line widths and joint sizes. */
  weight: number;
}

export function getJoint(
  { clip, offsetMs, transform }: Figure,
  name: 'shoulder' | 'elbow' | 'wrist',
): Point {
  return transformPoint(transform, getPose(clip, offsetMs)[name]);
}

export function getArm(figure: Figure): Point[] {
  return [
    getJoint(figure, 'shoulder'),
    getJoint(figure, 'elbow'),
    getJoint(figure, 'wrist'),
  ];
}

export function getReleasePoint({ clip, transform }: Figure): Point {
  return transformPoint(transform, {
    x: clip.dart.releaseX,
    y: clip.dart.releaseY,
  });
}

/** The dark edge keeps the line visible on a bright wall. */
function drawOutlinedLine(
  canvas: SkCanvas,
  points: Point[],
  options: PaintOptions & { strokeWidth: number },
): void {
  drawPolyline(canvas, points, {
    ...options,
    color: colors.background,
    opacity: 0.45,
    strokeWidth: options.strokeWidth + 2.5,
  });
  drawPolyline(canvas, points, options);
}

function drawJoint(
  canvas: SkCanvas,
  center: Point,
  color: string,
  weight: number,
): void {
  drawCircle(canvas, center, 7 * weight, { color });
  drawCircle(canvas, center, 4 * weight, { color: colors.background });
}

export function drawArm(canvas: SkCanvas, figure: Figure): void {
  const arm = getArm(figure);
  drawOutlinedLine(canvas, arm, {
    color: figure.color,
    strokeWidth: 4 * figure.weight,
  });
  arm.forEach(joint => drawJoint(canvas, joint, figure.color, figure.weight));
}

/** Draws the arm, and the head and trunk where they were measured, in white. */
export function drawSkeleton(canvas: SkCanvas, figure: Figure): void {
  const { clip, offsetMs, transform, weight } = figure;
  const { nose, shoulder, hip } = getPose(clip, offsetMs);
  const trunk = [nose, shoulder, hip]
    .filter(joint => joint !== null)
    .map(joint => transformPoint(transform, joint));
  drawPolyline(canvas, trunk, {
    color: colors.text,
    opacity: 0.6,
    strokeWidth: 2.5 * weight,
  });
  if (nose) {
    drawJoint(canvas, trunk[0], colors.text, 0.65 * weight);
  }
  drawArm(canvas, { ...figure, color: colors.text });
}

function projectHandPath(
  { clip, transform }: Figure,
  fromOffsetMs: number,
  toOffsetMs: number,
): Point[] {
  return getHandPath(clip, fromOffsetMs, toOffsetMs).map(point =>
    transformPoint(transform, point),
  );
}

/** Draws the backswing faint, the stroke so far solid, and the rest of the stroke dotted. */
export function drawHandPath(canvas: SkCanvas, figure: Figure): void {
  const { clip, offsetMs, color, weight } = figure;
  const { dart, range, strokeOffsetMs } = clip;
  drawPolyline(
    canvas,
    projectHandPath(figure, -dart.rhythmMs, Math.min(offsetMs, strokeOffsetMs)),
    {
      color,
      opacity: 0.55,
      strokeWidth: 2.5 * weight,
    },
  );
  // Dots start at the path's end, so that they stay still while the hand advances.
  drawOutlinedLine(
    canvas,
    projectHandPath(
      figure,
      Math.max(offsetMs, strokeOffsetMs),
      range.endMs,
    ).reverse(),
    {
      color,
      strokeWidth: 3 * weight,
      dotSpacing: 8 * weight,
    },
  );
  drawOutlinedLine(canvas, projectHandPath(figure, strokeOffsetMs, offsetMs), {
    color,
    strokeWidth: 4 * weight,
  });
}

/** Draws the whole forward stroke as one thin line. */
export function drawStroke(
  canvas: SkCanvas,
  figure: Figure,
  opacity: number,
): void {
  const { clip, color, weight } = figure;
  drawPolyline(
    canvas,
    projectHandPath(figure, clip.strokeOffsetMs, clip.range.endMs),
    {
      color,
      opacity,
      strokeWidth: 3.5 * weight,
    },
  );
}

export function drawReleaseDot(canvas: SkCanvas, figure: Figure): void {
  const center = getReleasePoint(figure);
  drawCircle(canvas, center, 7 * figure.weight, { color: colors.background });
  drawCircle(canvas, center, 5 * figure.weight, { color: figure.color });
}
