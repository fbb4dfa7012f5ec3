import { computeMedian } from '../statistics';
import { refitStroke, type TrackedStroke } from './stroke';

/** The relative standard deviations that are expected between one player's strokes. */
const WIDTH_VARIATION = 0.2;
const AMPLITUDE_VARIATION = 0.02;

/** The share of the wrist's noise that lies along its path. */
const TRAVEL_NOISE_SHARE = Math.SQRT1_2;

/**
 * Fits each stroke again, with the round's median width and amplitude as a
 * prior. Clear frames outweigh it. With noisy or missing frames, it keeps one
 * stroke from looking much shorter or slower than the others.
 */
export function alignStrokes<Item extends TrackedStroke>(
  items: Item[],
  noiseArms: number,
): Item[] {
  const amplitude = computeMedian(items.map(({ stroke }) => stroke.amplitude));
  const prior = {
    widthMs: computeMedian(items.map(({ stroke }) => stroke.widthMs)),
    logWidthDeviation: WIDTH_VARIATION,
    amplitude,
    amplitudeDeviation: AMPLITUDE_VARIATION * amplitude,
    observationDeviation: TRAVEL_NOISE_SHARE * noiseArms,
  };
  return items.map(item => ({
    ...item,
    stroke: refitStroke(item.stroke, prior),
  }));
}
