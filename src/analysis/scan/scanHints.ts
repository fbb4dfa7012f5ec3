import type { FrameSource } from '../frames/FrameSource';
import type { Stance } from '../pose/body';
import {
  HINT_TOLERANCE_MS,
  MIN_VISIT_GAP_MS,
  SCAN_INTERVAL_MS,
} from '../thresholds';
import type { PoseFrame, TimeRange } from '../types';
import { CandidateDetector, type Candidate } from './CandidateDetector';
import { surveyPicture } from './findPlayer';
import { getScanTimes, openChunk, visitChunk } from './chunk';

/** A stroke needs a sample before it and one after it. */
const WINDOW_RADIUS_MS = HINT_TOLERANCE_MS + 2 * SCAN_INTERVAL_MS;

export interface HintListener {
  onFrame(frame: PoseFrame): void;
  onCandidate(candidate: Candidate): void;
}

/**
 * One window for each hint. After a gap that could hold a walk to the board,
 * the window begins at the previous one's end.
 */
function getHintWindows(hintTimesMs: number[], range: TimeRange): TimeRange[] {
  return hintTimesMs.map((hintMs, index) => {
    const previousMs = hintTimesMs[index - 1] ?? -Infinity;
    const isLongGap = index > 0 && hintMs - previousMs >= MIN_VISIT_GAP_MS;
    const startMs = isLongGap
      ? previousMs + WINDOW_RADIUS_MS
      : hintMs - WINDOW_RADIUS_MS;
    return {
      startMs: Math.max(range.startMs, startMs),
      endMs: Math.min(range.endMs, hintMs + WINDOW_RADIUS_MS),
    };
  });
}

async function scanWindows(
  source: FrameSource,
  windows: TimeRange[],
  stance: Stance,
  listener: HintListener,
): Promise<void> {
  const chunks = windows
    .map(getScanTimes)
    .filter(timesMs => timesMs.length > 0)
    .map(timesMs => openChunk(source, timesMs, stance));
  const detector = new CandidateDetector();
  let scannedMs = -Infinity;
  for (const chunk of chunks) {
    const timesMs = chunk.timesMs.filter(
      timeMs => timeMs > scannedMs + SCAN_INTERVAL_MS / 2,
    );
    await visitChunk({ ...chunk, timesMs }, frame => {
      scannedMs = frame.t;
      listener.onFrame(frame);
      const candidate = detector.pushFrame(frame);
      if (candidate) {
        listener.onCandidate(candidate);
      }
      return candidate !== null;
    });
  }
}

/** Scans around each of the ascending `hintTimesMs`, as far as its first candidate. */
export async function scanHints(
  source: FrameSource,
  range: TimeRange,
  hintTimesMs: number[],
  listener: HintListener,
): Promise<void> {
  // Near a throw the player stands at the line, so one picture gives the stance.
  for (const hintMs of hintTimesMs) {
    const { body } = await surveyPicture(source, hintMs);
    if (body) {
      const windows = getHintWindows(hintTimesMs, range);
      return scanWindows(source, windows, body, listener);
    }
  }
}
