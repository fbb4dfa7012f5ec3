import { VideoError } from '../services/VideoService';
import { Analysis } from './Analysis';
import {
  VideoFrameSource,
  type AnalysisServices,
} from './frames/VideoFrameSource';
import { DURATION_MARGIN_MS, MAX_RECORDING_DURATION_MS } from './thresholds';
import type { AnalysisOptions, AnalysisResult } from './types';

export class VideoTooLongError extends Error {
  constructor(readonly durationMs: number) {
    super(
      `The video lasts ${Math.round(durationMs / 1000)} s, and the limit is ${MAX_RECORDING_DURATION_MS / 1000} s`,
    );
    this.name = 'VideoTooLongError';
  }
}

function throwIfAborted({ signal, videoPath }: AnalysisOptions): void {
  if (signal?.aborted) {
    throw new VideoError(
      'cancelled',
      `The analysis of ${videoPath} was cancelled`,
    );
  }
}

/**
 * Finds and measures the rounds in a video. A video without a round resolves
 * with the quality `failed`. Rejects with `VideoError` when the file cannot be
 * read or `options.signal` aborts, and with `VideoTooLongError`.
 */
export async function analyzeVideo(
  services: AnalysisServices,
  options: AnalysisOptions,
): Promise<AnalysisResult> {
  const startedAtMs = Date.now();
  const metadata = await services.video.getMetadata(options.videoPath);
  if (metadata.durationMs > MAX_RECORDING_DURATION_MS + DURATION_MARGIN_MS) {
    throw new VideoTooLongError(metadata.durationMs);
  }
  throwIfAborted(options);

  const source = new VideoFrameSource(services, options.videoPath, metadata);
  const cancelSource = (): void => source.cancel();
  options.signal?.addEventListener('abort', cancelSource);
  try {
    const result = await new Analysis(source, options).run();
    const { inferenceCount } = source;
    return {
      ...result,
      stats: { inferenceCount, elapsedMs: Date.now() - startedAtMs },
    };
  } finally {
    options.signal?.removeEventListener('abort', cancelSource);
    await source.dispose();
    // An abort deletes files that are being read, so it replaces any other outcome.
    throwIfAborted(options);
  }
}
