import { strFromU8, unzipSync } from 'fflate';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

/** The part of a 720 px frame that holds the watermark's word. */
const WORD_AREA = { x: 480, y: 634, width: 200, height: 56 };

/** Returns what ffprobe reports for the file's video stream. */
export function probeStream(
  videoPath: string,
): Record<string, string | number> {
  const json = execFileSync('ffprobe', [
    ...['-v', 'error', '-of', 'json', '-show_entries'],
    ...['stream=codec_name,width,height,duration', videoPath],
  ]);
  return JSON.parse(json.toString()).streams[0];
}

/** Returns, for each frame, whether it has white text on a dark plate where the watermark goes. */
export function detectWatermarks(videoPath: string): boolean[] {
  const { x, y, width, height } = WORD_AREA;
  const pixelCount = width * height;
  const lumas = execFileSync(
    'ffmpeg',
    [
      '-v',
      'error',
      '-i',
      videoPath,
      '-vf',
      `crop=${width}:${height}:${x}:${y}`,
      '-pix_fmt',
      'gray',
      '-f',
      'rawvideo',
      '-',
    ],
    { maxBuffer: 64e6 },
  );
  return Array.from({ length: lumas.length / pixelCount }, (_, index) => {
    const frame = lumas.subarray(index * pixelCount, (index + 1) * pixelCount);
    const whiteCount = frame.filter(luma => luma > 210).length;
    const darkCount = frame.filter(luma => luma < 50).length;
    return whiteCount > 0.15 * pixelCount && darkCount > 0.4 * pixelCount;
  });
}

/** Parses each file of the ZIP as JSON, by file name. */
export function readJsonArchive(zipPath: string): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(unzipSync(fs.readFileSync(zipPath))).map(([name, bytes]) => [
      name,
      JSON.parse(strFromU8(bytes)),
    ]),
  );
}
