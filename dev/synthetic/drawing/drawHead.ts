import type { Point } from '../../../src/analysis/types';
import type { Player } from '../scene';
import {
  type Context,
  createGradient,
  darkenColor,
  drawTransformed,
  fillEllipse,
  fillGlow,
  fillPath,
  lightenColor,
  mixColors,
  strokePath,
} from './shapes';

// A right-facing profile in centimetres from the head's centre, with y downward.
const FACE = `M -7 -6 C -6 -12 6 -13 8.2 -6.5 C 8.8 -4.5 9 -3.2 8.6 -1.6
  C 9.2 0 10.6 1.8 10.9 2.8 C 11 3.7 10 4 9.2 4.3 C 9.3 5 9.7 5.5 9.6 6 L 9.1 6.6
  C 9.5 7.2 9.3 7.7 8.8 8.2 C 9 9.6 8.9 11.2 6.8 11.5 C 4 11.6 0.5 9.8 -1.5 7
  L -6 5 C -9 2 -9 -3 -7 -6 Z`;
const HAIR = `M 8.4 -6 C 10.6 -8.4 9.6 -12 5.6 -12.4 C 0 -13.6 -7.4 -12 -9.2 -5.6
  C -10.4 -1 -8.8 3.6 -6.4 6.4 C -5 6.2 -3.8 4.6 -3.4 2.6 C -4 -1.6 -1 -2.8 0.2 -0.2
  L 0.4 1.6 L 1.8 1.4 C 1.6 -1.4 2.2 -2.6 3.6 -3.8 C 3.2 -5.8 5.6 -7 8.4 -6 Z`;
const HAIR_STRANDS = `M 7.6 -9.6 C 3 -11.6 -3 -10.6 -6.4 -6.4
  M 5.6 -7.8 C 1.6 -9 -2.6 -7.8 -5.2 -4.6 M -7.6 -4 C -8.4 -1.6 -7.8 1 -6.6 3`;
const BEARD = `M 0.4 1 L 1.8 1 C 2.4 4 4.4 5.4 6.4 5 C 7.4 4.4 8.6 4.4 9.4 4.6 L 9.7 5.7
  C 8.4 5.6 7.2 6 6.8 6.8 C 7.2 7.8 8.2 8 9 7.9 C 9.6 10 9.2 12 6.8 12.1
  C 3.6 12.2 0.2 10 -0.8 6.4 C -0.2 4.6 0.2 3 0.4 1 Z`;
const PONYTAIL = `M -7.6 -7 C -14 -9 -15.4 -1 -14.4 5 C -14 9 -14.6 12 -16 14.6
  C -10.4 12.6 -9.6 5 -10.4 -1.4 L -8 -2 Z`;

function drawFeatures(context: Context, player: Player): void {
  const { skinColor, hairColor } = player;
  const creaseColor = darkenColor(skinColor, 0.42);
  fillGlow(context, { x: 4.8, y: 2.6 }, 4, '#d8564a', 0.24);
  fillGlow(context, { x: 6.2, y: -1.4 }, 2.6, creaseColor, 0.5);
  fillPath(
    context,
    'M 4.9 -1 Q 6.2 -2.2 7.6 -1.4 L 7.4 -0.4 Q 6 -0.1 4.9 -1 Z',
    '#f4eee8',
  );
  fillEllipse(context, { x: 6.85, y: -1.05 }, 0.6, 0.72, '#241814');
  strokePath(context, 'M 4.7 -1 Q 6.2 -2.3 7.7 -1.5', '#2a1a16', 0.36);
  strokePath(
    context,
    'M 4.3 -2.9 Q 6.2 -3.9 8.3 -2.9',
    darkenColor(hairColor, 0.2),
    0.75,
  );
  strokePath(
    context,
    'M 8.5 2.4 Q 7.7 3.4 8.7 3.7 L 9.5 3.6',
    creaseColor,
    0.34,
  );
  fillPath(
    context,
    'M 7 6.6 L 9.6 5.7 L 9.2 6.6 L 9.3 7.4 Q 8.2 7.7 7 6.6 Z',
    mixColors(skinColor, '#a8403e', 0.5),
  );
  strokePath(
    context,
    'M 6.9 6.6 L 9.1 6.6',
    darkenColor(skinColor, 0.62),
    0.28,
  );
}

export function drawHead(
  context: Context,
  center: Point,
  player: Player,
): void {
  const { skinColor, hairColor, hairStyle } = player;
  drawTransformed(context, { ...center, scaleX: 0.01, scaleY: -0.01 }, () => {
    const hairPaint = createGradient(
      context,
      { x: -8, y: 4 },
      { x: 5, y: -13 },
      [darkenColor(hairColor, 0.4), hairColor, lightenColor(hairColor, 0.12)],
    );
    fillPath(
      context,
      FACE,
      createGradient(context, { x: -5, y: 8 }, { x: 9, y: -3 }, [
        darkenColor(skinColor, 0.32),
        darkenColor(skinColor, 0.05),
        lightenColor(skinColor, 0.14),
      ]),
    );
    drawFeatures(context, player);
    if (hairStyle === 'bearded') {
      fillPath(context, BEARD, mixColors(hairColor, skinColor, 0.14));
    }
    if (hairStyle === 'ponytail') {
      fillPath(context, PONYTAIL, hairPaint);
    }
    fillPath(context, HAIR, hairPaint);
    strokePath(context, HAIR_STRANDS, lightenColor(hairColor, 0.16), 0.3);
    fillEllipse(
      context,
      { x: -1.6, y: 1 },
      1.75,
      2.8,
      darkenColor(skinColor, 0.08),
    );
    strokePath(
      context,
      'M -0.8 -0.2 C -2.4 -1.8 -3 1 -1.6 2.4 M -1 0.8 L -1.2 1.6',
      darkenColor(skinColor, 0.4),
      0.42,
    );
  });
}
