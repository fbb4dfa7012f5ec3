import { interpolatePoint } from '../../../src/analysis/geometry';
import { interpolate } from '../../../src/analysis/statistics';
import { translatePolar } from '../geometry';
import type { Player } from '../scene';
import type { Arm } from '../skeleton';
import {
  type Context,
  createShading,
  darkenColor,
  drawLimb,
  drawTransformed,
  fillPath,
  strokePath,
} from './shapes';

// Centimetres from the wrist, with x along the hand. The fingers curl toward -y.
const PALM = `M -0.6 2.3 C 2 3.4 6 4.6 9 3.8 C 10.6 2 10.4 -1.6 8.6 -3
  C 6 -4.8 1.6 -5 -0.6 -2.3 Z`;
const WRIST_CREASE = 'M -0.2 -2.2 Q 0.4 -0.6 0.1 1';

/** From the little finger to the index finger. Angles are those of the first segment. */
const FINGERS = [
  { y: 2.4, length: 3.2, grippingDeg: 4, openDeg: 24 },
  { y: 1.6, length: 3.9, grippingDeg: -10, openDeg: 12 },
  { y: 0.4, length: 4.2, grippingDeg: -20, openDeg: 0 },
  { y: -0.9, length: 3.9, grippingDeg: -28, openDeg: -12 },
];

function drawDigit(
  context: Context,
  path: string,
  color: string,
  width: number,
): void {
  strokePath(context, path, darkenColor(color, 0.3), width + 0.35);
  strokePath(context, path, color, width);
}

function drawHand(context: Context, arm: Arm, skinColor: string): void {
  const { wrist, handDeg, handOpenness } = arm;
  drawTransformed(
    context,
    { ...wrist, angleDeg: handDeg, scaleX: 0.01 },
    () => {
      FINGERS.forEach(({ y, length, grippingDeg, openDeg }, index) => {
        const angleDeg = interpolate(grippingDeg, openDeg, handOpenness);
        const curlDeg = interpolate(-62, -16, handOpenness);
        const knuckle = translatePolar({ x: 8.8, y }, angleDeg, length);
        const tip = translatePolar(knuckle, angleDeg + curlDeg, length);
        drawDigit(
          context,
          `M 8.8 ${y} L ${knuckle.x} ${knuckle.y} L ${tip.x} ${tip.y}`,
          darkenColor(skinColor, 0.15 - 0.05 * index),
          1.6,
        );
      });
      const spread = 1.8 * handOpenness;
      drawDigit(
        context,
        `M 3 -2 L 7 ${-4.2 - spread / 2} L ${11 - spread} ${-4.8 - spread}`,
        darkenColor(skinColor, 0.08),
        1.9,
      );
      fillPath(
        context,
        PALM,
        createShading(context, { x: 0, y: -4.6 }, { x: 0, y: 4 }, skinColor),
      );
      strokePath(context, WRIST_CREASE, darkenColor(skinColor, 0.26), 0.35);
    },
  );
}

export function drawArm(context: Context, arm: Arm, player: Player): void {
  const { shoulder, elbow, wrist } = arm;
  const { skinColor, shirtColor, girth } = player;
  const scaleRadii = (radii: number[]): number[] =>
    radii.map(radius => radius * girth);
  drawLimb(
    context,
    shoulder,
    elbow,
    scaleRadii([0.046, 0.05, 0.038]),
    skinColor,
  );
  drawLimb(
    context,
    elbow,
    wrist,
    [...scaleRadii([0.038, 0.039]), 0.023],
    skinColor,
  );
  drawHand(context, arm, skinColor);
  drawLimb(
    context,
    shoulder,
    interpolatePoint(shoulder, elbow, 0.5),
    scaleRadii([0.054, 0.06, 0.056]),
    shirtColor,
    'flat',
  );
}
