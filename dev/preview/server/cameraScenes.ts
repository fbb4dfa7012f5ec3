import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { SAMPLE_VIDEO_PATH } from '../../node/NodeFileService';
import { runFfmpeg } from '../../node/runFfmpeg';

export type CameraScene = 'sample' | 'dimRoom' | 'emptyRoom' | 'file';

const PLAYER_CROP = 'crop=ih*0.75:ih:ih*0.08:0';

/** An upright phone films a portrait picture, so each room is a crop of the sample video. */
const ROOM_FILTERS = {
  sample: PLAYER_CROP,
  dimRoom: `${PLAYER_CROP},lutyuv=y=16+(val-16)*0.35:u=64+val/2:v=64+val/2`,
  emptyRoom: 'crop=ih*0.75:ih:iw-ow:0',
};

function getScenePath(deviceDirectory: string, scene: CameraScene): string {
  return path.join(deviceDirectory, `${path.basename(scene)}.mp4`);
}

function getUploadPath(deviceDirectory: string): string {
  return path.join(deviceDirectory, 'upload');
}

async function transcodeVideo(
  inputPath: string,
  filter: string,
  outputPath: string,
): Promise<void> {
  const encoderArgs =
    '-an -c:v libx264 -preset ultrafast -crf 16 -pix_fmt yuv420p -fps_mode vfr -g 30'.split(
      ' ',
    );
  await runFfmpeg('ffmpeg', [
    '-y',
    '-i',
    inputPath,
    '-vf',
    filter,
    ...encoderArgs,
    outputPath,
  ]);
}

/** Keeps the original for recording, and an H.264 copy for the browser, which may not play HEVC. */
export async function saveCameraFile(
  deviceDirectory: string,
  content: Buffer,
): Promise<void> {
  const uploadPath = getUploadPath(deviceDirectory);
  await fs.promises.writeFile(uploadPath, content);
  await transcodeVideo(
    uploadPath,
    'scale=960:960:force_original_aspect_ratio=decrease:force_divisible_by=2',
    getScenePath(deviceDirectory, 'file'),
  );
}

/** Returns the path of a video of `scene` that the browser can play. */
export async function prepareScene(
  deviceDirectory: string,
  scene: CameraScene,
): Promise<string> {
  const scenePath = getScenePath(deviceDirectory, scene);
  if (scene !== 'file' && !fs.existsSync(scenePath)) {
    // A concurrent request must not find a partial file at `scenePath`.
    const temporaryPath = path.join(deviceDirectory, `${randomUUID()}.mp4`);
    await transcodeVideo(SAMPLE_VIDEO_PATH, ROOM_FILTERS[scene], temporaryPath);
    await fs.promises.rename(temporaryPath, scenePath);
  }
  return scenePath;
}

export async function recordScene(
  deviceDirectory: string,
  scene: CameraScene,
  durationMs: number,
  outputPath: string,
): Promise<void> {
  const sourcePath =
    scene === 'file'
      ? getUploadPath(deviceDirectory)
      : getScenePath(deviceDirectory, scene);
  const copyArgs = [
    '-t',
    `${Math.max(durationMs, 100)}ms`,
    '-an',
    '-c',
    'copy',
  ];
  await runFfmpeg('ffmpeg', ['-y', '-i', sourcePath, ...copyArgs, outputPath]);
}
