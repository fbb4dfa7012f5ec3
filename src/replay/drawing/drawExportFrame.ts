import type { SkCanvas } from '@shopify/react-native-skia';
import { colors, DART_COLORS, radii } from '../../theme';
import type { Footage } from '../footage';
import { frameFootage } from '../framing';
import type { PlaybackSpeed } from '../timeline';
import { drawReplay, type Frame } from './drawReplay';
import { drawCircle, drawRoundedRect } from './shapes';
import { drawLabels, drawText } from './text';

/** The frame is laid out at this size and then scaled, so the preview matches the file. */
const LAYOUT_SIZE = { width: 360, height: 360 };

const WATERMARK_PLATE = { x: 202, y: 312, width: 148, height: 38 };

export interface ExportScene {
  footage: Footage;
  frame: Frame;
  speed: PlaybackSpeed;
  showsAllDarts: boolean;
  hasWatermark: boolean;
}

function drawWatermark(canvas: SkCanvas): void {
  const { x, y, height } = WATERMARK_PLATE;
  const centerY = y + height / 2;
  drawRoundedRect(canvas, WATERMARK_PLATE, radii.control, {
    color: colors.scrim,
  });
  DART_COLORS.forEach((color, index) =>
    drawCircle(canvas, { x: x + 21, y: centerY }, 10.5 - 4.5 * index, {
      color,
      strokeWidth: 2.4,
    }),
  );
  drawText(
    canvas,
    { text: 'Throwprint', color: colors.text },
    { x: x + 88, y: centerY },
    24,
  );
}

/** Draws one square frame of the exported video, `side` units wide. */
export function drawExportFrame(
  canvas: SkCanvas,
  scene: ExportScene,
  side: number,
): void {
  const { footage, frame, speed, showsAllDarts, hasWatermark } = scene;
  canvas.save();
  canvas.scale(side / LAYOUT_SIZE.width, side / LAYOUT_SIZE.height);
  drawReplay(canvas, {
    footage,
    frame,
    showsAllDarts,
    size: LAYOUT_SIZE,
    transform: frameFootage(footage, LAYOUT_SIZE),
    layers: ['skeleton', 'handPath'],
    units: 'metric',
  });
  if (!showsAllDarts) {
    const labels = [
      {
        text: `Dart ${frame.dartIndex + 1}`,
        color: DART_COLORS[frame.dartIndex],
      },
      { text: `${speed}×`, color: colors.text },
    ];
    drawLabels(canvas, labels, { x: 0, y: 0 }, LAYOUT_SIZE);
  }
  if (hasWatermark) {
    drawWatermark(canvas);
  }
  canvas.restore();
}
