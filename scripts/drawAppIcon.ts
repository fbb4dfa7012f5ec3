/** Draws every icon and launch image of both native projects. Run `npx tsx scripts/drawAppIcon.ts`. */
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

interface Palette {
  filledSegment: string;
  emptySegment: string;
  darts: [string, string, string];
}

const BACKGROUND = '#111214';
const COLOR: Palette = {
  filledSegment: '#6AA8FF',
  emptySegment: '#363A42',
  darts: ['#6AA8FF', '#FFB84D', '#F283C4'],
};
/** Android uses only the alpha channel of themed and notification icons. */
const MONOCHROME: Palette = {
  filledSegment: '#FFFFFF',
  emptySegment: '#FFFFFF59',
  darts: ['#FFFFFF', '#FFFFFF', '#FFFFFF'],
};

const SEGMENT_COUNT = 20;
const FILLED_SEGMENT_COUNT = 16;

const IOS_ASSETS = 'ios/Throwprint/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

/** The ring's outer radius is 1. */
function drawRing(context: SKRSContext2D, palette: Palette): void {
  const segmentAngle = (2 * Math.PI) / SEGMENT_COUNT;
  const halfGapAngle = 0.03;
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    const startAngle = index * segmentAngle - Math.PI / 2 + halfGapAngle;
    const endAngle = startAngle + segmentAngle - 2 * halfGapAngle;
    context.beginPath();
    context.arc(0, 0, 1, startAngle, endAngle);
    context.arc(0, 0, 0.8, endAngle, startAngle, true);
    context.fillStyle =
      index < FILLED_SEGMENT_COUNT
        ? palette.filledSegment
        : palette.emptySegment;
    context.fill();
  }
}

/** Three nested hand paths, like the ridges of a fingerprint, each ending in its release point. */
function drawHandPaths(context: SKRSContext2D, palette: Palette): void {
  const center = { x: 0.18, y: 0.45 };
  const startAngle = 1.1 * Math.PI;
  const paths = [
    { radius: 0.8, endAngle: 1.58 * Math.PI },
    { radius: 0.58, endAngle: 1.67 * Math.PI },
    { radius: 0.36, endAngle: 1.8 * Math.PI },
  ];
  context.lineWidth = 0.1;
  context.lineCap = 'round';
  paths.forEach(({ radius, endAngle }, index) => {
    context.strokeStyle = palette.darts[index];
    context.fillStyle = palette.darts[index];
    context.beginPath();
    context.arc(center.x, center.y, radius, startAngle, endAngle);
    context.stroke();
    context.beginPath();
    context.arc(
      center.x + radius * Math.cos(endAngle),
      center.y + radius * Math.sin(endAngle),
      0.105,
      0,
      2 * Math.PI,
    );
    context.fill();
  });
}

/** `markFraction` is the ring's diameter divided by `size`. */
function drawMark(
  size: number,
  markFraction: number,
  palette: Palette,
): Buffer {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  const radius = (size * markFraction) / 2;
  context.setTransform(radius, 0, 0, radius, size / 2, size / 2);
  drawRing(context, palette);
  drawHandPaths(context, palette);
  return canvas.toBuffer('image/png');
}

/** The App Store refuses an icon with an alpha channel, which the canvas always writes. */
function flattenPng(png: Buffer, size: number): Buffer {
  return execFileSync(
    'ffmpeg',
    [
      ...['-v', 'error', '-f', 'lavfi'],
      ...['-i', `color=${BACKGROUND}:size=${size}x${size},format=rgb24`],
      ...['-i', 'pipe:0', '-filter_complex', 'overlay=format=rgb'],
      ...['-frames:v', '1', '-pix_fmt', 'rgb24', '-c:v', 'png'],
      ...['-f', 'image2pipe', 'pipe:1'],
    ],
    { input: png },
  );
}

function writeImage(outputPath: string, png: Buffer): void {
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  fs.writeFileSync(outputPath, png);
}

writeImage(
  `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
  flattenPng(drawMark(1024, 0.8, COLOR), 1024),
);
for (const scale of [2, 3]) {
  writeImage(
    `${IOS_ASSETS}/LaunchMark.imageset/mark@${scale}x.png`,
    drawMark(128 * scale, 0.98, COLOR),
  );
}
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  // An adaptive icon is 108 dp, and every mask keeps the central 66 dp.
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  writeImage(
    `${mipmapDirectory}/ic_launcher_foreground.png`,
    drawMark(108 * scale, 58 / 108, COLOR),
  );
  writeImage(
    `${mipmapDirectory}/ic_launcher_monochrome.png`,
    drawMark(108 * scale, 52 / 108, MONOCHROME),
  );
  writeImage(
    `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
    drawMark(24 * scale, 22 / 24, MONOCHROME),
  );
}
