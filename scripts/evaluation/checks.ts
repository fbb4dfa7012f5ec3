import type { Check, JobResult } from './types';

const RELEASE_TOLERANCE_MS = 70;

/** NaN stands for a value that could not be measured, which fails every check. */
export function formatNumber(value: number, digitCount: number): string {
  return Number.isNaN(value) ? 'none' : value.toFixed(digitCount);
}

export function checkAtMost(
  name: string,
  value: number,
  limit: number,
  digitCount = 0,
): Check {
  return {
    name,
    measured: formatNumber(value, digitCount),
    target: `<= ${limit}`,
    isPassed: value <= limit,
  };
}

export function checkAtLeast(
  name: string,
  value: number,
  limit: number,
  digitCount = 0,
): Check {
  return {
    name,
    measured: formatNumber(value, digitCount),
    target: `>= ${limit}`,
    isPassed: value >= limit,
  };
}

/** Whether the two ascending lists have the same throws, with none missing and none added. */
export function areReleasesEqual(
  actualMs: number[],
  expectedMs: number[],
): boolean {
  return (
    actualMs.length === expectedMs.length &&
    actualMs.every(
      (timeMs, index) =>
        Math.abs(timeMs - expectedMs[index]) <= RELEASE_TOLERANCE_MS,
    )
  );
}

export function getReleaseTimes(throws: { releaseMs: number }[]): number[] {
  return throws.map(({ releaseMs }) => releaseMs);
}

export function checkReleases(
  name: string,
  actualMs: number[],
  expectedMs: number[],
): Check {
  const maxErrorMs = Math.max(
    ...actualMs.map((timeMs, index) => Math.abs(timeMs - expectedMs[index])),
  );
  return {
    name,
    measured: Number.isFinite(maxErrorMs)
      ? `${actualMs.length} within ${Math.ceil(maxErrorMs)} ms`
      : `${actualMs.length}`,
    target:
      expectedMs.length > 0
        ? `${expectedMs.length} within ${RELEASE_TOLERANCE_MS} ms`
        : '0',
    isPassed: areReleasesEqual(actualMs, expectedMs),
  };
}

export function formatQuality({ quality, qualityReasons }: JobResult): string {
  return [quality, ...qualityReasons].join(', ');
}
