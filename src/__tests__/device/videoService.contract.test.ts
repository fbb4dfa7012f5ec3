import { decode } from 'jpeg-js';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { FfmpegVideoService } from '../../../dev/node/FfmpegVideoService';
import { NodeFileService } from '../../../dev/node/NodeFileService';
import { DeviceVideoService } from '../../device/DeviceVideoService';
import { createFakeNativeVideo } from './createFakeNativeVideo';
import { mockAppState } from './support';

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'video-contract-'));
const uprightPath = path.join(directory, 'upright.mp4');
const rotatedPath = path.join(directory, 'rotated.mp4');
const delayedPath = path.join(directory, 'delayed.mp4');
const damagedPath = path.join(directory, 'damaged.mp4');
const textPath = path.join(directory, 'text.mp4');
const missingPath = path.join(directory, 'missing.mp4');

const WHITE_LEVEL = 16;

function runFfmpeg(...args) {
  execFileSync('ffmpeg', ['-v', 'error', ...args]);
}

/** Returns a pixel's grey level from 0 to WHITE_LEVEL, at fractions of the picture's size. */
function readLevel(framePath, x, y) {
  const { data, width, height } = decode(fs.readFileSync(framePath));
  const pixelIndex = Math.floor(y * height) * width + Math.floor(x * width);
  return Math.round((data[pixelIndex * 4] / 255) * WHITE_LEVEL);
}

/** Writes a copy of the video in which only the frame at 200 ms cannot be decoded. */
function writeDamagedVideo() {
  runFfmpeg('-i', uprightPath, '-crf', '5', '-g', '1', damagedPath);
  const { packets } = JSON.parse(
    execFileSync('ffprobe', [
      ...['-v', 'error', '-show_entries', 'packet=pos,size'],
      ...['-of', 'json', damagedPath],
    ]),
  );
  const start = Number(packets[5].pos);
  const bytes = fs.readFileSync(damagedPath);
  fs.writeFileSync(
    damagedPath,
    bytes.fill(0, start, start + Number(packets[5].size)),
  );
}

function createRequest(overrides = {}) {
  return {
    videoPath: uprightPath,
    timesMs: [0],
    crop: { x: 0, y: 0, width: 128, height: 64 },
    outputWidth: 64,
    outputHeight: 32,
    jpegQuality: 95,
    outputDirectory: fs.mkdtempSync(path.join(directory, 'frames-')),
    ...overrides,
  };
}

// 15 frames at 25 fps, with B-frames. The left half is white; the right half's level is the frame's index.
beforeAll(() => {
  const luma = `if(lt(X,64),235,16+219*N/${WHITE_LEVEL})`;
  runFfmpeg(
    ...[
      '-f',
      'lavfi',
      '-i',
      `nullsrc=s=128x64:r=25:d=0.6,geq='${luma}':128:128`,
    ],
    ...['-c:v', 'libx264', '-crf', '5', '-pix_fmt', 'yuv420p'],
    ...['-x264-params', 'keyint=6:bframes=2:b-adapt=0:scenecut=0', uprightPath],
  );
  // The matrix of a portrait phone recording, which turns the picture 90 degrees clockwise.
  const bytes = fs.readFileSync(uprightPath);
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
    bytes.writeInt32BE(value, bytes.indexOf('tkhd') + 44 + index * 4),
  );
  fs.writeFileSync(rotatedPath, bytes);
  runFfmpeg(
    '-i',
    uprightPath,
    '-c',
    'copy',
    '-output_ts_offset',
    '2',
    delayedPath,
  );
  writeDamagedVideo();
  fs.writeFileSync(textPath, 'This is not a video.');
  mockAppState();
});

afterAll(() => fs.rmSync(directory, { recursive: true }));

describe.each([
  ['FfmpegVideoService', new FfmpegVideoService(1)],
  [
    'DeviceVideoService',
    new DeviceVideoService(
      createFakeNativeVideo(),
      new NodeFileService(directory),
    ),
  ],
])('%s', (_, video) => {
  it('reads the size, duration and frame rate', async () => {
    expect(await video.getMetadata(uprightPath)).toEqual({
      width: 128,
      height: 64,
      durationMs: 600,
      fps: 25,
    });
  });

  it('reports the upright size of a rotated video', async () => {
    expect(await video.getMetadata(rotatedPath)).toMatchObject({
      width: 64,
      height: 128,
    });
  });

  it.each([
    ['missing', missingPath],
    ['unreadable', textPath],
  ])('rejects a file that is %s', async (code, videoPath) => {
    await expect(video.getMetadata(videoPath)).rejects.toMatchObject({
      name: 'VideoError',
      code,
    });
  });

  it('lists the frames of a range in display order, including both ends', async () => {
    expect(await video.getFrameTimes(uprightPath, 40, 160)).toEqual([
      40, 80, 120, 160,
    ]);
  });

  it('counts time from the first frame', async () => {
    expect(await video.getFrameTimes(delayedPath, 0, 50)).toEqual([0, 40]);
  });

  it.each([
    ['starts at 0', uprightPath],
    ['starts late', delayedPath],
  ])(
    'extracts the requested frames of a video that %s',
    async (__, videoPath) => {
      const framePaths = await video.extractFrames(
        createRequest({ videoPath, timesMs: [40, 240, 280, 560] }),
      );

      expect(
        framePaths.map(framePath => readLevel(framePath, 0.8, 0.5)),
      ).toEqual([1, 6, 7, 14]);
    },
  );

  it('reports frames in order, and only once they can be read', async () => {
    const levels = [];

    await video.extractFrames(
      createRequest({ timesMs: [40, 240, 280, 560] }),
      undefined,
      framePath => levels.push(readLevel(framePath, 0.8, 0.5)),
    );

    expect(levels).toEqual([1, 6, 7, 14]);
  });

  it('reports no later frame instead of an undecodable one', async () => {
    const onFrameReady = jest.fn();

    await expect(
      video.extractFrames(
        createRequest({ videoPath: damagedPath, timesMs: [200, 240, 280] }),
        undefined,
        onFrameReady,
      ),
    ).rejects.toMatchObject({ code: 'unreadable' });

    expect(onFrameReady).not.toHaveBeenCalled();
  });

  it('extracts nothing for no timestamps', async () => {
    expect(await video.extractFrames(createRequest({ timesMs: [] }))).toEqual(
      [],
    );
  });

  it('scales to the output size', async () => {
    const [framePath] = await video.extractFrames(
      createRequest({ outputWidth: 48, outputHeight: 20 }),
    );

    expect(decode(fs.readFileSync(framePath))).toMatchObject({
      width: 48,
      height: 20,
    });
  });

  it('turns a rotated video upright', async () => {
    const crop = { x: 0, y: 0, width: 64, height: 128 };

    const [framePath] = await video.extractFrames(
      createRequest({ videoPath: rotatedPath, crop }),
    );

    expect([0.2, 0.8].map(y => readLevel(framePath, 0.5, y))).toEqual([
      WHITE_LEVEL,
      0,
    ]);
  });

  it('fills the part of a crop outside the picture with black', async () => {
    const crop = { x: -32, y: 0, width: 64, height: 64 };

    const [framePath] = await video.extractFrames(createRequest({ crop }));

    expect([0.2, 0.8].map(x => readLevel(framePath, x, 0.5))).toEqual([
      0,
      WHITE_LEVEL,
    ]);
  });

  it('keeps concurrent requests apart', async () => {
    const results = await Promise.all(
      [80, 400].map(timeMs =>
        video.extractFrames(createRequest({ timesMs: [timeMs] })),
      ),
    );

    expect(
      results.map(([framePath]) => readLevel(framePath, 0.8, 0.5)),
    ).toEqual([2, 10]);
  });

  it('rejects a timestamp that has no frame', async () => {
    await expect(
      video.extractFrames(createRequest({ timesMs: [20] })),
    ).rejects.toMatchObject({ code: 'unreadable' });
  });

  it('rejects as cancelled when the signal is aborted', async () => {
    const controller = new AbortController();
    const extraction = video.extractFrames(createRequest(), controller.signal);

    controller.abort();

    await expect(extraction).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('encodes frames over an existing file', async () => {
    const request = createRequest({ timesMs: [0, 40, 80] });
    const framePaths = await video.extractFrames(request);
    const outputPath = path.join(request.outputDirectory, 'output.mp4');
    fs.writeFileSync(outputPath, 'An earlier export.');

    await video.encodeVideo({ framePaths, fps: 10, outputPath });

    expect(await video.getMetadata(outputPath)).toEqual({
      width: 64,
      height: 32,
      durationMs: 300,
      fps: 10,
    });
  });

  it('rejects a missing frame and leaves no output', async () => {
    const outputPath = path.join(directory, 'failed.mp4');

    await expect(
      video.encodeVideo({ framePaths: [missingPath], fps: 10, outputPath }),
    ).rejects.toMatchObject({ code: 'missing' });

    expect(fs.existsSync(outputPath)).toBe(false);
  });
});
