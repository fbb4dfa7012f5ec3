import type { Point } from '../../../src/analysis/types';
import { createRandom, type Random } from '../random';
import type { Room } from '../scene';
import { drawBoard } from './drawBoard';
import {
  type Context,
  createGradient,
  darkenColor,
  drawTransformed,
  fillEllipse,
  fillGlow,
  fillPath,
  fillRectangle,
  lightenColor,
  strokePath,
} from './shapes';

const LEFT_M = -4;
const WIDTH_M = 9;
const CEILING_M = 4;
/** The back wall is behind the player, so it meets the floor above the player's feet. */
const SKIRTING_M = 0.22;
const RAIL_M = 0.98;
const CORNER_M = 1.98;
const WOOD_COLOR = '#8a5a36';
const LAMP_COLOR = '#ffdca0';
const BOTTLE_COLORS = ['#2f7d4f', '#b8742a', '#8c2f39', '#d9c9a3', '#35608f'];
const BOTTLE = `M -3 0 L 3 0 L 3 13 Q 3 16 1 17.5 L 1 24 L -1 24 L -1 17.5 Q -3 16 -3 13 Z`;

const CHALK_MARKS = `M 5 29 L 31 29.4 M 18 33.5 L 18.3 5 M 8 32.2 H 14 M 22 32.4 H 28
  M 7 25 V 20 M 9.4 25 V 20 M 11.8 25 V 20 M 14.2 25 V 20 M 5.8 20.8 L 15.4 24.2
  M 7 16 V 11 M 9.4 16 V 11 M 22.4 25 V 20 M 24.8 25 V 20 M 27.2 25 V 20`;

function drawBackWall(context: Context, { wallColor, panelColor }: Room): void {
  fillRectangle(
    context,
    [LEFT_M, 0, WIDTH_M, CEILING_M],
    createGradient(context, { x: 0, y: RAIL_M }, { x: 0, y: 2.9 }, [
      wallColor,
      wallColor,
      darkenColor(wallColor, 0.4),
    ]),
  );
  fillRectangle(context, [LEFT_M, 0, WIDTH_M, RAIL_M], panelColor);
  for (let x = CORNER_M - 0.46; x > LEFT_M; x -= 0.46) {
    fillRectangle(context, [x, 0.36, 0.38, 0.52], darkenColor(panelColor, 0.3));
    fillRectangle(
      context,
      [x + 0.008, 0.36, 0.372, 0.508],
      lightenColor(panelColor, 0.1),
    );
    fillRectangle(
      context,
      [x + 0.008, 0.366, 0.366, 0.502],
      darkenColor(panelColor, 0.08),
    );
  }
  fillRectangle(context, [LEFT_M, RAIL_M - 0.035, WIDTH_M, 0.03], '#00000040');
  fillRectangle(context, [LEFT_M, RAIL_M - 0.015, WIDTH_M, 0.04], WOOD_COLOR);
  fillRectangle(
    context,
    [LEFT_M, RAIL_M + 0.017, WIDTH_M, 0.008],
    lightenColor(WOOD_COLOR, 0.3),
  );
}

function drawFloor(context: Context): void {
  fillRectangle(
    context,
    [LEFT_M, -2, WIDTH_M, 2 + SKIRTING_M],
    darkenColor(WOOD_COLOR, 0.25),
  );
  for (let x = LEFT_M; x < LEFT_M + WIDTH_M; x += 0.16) {
    strokePath(
      context,
      `M ${x} ${SKIRTING_M} L ${3 * x - 1} -2`,
      '#00000030',
      0.006,
    );
  }
  fillPath(
    context,
    'M -0.7 0.1 L 2.2 0.1 L 2.4 -0.12 L -0.85 -0.12 Z',
    '#24262b',
  );
  strokePath(context, 'M 0.1 0.09 L 0.06 -0.11', '#e8dfc8', 0.025);
}

/** The wall that holds the board, in perspective. */
function drawSideWall(context: Context, { panelColor }: Room): void {
  const getPlank = (x: number): string =>
    `M ${x} ${SKIRTING_M - 0.6 * (x - CORNER_M)} L ${x} ${CEILING_M}`;
  fillPath(
    context,
    `${getPlank(CORNER_M)} L 5 ${CEILING_M} L 5 -1.6 Z`,
    darkenColor(panelColor, 0.2),
  );
  for (let x = CORNER_M, gap = 0.055; x < 5; x += gap, gap *= 1.09) {
    strokePath(context, getPlank(x), '#00000048', 0.006);
  }
}

function drawLamp(context: Context, position: Point): void {
  drawTransformed(context, position, () => {
    fillGlow(context, { x: 0, y: -0.3 }, 1.05, LAMP_COLOR, 0.42);
    fillGlow(context, { x: 0, y: -0.02 }, 0.22, LAMP_COLOR, 0.8);
    strokePath(context, 'M 0 0 L 0 2', '#15171a', 0.008);
    fillEllipse(context, { x: 0, y: 0 }, 0.036, 0.036, '#fffaf0');
    fillPath(
      context,
      'M -0.12 0 Q -0.11 0.09 -0.025 0.11 L -0.02 0.15 L 0.02 0.15 L 0.025 0.11 Q 0.11 0.09 0.12 0 Z',
      createGradient(context, { x: -0.12, y: 0 }, { x: 0.12, y: 0 }, [
        '#6b4a1e',
        '#d9a94f',
        '#7d5622',
      ]),
    );
  });
}

function drawPicture(context: Context, position: Point, random: Random): void {
  const skyColor = random.pickItem(['#e9b872', '#d98c6a', '#a9c6c9']);
  const hillColor = random.pickItem(['#3f6b5c', '#4a5a7d', '#7a4b47']);
  drawTransformed(context, { ...position, scaleX: 0.01 }, () => {
    fillRectangle(context, [0.8, -1.4, 30, 38], '#00000038');
    fillRectangle(context, [0, 0, 30, 38], '#2a1f19');
    fillRectangle(context, [1.5, 1.5, 27, 35], '#e9e0cd');
    fillRectangle(context, [4.5, 5, 21, 28], skyColor);
    fillEllipse(
      context,
      { x: random.getNumber(10, 20), y: 25 },
      3.4,
      3.4,
      '#fbf1d8',
    );
    fillPath(
      context,
      'M 4.5 5 V 16 Q 11 24 17 17 T 25.5 19 V 5 Z',
      lightenColor(hillColor, 0.25),
    );
    fillPath(context, 'M 4.5 5 V 12 Q 12 8 18 13 T 25.5 12 V 5 Z', hillColor);
  });
}

function drawChalkboard(context: Context, position: Point): void {
  drawTransformed(context, { ...position, scaleX: 0.01 }, () => {
    fillRectangle(context, [0.8, -1.4, 36, 38], '#00000038');
    fillRectangle(context, [0, 0, 36, 38], WOOD_COLOR);
    fillRectangle(context, [1.8, 1.8, 32.4, 34.4], '#202927');
    strokePath(context, CHALK_MARKS, '#e8ece4c0', 0.55);
  });
}

function drawShelf(
  context: Context,
  position: Point,
  lengthCm: number,
  random: Random,
): void {
  drawTransformed(context, { ...position, scaleX: 0.01 }, () => {
    fillRectangle(context, [1, -4.5, lengthCm - 1, 3], '#00000030');
    for (let x = 6; x < lengthCm - 4; x += random.getNumber(7, 11)) {
      const scaleY = random.getNumber(0.7, 1);
      drawTransformed(context, { x, y: 0, scaleX: 0.9, scaleY }, () => {
        fillPath(context, BOTTLE, random.pickItem(BOTTLE_COLORS));
        fillRectangle(context, [-3, 4, 6, 6], '#efe6d2');
        fillRectangle(context, [-2, 1, 0.8, 13], '#ffffff40');
      });
    }
    fillRectangle(context, [0, -2.5, lengthCm, 2.5], WOOD_COLOR);
  });
}

/** Draws everything that never moves, in world coordinates. */
export function drawRoom(context: Context, room: Room): void {
  const random = createRandom(room.seed);
  drawBackWall(context, room);
  drawFloor(context);
  drawPicture(context, { x: -1.3, y: 1.4 }, random);
  if (room.isCluttered) {
    for (const y of [1.12, 1.43, 1.74]) {
      drawShelf(context, { x: random.getNumber(-0.8, 0), y }, 190, random);
    }
  } else {
    drawPicture(context, { x: 1.04, y: 1.44 }, random);
    drawChalkboard(context, { x: 1.42, y: 1.44 });
    drawShelf(context, { x: 1.04, y: 1.1 }, 74, random);
  }
  drawLamp(context, { x: 0.3, y: 2.14 });
  drawLamp(context, { x: 1.41, y: 2.14 });
  drawSideWall(context, room);
  drawBoard(context);
}
