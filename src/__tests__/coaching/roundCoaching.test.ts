import { computeRoundCoaching } from '../../coaching/roundCoaching';
import { createRoundWithDarts, repeatRound } from '../support/roundFactories';

describe('computeRoundCoaching', () => {
  it('selects the basic drill for a large spread', () => {
    const round = createRoundWithDarts({ headDriftPx: [1, 1, 9] });

    expect(computeRoundCoaching(round, []).drill.id).toBe('oneSmallSpot');
  });

  it('selects the advanced drill for identical darts', () => {
    const round = createRoundWithDarts();

    expect(computeRoundCoaching(round, []).drill.id).toBe('shrinkTheTarget');
  });

  it('leads consecutive rounds with different tips', () => {
    const rounds = repeatRound(
      createRoundWithDarts({ releaseY: [100, 100, 106] }),
      4,
    );

    const tips = rounds.map(
      round => computeRoundCoaching(round, rounds).tips[0],
    );

    expect(new Set(tips).size).toBe(4);
  });

  it('has no deltas for the first round', () => {
    const rounds = repeatRound(createRoundWithDarts(), 3);

    expect(computeRoundCoaching(rounds[0], rounds).deltas).toBeNull();
  });
});
