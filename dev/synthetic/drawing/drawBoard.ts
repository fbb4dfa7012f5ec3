import { BOARD_CENTER } from '../animation';
import { translatePoint } from '../geometry';
import { type Context, drawTransformed, fillEllipse, fillGlow } from './shapes';

/** The board is seen at an angle, which narrows it by this factor. */
const FORESHORTENING = 0.56;
const SURROUND_RADIUS_M = 0.33;
const SEGMENT_COUNT = 20;
const SINGLE_COLORS = ['#17181b', '#f0e2bf'];
const MULTIPLIER_COLORS = ['#d8342f', '#1f9a58'];

/** Regulation radii in metres, from the outside inward. */
const RINGS = [
  { radius: 0.17, colors: MULTIPLIER_COLORS },
  { radius: 0.159, colors: SINGLE_COLORS },
  { radius: 0.108, colors: MULTIPLIER_COLORS },
  { radius: 0.097, colors: SINGLE_COLORS },
];

const ORIGIN = { x: 0, y: 0 };

function drawSegments(context: Context): void {
  const segmentAngle = (2 * Math.PI) / SEGMENT_COUNT;
  for (const { radius, colors } of RINGS) {
    for (let index = 0; index < SEGMENT_COUNT; index++) {
      const startAngle = Math.PI / 2 + (index - 0.5) * segmentAngle;
      context.fillStyle = colors[index % 2];
      context.beginPath();
      context.moveTo(0, 0);
      context.arc(0, 0, radius, startAngle, startAngle + segmentAngle);
      context.fill();
    }
  }
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    const angle = index * segmentAngle;
    const center = { x: 0.197 * Math.cos(angle), y: 0.197 * Math.sin(angle) };
    fillEllipse(context, center, 0.006, 0.006, '#d9dce0');
  }
  fillEllipse(context, ORIGIN, 0.018, 0.018, MULTIPLIER_COLORS[1]);
  fillEllipse(context, ORIGIN, 0.008, 0.008, MULTIPLIER_COLORS[0]);
}

export function drawBoard(context: Context): void {
  const transform = { ...BOARD_CENTER, scaleX: FORESHORTENING, scaleY: 1 };
  const radius = SURROUND_RADIUS_M;
  drawTransformed(context, transform, () => {
    fillGlow(context, ORIGIN, 1.2, '#ffd596', 0.85);
    fillGlow(
      context,
      translatePoint(ORIGIN, 0.06, -0.06),
      0.52,
      '#000000',
      0.9,
    );
    fillEllipse(
      context,
      translatePoint(ORIGIN, 0.04, 0),
      radius,
      radius,
      '#0d0e10',
    );
    fillEllipse(context, ORIGIN, radius, radius, '#23262c');
    fillGlow(context, translatePoint(ORIGIN, 0, 0.12), 0.26, '#ffe6b8', 0.3);
    fillEllipse(context, ORIGIN, 0.228, 0.228, '#121316');
    drawSegments(context);
  });
}
