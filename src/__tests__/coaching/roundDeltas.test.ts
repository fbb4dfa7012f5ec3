import {
  computeRoundDeltas,
  describeIndexDeltas,
} from '../../coaching/roundDeltas';
import type { Round } from '../../storage/schemas';
import { createRoundWithSpreads } from '../support/roundFactories';

/** Release has a mean of 3 and a standard deviation of 1; the index has 70 and 10. */
const baselineRounds = [-1, -1, 0, 1, 1].map(offset =>
  createRoundWithSpreads(
    { release: 3 + offset },
    { consistencyIndex: 70 + 10 * offset },
  ),
);
const previousRound = baselineRounds[2];

function getReleaseDeltas(release: number | null, baseline: Round[]) {
  return computeRoundDeltas(
    createRoundWithSpreads({ release }),
    previousRound,
    baseline,
  ).find(({ subject }) => subject === 'release');
}

describe('computeRoundDeltas', () => {
  it.each([
    [1, -2, 'better'],
    [4, 1, 'withinScatter'],
    [5, 2, 'worse'],
  ])('rates a spread of %d as %d, %s', (release, amount, verdict) => {
    expect(getReleaseDeltas(release, baselineRounds)?.fromBaseline).toEqual({
      amount,
      verdict,
    });
  });

  it('allows for the scatter of both rounds against the previous round', () => {
    expect(getReleaseDeltas(5, baselineRounds)?.fromPrevious).toEqual({
      amount: 2,
      verdict: 'withinScatter',
    });
  });

  it('calls no change real before the baseline exists', () => {
    expect(getReleaseDeltas(20, [])?.fromPrevious?.verdict).toBe(
      'withinScatter',
    );
  });

  it('has no deltas for an unmeasured metric', () => {
    expect(getReleaseDeltas(null, baselineRounds)).toMatchObject({
      fromBaseline: null,
      fromPrevious: null,
    });
  });
});

describe('describeIndexDeltas', () => {
  it.each([
    [74, '+4 on last round · about usual'],
    [70, 'Same as last round · about usual'],
    [90, '+20 on last round · better than usual'],
    [50, '−20 on last round · below your usual'],
  ])('describes an index of %d as "%s"', (consistencyIndex, expected) => {
    const round = createRoundWithSpreads({}, { consistencyIndex });

    const [deltas] = computeRoundDeltas(round, previousRound, baselineRounds);

    expect(describeIndexDeltas(deltas)).toBe(expected);
  });
});
