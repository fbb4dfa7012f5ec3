import { computeMean, computeSum } from '../../src/analysis/statistics';

/** Returns each value's rank minus the mean rank. Equal values share their mean rank. */
function computeCenteredRanks(values: number[]): number[] {
  const sorted = [...values].sort((a, b) => a - b);
  const ranks = values.map(
    value => (sorted.indexOf(value) + sorted.lastIndexOf(value)) / 2,
  );
  const meanRank = computeMean(ranks);
  return ranks.map(rank => rank - meanRank);
}

function computeDotProduct(a: number[], b: number[]): number {
  return computeSum(a.map((value, index) => value * b[index]));
}

/** Spearman's coefficient. Returns NaN when either list has no two different values. */
export function computeRankCorrelation(a: number[], b: number[]): number {
  const [ranksA, ranksB] = [a, b].map(computeCenteredRanks);
  return (
    computeDotProduct(ranksA, ranksB) /
    Math.sqrt(
      computeDotProduct(ranksA, ranksA) * computeDotProduct(ranksB, ranksB),
    )
  );
}
