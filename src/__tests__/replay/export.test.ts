import fs from 'node:fs';
import path from 'node:path';
import { probeStream, readJsonArchive } from '../../../dev/node/inspectExport';
import { exportData } from '../../replay/export/exportData';
import {
  exportVideo,
  type VideoExportRequest,
} from '../../replay/export/exportVideo';
import { getSample } from '../../storage/sample';
import {
  createTestServices,
  type TestServices,
} from '../support/createTestServices';
import { createSampleFootage } from '../support/replayFixtures';

const SAMPLE = getSample();

function createTask() {
  return { signal: new AbortController().signal, onProgress: jest.fn() };
}

/** Exports 100 ms of each of the sample's darts. */
function exportShortVideo(
  services: TestServices,
  overrides: Partial<VideoExportRequest> = {},
) {
  const footage = createSampleFootage();
  const clips = footage.clips.map(clip => ({
    ...clip,
    range: { startMs: -50, endMs: 50 },
  }));
  return exportVideo(services, {
    ...createTask(),
    footage: { ...footage, clips },
    roundName: 'Short',
    speed: 1,
    hasWatermark: false,
    ...overrides,
  });
}

function exportSampleData(services: TestServices, overrides = {}) {
  return exportData(
    services.files,
    { ...SAMPLE, weakest: 'elbowDrift', ...overrides },
    createTask(),
  );
}

function listExportedFiles({ files }: TestServices) {
  return fs
    .readdirSync(`${files.cacheDirectory}/export`, {
      recursive: true,
      withFileTypes: true,
    })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

describe('exportVideo', () => {
  const services = createTestServices();
  const fractions: number[] = [];
  let videoPath: string;

  beforeAll(async () => {
    videoPath = await exportShortVideo(services, {
      speed: 0.25,
      onProgress: fraction => fractions.push(fraction),
    });
  });

  it('writes a square H.264 video', () => {
    expect(probeStream(videoPath)).toMatchObject({
      codec_name: 'h264',
      width: 720,
      height: 720,
    });
  });

  it('lasts as long as the slowed darts and the closing picture', () => {
    expect(Number(probeStream(videoPath).duration)).toBeCloseTo(
      (3 * 0.1) / 0.25 + 2,
      0,
    );
  });

  it('reports progress that never decreases', () => {
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  });

  it('leaves only the video on disk', () => {
    expect(listExportedFiles(services)).toEqual(['Throwprint-Short.mp4']);
  });
});

describe('a failed export', () => {
  it('leaves no file after it is cancelled', async () => {
    const services = createTestServices();
    const controller = new AbortController();

    const result = exportShortVideo(services, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(listExportedFiles(services)).toEqual([]);
  });

  it('refuses before extracting when the disk is nearly full', async () => {
    const services = createTestServices();
    jest.spyOn(services.files, 'getFreeBytes').mockResolvedValue(20e6);
    const extractFrames = jest.spyOn(services.video, 'extractFrames');

    await expect(exportShortVideo(services)).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(extractFrames).not.toHaveBeenCalled();
  });

  it('reports a disk that fills while it writes', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.files, 'getFreeBytes')
      .mockResolvedValueOnce(1e9)
      .mockResolvedValue(0);
    jest
      .spyOn(services.files, 'writeText')
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(exportSampleData(services)).rejects.toMatchObject({
      code: 'diskFull',
    });
  });
});

describe('exportData', () => {
  it('writes the round with its weakest metric', async () => {
    const archive = readJsonArchive(
      await exportSampleData(createTestServices()),
    );

    expect(archive['round.json']).toMatchObject({
      id: SAMPLE.round.id,
      consistencyIndex: SAMPLE.round.consistencyIndex,
      metrics: SAMPLE.round.metrics,
      weakest: 'elbowDrift',
    });
  });

  it('writes each dart with its ids and hand path', async () => {
    const archive = readJsonArchive(
      await exportSampleData(createTestServices()),
    );

    expect(archive['darts.json']).toEqual(
      SAMPLE.round.darts.map((dart, index) => ({
        ...dart,
        id: `sample-dart-${index + 1}`,
        roundId: 'sample',
        handPath: SAMPLE.motions[index].map(({ t, wrist }) => ({
          t,
          x: wrist.x,
          y: wrist.y,
        })),
      })),
    );
  });

  it('omits the pose frames of the recording’s other rounds', async () => {
    const { releaseMs } = SAMPLE.round.darts[0];
    const poseFrames = [releaseMs, 60_000].map(t => ({ t, keypoints: [] }));

    const archive = readJsonArchive(
      await exportSampleData(createTestServices(), { poseFrames }),
    );

    expect(archive['pose-frames.json']).toEqual([
      { recordingId: 'sample', t: releaseMs, keypoints: [] },
    ]);
  });

  it('keeps a name with path characters inside the export directory', async () => {
    const services = createTestServices();

    const zipPath = await exportSampleData(services, {
      round: { ...SAMPLE.round, name: '../a/b: "x"' },
    });

    expect(path.relative(services.files.cacheDirectory, zipPath)).toMatch(
      /^export\/[\d-]+\/Throwprint-a-b-x\.zip$/,
    );
  });

  it('keeps only the five latest exports', async () => {
    const services = createTestServices();
    const zipPaths: string[] = [];

    for (let count = 0; count < 7; count++) {
      zipPaths.push(await exportSampleData(services));
    }

    expect(zipPaths.filter(zipPath => fs.existsSync(zipPath))).toEqual(
      zipPaths.slice(2),
    );
  });
});
