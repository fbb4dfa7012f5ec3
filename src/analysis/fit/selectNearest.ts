/** The fewest observations that determine a fit. */
export const MIN_OBSERVATION_COUNT = 4;

/** The samples within `radiusMs` of `centerMs`, or the nearest few when frames are sparse. */
export function selectNearest<Sample extends { t: number }>(
  samples: Sample[],
  centerMs: number,
  radiusMs: number,
): Sample[] {
  const getOffset = ({ t }: Sample): number => Math.abs(t - centerMs);
  return [...samples]
    .sort((a, b) => getOffset(a) - getOffset(b))
    .filter(
      (sample, rank) =>
        rank < MIN_OBSERVATION_COUNT || getOffset(sample) <= radiusMs,
    );
}
