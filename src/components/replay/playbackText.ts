import { formatNumber } from '../../coaching/metricFormat';
import { addPlusSign } from '../../coaching/roundDeltas';
import type { VideoProblem } from '../../replay/playback/FrameCache';
import type { Phase } from '../../replay/timeline';

export const PHASE_LABELS: Record<Phase, string> = {
  aim: 'Aim',
  backswing: 'Draw back',
  stroke: 'Throw',
  release: 'Release',
  followThrough: 'Follow-through',
};

export const PROBLEM_TITLES: Record<VideoProblem, string> = {
  removed: 'The video was removed',
  missing: 'The video is missing',
  unreadable: 'The video can’t be read',
  diskFull: 'No space to load the video',
};

export const DISK_FULL_ADVICE =
  'Free some space on your phone, then open this again.';

/** Formats a time from the release with its sign: "−120 ms", "0 ms", "+8 ms". */
export function formatOffset(offsetMs: number): string {
  return `${addPlusSign(formatNumber(offsetMs, 0))} ms`;
}
