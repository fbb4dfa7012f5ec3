import { Path2D } from '@napi-rs/canvas';
import { interpolate } from '../../../src/analysis/statistics';
import { translatePoint } from '../geometry';
import type { Player } from '../scene';
import type { Leg, Skeleton } from '../skeleton';
import { drawArm } from './drawArm';
import { drawHead } from './drawHead';
import {
  type Context,
  createShading,
  darkenColor,
  drawLimb,
  drawTransformed,
  fillEllipse,
  fillGlow,
  fillPath,
  lightenColor,
  strokePath,
} from './shapes';

const BACK_STRIPE = 'M -24 -5 Q -3 -1.5 22 -5.5';
const SHOE = `M -0.06 0.02 L 0.04 0.02 Q 0.08 -0.02 0.16 -0.035 Q 0.2 -0.05 0.19 -0.07
  L -0.07 -0.07 Z`;

function drawLeg(
  context: Context,
  leg: Leg,
  color: string,
  girth: number,
): void {
  const scaleRadii = (radii: number[]): number[] =>
    radii.map(radius => radius * girth);
  drawTransformed(context, leg.ankle, () => {
    fillPath(context, SHOE, '#2b2624');
    strokePath(context, 'M -0.065 -0.072 L 0.185 -0.072', '#ddd6cb', 0.018);
  });
  drawLimb(
    context,
    leg.knee,
    leg.ankle,
    scaleRadii([0.064, 0.062, 0.048]),
    color,
    'flat',
  );
  drawLimb(context, leg.hip, leg.knee, scaleRadii([0.09, 0.087, 0.064]), color);
}

/** Returns the outline in centimetres from the chest, with y upward. */
function createShirtPath(skeleton: Skeleton, girth: number): string {
  const half = interpolate(10.5, 16, skeleton.stance) * girth;
  const shoulder = interpolate(6, 14.5, skeleton.stance);
  const hip = 100 * (skeleton.pelvis.x - skeleton.chest.x);
  const waist = 0.92 * half * girth ** 0.5;
  return `M -5 9.5 L 6 7.5 L ${shoulder} 4.4 C ${half + 2} 2 ${half + 1} -10 ${half} -18
    C ${half - 1} -28 ${hip + waist} -38 ${hip + half + 1} -51
    Q ${hip} -56 ${hip - half - 1.5} -50
    C ${hip - waist} -38 ${hip / 2 - waist} -30 ${-half - 0.5} -17
    C ${-half - 2} -8 ${-half - 3} 1 ${-shoulder - 1} 4 Z`;
}

function drawShirt(
  context: Context,
  skeleton: Skeleton,
  { shirtColor, skinColor, girth }: Player,
  isChestVisible: boolean,
): void {
  const outline = createShirtPath(skeleton, girth);
  const hip = 100 * (skeleton.pelvis.x - skeleton.chest.x);
  drawTransformed(context, { ...skeleton.chest, scaleX: 0.01 }, () => {
    fillPath(
      context,
      outline,
      createShading(context, { x: -23, y: -22 }, { x: 19, y: -17 }, shirtColor),
    );
    context.clip(new Path2D(outline));
    fillGlow(context, { x: 4, y: -6 }, 20, lightenColor(shirtColor, 0.5), 0.2);
    const foldColor = `${darkenColor(shirtColor, 0.6)}38`;
    fillPath(
      context,
      `M 15 -13 Q 8 -28 ${hip - 7} -38 Q 9 -31 15 -13 Z
       M 14 -30 Q 6 -42 ${hip - 9} -46 Q 7 -45 14 -30 Z
       M -14 -12 Q -11 -22 ${hip / 2 - 10} -32 Q -9 -22 -14 -12 Z`,
      foldColor,
    );
    strokePath(
      context,
      `M ${hip - 22} -46.5 Q ${hip} -54 ${hip + 22} -47.5`,
      foldColor,
      0.5,
    );
    const trimColor = lightenColor(shirtColor, 0.75);
    if (isChestVisible) {
      const neckline = 'M -5 9.5 C -4 -1 7 -1 7.5 7.5';
      fillPath(context, neckline, darkenColor(skinColor, 0.16));
      strokePath(context, neckline, trimColor, 1.2);
      fillEllipse(context, { x: -4, y: -11 }, 2.4, 2.8, trimColor);
      fillEllipse(context, { x: -4, y: -11 }, 1.2, 1.4, shirtColor);
    } else {
      strokePath(context, 'M -5.5 9.2 Q 1 7.6 7.5 6.2', trimColor, 2.4);
      strokePath(context, BACK_STRIPE, `${trimColor}e0`, 1.5);
    }
  });
}

/** `drawSpareDarts` runs in the coordinates of the skeleton, beneath the other hand. */
export function drawPerson(
  context: Context,
  skeleton: Skeleton,
  player: Player,
  isChestVisible: boolean,
  drawSpareDarts?: () => void,
): void {
  const { positionM, heading, scale, chest, head } = skeleton;
  const { trouserColor, skinColor, girth } = player;
  const transform = {
    x: positionM,
    y: 0,
    scaleX: heading * scale,
    scaleY: scale,
  };
  const isOtherArmNear = isChestVisible === heading > 0;
  const drawOtherArm = (): void => {
    drawSpareDarts?.();
    drawArm(context, skeleton.otherArm, player);
  };
  drawTransformed(context, transform, () => {
    fillEllipse(context, { x: -0.03, y: 0.005 }, 0.4, 0.04, '#00000044');
    if (!isOtherArmNear) {
      drawOtherArm();
    }
    drawLeg(context, skeleton.rearLeg, darkenColor(trouserColor, 0.15), girth);
    drawLeg(context, skeleton.frontLeg, trouserColor, girth);
    drawLimb(
      context,
      translatePoint(head, -0.015, -0.04),
      translatePoint(chest, 0.01, 0.05),
      [0.05, 0.05, 0.058],
      darkenColor(skinColor, 0.14),
    );
    drawShirt(context, skeleton, player, isOtherArmNear);
    drawHead(context, head, player);
    if (isOtherArmNear) {
      drawOtherArm();
    }
    drawArm(context, skeleton.throwingArm, player);
    // Blends the sleeve's edge into the torso.
    const seam = translatePoint(skeleton.throwingArm.shoulder, -0.035, -0.015);
    fillGlow(context, seam, 0.075, lightenColor(player.shirtColor, 0.1), 0.95);
  });
}
