import type { TimeRange } from './types';

/**
 * The time within `range` for which `predicate` holds. Each of the ascending
 * `samples` stands for the time that is nearer to it than to its neighbours.
 */
export function measureDuration<Sample extends { t: number }>(
  samples: Sample[],
  { startMs, endMs }: TimeRange,
  predicate: (sample: Sample) => boolean,
): number {
  return samples.reduce((durationMs, sample, index) => {
    const fromMs =
      index === 0 ? startMs : (samples[index - 1].t + sample.t) / 2;
    const toMs =
      index === samples.length - 1
        ? endMs
        : (sample.t + samples[index + 1].t) / 2;
    const overlapMs = Math.min(toMs, endMs) - Math.max(fromMs, startMs);
    return overlapMs > 0 && predicate(sample)
      ? durationMs + overlapMs
      : durationMs;
  }, 0);
}
