import type { Point } from '../../../src/analysis/types';
import {
  type Context,
  darkenColor,
  drawTransformed,
  fillPath,
  strokePath,
} from './shapes';

/** The app's colours for darts 1, 2 and 3. */
const FLIGHT_COLORS = ['#6aa8ff', '#ffb84d', '#f283c4'];

/** `pose` locates the middle of the barrel. */
export function drawDart(
  context: Context,
  pose: Point & { angleDeg: number },
  dartIndex: number,
): void {
  const color = FLIGHT_COLORS[dartIndex];
  drawTransformed(context, { ...pose, scaleX: 0.01 }, () => {
    strokePath(context, 'M 2 0 L 5.6 0', '#e9edf2', 0.3);
    strokePath(context, 'M -2 0 L -8 0', '#16181c', 0.55);
    strokePath(context, 'M -2.2 0 L 2.2 0', '#8d939c', 0.95);
    strokePath(context, 'M -2 0.2 L 2 0.2', '#f2f4f7', 0.3);
    fillPath(context, 'M -6 0 L -8.4 2 L -10.6 2 L -11.2 0 Z', color);
    fillPath(
      context,
      'M -6 0 L -8.4 -2 L -10.6 -2 L -11.2 0 Z',
      darkenColor(color, 0.25),
    );
  });
}
