import moment from 'moment';

/** Formats a duration under one hour as "1:05", or as "1:05.3" with tenths. */
export function formatClock(
  durationMs: number,
  precision: 'seconds' | 'tenths' = 'seconds',
): string {
  return moment
    .utc(durationMs)
    .format(precision === 'tenths' ? 'm:ss.S' : 'm:ss');
}
