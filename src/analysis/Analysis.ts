import type { Rect } from '../services/VideoService';
import type { FrameSource } from './frames/FrameSource';
import { getThrowCrop, isSameStance } from './pose/body';
import { RoundCollector, type CollectorSettings } from './RoundCollector';
import { CandidateDetector, type Candidate } from './scan/CandidateDetector';
import { scanHints } from './scan/scanHints';
import { scanVideo } from './scan/scanVideo';
import { clamp, interpolate } from './statistics';
import {
  DARTS_PER_ROUND,
  DEFAULT_BODY_HEIGHT_CM,
  MAX_CANDIDATE_DURATION_MS,
} from './thresholds';
import { ThrowSampler, type SampledThrow } from './ThrowSampler';
import type { AnalysisOptions, AnalysisResult, TimeRange } from './types';

/**
 * Candidates are sampled once they could complete a round, the player moves away,
 * or the scan is this far past the last one. Their frames are extracted meanwhile.
 */
const SAMPLING_DELAY_MS = 6000;

/** The shares of the progress bar: the scan around the hints, each hinted throw, and the end of a full scan. */
const HINT_SCAN_PROGRESS = 0.25;
const HINTED_THROW_PROGRESS = 0.22;
const FULL_SCAN_PROGRESS = 0.97;

/** The share of a full scan's progress that waits for the candidates to be sampled. */
const SAMPLING_PROGRESS_SHARE = 0.6;

interface QueuedCandidate {
  timeMs: number;
  sampleThrow(): Promise<SampledThrow | null>;
}

export type FrameAnalysisOptions = Omit<
  AnalysisOptions,
  'videoPath' | 'signal'
>;

/** One run of the pipeline: scan, sample each candidate, and group the throws into rounds. */
export class Analysis {
  private readonly settings: CollectorSettings;
  /** Throws that the hints led to, which a full scan does not sample again. */
  private readonly hintedThrows: SampledThrow[] = [];
  /** The candidate whose stance defines the current crop. */
  private cropCandidate: Candidate | null = null;
  private progress = 0;

  constructor(
    private readonly source: FrameSource,
    private readonly options: FrameAnalysisOptions,
  ) {
    const video = source.metadata;
    const { startMs = 0, endMs = Infinity } = options.range ?? {};
    this.settings = {
      video,
      range: {
        startMs: clamp(startMs, 0, video.durationMs),
        endMs: clamp(endMs, 0, video.durationMs),
      },
      hand: options.hand,
      bodyHeightCm: options.bodyHeightCm ?? DEFAULT_BODY_HEIGHT_CM,
    };
  }

  async run(): Promise<Omit<AnalysisResult, 'stats'>> {
    const collector =
      (await this.analyzeHints()) ?? (await this.analyzeRange());
    this.options.onProgress?.(1);
    return collector.getResult();
  }

  /**
   * Returns null unless the hints lead to the one requested round. A longer
   * recording is always scanned, since a missed visit leaves no hint.
   */
  private async analyzeHints(): Promise<RoundCollector | null> {
    const { range } = this.settings;
    const { hintTimesMs = [], maxRoundCount } = this.options;
    const timesMs = hintTimesMs
      .filter(timeMs => timeMs >= range.startMs && timeMs <= range.endMs)
      .sort((a, b) => a - b);
    if (maxRoundCount !== 1 || timesMs.length !== DARTS_PER_ROUND) {
      return null;
    }
    const collector = new RoundCollector(this.source, this.settings);
    const samplers: ThrowSampler[] = [];
    await scanHints(this.source, range, timesMs, {
      onFrame: frame => {
        collector.addFrame(frame);
        this.reportProgress(
          HINT_SCAN_PROGRESS * this.getRangeFraction(frame.t),
        );
      },
      onCandidate: candidate => samplers.push(this.createSampler(candidate)),
    });
    for (const sampler of samplers) {
      const sampledThrow = await sampler.sampleThrow();
      if (sampledThrow) {
        this.hintedThrows.push(sampledThrow);
        await this.addThrow(collector, sampledThrow);
        this.reportProgress(
          HINT_SCAN_PROGRESS + HINTED_THROW_PROGRESS * this.hintedThrows.length,
        );
      }
    }
    return collector.rounds.length > 0 ? collector : null;
  }

  private async analyzeRange(): Promise<RoundCollector> {
    const collector = new RoundCollector(this.source, this.settings);
    const detector = new CandidateDetector();
    const queue: QueuedCandidate[] = [];
    const firstProgress = this.progress;
    let scannedMs = 0;
    const isComplete = (): boolean =>
      collector.rounds.length >= (this.options.maxRoundCount ?? Infinity);
    const updateProgress = (): void => {
      const pendingMs = queue[0]?.timeMs ?? scannedMs;
      const timeMs = interpolate(scannedMs, pendingMs, SAMPLING_PROGRESS_SHARE);
      this.reportProgress(
        interpolate(
          firstProgress,
          FULL_SCAN_PROGRESS,
          this.getRangeFraction(timeMs),
        ),
      );
    };
    const isSamplingDue = (): boolean =>
      queue.length > 0 &&
      (queue.length >= collector.getMissingThrowCount() ||
        scannedMs - queue[queue.length - 1].timeMs >= SAMPLING_DELAY_MS);
    const sampleQueue = async (): Promise<void> => {
      while (!isComplete() && queue.length > 0) {
        const sampledThrow = await queue.shift()?.sampleThrow();
        if (sampledThrow) {
          await this.addThrow(collector, sampledThrow);
        }
        updateProgress();
      }
    };

    await scanVideo(this.source, this.getScanRange(), {
      onSurvey: survey => {
        collector.addSurvey(survey);
        scannedMs = survey.frame.t;
        updateProgress();
      },
      onPose: async frame => {
        collector.addFrame(frame);
        const candidate = detector.pushFrame(frame);
        if (candidate) {
          queue.push({
            timeMs: frame.t,
            sampleThrow: this.prepareThrow(candidate),
          });
        }
        scannedMs = frame.t;
        updateProgress();
        if (isSamplingDue()) {
          await sampleQueue();
        }
        return isComplete();
      },
      onStanceEnd: async () => {
        await sampleQueue();
        return isComplete();
      },
    });
    return collector;
  }

  private prepareThrow(
    candidate: Candidate,
  ): () => Promise<SampledThrow | null> {
    const hintedThrow = this.hintedThrows.find(
      ({ stroke }) =>
        Math.abs(stroke.centerMs - candidate.bentMs) <
        MAX_CANDIDATE_DURATION_MS / 2,
    );
    if (hintedThrow) {
      return async () => hintedThrow;
    }
    const sampler = this.createSampler(candidate);
    return () => sampler.sampleThrow();
  }

  private createSampler(candidate: Candidate): ThrowSampler {
    return new ThrowSampler(
      this.source,
      candidate,
      this.getCrop(candidate),
      this.settings.bodyHeightCm,
    );
  }

  /** The model's errors depend on the crop, so throws from one stance share it and the errors cancel. */
  private getCrop(candidate: Candidate): Rect {
    if (
      this.cropCandidate?.direction !== candidate.direction ||
      !isSameStance(this.cropCandidate.stance, candidate.stance)
    ) {
      this.cropCandidate = candidate;
    }
    return getThrowCrop(
      this.cropCandidate.stance,
      this.cropCandidate.direction,
    );
  }

  private async addThrow(
    collector: RoundCollector,
    sampledThrow: SampledThrow,
  ): Promise<void> {
    const round = await collector.addThrow(sampledThrow);
    if (round) {
      this.options.onRound?.(round);
    }
  }

  /** A release at the edge of a marked range needs samples on both sides. */
  private getScanRange(): TimeRange {
    const { range, video } = this.settings;
    return {
      startMs: Math.max(0, range.startMs - MAX_CANDIDATE_DURATION_MS),
      endMs: Math.min(
        video.durationMs,
        range.endMs + MAX_CANDIDATE_DURATION_MS,
      ),
    };
  }

  private getRangeFraction(timeMs: number): number {
    const { startMs, endMs } = this.settings.range;
    return clamp((timeMs - startMs) / (endMs - startMs), 0, 1);
  }

  private reportProgress(fraction: number): void {
    if (fraction > this.progress) {
      this.progress = fraction;
      this.options.onProgress?.(fraction);
    }
  }
}
