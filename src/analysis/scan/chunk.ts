import type { FrameBatch, FrameSource } from '../frames/FrameSource';
import { visitPoses, type PoseVisitor } from '../frames/visitPoses';
import { getScanCrop, isResting, type Stance } from '../pose/body';
import { createSequence } from '../statistics';
import { SCAN_INTERVAL_MS } from '../thresholds';
import type { PoseFrame, TimeRange } from '../types';

const SCAN_RESOLUTION = 192;

/** The scan frames of one extraction, which share a crop around `stance`. */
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
 * Passes a chunk's poses to `visit` in order until it stops, and closes the
 * chunk. Every second frame is left out when both of its neighbours show the
 * arms down.
 */
export async function visitChunk(
  { batch, timesMs }: ScanChunk,
  visit: PoseVisitor,
): Promise<void> {
  const requiredTimesMs = timesMs.filter((_, index) => index % 2 === 0);
  const optionalTimesMs = timesMs.filter((_, index) => index % 2 === 1);
  const visitOptionalFrame = async (isNeeded: boolean): Promise<boolean> => {
    const timeMs = optionalTimesMs.shift();
    return (
      timeMs !== undefined &&
      isNeeded &&
      visit(await batch.estimatePose(timeMs))
    );
  };
  let previous: PoseFrame | null = null;
  const isStopped = await visitPoses(batch, requiredTimesMs, async frame => {
    if (
      previous &&
      (await visitOptionalFrame(!isResting(previous) || !isResting(frame)))
    ) {
      return true;
    }
    previous = frame;
    return visit(frame);
  });
  await visitOptionalFrame(!isStopped);
  batch.close();
}
