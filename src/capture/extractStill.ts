import { nanoid } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { VideoError, type VideoMetadata } from '../services/VideoService';

/** Contains a frame at any frame rate that the analysis accepts. */
const SEARCH_WINDOW_MS = 250;
const JPEG_QUALITY = 80;

export interface StillRequest {
  videoPath: string;
  metadata: VideoMetadata;
  timeMs: number;
  outputHeight: number;
  /** The still is written to a new directory inside it. */
  parentDirectory: string;
}

/** Extracts the whole picture shown at `timeMs`, and returns its URI. */
export async function extractStill(
  { video, files }: Pick<Services, 'video' | 'files'>,
  { videoPath, metadata, timeMs, outputHeight, parentDirectory }: StillRequest,
  signal: AbortSignal,
): Promise<string> {
  const frameTimesMs = await video.getFrameTimes(
    videoPath,
    Math.max(0, timeMs - SEARCH_WINDOW_MS),
    timeMs,
  );
  if (frameTimesMs.length === 0) {
    throw new VideoError('unreadable', `No frame precedes timeMs ${timeMs}.`);
  }
  const { width, height } = metadata;
  const outputDirectory = `${parentDirectory}/${nanoid()}`;
  await files.makeDirectory(outputDirectory);
  const [path] = await video.extractFrames(
    {
      videoPath,
      timesMs: frameTimesMs.slice(-1),
      crop: { x: 0, y: 0, width, height },
      outputWidth: Math.round((outputHeight * width) / height),
      outputHeight,
      jpegQuality: JPEG_QUALITY,
      outputDirectory,
    },
    signal,
  );
  return files.getUri(path);
}
