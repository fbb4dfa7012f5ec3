import type { FrameSource } from '../frames/FrameSource';
import type { PoseVisitor } from '../frames/visitPoses';
import {
  computeMedianStance,
  findBody,
  isSameStance,
  type Stance,
} from '../pose/body';
import { SEARCH_INTERVAL_MS } from '../thresholds';
import type { PoseFrame, TimeRange } from '../types';
import { getScanTimes, openChunk, visitChunk, type ScanChunk } from './chunk';
import { findPlayer, surveyPicture, type Survey } from './findPlayer';

/** The frames of one extraction. The crop can change only between chunks. */
const CHUNK_FRAME_COUNT = 24;

/** The frames of this period show where the player stands now. */
const STANCE_DURATION_MS = 1100;

/** A chunk is scanned for at least this long, which bounds how often a search runs. */
const MIN_CHUNK_DURATION_MS = 2300;

export interface ScanListener {
  onSurvey(survey: Survey): void;
  /** Receives the scanned poses. Time goes back only when a chunk is scanned again for another person. */
  onPose: PoseVisitor;
  /** Called when the player moves away or the scan ends. Resolves to true to stop the scan. */
  onStanceEnd(): Promise<boolean>;
}

interface ChunkOutcome {
  /** The time of the last scanned frame, or Infinity when the listener stopped the scan. */
  endMs: number;
  /** Null when the person has left or is walking, or the scan was stopped. */
  stance: Stance | null;
  hasAimed: boolean;
}

function findLastStance(frames: PoseFrame[]): Stance | null {
  const lastMs = frames[frames.length - 1].t;
  const lastFrames = frames.filter(({ t }) => t >= lastMs - STANCE_DURATION_MS);
  const bodies = lastFrames.flatMap(frame => findBody(frame) ?? []);
  const stance = computeMedianStance(bodies);
  const stillCount = bodies.filter(body => isSameStance(body, stance)).length;
  return stillCount >= lastFrames.length / 2 ? stance : null;
}

/** Ends early when the person leaves, since they may throw from elsewhere before the chunk is over. */
async function scanChunk(
  chunk: ScanChunk,
  onPose: PoseVisitor,
): Promise<ChunkOutcome> {
  const [startMs] = chunk.timesMs;
  const frames: PoseFrame[] = [];
  let isStopped = false;
  await visitChunk(chunk, async frame => {
    frames.push(frame);
    isStopped = await onPose(frame);
    return (
      isStopped ||
      (frame.t - startMs >= MIN_CHUNK_DURATION_MS && !findLastStance(frames))
    );
  });
  return {
    // In a video with gaps, the nearest frame can be earlier than the chunk.
    endMs: isStopped
      ? Infinity
      : Math.max(frames[frames.length - 1].t, startMs + SEARCH_INTERVAL_MS),
    stance: isStopped ? null : findLastStance(frames),
    hasAimed: frames.some(frame => findBody(frame)?.isAiming),
  };
}

/** Somebody who never aims may be a bystander, so the chunk is scanned again if a likelier player stands elsewhere. */
async function scanLikeliestPlayer(
  source: FrameSource,
  chunk: ScanChunk,
  listener: ScanListener,
): Promise<ChunkOutcome> {
  const outcome = await scanChunk(chunk, listener.onPose);
  const { stance, hasAimed } = outcome;
  if (!stance || hasAimed) {
    return outcome;
  }
  const endMs = chunk.timesMs[chunk.timesMs.length - 1];
  const survey = await surveyPicture(source, endMs);
  listener.onSurvey(survey);
  if (!survey.body || isSameStance(survey.body, stance)) {
    return outcome;
  }
  const range = { startMs: Math.max(0, endMs - SEARCH_INTERVAL_MS), endMs };
  const player = await findPlayer(source, range, listener.onSurvey);
  return player && !isSameStance(player.stance, stance)
    ? scanChunk(
        openChunk(source, chunk.timesMs, player.stance),
        listener.onPose,
      )
    : outcome;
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
    const { stance, endMs } = await scanLikeliestPlayer(
      source,
      chunk,
      listener,
    );
    if (!stance) {
      nextChunk?.batch.close();
      return endMs;
    }
    if (nextChunk && !isSameStance(stance, chunk.stance)) {
      nextChunk.batch.close();
      nextChunk = openChunk(source, nextChunk.timesMs, stance);
    }
    chunk = nextChunk;
  }
  return Infinity;
}

/** Alternates between searching for the player and scanning their upper body, until `listener` stops it. */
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
    if (await listener.onStanceEnd()) {
      return;
    }
  }
}
