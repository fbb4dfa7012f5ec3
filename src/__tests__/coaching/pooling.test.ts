import {
  computePooledIndex,
  computePooledSpread,
} from '../../coaching/pooling';
import { createRound } from '../support/factories';
import { createMetrics } from '../support/progressFactories';

describe('pooling', () => {
  it('keeps the index on the scale of single rounds', () => {
    const rounds = [60, 71, 80].map(consistencyIndex =>
      createRound({ consistencyIndex }),
    );

    expect(computePooledIndex(rounds)).toBe(70);
  });

  it('has no index without rounds', () => {
    expect(computePooledIndex([])).toBeNull();
  });

  it('pools only the rounds that measured the metric', () => {
    const rounds = [1, null, 2].map(headDrift =>
      createRound({ metrics: createMetrics({ headDrift }) }),
    );

    expect(computePooledSpread(rounds, 'headDrift')).toBe(1.5);
  });
});
