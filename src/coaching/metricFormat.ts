import type { MetricName } from '../analysis/types';
import type { Units } from '../storage/schemas';

export const CM_PER_INCH = 2.54;

export const METRIC_LABELS: Record<MetricName, string> = {
  release: 'Release point',
  rhythm: 'Rhythm',
  elbowDrift: 'Elbow movement',
  elbowAngle: 'Elbow angle',
  headDrift: 'Head movement',
};

/** A number ready for display. Screens set the two parts in different type. */
export interface Quantity {
  amount: string;
  unit: string;
}

/** Converts a metric's value or spread to the unit that the player sees. */
export function convertMetric(
  metricName: MetricName,
  value: number,
  units: Units,
): number {
  switch (metricName) {
    case 'rhythm':
      return value * 100;
    case 'elbowAngle':
      return value;
    default:
      return units === 'metric' ? value : value / CM_PER_INCH;
  }
}

/** Rounds to `digitCount` decimals, with a typographic minus and no negative zero. */
export function formatNumber(value: number, digitCount: number): string {
  const magnitude = Math.abs(value).toFixed(digitCount);
  return value < 0 && Number(magnitude) > 0 ? `−${magnitude}` : magnitude;
}

/** Formats a metric's value or spread. */
export function formatMetric(
  metricName: MetricName,
  value: number,
  units: Units,
): Quantity {
  const converted = convertMetric(metricName, value, units);
  switch (metricName) {
    case 'rhythm':
      return { amount: formatNumber(converted, 0), unit: '%' };
    case 'elbowAngle':
      return { amount: formatNumber(converted, 0), unit: '°' };
    default:
      return units === 'metric'
        ? { amount: formatNumber(converted, 1), unit: 'cm' }
        : { amount: formatNumber(converted, 2), unit: 'in' };
  }
}

export function formatLength(lengthCm: number, units: Units): Quantity {
  return formatMetric('release', lengthCm, units);
}

/** Joins a quantity for use in a sentence: "1.9 cm", "4%", "104°". */
export function joinQuantity({ amount, unit }: Quantity): string {
  return ['', '%', '°'].includes(unit)
    ? amount + unit
    : `${amount}\u00A0${unit}`;
}

/** Formats a count with a regular noun: "1 round", "2 rounds". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
