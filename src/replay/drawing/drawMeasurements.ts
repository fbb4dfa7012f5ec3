import type { SkCanvas } from '@shopify/react-native-skia';
import {
  computeAngleDeg,
  computeCentroid,
  computeDistance,
} from '../../analysis/geometry';
import { formatLength } from '../../coaching/metricFormat';
import type { Size } from '../../hooks/useElementSize';
import type { Units } from '../../storage/schemas';
import { colors } from '../../theme';
import { getPose } from '../clip';
import { transformPoint } from '../transform';
import {
  drawReleaseDot,
  getArm,
  getJoint,
  getReleasePoint,
  type Figure,
} from './drawFigure';
import { drawCircle, drawPolyline, drawSector } from './shapes';
import { drawLabels, drawText } from './text';

const ANGLE_RADIUS = 30;
const ANGLE_LABEL_DISTANCE = 34;
const HEAD_LABEL_DISTANCE = 72;
const RELEASE_RING_RADIUS = 14;
const NUMBER_RADIUS = 11;
const NUMBER_SPACING = 34;
const NUMBER_DISTANCE = 52;

export function drawElbowAngles(
  canvas: SkCanvas,
  figures: Figure[],
  size: Size,
): void {
  const measuredFigures = figures.filter(
    ({ clip }) => clip.dart.elbowAngleDeg !== null,
  );
  const labels = measuredFigures.map(figure => {
    const { color } = figure;
    const arm = getArm(figure);
    drawSector(canvas, arm, ANGLE_RADIUS, {
      color,
      opacity: 0.4 / figures.length,
    });
    drawSector(canvas, arm, ANGLE_RADIUS, { color, strokeWidth: 1.5 });
    return {
      color,
      text: `${Math.round(computeAngleDeg(arm[0], arm[1], arm[2]))}°`,
    };
  });
  const { x, y } = computeCentroid(
    figures.map(figure => getJoint(figure, 'elbow')),
  );
  drawLabels(canvas, labels, { x, y: y + ANGLE_LABEL_DISTANCE }, size);
}

/** Rings the nose's position at the start of the throw, and measures how far it has moved since. */
export function drawHeadDrifts(
  canvas: SkCanvas,
  figures: Figure[],
  size: Size,
  { metersPerPixel, units }: { metersPerPixel: number; units: Units },
): void {
  const drifts = figures.flatMap(({ clip, offsetMs, transform, color }) => {
    const startOffsetMs = -clip.dart.rhythmMs;
    const start = getPose(clip, startOffsetMs).nose;
    const current = getPose(clip, Math.max(offsetMs, startOffsetMs)).nose;
    if (!start || !current) {
      return [];
    }
    const { amount, unit } = formatLength(
      computeDistance(start, current) * metersPerPixel * 100,
      units,
    );
    const line = [start, current].map(point =>
      transformPoint(transform, point),
    );
    return [{ line, color, text: `${amount} ${unit}` }];
  });
  for (const { line, color } of drifts) {
    drawCircle(canvas, line[0], 10, { color, strokeWidth: 2 });
    drawPolyline(canvas, line, { color, strokeWidth: 2.5 });
    drawCircle(canvas, line[1], 3, { color });
  }
  const { x, y } = computeCentroid(drifts.map(({ line }) => line[0]));
  drawLabels(canvas, drifts, { x, y: y - HEAD_LABEL_DISTANCE }, size);
}

export function drawReleaseMarker(canvas: SkCanvas, figure: Figure): void {
  const center = getReleasePoint(figure);
  drawCircle(canvas, center, RELEASE_RING_RADIUS, {
    color: figure.color,
    opacity: 0.25,
  });
  drawCircle(canvas, center, RELEASE_RING_RADIUS, {
    color: figure.color,
    strokeWidth: 2,
  });
  drawCircle(canvas, center, 2.5, { color: figure.color });
}

/** Marks each release with its dart's number, set apart on leader lines because the points can coincide. */
export function drawNumberedReleases(
  canvas: SkCanvas,
  figures: Figure[],
): void {
  const centroid = computeCentroid(figures.map(getReleasePoint));
  const leftToRight = [...figures].sort(
    (a, b) => getReleasePoint(a).x - getReleasePoint(b).x,
  );
  leftToRight.forEach((figure, index) => {
    const { clip, color } = figure;
    const center = {
      x: centroid.x + (index - (figures.length - 1) / 2) * NUMBER_SPACING,
      y: centroid.y - NUMBER_DISTANCE,
    };
    drawPolyline(canvas, [getReleasePoint(figure), center], {
      color,
      opacity: 0.7,
      strokeWidth: 1,
    });
    drawCircle(canvas, center, NUMBER_RADIUS, { color });
    drawText(
      canvas,
      { text: String(clip.dart.index), color: colors.background },
      center,
      16,
    );
  });
  figures.forEach(figure => drawReleaseDot(canvas, figure));
}
