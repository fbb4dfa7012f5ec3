import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { FfmpegVideoService } from '../../../dev/node/FfmpegVideoService';
import { NodeFileService } from '../../../dev/node/NodeFileService';
import { NodeInferenceService } from '../../../dev/node/NodeInferenceService';
import { runFfmpeg } from '../../../dev/node/runFfmpeg';
import { renderVideo } from '../../../dev/synthetic/renderVideo';
import { createScene } from '../../../dev/synthetic/scene';
import { writeRotationTag } from '../../../scripts/evaluation/clipVariants';
import { analyzeVideo, VideoTooLongError } from '../../analysis/analyzeVideo';
import {
  expectReleases,
  expectSameMetrics,
  getTrueReleases,
} from './support/analyzeScene';
import { UNEVEN_SCENE } from './support/scenes';

/** Small and quick, with a swaying player and a second person who walks behind them. */
const SCENE = createScene(
  {
    camera: { width: 640, height: 360, noiseStrength: 2 },
    player: { swayCm: 1.5 },
    style: { raiseMs: 600, aimMs: 300, followThroughMs: 250, lowerMs: 450 },
    passerBy: {
      startMs: 1200,
      player: { ...UNEVEN_SCENE.player, shirtColor: '#2266cc' },
    },
  },
  UNEVEN_SCENE,
);

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'analyze-video-'));
const services = {
  video: new FfmpegVideoService(),
  inference: new NodeInferenceService(2),
  files: new NodeFileService(directory),
};

function analyzeFile(videoPath, options = {}, serviceOverrides = {}) {
  return analyzeVideo(
    { ...services, ...serviceOverrides },
    { videoPath, hand: 'R', bodyHeightCm: null, ...options },
  );
}

function writeFile(name, content) {
  fs.writeFileSync(path.join(directory, name), content);
  return path.join(directory, name);
}

const listTemporaryFiles = () => fs.readdirSync(services.files.cacheDirectory);

let scenePath;
let sceneResult;
beforeAll(async () => {
  scenePath = await renderVideo(SCENE);
  sceneResult = await analyzeFile(scenePath);
});

afterAll(() => fs.rmSync(directory, { recursive: true }));

describe('analyzeVideo with the real model', () => {
  it('stays on the player while somebody walks behind them', () => {
    expectReleases(sceneResult.rounds[0].darts, getTrueReleases(SCENE), 35);
  });

  it('takes neither a passer-by nor a swaying player for a moved camera', () => {
    expect(sceneResult.qualityReasons).not.toContain('cameraMoved');
  });

  it("reports the file's own frame rate", () => {
    expect(sceneResult.video.fps).toBeCloseTo(30);
  });

  it('deletes its temporary frames', () => {
    expect(listTemporaryFiles()).toEqual([]);
  });

  it.each([
    [90, 'transpose=cclock'],
    [180, 'hflip,vflip'],
    [270, 'transpose=clock'],
  ] as const)(
    'gives the same metrics for HEVC with a %i degree rotation tag and a late first timestamp',
    async (clockwiseDeg, inverseFilter) => {
      const videoPath = path.join(directory, `rotated-${clockwiseDeg}.mp4`);
      await runFfmpeg('ffmpeg', [
        ...['-i', scenePath, '-vf', inverseFilter],
        ...'-output_ts_offset 2.5 -movflags +faststart'.split(' '),
        ...'-c:v libx265 -preset ultrafast'.split(' '),
        ...['-x265-params', 'lossless=1:log-level=error', videoPath],
      ]);
      await writeRotationTag(videoPath, clockwiseDeg);

      const { rounds } = await analyzeFile(videoPath);

      expectSameMetrics(rounds[0], sceneResult.rounds[0]);
    },
  );

  it('finds no skeleton in an empty room', async () => {
    const scene = createScene(
      {
        isRoomEmpty: true,
        passerBy: null,
        actions: [{ type: 'wait', durationMs: 1500 }],
      },
      SCENE,
    );

    const { qualityReasons, poseFrames } = await analyzeFile(
      await renderVideo(scene),
    );

    expect(qualityReasons).toEqual(['personOutOfFrame']);
    expect(poseFrames.flatMap(frame => frame.keypoints)).toEqual([]);
  });
});

describe('analyzeVideo errors', () => {
  it.each([
    ['an empty', () => ''],
    ['a truncated', () => fs.readFileSync(scenePath).subarray(0, 50_000)],
    ['a non-video', () => 'Not a video. '.repeat(500)],
  ])('rejects %s file as unreadable', async (_, getContent) => {
    await expect(
      analyzeFile(writeFile('bad.mp4', getContent())),
    ).rejects.toMatchObject({ code: 'unreadable' });
  });

  it('rejects a missing file', async () => {
    await expect(
      analyzeFile(path.join(directory, 'absent.mp4')),
    ).rejects.toMatchObject({ code: 'missing' });
  });

  it('refuses an 11-minute video without reading a frame', async () => {
    const video = {
      getMetadata: async () => ({
        width: 1280,
        height: 720,
        fps: 30,
        durationMs: 660_000,
      }),
    };

    await expect(analyzeFile(scenePath, {}, { video })).rejects.toBeInstanceOf(
      VideoTooLongError,
    );
  });

  it('stops and deletes its frames when cancelled', async () => {
    const controller = new AbortController();
    const onProgress = fraction => fraction > 0.1 && controller.abort();

    await expect(
      analyzeFile(scenePath, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(listTemporaryFiles()).toEqual([]);
  });

  it('passes on a failed inference, and deletes its frames', async () => {
    const inference = {
      runModel: () => Promise.reject(new Error('out of memory')),
    };

    await expect(analyzeFile(scenePath, {}, { inference })).rejects.toThrow(
      'out of memory',
    );
    expect(listTemporaryFiles()).toEqual([]);
  });
});
