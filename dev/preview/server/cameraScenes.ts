import fs from 'node:fs';
import path from 'node:path';
import { SAMPLE_VIDEO_PATH } from '../../node/NodeFileService';
import { runFfmpeg } from '../../node/runFfmpeg';

export type CameraScene = 'sample' | 'dimRoom' | 'emptyRoom' | 'file';

/** The two rooms are the sample video, darkened or cropped to the wall beside the player. */
const ROOM_FILTERS = {
  dimRoom: 'lutyuv=y=16+(val-16)*0.35:u=128+(val-128)*0.5:v=128+(val-128)*0.5',
  emptyRoom: 'crop=iw*0.4:ih*0.4:iw*0.6:ih*0.6,scale=iw*2.5:-2',
};

function getScenePath(deviceDirectory: string, scene: CameraScene): string {
  return scene === 'sample'
    ? SAMPLE_VIDEO_PATH
    : path.join(deviceDirectory, `${path.basename(scene)}.mp4`);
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
    '-an -c:v libx264 -preset ultrafast -pix_fmt yuv420p -vsync vfr -g 30'.split(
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
  if (scene === 'dimRoom' || scene === 'emptyRoom') {
    await transcodeVideo(SAMPLE_VIDEO_PATH, ROOM_FILTERS[scene], scenePath);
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
