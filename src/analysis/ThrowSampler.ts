import type { Rect } from '../services/VideoService';
import { fitBackswing, type Backswing } from './fit/backswing';
import { isNoseReliable } from './fit/joints';
import {
  convertToMetersPerSecond,
  fitStroke,
  type Stroke,
  type TrackedStroke,
} from './fit/stroke';
import { trackArm } from './fit/trackArm';
import {
  getPictureRect,
  type FrameBatch,
  type FrameImage,
  type FrameSource,
} from './frames/FrameSource';
import type { Image } from './frames/image';
import { visitPoses } from './frames/visitPoses';
import { addMirroredPass } from './mirroredPass';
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
export interface SampledThrow extends TrackedStroke {
  candidate: Candidate;
  crop: Rect;
  frames: PoseFrame[];
  /** The model's input for each of `frames`, in ascending time. */
  images: FrameImage[];
  backswing: Backswing | null;
  isNoseReliable: boolean;
  /** The whole picture near the release. */
  overview: Image;
}

/** Decides in stages which frames around a candidate need the pose model. Extraction starts on construction. */
export class ThrowSampler {
  private readonly centerMs: number;
  private readonly batch: FrameBatch;
  private readonly frames = new Map<number, PoseFrame>();
  private readonly images: FrameImage[] = [];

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
      const sampledThrow = stroke && (await this.refineThrow(stroke.centerMs));
      return sampledThrow && (await this.confirmSpeed(sampledThrow))
        ? sampledThrow
        : null;
    } finally {
      this.batch.close();
    }
  }

  private async probeStroke(): Promise<Stroke | null> {
    await this.addFrames(getProbeTimes(this.candidate));
    const fit = this.fitThrow();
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
    return this.fitThrow()?.stroke ?? null;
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
      if (!this.fitThrow()) {
        return null;
      }
      await this.addFrames(this.getTimes(releaseMs, CONTEXT_OFFSETS_MS));
      await this.sampleBackswing(releaseMs);
      const fit = this.fitThrow();
      return (
        fit && {
          ...fit,
          candidate: this.candidate,
          crop: this.crop,
          frames: [...this.frames.values()],
          images: this.images.sort((a, b) => a.t - b.t),
          backswing: fitBackswing(fit.stroke),
          isNoseReliable: isNoseReliable(fit),
          overview: await overviewBatch.readImage(releaseMs),
        }
      );
    } finally {
      overviewBatch.close();
    }
  }

  private async sampleBackswing(releaseMs: number): Promise<void> {
    const fit = this.fitThrow();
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

  /** Blurred frames that lose the wrist understate its speed, so a stroke that seems too slow gets a second pass. */
  private async confirmSpeed(sampledThrow: SampledThrow): Promise<boolean> {
    if (this.getSpeedMps(sampledThrow.stroke) > MIN_THROW_SPEED_MPS) {
      return true;
    }
    const refinedThrow = await addMirroredPass(this.source, sampledThrow);
    return (
      refinedThrow !== null &&
      this.getSpeedMps(refinedThrow.stroke) > MIN_THROW_SPEED_MPS
    );
  }

  private getSpeedMps({ peakSpeed }: Stroke): number {
    return convertToMetersPerSecond(peakSpeed, this.bodyHeightCm);
  }

  /** Returns null when the frames so far rule out a complete throw. */
  private fitThrow(): TrackedStroke | null {
    const track = trackArm([...this.frames.values()], this.candidate);
    const stroke = fitStroke(track, this.candidate);
    const isThrow =
      stroke &&
      this.getSpeedMps(stroke) > MIN_SPARSE_THROW_SPEED_MPS &&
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
    await visitPoses(batch, timesMs, async frame => {
      if (!this.frames.has(frame.t)) {
        this.frames.set(frame.t, frame);
        this.images.push({ t: frame.t, image: await batch.readImage(frame.t) });
      }
      return false;
    });
  }
}
