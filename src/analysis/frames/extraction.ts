import type { Services } from '../../services/Services';
import type { VideoService } from '../../services/VideoService';
import type { BatchRequest } from './FrameSource';

/** At 80, a dim arm against a dark background is lost. Decoding time depends little on the quality. */
const JPEG_QUALITY = 92;

/** Longer than the gap between two frames of any camera. */
const FRAME_LOOKUP_MARGIN_MS = 150;

interface ExtractionRequest extends BatchRequest {
  videoPath: string;
  outputDirectory: string;
}

export interface ExtractedFrame {
  timeMs: number;
  /** Resolves to the JPEG's path once it is written, which can be long before the extraction ends. */
  waitForFile(): Promise<string>;
}

export interface Extraction {
  frames: ExtractedFrame[];
  /** Settles once the video service has stopped writing. */
  end: Promise<unknown>;
}

/** Returns the distinct frame times nearest to `targetTimesMs`. Both lists are ascending. */
function selectNearestTimes(
  frameTimesMs: number[],
  targetTimesMs: number[],
): number[] {
  let index = 0;
  const nearestTimesMs = targetTimesMs.map(targetMs => {
    while (
      frameTimesMs[index + 1] - targetMs <
      targetMs - frameTimesMs[index]
    ) {
      index++;
    }
    return frameTimesMs[index];
  });
  return [...new Set(nearestTimesMs)];
}

/** Returns the frames around `timesMs`, or every frame if the video has a gap there. */
async function findFrameTimes(
  video: VideoService,
  { videoPath, timesMs }: ExtractionRequest,
): Promise<number[]> {
  const frameTimesMs = await video.getFrameTimes(
    videoPath,
    Math.max(0, timesMs[0] - FRAME_LOOKUP_MARGIN_MS),
    timesMs[timesMs.length - 1] + FRAME_LOOKUP_MARGIN_MS,
  );
  if (frameTimesMs.length > 0) {
    return frameTimesMs;
  }
  const { durationMs } = await video.getMetadata(videoPath);
  return video.getFrameTimes(videoPath, 0, durationMs);
}

/** Resolves as soon as the frames are chosen and their extraction has begun. */
export async function startExtraction(
  { video, files }: Pick<Services, 'video' | 'files'>,
  request: ExtractionRequest,
  signal: AbortSignal,
): Promise<Extraction> {
  const { videoPath, crop, resolution, outputDirectory } = request;
  const timesMs = selectNearestTimes(
    await findFrameTimes(video, request),
    request.timesMs,
  );
  const scale = Math.min(1, resolution / Math.min(crop.width, crop.height));
  await files.makeDirectory(outputDirectory);

  const pathResolvers: ((path: string) => void)[] = [];
  const earlyPaths = timesMs.map(
    () => new Promise<string>(resolve => pathResolvers.push(resolve)),
  );
  const allPaths = video.extractFrames(
    {
      videoPath,
      timesMs,
      crop,
      outputWidth: Math.round(crop.width * scale),
      outputHeight: Math.round(crop.height * scale),
      jpegQuality: JPEG_QUALITY,
      outputDirectory,
    },
    signal,
    path => pathResolvers.shift()?.(path),
  );
  const frames = timesMs.map((timeMs, index) => ({
    timeMs,
    waitForFile: () =>
      Promise.race([earlyPaths[index], allPaths.then(paths => paths[index])]),
  }));
  return { frames, end: allPaths };
}
