import { computeCentroid, computeDistance } from '../analysis/geometry';
import type { RoundMeasurement } from '../analysis/types';
import { formatLength, joinQuantity } from '../coaching/metricFormat';
import type { Units } from '../storage/schemas';

/** A smaller difference is too close to the measurement error to name a dart. */
const MIN_ODD_DISTANCE_CM = 2;

/** The odd dart is at least this many times as far from the other two as they are from each other. */
const MIN_ODD_RATIO = 1.5;

/** Returns one sentence on how the three release points differ. */
export function describeReleases(
  { darts, metersPerPixel, direction }: RoundMeasurement,
  units: Units,
): string {
  const cmPerPixel = metersPerPixel * 100;
  const releases = darts.map(dart => ({
    x: dart.releaseX * cmPerPixel * direction,
    y: dart.releaseY * cmPerPixel,
  }));
  const [odd] = releases
    .map((release, index) => {
      const others = releases.filter(other => other !== release);
      const center = computeCentroid(others);
      return {
        dartNumber: darts[index].index,
        forwardCm: release.x - center.x,
        downCm: release.y - center.y,
        distanceCm: computeDistance(release, center),
        othersApartCm: computeDistance(others[0], others[1]),
      };
    })
    .sort((first, second) => second.distanceCm - first.distanceCm);

  if (odd.distanceCm < MIN_ODD_DISTANCE_CM) {
    return 'All three darts left your hand at almost the same point.';
  }
  if (odd.distanceCm < MIN_ODD_RATIO * odd.othersApartCm) {
    return 'Each dart left your hand at a different point.';
  }
  const [lengthCm, comparison] =
    Math.abs(odd.downCm) >= Math.abs(odd.forwardCm)
      ? [odd.downCm, odd.downCm > 0 ? 'lower' : 'higher']
      : [odd.forwardCm, odd.forwardCm > 0 ? 'further forward' : 'further back'];
  const length = joinQuantity(formatLength(Math.abs(lengthCm), units));
  return `Dart ${odd.dartNumber} left your hand ${length} ${comparison} than the other two.`;
}
