import { computeDistance, computeMedianPoint } from '../geometry';
import type { Point } from '../types';

export interface CurvePoint extends Point {
  /** The curve's parameter. The curve is smooth over differences of about 1. */
  s: number;
}

export interface CurveOptions {
  /** The expected error of a point divided by the expected extent of the curve. */
  noiseRatio: number;
  /** The distance from the curve at which a point starts to lose its weight. */
  outlierScale: number;
}

export type Curve = (s: number) => Point;

/** The first pass is stiff, so that it does not bend toward an outlier. */
const NOISE_MULTIPLIERS = [4, 2, 1];

/** The Matérn 5/2 kernel. */
function computeCovariance(distance: number): number {
  const r = 2.236 * (distance < 0 ? -distance : distance);
  return (1 + r + (r * r) / 3) * Math.exp(-r);
}

/** Solves a positive definite system by Gaussian elimination, in place. Rows end with the right-hand x and y. */
function solveSystem(rows: number[][]): Point[] {
  const size = rows.length;
  for (let pivot = 0; pivot < size; pivot++) {
    const pivotRow = rows[pivot];
    for (let i = pivot + 1; i < size; i++) {
      // The matrix is symmetric, so only its upper triangle is updated.
      const row = rows[i];
      const factor = pivotRow[i] / pivotRow[pivot];
      for (let j = i; j < size + 2; j++) {
        row[j] -= factor * pivotRow[j];
      }
    }
  }
  const solution: Point[] = new Array(size);
  for (let i = size - 1; i >= 0; i--) {
    let x = rows[i][size];
    let y = rows[i][size + 1];
    for (let j = i + 1; j < size; j++) {
      x -= rows[i][j] * solution[j].x;
      y -= rows[i][j] * solution[j].y;
    }
    solution[i] = { x: x / rows[i][i], y: y / rows[i][i] };
  }
  return solution;
}

/** Fits a smooth curve to at least one point, by Gaussian process regression with Cauchy reweighting. */
export function fitCurve(
  points: CurvePoint[],
  { noiseRatio, outlierScale }: CurveOptions,
): Curve {
  const origin = computeMedianPoint(points);
  const covariances = points.map(a =>
    points.map(b => computeCovariance(a.s - b.s)),
  );
  let coefficients: Point[] = [];
  let residuals = points.map(() => 0);
  for (const multiplier of NOISE_MULTIPLIERS) {
    const variances = residuals.map(
      residual =>
        (multiplier * noiseRatio) ** 2 *
        (1 + (residual / outlierScale) ** 2) ** 2,
    );
    coefficients = solveSystem(
      points.map(({ x, y }, i) => {
        const row = covariances[i].concat(x - origin.x, y - origin.y);
        row[i] += variances[i];
        return row;
      }),
    );
    residuals = coefficients.map(
      (coefficient, i) =>
        variances[i] * computeDistance(coefficient, { x: 0, y: 0 }),
    );
  }
  return s => {
    let { x, y } = origin;
    for (let i = 0; i < points.length; i++) {
      const covariance = computeCovariance(s - points[i].s);
      x += covariance * coefficients[i].x;
      y += covariance * coefficients[i].y;
    }
    return { x, y };
  };
}
