/** Writes the outlines of the characters that Replay and Export draw with Skia. */
import {
  convertSVGTextToPath,
  createCanvas,
  GlobalFonts,
} from '@napi-rs/canvas';
import fs from 'node:fs';

const FONT_PATH = 'assets/fonts/BarlowCondensed-Bold.ttf';
const OUTPUT_PATH = 'assets/fonts/glyphs.json';
const CHARACTERS = ' .°×0123456789DTachimnoprtw';
const UNITS_PER_EM = 1000;

GlobalFonts.registerFromPath(FONT_PATH, 'Overlay');
const context = createCanvas(1, 1).getContext('2d');
context.font = `${UNITS_PER_EM}px Overlay`;

function getOutline(character: string): string {
  const svg = convertSVGTextToPath(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${UNITS_PER_EM}" height="${UNITS_PER_EM}">` +
      `<text font-family="Overlay" font-size="${UNITS_PER_EM}">${character}</text></svg>`,
  );
  const outline = / d="([^"]*)"/.exec(svg.toString())?.[1] ?? '';
  return outline.replace(/\d+\.\d+/g, value => Number(value).toFixed(0));
}

const glyphs = Object.fromEntries(
  [...CHARACTERS].map(character => [
    character,
    {
      advance: Math.round(context.measureText(character).width),
      outline: getOutline(character),
    },
  ]),
);
fs.writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({ unitsPerEm: UNITS_PER_EM, glyphs }, null, 2)}\n`,
);
