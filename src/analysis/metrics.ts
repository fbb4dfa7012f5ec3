import { computePointSpread } from './geometry';
import { computeMean, computeStandardDeviation } from './statistics';
import type { Dart, Metric, RoundMetrics } from './types';

/** Returns null unless every dart has a value, since spreads over different dart counts do not compare. */
function summarizeValues(
  values: (number | null)[],
  scale: number,
): Metric | null {
  const measuredValues = values.filter(value => value !== null);
  if (measuredValues.length < values.length) {
    return null;
  }
  return {
    value: computeMean(measuredValues) * scale,
    spread: computeStandardDeviation(measuredValues) * scale,
  };
}

export function computeRoundMetrics(
  darts: Dart[],
  metersPerPixel: number,
): RoundMetrics {
  const cmPerPixel = metersPerPixel * 100;
  const releases = darts.map(dart => ({ x: dart.releaseX, y: dart.releaseY }));
  const releaseSpreadCm = computePointSpread(releases) * cmPerPixel;
  const durationsMs = darts.map(dart => dart.rhythmMs);
  const rhythmVariation =
    computeStandardDeviation(durationsMs) / computeMean(durationsMs);
  return {
    release: { value: releaseSpreadCm, spread: releaseSpreadCm },
    rhythm: { value: rhythmVariation, spread: rhythmVariation },
    elbowDrift: summarizeValues(
      darts.map(dart => dart.elbowDriftPx),
      cmPerPixel,
    ),
    elbowAngle: summarizeValues(
      darts.map(dart => dart.elbowAngleDeg),
      1,
    ),
    headDrift: summarizeValues(
      darts.map(dart => dart.headDriftPx),
      cmPerPixel,
    ),
  };
}
