import type { Rect } from '../services/VideoService';
import { fitBackswing, type Backswing } from './fit/backswing';
import { convertToMetersPerSecond, fitStroke, type Stroke } from './fit/stroke';
import { trackArm, type ArmTrack } from './fit/trackArm';
import {
  getPictureRect,
  type FrameBatch,
  type FrameSource,
} from './frames/FrameSource';
import type { Image } from './frames/image';
import { visitPoses } from './frames/visitPoses';
import { hasArm, isForearmRaised } from './pose/arm';
import { getProbeTimes, type Candidate } from './scan/CandidateDetector';
import { createSequence } from './statistics';
import {
  MIN_FOLLOW_THROUGH_MS,
  MIN_LEAD_IN_MS,
  MIN_SPARSE_THROW_SPEED_MPS,
  MIN_THROW_SPEED_MPS,
} from './thresholds';
import type { PoseFrame } from './types';

export const THROW_RESOLUTION = 256;
const OVERVIEW_RESOLUTION = 180;

/** Extraction costs far less than inference, so every frame that a stage may need is extracted at once. */
const EXTRACTED_OFFSETS_MS = [
  ...createSequence(-1100, -250, 1000 / 30),
  ...createSequence(-233, 233, 1000 / 60),
  ...createSequence(300, 500, 1000 / 15),
];

// The times that each stage analyses, relative to the release.

const STROKE_OFFSETS_MS = [
  -133, -100, -67, -50, -33, -17, 0, 17, 33, 50, 67, 100, 133, 270,
];
const CONTEXT_OFFSETS_MS = [...createSequence(-1000, -200, 400 / 3), 400];
const LONG_BACKSWING_OFFSETS_MS = createSequence(-2200, -1200, 200);

/** A second probe samples the candidate densely, from this long before it. */
const SECOND_PROBE_LEAD_MS = 167;
const SECOND_PROBE_STEP_MS = 40;

/** The number of extra frames through the first half of the backswing. */
const BACKSWING_FRAME_COUNT = 6;

/** A confirmed throw. */
export interface SampledThrow {
  candidate: Candidate;
  crop: Rect;
  frames: PoseFrame[];
  track: ArmTrack;
  stroke: Stroke;
  backswing: Backswing | null;
  /** The whole picture near the release. */
  overview: Image;
}

/** Decides in stages which frames around a candidate need the pose model. Extraction starts on construction. */
export class ThrowSampler {
  private readonly centerMs: number;
  private readonly batch: FrameBatch;
  private readonly frames = new Map<number, PoseFrame>();

  constructor(
    private readonly source: FrameSource,
    private readonly candidate: Candidate,
    private readonly crop: Rect,
    private readonly bodyHeightCm: number,
  ) {
    this.centerMs = (candidate.bentMs + candidate.extendedMs) / 2;
    this.batch = this.openBatch(
      this.getTimes(this.centerMs, EXTRACTED_OFFSETS_MS),
    );
  }

  /** Resolves to null when the candidate is not a complete throw. */
  async sampleThrow(): Promise<SampledThrow | null> {
    try {
      const stroke = await this.probeStroke();
      return stroke && (await this.refineThrow(stroke.centerMs));
    } finally {
      this.batch.close();
    }
  }

  private async probeStroke(): Promise<Stroke | null> {
    await this.addFrames(getProbeTimes(this.candidate));
    const fit = this.fitThrow(MIN_SPARSE_THROW_SPEED_MPS);
    if (fit || !this.isInconclusive()) {
      return fit?.stroke ?? null;
    }
    const { bentMs, extendedMs } = this.candidate;
    await this.addFrames(
      createSequence(
        bentMs - SECOND_PROBE_LEAD_MS,
        extendedMs,
        SECOND_PROBE_STEP_MS,
      ),
    );
    return this.fitThrow(MIN_SPARSE_THROW_SPEED_MPS)?.stroke ?? null;
  }

  /** True when the frames show a raised forearm, but have a gap that could hide a throw. */
  private isInconclusive(): boolean {
    const { samples, armLength } = trackArm(
      [...this.frames.values()],
      this.candidate,
    );
    const arms = samples.filter(hasArm);
    return (
      arms.length < samples.length &&
      arms.some(arm => isForearmRaised(arm, armLength))
    );
  }

  private async refineThrow(releaseMs: number): Promise<SampledThrow | null> {
    const overviewBatch = this.source.openBatch({
      timesMs: [releaseMs],
      crop: getPictureRect(this.source),
      resolution: OVERVIEW_RESOLUTION,
    });
    try {
      await this.addFrames(this.getTimes(releaseMs, STROKE_OFFSETS_MS));
      const denseFit = this.fitThrow(MIN_THROW_SPEED_MPS);
      if (!denseFit) {
        return null;
      }
      await this.addFrames(this.getTimes(releaseMs, CONTEXT_OFFSETS_MS));
      await this.sampleBackswing(releaseMs);
      const fit = this.fitThrow(MIN_THROW_SPEED_MPS);
      return (
        fit && {
          ...fit,
          candidate: this.candidate,
          crop: this.crop,
          frames: [...this.frames.values()],
          backswing: fitBackswing(fit.stroke),
          overview: await overviewBatch.readImage(releaseMs),
        }
      );
    } finally {
      overviewBatch.close();
    }
  }

  private async sampleBackswing(releaseMs: number): Promise<void> {
    const fit = this.fitThrow(MIN_THROW_SPEED_MPS);
    const backswing = fit && fitBackswing(fit.stroke);
    const earlierTimesMs = this.getTimes(releaseMs, LONG_BACKSWING_OFFSETS_MS);
    if (backswing?.isTruncated && earlierTimesMs.length > 0) {
      const earlierBatch = this.openBatch(earlierTimesMs);
      await this.addFrames(earlierTimesMs, earlierBatch);
      earlierBatch.close();
    } else if (backswing) {
      const { startMs, endMs } = backswing;
      const stepMs = (0.75 * (endMs - startMs)) / BACKSWING_FRAME_COUNT;
      await this.addFrames(
        Array.from(
          { length: BACKSWING_FRAME_COUNT },
          (_, index) => startMs + index * stepMs,
        ),
      );
    }
  }

  private fitThrow(
    minSpeedMps: number,
  ): { track: ArmTrack; stroke: Stroke } | null {
    const track = trackArm([...this.frames.values()], this.candidate);
    const stroke = fitStroke(track, this.candidate);
    const isThrow =
      stroke &&
      convertToMetersPerSecond(stroke.peakSpeed, this.bodyHeightCm) >
        minSpeedMps &&
      stroke.centerMs >= MIN_LEAD_IN_MS &&
      stroke.centerMs <=
        this.source.metadata.durationMs - MIN_FOLLOW_THROUGH_MS;
    return isThrow ? { track, stroke } : null;
  }

  private getTimes(originMs: number, offsetsMs: number[]): number[] {
    return offsetsMs
      .map(offsetMs => originMs + offsetMs)
      .filter(
        timeMs => timeMs >= 0 && timeMs <= this.source.metadata.durationMs,
      );
  }

  private openBatch(timesMs: number[]): FrameBatch {
    return this.source.openBatch({
      timesMs,
      crop: this.crop,
      resolution: THROW_RESOLUTION,
    });
  }

  private async addFrames(
    timesMs: number[],
    batch = this.batch,
  ): Promise<void> {
    await visitPoses(batch, timesMs, frame => {
      this.frames.set(frame.t, frame);
      return false;
    });
  }
}
