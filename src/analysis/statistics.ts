export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolate(
  from: number,
  to: number,
  fraction: number,
): number {
  return from + (to - from) * fraction;
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns NaN for no values. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Returns NaN for no values. */
export function computeMedian(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** The sample standard deviation. Returns 0 for fewer than two values. */
export function computeStandardDeviation(values: readonly number[]): number {
  if (values.length < 2) {
    return 0;
  }
  const mean = computeMean(values);
  const squaredErrors = values.map(value => (value - mean) ** 2);
  return Math.sqrt(computeSum(squaredErrors) / (values.length - 1));
}

/** The values from `first` up to and including `last`, `step` apart. */
export function createSequence(
  first: number,
  last: number,
  step: number,
): number[] {
  const length = Math.max(0, Math.floor((last - first) / step + 1e-9) + 1);
  return Array.from({ length }, (_, index) => first + index * step);
}

/** The first item with the lowest cost. `items` must not be empty. */
export function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
): Item {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}
