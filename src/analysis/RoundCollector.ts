import type { VideoMetadata } from '../services/VideoService';
import type { FrameSource } from './frames/FrameSource';
import { computeDistance } from './geometry';
import { measureDuration } from './measureDuration';
import { measureRound } from './measureRound';
import { reduceNoise } from './mirroredPass';
import { findBody } from './pose/body';
import {
  getFailureReasons,
  getRoundReasons,
  getThrowReasons,
  isMeasurable,
  isOccluded,
} from './quality/reasons';
import type { Survey } from './scan/findPlayer';
import {
  DARTS_PER_ROUND,
  MIN_HAND_AGREEMENT,
  MIN_THROW_INTERVAL_MS,
  MIN_WALK_DISTANCE_ARMS,
  MIN_WALK_DURATION_MS,
  MIN_VISIT_GAP_MS,
} from './thresholds';
import type { SampledThrow } from './ThrowSampler';
import {
  HANDS,
  QUALITY_REASONS,
  type AnalysisResult,
  type Hand,
  type MeasuredRound,
  type PoseFrame,
  type QualityReason,
  type TimeRange,
} from './types';

export interface CollectorSettings {
  video: VideoMetadata;
  range: TimeRange;
  hand: Hand;
  bodyHeightCm: number;
}

function sortFrames(frames: Map<number, PoseFrame>): PoseFrame[] {
  return [...frames.values()].sort((a, b) => a.t - b.t);
}

/** Groups throws into rounds, and keeps the evidence for the quality result. */
export class RoundCollector {
  readonly rounds: MeasuredRound[] = [];

  private readonly scanFrames = new Map<number, PoseFrame>();
  private readonly throwFrames = new Map<number, PoseFrame>();
  private readonly lumas: number[] = [];
  private readonly throws: AnalysisResult['throws'] = [];
  private readonly reasonsByThrow: QualityReason[][] = [];
  private readonly roundReasons: QualityReason[] = [];
  private readonly labelCounts: Record<Hand, number> = { L: 0, R: 0 };
  private visit: SampledThrow[] = [];
  private incompleteVisitCount = 0;

  constructor(
    private readonly source: FrameSource,
    private readonly settings: CollectorSettings,
  ) {}

  /** The number of further throws that would complete a round. */
  getMissingThrowCount(): number {
    return DARTS_PER_ROUND - this.visit.length;
  }

  addSurvey({ frame, luma }: Survey): void {
    this.addFrame(frame);
    this.lumas.push(luma);
  }

  addFrame(frame: PoseFrame): void {
    this.scanFrames.set(
      frame.t,
      findBody(frame) ? frame : { t: frame.t, keypoints: [] },
    );
  }

  /** Throws must arrive in ascending time. Returns the round that this throw completes. */
  async addThrow(sampledThrow: SampledThrow): Promise<MeasuredRound | null> {
    const { range, video } = this.settings;
    const releaseMs = sampledThrow.stroke.centerMs;
    const previousMs =
      this.throws[this.throws.length - 1]?.releaseMs ?? -Infinity;
    if (
      releaseMs < Math.max(range.startMs, previousMs + MIN_THROW_INTERVAL_MS) ||
      releaseMs > range.endMs
    ) {
      return null;
    }
    this.throws.push({ releaseMs, isOccluded: isOccluded(sampledThrow) });
    this.reasonsByThrow.push(getThrowReasons(sampledThrow, video));
    sampledThrow.frames.forEach(frame => this.throwFrames.set(frame.t, frame));
    sampledThrow.track.samples
      .filter(({ wrist }) => wrist)
      .forEach(({ hand }) => this.labelCounts[hand]++);

    if (
      this.visit.length > 0 &&
      this.isNewVisit(this.visit[this.visit.length - 1], sampledThrow)
    ) {
      await this.closeVisit();
    }
    this.visit.push(sampledThrow);
    return this.visit.length === DARTS_PER_ROUND ? this.closeVisit() : null;
  }

  getResult(): Omit<AnalysisResult, 'stats'> {
    const { video, range, hand } = this.settings;
    const { rounds, lumas, reasonsByThrow, labelCounts } = this;
    const reasons =
      rounds.length > 0
        ? this.roundReasons
        : getFailureReasons({
            range,
            hand,
            frames: sortFrames(this.scanFrames),
            lumas,
            reasonsByThrow,
          });
    const measuredQuality = reasons.length > 0 ? 'usable' : 'good';
    const minLabelCount = Math.max(
      1,
      MIN_HAND_AGREEMENT * (labelCounts.L + labelCounts.R),
    );
    return {
      video,
      quality: rounds.length > 0 ? measuredQuality : 'failed',
      qualityReasons: QUALITY_REASONS.filter(reason =>
        reasons.includes(reason),
      ),
      throws: this.throws,
      rounds,
      incompleteVisitCount:
        this.incompleteVisitCount + (this.visit.length > 0 ? 1 : 0),
      detectedHand:
        HANDS.find(label => labelCounts[label] >= minLabelCount) ?? null,
      poseFrames: sortFrames(
        new Map([...this.scanFrames, ...this.throwFrames]),
      ),
    };
  }

  private isNewVisit(previous: SampledThrow, next: SampledThrow): boolean {
    const { stance, direction } = previous.candidate;
    const gap = {
      startMs: previous.stroke.centerMs,
      endMs: next.stroke.centerMs,
    };
    const awayMs = measureDuration(sortFrames(this.scanFrames), gap, frame => {
      const body = findBody(frame);
      return (
        !body ||
        computeDistance(body.center, stance.center) >
          MIN_WALK_DISTANCE_ARMS * stance.armLength
      );
    });
    const hasWalked =
      gap.endMs - gap.startMs >= MIN_VISIT_GAP_MS &&
      awayMs >= MIN_WALK_DURATION_MS;
    return hasWalked || direction !== next.candidate.direction;
  }

  private async closeVisit(): Promise<MeasuredRound | null> {
    const { video, bodyHeightCm } = this.settings;
    const throws = this.visit;
    this.visit = [];
    if (throws.filter(isMeasurable).length < DARTS_PER_ROUND) {
      this.incompleteVisitCount++;
      return null;
    }
    const round = measureRound(
      await reduceNoise(this.source, throws),
      bodyHeightCm,
      video.durationMs,
    );
    this.rounds.push(round);
    this.roundReasons.push(...getRoundReasons(throws, video));
    return round;
  }
}
