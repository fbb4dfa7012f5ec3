import { findWeakestMetric } from '../../coaching/weakestPoint';
import { createRoundWithSpreads, repeatRound } from '../support/roundFactories';

const usualRound = createRoundWithSpreads({ release: 4, headDrift: 0.3 });

/** Release has the largest normalised spread, and head movement the largest change from `usualRound`. */
const round = createRoundWithSpreads({ release: 4, headDrift: 1.5 });

describe('findWeakestMetric', () => {
  it('uses the highest normalised spread before five rounds exist', () => {
    const rounds = [...repeatRound(usualRound, 4), round];

    expect(findWeakestMetric(round, rounds)).toBe('release');
  });

  it('uses the highest z-score once five rounds exist', () => {
    const rounds = [...repeatRound(usualRound, 5), round];

    expect(findWeakestMetric(round, rounds)).toBe('headDrift');
  });

  it('ignores later rounds', () => {
    const rounds = [round, ...repeatRound(usualRound, 10)];

    expect(findWeakestMetric(round, rounds)).toBe('release');
  });

  it('uses no baseline for a round outside the history', () => {
    expect(findWeakestMetric(round, repeatRound(usualRound, 10))).toBe(
      'release',
    );
  });

  it('ranks two spreads that are both past their limit', () => {
    const wideRound = createRoundWithSpreads({ release: 7, headDrift: 9 });

    expect(findWeakestMetric(wideRound, [])).toBe('headDrift');
  });

  it('never names an unmeasured metric', () => {
    const partialRound = createRoundWithSpreads({
      headDrift: null,
      release: 4,
    });
    const history = repeatRound(createRoundWithSpreads({ release: 1 }), 5);

    expect(findWeakestMetric(partialRound, [...history, partialRound])).toBe(
      'release',
    );
  });
});
