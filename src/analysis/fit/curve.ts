import type { Point } from '../types';
import {
  computeMaternCovariance,
  fitGaussianProcess,
  type Measurement,
} from './gaussianProcess';

/** Fits a curve that is smooth over differences of about 1 in the measurements' `input`. */
export function fitCurve(
  measurements: Measurement<number>[],
  outlierScale: number,
): (input: number) => Point {
  return fitGaussianProcess(
    measurements,
    (a, b) => computeMaternCovariance(a - b),
    outlierScale,
  ).predictPoint;
}
