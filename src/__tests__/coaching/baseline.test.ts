import {
  computeMetricBaseline,
  getBaselineRounds,
} from '../../coaching/baseline';
import { createRoundWithSpreads, repeatRound } from '../support/roundFactories';

describe('getBaselineRounds', () => {
  it('keeps the last 20 rounds', () => {
    const rounds = repeatRound(createRoundWithSpreads({}), 25);

    expect(getBaselineRounds(rounds)).toEqual(rounds.slice(5));
  });

  it('leaves out Usable rounds', () => {
    const good = createRoundWithSpreads({});
    const usable = createRoundWithSpreads({}, { quality: 'usable' });

    expect(getBaselineRounds([good, usable])).toEqual([good]);
  });
});

describe('computeMetricBaseline', () => {
  it('is the mean and sample standard deviation of the spreads', () => {
    const rounds = [1, 2, 3, 4, 5].map(release =>
      createRoundWithSpreads({ release }),
    );

    expect(computeMetricBaseline(rounds, 'release')).toEqual({
      mean: 3,
      sd: expect.closeTo(Math.sqrt(2.5)),
    });
  });

  it('floors the standard deviation of identical rounds', () => {
    const rounds = repeatRound(createRoundWithSpreads({ release: 2 }), 5);

    expect(computeMetricBaseline(rounds, 'release')?.sd).toBeCloseTo(0.3);
  });

  it('is null until five rounds measured the metric', () => {
    const rounds = [1, 1, 1, 1, null].map(headDrift =>
      createRoundWithSpreads({ headDrift }),
    );

    expect(computeMetricBaseline(rounds, 'headDrift')).toBeNull();
  });
});
