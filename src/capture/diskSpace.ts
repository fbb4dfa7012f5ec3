const MEGABYTE = 1_000_000;

/** Below this, the player is warned before recording. */
const LOW_SPACE_BYTES = 500 * MEGABYTE;

/** Recording leaves this free, for the analysis's temporary frames and for saving. */
export const RESERVED_BYTES = 100 * MEGABYTE;

/** About one round of video. */
const MIN_VIDEO_BYTES = 50 * MEGABYTE;

export type DiskSpaceLevel = 'enough' | 'low' | 'full';

export function getDiskSpaceLevel(freeBytes: number): DiskSpaceLevel {
  if (freeBytes < RESERVED_BYTES + MIN_VIDEO_BYTES) {
    return 'full';
  }
  return freeBytes < LOW_SPACE_BYTES ? 'low' : 'enough';
}
