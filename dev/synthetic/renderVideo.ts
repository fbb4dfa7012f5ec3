import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { createFrameRenderer } from './drawing/frameRenderer';
import type { Camera, Scene } from './scene';
import { getCachedVideo } from './videoCache';

const FAST_ENCODER_OPTIONS =
  '-preset ultrafast -x264-params deblock=1 -crf 21 -maxrate 8M -bufsize 4M -threads 1';

function getFfmpegOptions(camera: Camera, encoderOptions: string): string[] {
  const { width, height, fps, lightLevel, noiseStrength } = camera;
  const filters = [
    'scale=out_color_matrix=bt709:flags=fast_bilinear',
    'format=yuv420p',
    `lutyuv=y=16+(val-16)*${lightLevel}:u=128+(val-128)*${lightLevel}:v=128+(val-128)*${lightLevel}`,
    `noise=c0s=${noiseStrength}:c0f=t`,
  ];
  return [
    `-v error -y -f rawvideo -pix_fmt rgba -s ${width}x${height} -r ${fps} -i -`,
    `-filter_threads 1 -vf ${filters.join(',')}`,
    // Phones write about one keyframe a second.
    `-c:v libx264 ${encoderOptions} -g ${Math.round(fps)}`,
    '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -movflags +faststart',
  ].flatMap(options => options.split(' '));
}

/** Renders the scene to an H.264 file. `encoderOptions` are space-separated libx264 options. */
export async function writeVideo(
  scene: Scene,
  outputPath: string,
  encoderOptions: string,
): Promise<void> {
  const { durationMs, renderFrame } = await createFrameRenderer(scene);
  const frameMs = 1000 / scene.camera.fps;
  function* generateFrames(): Generator<Buffer> {
    for (let index = 0; index * frameMs < durationMs; index++) {
      yield renderFrame(index * frameMs);
    }
  }
  const encoding = promisify(execFile)('ffmpeg', [
    ...getFfmpegOptions(scene.camera, encoderOptions),
    outputPath,
  ]);
  const { stdin } = encoding.child;
  if (stdin === null) {
    throw new Error('The ffmpeg process has no stdin.');
  }
  await Promise.all([
    encoding,
    pipeline(Readable.from(generateFrames(), { highWaterMark: 1 }), stdin),
  ]);
}

function readRendererSources(): Buffer[] {
  return readdirSync(__dirname, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.ts'))
    .sort()
    .map(name => readFileSync(path.join(__dirname, name)));
}

/** Returns the path of the scene's video, which is cached until the scene or the renderer changes. */
export function renderVideo(scene: Scene): Promise<string> {
  return getCachedVideo(
    [JSON.stringify(scene), ...readRendererSources()],
    outputPath => writeVideo(scene, outputPath, FAST_ENCODER_OPTIONS),
  );
}
