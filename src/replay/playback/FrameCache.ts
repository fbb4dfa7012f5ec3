import { clamp } from '../../analysis/statistics';
import { VideoError } from '../../services/VideoService';
import type { Footage } from '../footage';
import {
  createDirectoryName,
  extractFrameFiles,
  type MediaServices,
} from '../frameFiles';
import {
  findNearestIndex,
  findNearestTime,
  loadFrameTimes,
} from '../frameTimes';
import {
  isPlayable,
  planExtraction,
  type DartFrames,
  type FrameBatch,
  type FrameDemand,
} from './extractionPlan';

/** Bounds the size of a decoded frame and of its file. */
const MAX_FRAME_SIDE = 720;

export type VideoProblem = 'removed' | 'missing' | 'unreadable' | 'diskFull';

/** Extracts one round's frames to JPEG files, the most urgent first, one request at a time. */
export class FrameCache {
  /** Once it is set, the cache offers no frame. */
  problem: VideoProblem | null;

  private readonly directory: string;
  private readonly abortController = new AbortController();
  /** Each dart's extracted timestamps, ascending. */
  private readonly extractedTimesMs = new Map<DartFrames, number[]>();
  private readonly playableDarts = new Set<DartFrames>();
  private darts: DartFrames[] | null = null;
  private isExtracting = false;
  private extraction = Promise.resolve();

  /** `onChange` fires when frames arrive or a problem occurs. */
  constructor(
    private readonly services: MediaServices,
    readonly footage: Footage,
    private readonly getDemand: () => FrameDemand,
    private readonly onChange: () => void,
  ) {
    this.problem = footage.videoPath === null ? 'removed' : null;
    this.directory = `${services.files.cacheDirectory}/replay/${createDirectoryName()}`;
  }

  /** Extracts whatever the current demand lacks, and resolves when it lacks nothing. */
  extractDemandedFrames(): Promise<void> {
    const { videoPath } = this.footage;
    if (videoPath !== null && this.problem === null && !this.isExtracting) {
      this.extraction = this.extractMissingFrames(videoPath);
    }
    return this.extraction;
  }

  isLoading(dartIndex: number): boolean {
    return (
      this.problem === null &&
      !(this.darts && this.playableDarts.has(this.darts[dartIndex]))
    );
  }

  /** Returns the extracted frame that is nearest to `offsetMs`. */
  findFrame(
    dartIndex: number,
    offsetMs: number,
  ): { offsetMs: number; path: string } | null {
    const frames = this.darts?.[dartIndex];
    const timesMs = frames && this.extractedTimesMs.get(frames);
    if (!timesMs || this.problem !== null) {
      return null;
    }
    const timeMs = findNearestTime(timesMs, frames.releaseMs + offsetMs);
    const path = frames.paths.get(timeMs);
    return path === undefined
      ? null
      : { offsetMs: timeMs - frames.releaseMs, path };
  }

  /** Returns the offset of the video frame that is `frameCount` frames from the one at `offsetMs`. */
  getSteppedOffsetMs(
    dartIndex: number,
    offsetMs: number,
    frameCount: number,
  ): number {
    if (!this.darts) {
      return offsetMs + (frameCount * 1000) / this.footage.fps;
    }
    const { timesMs, releaseMs } = this.darts[dartIndex];
    const index = findNearestIndex(timesMs, releaseMs + offsetMs) + frameCount;
    return timesMs[clamp(index, 0, timesMs.length - 1)] - releaseMs;
  }

  reportError(error: unknown): void {
    if (this.abortController.signal.aborted) {
      return;
    }
    const code = error instanceof VideoError ? error.code : null;
    this.problem =
      code === 'missing' || code === 'diskFull' ? code : 'unreadable';
    this.onChange();
  }

  /** Stops extracting and removes the files. */
  async dispose(): Promise<void> {
    this.abortController.abort();
    await this.extraction;
    await this.services.files.remove(this.directory);
  }

  private loadDarts(videoPath: string): Promise<DartFrames[]> {
    return Promise.all(
      this.footage.clips.map(async clip => ({
        releaseMs: clip.dart.releaseMs,
        timesMs: await loadFrameTimes(this.services.video, videoPath, clip),
        paths: new Map<number, string>(),
      })),
    );
  }

  private async extractMissingFrames(videoPath: string): Promise<void> {
    this.isExtracting = true;
    try {
      this.darts ??= await this.loadDarts(videoPath);
      let batch = planExtraction(this.darts, this.getDemand());
      while (batch && !this.abortController.signal.aborted) {
        await this.extractBatch(videoPath, batch);
        this.onChange();
        batch = planExtraction(this.darts, this.getDemand());
      }
    } catch (error) {
      this.reportError(error);
    } finally {
      this.isExtracting = false;
    }
  }

  private async extractBatch(
    videoPath: string,
    { frames, timesMs }: FrameBatch,
  ): Promise<void> {
    const { crop } = this.footage;
    const paths = await extractFrameFiles(
      this.services,
      {
        videoPath,
        timesMs,
        crop,
        outputSide: Math.min(MAX_FRAME_SIDE, Math.max(crop.width, crop.height)),
        outputDirectory: `${this.directory}/${createDirectoryName()}`,
      },
      this.abortController.signal,
    );
    timesMs.forEach((timeMs, index) => frames.paths.set(timeMs, paths[index]));
    this.extractedTimesMs.set(
      frames,
      frames.timesMs.filter(timeMs => frames.paths.has(timeMs)),
    );
    if (isPlayable(frames)) {
      this.playableDarts.add(frames);
    }
  }
}
