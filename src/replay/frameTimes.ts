import { VideoError, type VideoService } from '../services/VideoService';
import type { Clip } from './clip';

/** Returns the ascending video timestamps of the clip's frames. */
export async function loadFrameTimes(
  video: VideoService,
  videoPath: string,
  { dart, range }: Clip,
): Promise<number[]> {
  const timesMs = await video.getFrameTimes(
    videoPath,
    dart.releaseMs + range.startMs,
    dart.releaseMs + range.endMs,
  );
  if (timesMs.length === 0) {
    throw new VideoError(
      'unreadable',
      `${videoPath} has no frame near releaseMs ${dart.releaseMs}.`,
    );
  }
  return timesMs;
}

/** `timesMs` must be ascending and not empty. */
export function findNearestIndex(timesMs: number[], targetMs: number): number {
  let low = 0;
  let high = timesMs.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (targetMs > (timesMs[middle] + timesMs[middle + 1]) / 2) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function findNearestTime(timesMs: number[], targetMs: number): number {
  return timesMs[findNearestIndex(timesMs, targetMs)];
}

/**
 * Returns the frame nearest to each multiple of `intervalMs` from the release.
 * The release frame is always among them, and a frame repeats when the video
 * has too few.
 */
export function sampleFrameTimes(
  timesMs: number[],
  releaseMs: number,
  intervalMs: number,
): number[] {
  const anchorMs = findNearestTime(timesMs, releaseMs);
  const firstStep = Math.round((timesMs[0] - anchorMs) / intervalMs);
  const lastStep = Math.round(
    (timesMs[timesMs.length - 1] - anchorMs) / intervalMs,
  );
  return Array.from({ length: lastStep - firstStep + 1 }, (_, index) =>
    findNearestTime(timesMs, anchorMs + (firstStep + index) * intervalMs),
  );
}
