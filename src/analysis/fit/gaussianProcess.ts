import { computeDistance, computeMedianPoint } from '../geometry';
import type { Point } from '../types';

/** A noisy position, observed at `input`. */
export interface Measurement<Input> extends Point {
  input: Input;
  /** The expected error divided by the expected extent of the curve. */
  noiseRatio: number;
}

export interface ProcessFit<Input> {
  predictPoint(input: Input): Point;
  /** The distance of each measurement from the fit. */
  residuals: number[];
}

/** One for each iteration. The first assumes more noise, so that the fit does not follow an outlier. */
const NOISE_MULTIPLIERS = [4, 2, 1];

const SQRT_5 = 2.236;

/** The Matérn 5/2 kernel. Its curves are smooth over distances of about 1. */
export function computeMaternCovariance(distance: number): number {
  const r = SQRT_5 * (distance < 0 ? -distance : distance);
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

/**
 * Gaussian process regression with Cauchy reweighting, on at least one
 * measurement. One that lies `outlierScale` from the fit starts to lose its weight.
 */
export function fitGaussianProcess<Input>(
  measurements: Measurement<Input>[],
  computeCovariance: (a: Input, b: Input) => number,
  outlierScale: number,
): ProcessFit<Input> {
  const origin = computeMedianPoint(measurements);
  const inputs = measurements.map(({ input }) => input);
  // `solveSystem` reads only the upper triangle.
  const covariances = inputs.map((a, i) =>
    inputs.map((b, j) => (j < i ? 0 : computeCovariance(a, b))),
  );
  let coefficients: Point[] = [];
  let residuals = measurements.map(() => 0);
  for (const multiplier of NOISE_MULTIPLIERS) {
    const variances = residuals.map(
      (residual, i) =>
        (multiplier * measurements[i].noiseRatio) ** 2 *
        (1 + (residual / outlierScale) ** 2) ** 2,
    );
    coefficients = solveSystem(
      measurements.map(({ x, y }, i) => {
        const row = covariances[i].concat(x - origin.x, y - origin.y);
        row[i] += variances[i];
        return row;
      }),
    );
    // A measurement's residual equals its noise variance times its coefficient.
    residuals = coefficients.map(
      (coefficient, i) =>
        variances[i] * computeDistance(coefficient, { x: 0, y: 0 }),
    );
  }
  const predictPoint = (input: Input): Point => {
    let { x, y } = origin;
    for (let i = 0; i < inputs.length; i++) {
      const covariance = computeCovariance(input, inputs[i]);
      x += covariance * coefficients[i].x;
      y += covariance * coefficients[i].y;
    }
    return { x, y };
  };
  return { predictPoint, residuals };
}
