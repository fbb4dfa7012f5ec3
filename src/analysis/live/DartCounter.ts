import type { Rect } from '../../services/VideoService';
import { convertToMetersPerSecond, fitStroke } from '../fit/stroke';
import { trackArm } from '../fit/trackArm';
import { getThrowCrop } from '../pose/body';
import {
  CandidateDetector,
  getProbeTimes,
  type Candidate,
} from '../scan/CandidateDetector';
import { findMinimum } from '../statistics';
import {
  DEFAULT_BODY_HEIGHT_CM,
  MAX_LIVE_RELEASE_GAP_MS,
  MIN_THROW_INTERVAL_MS,
  MIN_THROW_SPEED_MPS,
} from '../thresholds';
import type { PoseFrame, RgbaImage } from '../types';

/** The buffer must reach back to a candidate's backswing. A frame takes about 1 MB. */
const BUFFER_DURATION_MS = 1500;
const MAX_BUFFERED_FRAME_COUNT = 32;

/** Further candidates are dropped while this many wait for the accurate model. */
const MAX_CONFIRMATION_COUNT = 3;

export interface TimedImage {
  timeMs: number;
  image: RgbaImage;
}

export interface CounterDelegate {
  estimateAccuratePose(frame: TimedImage, crop: Rect): Promise<PoseFrame>;
  onThrow(releaseTimeMs: number): void;
  onError(error: unknown): void;
}

/** Finds candidates in the fast model's poses, and confirms each with the accurate model on buffered frames. */
export class DartCounter {
  private readonly detector = new CandidateDetector();
  private buffer: TimedImage[] = [];
  private waitingCandidates: Candidate[] = [];
  private confirmationCount = 0;
  private readonly releaseTimesMs: number[] = [];
  private isDisposed = false;

  constructor(private readonly delegate: CounterDelegate) {}

  pushImage(frame: TimedImage): void {
    this.buffer.push(frame);
    this.confirmReadyCandidates();
    this.buffer = this.buffer
      .filter(({ timeMs }) => timeMs >= frame.timeMs - BUFFER_DURATION_MS)
      .slice(-MAX_BUFFERED_FRAME_COUNT);
  }

  pushPose(frame: PoseFrame): void {
    const candidate = this.detector.pushFrame(frame);
    if (candidate && this.confirmationCount < MAX_CONFIRMATION_COUNT) {
      this.waitingCandidates.push(candidate);
    }
  }

  dispose(): void {
    this.isDisposed = true;
  }

  /** A candidate is ready once the buffer holds its follow-through. */
  private confirmReadyCandidates(): void {
    const nowMs = this.buffer[this.buffer.length - 1].timeMs;
    const isReady = (candidate: Candidate): boolean =>
      getProbeTimes(candidate).every(timeMs => timeMs <= nowMs);
    for (const candidate of this.waitingCandidates.filter(isReady)) {
      this.confirmationCount++;
      this.confirmCandidate(candidate)
        .catch(error => this.delegate.onError(error))
        .finally(() => this.confirmationCount--);
    }
    this.waitingCandidates = this.waitingCandidates.filter(
      candidate => !isReady(candidate),
    );
  }

  /** One distinct frame for each probe time, so a slow camera gives a wider window and not fewer frames. */
  private selectImages(candidate: Candidate): TimedImage[] {
    const unusedImages = new Set(this.buffer);
    return getProbeTimes(candidate)
      .slice(0, this.buffer.length)
      .map(probeMs => {
        const nearest = findMinimum([...unusedImages], ({ timeMs }) =>
          Math.abs(timeMs - probeMs),
        );
        unusedImages.delete(nearest);
        return nearest;
      });
  }

  private async confirmCandidate(candidate: Candidate): Promise<void> {
    const crop = getThrowCrop(candidate.stance, candidate.direction);
    const frames: PoseFrame[] = [];
    for (const image of this.selectImages(candidate)) {
      frames.push(await this.delegate.estimateAccuratePose(image, crop));
      if (this.isDisposed) {
        return;
      }
    }
    const stroke = fitStroke(trackArm(frames, candidate), candidate);
    if (
      stroke &&
      stroke.releaseGapMs <= MAX_LIVE_RELEASE_GAP_MS &&
      convertToMetersPerSecond(stroke.peakSpeed, DEFAULT_BODY_HEIGHT_CM) >
        MIN_THROW_SPEED_MPS &&
      this.releaseTimesMs.every(
        timeMs => Math.abs(timeMs - stroke.centerMs) >= MIN_THROW_INTERVAL_MS,
      )
    ) {
      this.releaseTimesMs.push(stroke.centerMs);
      this.delegate.onThrow(stroke.centerMs);
    }
  }
}
