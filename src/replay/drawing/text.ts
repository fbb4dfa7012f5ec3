/**
 * Text is drawn from outlines that scripts/buildGlyphs.ts takes from the app's
 * font. Unlike a typeface they need no loading, so no frame can lack its text.
 */
import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import font from '../../../assets/fonts/glyphs.json';
import { clamp, computeSum } from '../../analysis/statistics';
import type { Point } from '../../analysis/types';
import type { Size } from '../../hooks/useElementSize';
import { colors, radii } from '../../theme';
import { drawRoundedRect, withPaint } from './shapes';

/** The height of a digit, as a fraction of the font size. */
const CAP_HEIGHT = 0.7;

const LABEL_FONT_SIZE = 19;
const LABEL_HEIGHT = 28;
const LABEL_PADDING = 8;
const LABEL_GAP = 4;
const LABEL_MARGIN = 10;

interface Glyph {
  advance: number;
  outline: string;
}

export interface Label {
  text: string;
  color: string;
}

const GLYPHS: Record<string, Glyph | undefined> = font.glyphs;

function getGlyphs(text: string): Glyph[] {
  return [...text].map(character => {
    const glyph = GLYPHS[character];
    if (!glyph) {
      throw new Error(`glyphs.json has no outline for "${character}".`);
    }
    return glyph;
  });
}

function measureTextWidth(text: string, fontSize: number): number {
  const advance = computeSum(getGlyphs(text).map(glyph => glyph.advance));
  return (advance * fontSize) / font.unitsPerEm;
}

export function drawText(
  canvas: SkCanvas,
  { text, color }: Label,
  center: Point,
  fontSize: number,
): void {
  canvas.save();
  canvas.translate(
    center.x - measureTextWidth(text, fontSize) / 2,
    center.y + (fontSize * CAP_HEIGHT) / 2,
  );
  canvas.scale(fontSize / font.unitsPerEm, fontSize / font.unitsPerEm);
  withPaint({ color }, paint => {
    for (const { advance, outline } of getGlyphs(text)) {
      const path = Skia.Path.MakeFromSVGString(outline);
      if (path) {
        canvas.drawPath(path, paint);
        path.dispose();
      }
      canvas.translate(advance, 0);
    }
  });
  canvas.restore();
}

/** Draws a row of labels on dark plates, as near to `center` as fits inside `size`. */
export function drawLabels(
  canvas: SkCanvas,
  labels: Label[],
  center: Point,
  size: Size,
): void {
  const widths = labels.map(
    ({ text }) => measureTextWidth(text, LABEL_FONT_SIZE) + 2 * LABEL_PADDING,
  );
  const rowWidth = computeSum(widths) + LABEL_GAP * (labels.length - 1);
  let x = clamp(
    center.x - rowWidth / 2,
    LABEL_MARGIN,
    size.width - rowWidth - LABEL_MARGIN,
  );
  const y = clamp(
    center.y - LABEL_HEIGHT / 2,
    LABEL_MARGIN,
    size.height - LABEL_HEIGHT - LABEL_MARGIN,
  );
  labels.forEach((label, index) => {
    const width = widths[index];
    drawRoundedRect(
      canvas,
      { x, y, width, height: LABEL_HEIGHT },
      radii.control,
      { color: colors.scrim },
    );
    drawText(
      canvas,
      label,
      { x: x + width / 2, y: y + LABEL_HEIGHT / 2 },
      LABEL_FONT_SIZE,
    );
    x += width + LABEL_GAP;
  });
}
