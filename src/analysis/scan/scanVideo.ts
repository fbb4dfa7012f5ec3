import type { FrameBatch, FrameSource } from '../frames/FrameSource';
import { visitPoses, type PoseVisitor } from '../frames/visitPoses';
import {
  computeMedianStance,
  findBody,
  getScanCrop,
  isResting,
  isSameStance,
  type Stance,
} from '../pose/body';
import { createSequence } from '../statistics';
import { SCAN_INTERVAL_MS, SEARCH_INTERVAL_MS } from '../thresholds';
import type { PoseFrame, TimeRange } from '../types';
import { findPlayer, type Survey } from './findPlayer';

const SCAN_RESOLUTION = 192;

/** The frames of one extraction. The crop can change only between chunks. */
const CHUNK_FRAME_COUNT = 24;

/** This many frames at the end of a chunk show where the player stands now. */
const STANCE_FRAME_COUNT = 7;

export interface ScanListener {
  onSurvey(survey: Survey): void;
  /** Receives the scanned poses. Time goes back only when a chunk is scanned again for another person. */
  onPose: PoseVisitor;
}

export interface ScanChunk {
  timesMs: number[];
  stance: Stance;
  batch: FrameBatch;
}

/** The scan's times in `range`. They are on one grid, so overlapping ranges share frames. */
export function getScanTimes({ startMs, endMs }: TimeRange): number[] {
  const firstMs = Math.ceil(startMs / SCAN_INTERVAL_MS) * SCAN_INTERVAL_MS;
  return createSequence(firstMs, endMs, SCAN_INTERVAL_MS);
}

export function openChunk(
  source: FrameSource,
  timesMs: number[],
  stance: Stance,
): ScanChunk {
  const batch = source.openBatch({
    timesMs,
    crop: getScanCrop(stance),
    resolution: SCAN_RESOLUTION,
  });
  return { timesMs, stance, batch };
}

/** Where the person stands at the end of `frames`. Null when they have left or are walking. */
function findLastStance(frames: PoseFrame[]): Stance | null {
  const bodies = frames
    .slice(-STANCE_FRAME_COUNT)
    .flatMap(frame => findBody(frame) ?? []);
  const stance = computeMedianStance(bodies);
  const stillCount = bodies.filter(body => isSameStance(body, stance)).length;
  return stillCount >= Math.min(frames.length, STANCE_FRAME_COUNT) / 2
    ? stance
    : null;
}

/**
 * Passes a chunk's poses to `onPose` in order, and closes it. Every second
 * frame is left out when both of its neighbours show the arms down. Returns
 * null when `onPose` stopped the scan.
 */
export async function scanChunk(
  { batch, timesMs }: ScanChunk,
  onPose: PoseVisitor,
): Promise<PoseFrame[] | null> {
  const frames: PoseFrame[] = [];
  const addFrame: PoseVisitor = frame => {
    frames.push(frame);
    return onPose(frame);
  };
  const requiredTimesMs = timesMs.filter((_, index) => index % 2 === 0);
  const optionalTimesMs = timesMs.filter((_, index) => index % 2 === 1);
  const addOptionalFrame = async (isNeeded: boolean): Promise<boolean> => {
    const timeMs = optionalTimesMs.shift();
    return (
      timeMs !== undefined &&
      isNeeded &&
      addFrame(await batch.estimatePose(timeMs))
    );
  };
  const isStopped =
    (await visitPoses(batch, requiredTimesMs, async frame => {
      const previous = frames[frames.length - 1];
      return (
        (previous &&
          (await addOptionalFrame(
            !isResting(previous) || !isResting(frame),
          ))) ||
        addFrame(frame)
      );
    })) || (await addOptionalFrame(true));
  batch.close();
  return isStopped ? null : frames;
}

/**
 * Scans a chunk. Somebody who never aims in it may be a bystander, so it is
 * scanned again if a likelier player stands elsewhere. Returns null when stopped.
 */
async function scanLikeliestPlayer(
  source: FrameSource,
  chunk: ScanChunk,
  listener: ScanListener,
): Promise<PoseFrame[] | null> {
  const frames = await scanChunk(chunk, listener.onPose);
  if (
    !frames ||
    !findLastStance(frames) ||
    frames.some(frame => findBody(frame)?.isAiming)
  ) {
    return frames;
  }
  const endMs = chunk.timesMs[chunk.timesMs.length - 1];
  const range = { startMs: Math.max(0, endMs - SEARCH_INTERVAL_MS), endMs };
  const player = await findPlayer(source, range, listener.onSurvey);
  return player && !isSameStance(player.stance, chunk.stance)
    ? scanChunk(
        openChunk(source, chunk.timesMs, player.stance),
        listener.onPose,
      )
    : frames;
}

/** Scans `range` while the player stands still. Returns the time reached, or Infinity at the end. */
async function followPlayer(
  source: FrameSource,
  range: TimeRange,
  firstStance: Stance,
  listener: ScanListener,
): Promise<number> {
  const remainingTimesMs = getScanTimes(range);
  const openNextChunk = (stance: Stance): ScanChunk | null =>
    remainingTimesMs.length > 0
      ? openChunk(source, remainingTimesMs.splice(0, CHUNK_FRAME_COUNT), stance)
      : null;

  let chunk = openNextChunk(firstStance);
  while (chunk) {
    // The player usually stays, so the next chunk is extracted during this one's inferences.
    let nextChunk = openNextChunk(chunk.stance);
    const frames = await scanLikeliestPlayer(source, chunk, listener);
    const stance = frames && findLastStance(frames);
    if (nextChunk && !(stance && isSameStance(stance, chunk.stance))) {
      nextChunk.batch.close();
      if (!stance) {
        return frames ? nextChunk.timesMs[0] - 1 : Infinity;
      }
      nextChunk = openChunk(source, nextChunk.timesMs, stance);
    }
    chunk = nextChunk;
  }
  return Infinity;
}

/** Alternates between searching for the player and scanning their upper body, until `onPose` stops it. */
export async function scanVideo(
  source: FrameSource,
  range: TimeRange,
  listener: ScanListener,
): Promise<void> {
  const { endMs } = range;
  let cursorMs = range.startMs;
  while (cursorMs < endMs) {
    const player = await findPlayer(
      source,
      { startMs: cursorMs, endMs },
      listener.onSurvey,
    );
    if (!player) {
      return;
    }
    // The player may have arrived, or have been missed, just before the first sighting.
    const startMs = Math.max(cursorMs, player.timeMs - 2 * SEARCH_INTERVAL_MS);
    cursorMs = await followPlayer(
      source,
      { startMs, endMs },
      player.stance,
      listener,
    );
  }
}
