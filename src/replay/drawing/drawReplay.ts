import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Size } from '../../hooks/useElementSize';
import type { Rect } from '../../services/VideoService';
import type { Units } from '../../storage/schemas';
import { colors, DART_COLORS } from '../../theme';
import type { Footage } from '../footage';
import type { Transform } from '../transform';
import {
  drawArm,
  drawHandPath,
  drawSkeleton,
  drawStroke,
  type Figure,
} from './drawFigure';
import {
  drawElbowAngles,
  drawHeadDrifts,
  drawNumberedReleases,
  drawReleaseMarker,
} from './drawMeasurements';
import { drawRoundedRect } from './shapes';

/** How much the picture is darkened behind the three overlaid arms. */
const ALL_DARTS_DIMMING = 0.55;
const ALL_DARTS_WEIGHT = 0.75;

/** A picture with the moment that it shows. Overlays take their time from here, so they cannot lag. */
export interface Frame {
  dartIndex: number;
  offsetMs: number;
  /** The footage's crop. Null while it loads, and when there is no video. */
  image: SkImage | null;
}

export type Layer =
  'skeleton' | 'handPath' | 'elbowAngle' | 'releaseMarker' | 'headDrift';

export interface ReplayScene {
  footage: Footage;
  frame: Frame;
  size: Size;
  /** From video pixels to the canvas. */
  transform: Transform;
  layers: readonly Layer[];
  showsAllDarts: boolean;
  units: Units;
}

export function drawFrameImage(
  canvas: SkCanvas,
  image: SkImage | null,
  crop: Rect,
  transform: Transform,
): void {
  if (!image) {
    return;
  }
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.save();
  canvas.translate(transform.x, transform.y);
  canvas.scale(transform.scaleX, transform.scaleY);
  canvas.drawImageRectOptions(
    image,
    source,
    crop,
    FilterMode.Linear,
    MipmapMode.None,
  );
  canvas.restore();
}

function createFigures({
  footage,
  frame,
  transform,
  showsAllDarts,
}: ReplayScene): Figure[] {
  const figures = footage.clips.map((clip, index) => ({
    clip,
    transform,
    offsetMs: frame.offsetMs,
    color: DART_COLORS[index],
    weight: showsAllDarts ? ALL_DARTS_WEIGHT : 1,
  }));
  return showsAllDarts ? figures : [figures[frame.dartIndex]];
}

/** Draws one frame with its layers. Replay and Export both draw through it. */
export function drawReplay(canvas: SkCanvas, scene: ReplayScene): void {
  const { footage, frame, size, transform, layers, showsAllDarts, units } =
    scene;
  const figures = createFigures(scene);
  const bounds = { x: 0, y: 0, ...size };

  drawRoundedRect(canvas, bounds, 0, { color: colors.surface });
  drawFrameImage(canvas, frame.image, footage.crop, transform);
  if (showsAllDarts && frame.image) {
    drawRoundedRect(canvas, bounds, 0, {
      color: colors.background,
      opacity: ALL_DARTS_DIMMING,
    });
  }
  if (layers.includes('handPath')) {
    figures.forEach(figure =>
      showsAllDarts
        ? drawStroke(canvas, figure, 1)
        : drawHandPath(canvas, figure),
    );
  }
  if (layers.includes('elbowAngle')) {
    drawElbowAngles(canvas, figures, size);
  }
  if (layers.includes('releaseMarker')) {
    figures.forEach(figure => drawReleaseMarker(canvas, figure));
  }
  if (layers.includes('skeleton')) {
    figures.forEach(figure =>
      showsAllDarts ? drawArm(canvas, figure) : drawSkeleton(canvas, figure),
    );
  }
  if (layers.includes('headDrift')) {
    drawHeadDrifts(canvas, figures, size, {
      metersPerPixel: footage.metersPerPixel,
      units,
    });
  }
  if (showsAllDarts) {
    drawNumberedReleases(canvas, figures);
  }
}
