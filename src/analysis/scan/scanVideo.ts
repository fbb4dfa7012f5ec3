import type { FrameBatch, FrameSource } from '../frames/FrameSource';
import { visitPoses, type PoseVisitor } from '../frames/visitPoses';
import {
  computeMedianStance,
  findBody,
  getScanCrop,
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
  /** Receives the scanned poses in ascending time. */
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

/**
 * Returns the stance to scan after a chunk. It is null when the person has
 * left, is walking, or never aimed and so may be a bystander.
 */
function updateStance(stance: Stance, frames: PoseFrame[]): Stance | null {
  const bodies = frames.map(findBody);
  const lastBodies = bodies
    .slice(-STANCE_FRAME_COUNT)
    .filter(body => body !== null);
  if (lastBodies.length === 0 || !bodies.some(body => body?.isAiming)) {
    return null;
  }
  const lastStance = computeMedianStance(lastBodies);
  const stillCount = lastBodies.filter(body =>
    isSameStance(body, lastStance),
  ).length;
  if (stillCount < STANCE_FRAME_COUNT / 2) {
    return null;
  }
  return isSameStance(stance, lastStance) ? stance : lastStance;
}

/** Scans `range` while the player stands still. Returns the time reached, or Infinity at the end. */
async function followPlayer(
  source: FrameSource,
  range: TimeRange,
  firstStance: Stance,
  onPose: PoseVisitor,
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
    const frames: PoseFrame[] = [];
    const isStopped = await visitPoses(chunk.batch, chunk.timesMs, frame => {
      frames.push(frame);
      return onPose(frame);
    });
    chunk.batch.close();
    const stance = isStopped ? null : updateStance(chunk.stance, frames);
    if (nextChunk && stance !== chunk.stance) {
      nextChunk.batch.close();
      if (!stance) {
        return isStopped ? Infinity : nextChunk.timesMs[0] - 1;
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
      listener.onPose,
    );
  }
}
