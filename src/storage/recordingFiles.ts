import type { PoseFrame } from '../analysis/types';
import type { FileService } from '../services/FileService';
import { poseFramesSchema } from './schemas';

/** Holds `<recording id>.mp4` and `<recording id>.json`, relative to the data directory. */
export const RECORDINGS_DIRECTORY = 'recordings';

export function resolveDataPath(
  files: FileService,
  relativePath: string,
): string {
  return `${files.dataDirectory}/${relativePath}`;
}

export function getVideoUri(recordingId: string): string {
  return `${RECORDINGS_DIRECTORY}/${recordingId}.mp4`;
}

export function getVideoPath(files: FileService, recordingId: string): string {
  return resolveDataPath(files, getVideoUri(recordingId));
}

function getPoseFilePath(files: FileService, recordingId: string): string {
  return resolveDataPath(files, `${RECORDINGS_DIRECTORY}/${recordingId}.json`);
}

export function writePoseFrames(
  files: FileService,
  recordingId: string,
  poseFrames: PoseFrame[],
): Promise<void> {
  return files.writeText(
    getPoseFilePath(files, recordingId),
    JSON.stringify(poseFrames),
  );
}

export async function readPoseFrames(
  files: FileService,
  recordingId: string,
): Promise<PoseFrame[]> {
  const json = await files.readText(getPoseFilePath(files, recordingId));
  return poseFramesSchema.parse(JSON.parse(json));
}

export async function removeRecordingFiles(
  files: FileService,
  recordingId: string,
): Promise<void> {
  await files.remove(getVideoPath(files, recordingId));
  await files.remove(getPoseFilePath(files, recordingId));
}

interface RecordingFile {
  recordingId: string;
  isVideo: boolean;
  path: string;
  sizeBytes: number;
}

/** Lists the videos and pose files, and creates their directory if it is missing. */
export async function listRecordingFiles(
  files: FileService,
): Promise<RecordingFile[]> {
  const directory = resolveDataPath(files, RECORDINGS_DIRECTORY);
  await files.makeDirectory(directory);
  const entries = await files.listDirectory(directory);
  return entries.map(({ name, sizeBytes }) => ({
    recordingId: name.split('.')[0],
    isVideo: name.endsWith('.mp4'),
    path: `${directory}/${name}`,
    sizeBytes,
  }));
}
