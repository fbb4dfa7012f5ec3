import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import type { Size } from '../../hooks/useElementSize';
import { colors, radii, ROUND_COLORS, spacing } from '../../theme';
import type { Footage } from '../footage';
import { alignFootages } from '../framing';
import {
  drawArm,
  drawHandPath,
  drawReleaseDot,
  drawSkeleton,
  drawStroke,
  type Figure,
} from './drawFigure';
import { drawFrameImage, type Frame } from './drawReplay';
import { drawRoundedRect } from './shapes';

const PANE_WEIGHT = 0.65;
const ARM_WEIGHTS = [1.1, 0.55];

/** In arm lengths. The overlay shows no head or hand, so it needs less room around the joints. */
const OVERLAY_INSET = 0.26;

interface ComparisonScene {
  footages: Footage[];
  /** One for each footage. */
  frames: Frame[];
  size: Size;
}

/** Draws the two rounds in panes of equal size, at one scale and facing one way. */
export function drawSideBySide(
  canvas: SkCanvas,
  { footages, frames, size }: ComparisonScene,
): void {
  const pane = {
    x: 0,
    y: 0,
    width: (size.width - spacing.sm) / 2,
    height: size.height,
  };
  alignFootages(footages, pane).forEach((transform, index) => {
    const { clips, crop } = footages[index];
    const { dartIndex, offsetMs, image } = frames[index];
    const figure = {
      clip: clips[dartIndex],
      offsetMs,
      transform,
      color: ROUND_COLORS[index],
      weight: PANE_WEIGHT,
    };
    canvas.save();
    canvas.translate(index * (pane.width + spacing.sm), 0);
    canvas.clipRRect(
      { rect: pane, rx: radii.card, ry: radii.card },
      ClipOp.Intersect,
      true,
    );
    drawRoundedRect(canvas, pane, 0, { color: colors.surface });
    drawFrameImage(canvas, image, crop, transform);
    drawHandPath(canvas, figure);
    drawSkeleton(canvas, figure);
    canvas.restore();
  });
}

interface OverlayScene {
  footages: Footage[];
  /** The highlighted dart of each footage. */
  dartIndexes: number[];
  offsetMs: number;
  size: Size;
}

/** Draws both rounds' arms and hand paths on one shoulder, with their other darts faint. */
export function drawPathOverlay(
  canvas: SkCanvas,
  { footages, dartIndexes, offsetMs, size }: OverlayScene,
): void {
  const figuresByRound = alignFootages(footages, size, OVERLAY_INSET).map(
    (transform, index): Figure[] =>
      footages[index].clips.map(clip => ({
        clip,
        offsetMs,
        transform,
        color: ROUND_COLORS[index],
        weight: 0.8,
      })),
  );
  const selectedFigures = figuresByRound.map(
    (figures, index) => figures[dartIndexes[index]],
  );
  figuresByRound
    .flat()
    .forEach(figure => drawStroke(canvas, { ...figure, weight: 0.45 }, 0.4));
  selectedFigures.forEach(figure => drawStroke(canvas, figure, 1));
  // The first arm is wider, so that it shows where the second covers it.
  selectedFigures.forEach((figure, index) =>
    drawArm(canvas, { ...figure, weight: ARM_WEIGHTS[index] }),
  );
  selectedFigures.forEach(figure => drawReleaseDot(canvas, figure));
}
