import type { PoseFrame } from '../types';
import type { FrameBatch } from './FrameSource';

/** Resolves to true to stop the iteration. */
export type PoseVisitor = (frame: PoseFrame) => boolean | Promise<boolean>;

/**
 * Passes the pose at each time to `visit`, and returns whether it stopped the
 * iteration. Two frames are in flight, so JavaScript decodes one while the
 * model's thread runs the other.
 */
export async function visitPoses(
  batch: FrameBatch,
  timesMs: number[],
  visit: PoseVisitor,
): Promise<boolean> {
  for (let index = 0; index < timesMs.length; index++) {
    const pose = batch.estimatePose(timesMs[index]);
    if (index + 1 < timesMs.length) {
      // The batch caches the result, so the next iteration receives any error.
      batch.estimatePose(timesMs[index + 1]).catch(() => {});
    }
    if (await visit(await pose)) {
      return true;
    }
  }
  return false;
}
