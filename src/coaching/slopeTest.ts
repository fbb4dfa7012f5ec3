import { computeMean, computeSum } from '../analysis/statistics';
import type { Point } from '../analysis/types';

/** The normal quantile that chance exceeds, in either direction, 8% of the time. */
const CRITICAL_Z = 1.751;

/** Student's t quantile for `CRITICAL_Z`, by the Cornish-Fisher expansion. */
function computeCriticalT(degreesOfFreedom: number): number {
  const z = CRITICAL_Z;
  return (
    z +
    (z ** 3 + z) / (4 * degreesOfFreedom) +
    (5 * z ** 5 + 16 * z ** 3 + 3 * z) / (96 * degreesOfFreedom ** 2)
  );
}

/**
 * A t-test on the least-squares slope of at least three points. Returns the
 * slope's sign, or 0 when the scatter around the line can explain it.
 */
export function findSlopeSign(points: readonly Point[]): number {
  const meanX = computeMean(points.map(({ x }) => x));
  const meanY = computeMean(points.map(({ y }) => y));
  const offsets = points.map(({ x, y }) => ({ x: x - meanX, y: y - meanY }));
  const sumOfSquaresX = computeSum(offsets.map(({ x }) => x ** 2));
  const slope = computeSum(offsets.map(({ x, y }) => x * y)) / sumOfSquaresX;

  const degreesOfFreedom = points.length - 2;
  const residualVariance =
    computeSum(offsets.map(({ x, y }) => (y - slope * x) ** 2)) /
    degreesOfFreedom;
  const standardError = Math.sqrt(residualVariance / sumOfSquaresX);
  return Math.abs(slope) > computeCriticalT(degreesOfFreedom) * standardError
    ? Math.sign(slope)
    : 0;
}
