import { BODY_HEIGHT_RANGE_CM, type Units } from '../storage/schemas';
import { CM_PER_INCH } from './metricFormat';

const INCHES_PER_FOOT = 12;

/** What the player typed. Metric uses `centimeters`, and imperial the other two. */
export interface HeightInput {
  centimeters: string;
  feet: string;
  inches: string;
}

type ParsedHeight = { heightCm: number | null } | { error: string };

export function createHeightInput(heightCm: number | null): HeightInput {
  if (heightCm === null) {
    return { centimeters: '', feet: '', inches: '' };
  }
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return {
    centimeters: String(Math.round(heightCm)),
    feet: String(Math.floor(totalInches / INCHES_PER_FOOT)),
    inches: String(totalInches % INCHES_PER_FOOT),
  };
}

export function formatBodyHeight(heightCm: number, units: Units): string {
  const { centimeters, feet, inches } = createHeightInput(heightCm);
  return units === 'metric' ? `${centimeters} cm` : `${feet} ft ${inches} in`;
}

/** Returns 0 for an empty field and NaN for anything but digits. */
function parseWholeNumber(text: string): number {
  return /^\d*$/.test(text.trim()) ? Number(text) : NaN;
}

/** Names only heights that the player can type, so the imperial limits round inward. */
function describeRange(units: Units): string {
  const { min, max } = BODY_HEIGHT_RANGE_CM;
  const stepCm = units === 'metric' ? 1 : CM_PER_INCH;
  const lowest = formatBodyHeight(Math.ceil(min / stepCm) * stepCm, units);
  const highest = formatBodyHeight(Math.floor(max / stepCm) * stepCm, units);
  return `Enter a height from ${lowest} to ${highest}.`;
}

/** Empty fields give a null height, which means the default. */
export function parseBodyHeight(
  { centimeters, feet, inches }: HeightInput,
  units: Units,
): ParsedHeight {
  const isMetric = units === 'metric';
  if ((isMetric ? centimeters : feet + inches).trim() === '') {
    return { heightCm: null };
  }
  const heightCm = isMetric
    ? parseWholeNumber(centimeters)
    : (parseWholeNumber(feet) * INCHES_PER_FOOT + parseWholeNumber(inches)) *
      CM_PER_INCH;
  if (Number.isNaN(heightCm)) {
    return { error: 'Use whole numbers only.' };
  }
  const { min, max } = BODY_HEIGHT_RANGE_CM;
  return heightCm >= min && heightCm <= max
    ? { heightCm }
    : { error: describeRange(units) };
}
