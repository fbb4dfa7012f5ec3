import type { MetricName } from '../../analysis/types';
import {
  compareMetrics,
  describeComparison,
  findRoundToCompare,
} from '../../replay/comparison';
import { getSample } from '../../storage/sample';
import { createRounds } from '../support/factories';
import { createRoundWithSpreads } from '../support/roundFactories';

function compareSpreads(metricName: MetricName, spreads: (number | null)[]) {
  const rounds = spreads.map(spread =>
    createRoundWithSpreads({ [metricName]: spread }),
  );
  return compareMetrics(rounds, 'metric').find(
    difference => difference.metricName === metricName,
  );
}

describe('findRoundToCompare', () => {
  const rounds = createRounds(3);

  it('chooses the previous round', () => {
    expect(findRoundToCompare(rounds[2], rounds)).toBe(rounds[1]);
  });

  it('chooses the next round for the first one', () => {
    expect(findRoundToCompare(rounds[0], rounds)).toBe(rounds[1]);
  });

  it('chooses the latest round for the sample', () => {
    expect(findRoundToCompare(getSample().round, rounds)).toBe(rounds[2]);
  });

  it('finds none when only one round is saved', () => {
    expect(findRoundToCompare(rounds[0], [rounds[0]])).toBeUndefined();
  });
});

describe('compareMetrics', () => {
  it('names the round with the smaller spread as the steadier', () => {
    expect(compareSpreads('release', [3, 1])?.steadierIndex).toBe(1);
  });

  it('subtracts the spreads as they are displayed', () => {
    expect(compareSpreads('release', [1.14, 1.76])?.gap).toEqual({
      amount: '0.7',
      unit: 'cm',
    });
  });

  it('names neither round when the spreads display alike', () => {
    expect(compareSpreads('elbowAngle', [4.1, 3.9])?.steadierIndex).toBeNull();
  });

  it('has no gap when one round lacks the metric', () => {
    expect(compareSpreads('headDrift', [1, null])?.gap).toBeNull();
  });
});

describe('describeComparison', () => {
  it('names the better round and its largest gain', () => {
    const rounds = [
      createRoundWithSpreads(
        { elbowAngle: 4, headDrift: 2 },
        { consistencyIndex: 70 },
      ),
      createRoundWithSpreads(
        { elbowAngle: 1, headDrift: 0.5 },
        { consistencyIndex: 85 },
      ),
    ];

    expect(describeComparison(rounds)).toBe(
      'Round B is 15 points more consistent, led by head movement.',
    );
  });

  it('reports a tie', () => {
    const round = createRoundWithSpreads({});

    expect(describeComparison([round, round])).toBe(
      'The two rounds are equally consistent.',
    );
  });
});
