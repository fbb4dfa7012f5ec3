import { findNearestIndex, sampleFrameTimes } from '../frameTimes';

/** Playback can start once a dart has frames this far apart in video time. */
const COARSE_INTERVAL_MS = 1000 / 30;
const DISPLAY_INTERVAL_MS = 1000 / 60;

/** A request decodes from a keyframe, so stepping extracts this many frames on each side at once. */
const STEP_RADIUS = 12;

/** Limits how long a step can wait for the request that is running. */
const MAX_BATCH_SIZE = 64;

/** What the player is looking at. */
export interface FrameDemand {
  dartIndex: number;
  offsetMs: number;
  speed: number;
  isPlaying: boolean;
}

export interface DartFrames {
  releaseMs: number;
  /** Every frame of the clip, ascending. */
  timesMs: number[];
  /** The extracted frames, by timestamp. */
  paths: Map<number, string>;
}

export interface FrameBatch {
  frames: DartFrames;
  timesMs: number[];
}

function findMissing(frames: DartFrames, timesMs: number[]): FrameBatch {
  const missingTimesMs = [...new Set(timesMs)].filter(
    timeMs => !frames.paths.has(timeMs),
  );
  return { frames, timesMs: missingTimesMs.slice(0, MAX_BATCH_SIZE) };
}

function findMissingAtInterval(
  frames: DartFrames,
  intervalMs: number,
): FrameBatch {
  return findMissing(
    frames,
    sampleFrameTimes(frames.timesMs, frames.releaseMs, intervalMs),
  );
}

function findMissingNear(
  frames: DartFrames,
  offsetMs: number,
  radius: number,
): FrameBatch {
  const index = findNearestIndex(frames.timesMs, frames.releaseMs + offsetMs);
  return findMissing(
    frames,
    frames.timesMs.slice(Math.max(0, index - radius), index + radius + 1),
  );
}

export function isPlayable(frames: DartFrames): boolean {
  return findMissingAtInterval(frames, COARSE_INTERVAL_MS).timesMs.length === 0;
}

/** Returns the most urgent frames that are not extracted yet, or undefined when there are none. */
export function planExtraction(
  darts: DartFrames[],
  { dartIndex, offsetMs, speed, isPlaying }: FrameDemand,
): FrameBatch | undefined {
  const current = darts[dartIndex];
  if (current.paths.size === 0) {
    return findMissingNear(current, offsetMs, 0);
  }
  if (!isPlaying && findMissingNear(current, offsetMs, 1).timesMs.length > 0) {
    return findMissingNear(current, offsetMs, STEP_RADIUS);
  }
  const playOrder = [...darts.slice(dartIndex), ...darts.slice(0, dartIndex)];
  const intervalsMs = isPlaying
    ? [COARSE_INTERVAL_MS, DISPLAY_INTERVAL_MS * speed]
    : [COARSE_INTERVAL_MS];
  return intervalsMs
    .flatMap(intervalMs =>
      playOrder.map(frames => findMissingAtInterval(frames, intervalMs)),
    )
    .find(batch => batch.timesMs.length > 0);
}
