import { computeSum } from '../../analysis/statistics';
import { getCheckoutDartCounts, suggestCheckout } from '../../scorer/checkout';
import { ALL_DARTS, formatDart, getDartPoints } from '../../scorer/darts';
import { getCurrentScore, getRemainingDartCount } from '../../scorer/game';
import type { Game } from '../../scorer/types';
import { createGameAt, throwDarts } from '../support/scorerGames';

const SCORES = [...Array(502).keys()];

function formatSuggestion(score: number, dartCount: number) {
  return suggestCheckout(score, dartCount)?.map(formatDart).join(' ') ?? null;
}

function formatGameSuggestion(game: Game) {
  return formatSuggestion(getCurrentScore(game), getRemainingDartCount(game));
}

/** Tries every dart. A miss is among them, so this covers shorter finishes too. */
function findFinishableScores(dartCount: number): Set<number> {
  if (dartCount === 1) {
    return new Set(
      ALL_DARTS.filter(dart => dart.mult === 2).map(getDartPoints),
    );
  }
  return new Set(
    [...findFinishableScores(dartCount - 1)].flatMap(score =>
      ALL_DARTS.map(dart => score + getDartPoints(dart)),
    ),
  );
}

describe.each([1, 2, 3])('suggestCheckout with %i darts left', dartCount => {
  const suggestions = SCORES.flatMap(score => {
    const route = suggestCheckout(score, dartCount);
    return route ? [{ score, route }] : [];
  });

  it('has a route exactly when a finish exists', () => {
    const scores = new Set(suggestions.map(({ score }) => score));

    expect(scores).toEqual(findFinishableScores(dartCount));
  });

  it('sums to the score, ends on a double and fits the darts left', () => {
    const invalidSuggestions = suggestions.filter(
      ({ score, route }) =>
        computeSum(route.map(getDartPoints)) !== score ||
        route.at(-1)?.mult !== 2 ||
        route.length > dartCount,
    );

    expect(invalidSuggestions).toEqual([]);
  });

  it('keeps to the route after its first dart is hit', () => {
    for (const { score, route } of suggestions) {
      const [firstDart, ...otherDarts] = route;

      expect(
        suggestCheckout(score - getDartPoints(firstDart), dartCount - 1) ?? [],
      ).toEqual(otherDarts);
    }
  });

  it('ends on D1 only from 2 or 3', () => {
    const scores = suggestions
      .filter(({ route }) => route.at(-1)?.seg === 1)
      .map(({ score }) => score);

    expect(scores).toEqual(dartCount === 1 ? [2] : [2, 3]);
  });
});

describe('suggestCheckout', () => {
  it.each([
    [40, 3, 'D20'],
    [17, 3, '1 D8'],
    [9, 3, '1 D4'],
    [62, 2, 'T12 D13'],
    [70, 2, 'T20 D5'],
    [101, 2, 'T17 Bull'],
    [99, 2, null],
    [50, 1, 'Bull'],
    [170, 3, 'T20 T20 Bull'],
    [40, 0, null],
  ])('on %i with %i darts suggests %s', (score, dartCount, expected) => {
    expect(formatSuggestion(score, dartCount)).toBe(expected);
  });

  it.each([61, 62, 63, 64, 65, 66, 67, 68, 69, 70])(
    'on %i with two darts leaves the bull after a single',
    score => {
      expect(suggestCheckout(score, 2)?.[0].seg).toBe(score - 50);
    },
  );

  it('is not changed by a caller that consumes a route', () => {
    suggestCheckout(100, 3)?.shift();

    expect(formatSuggestion(100, 3)).toBe('T20 D20');
  });

  it('follows the darts left in a visit', () => {
    const game = throwDarts(createGameAt(121), '20');

    expect(formatGameSuggestion(game)).toBe('T17 Bull');
  });

  it('has no route once a miss leaves too few darts', () => {
    const game = throwDarts(createGameAt(121), '20 Miss');

    expect(formatGameSuggestion(game)).toBeNull();
  });
});

describe('getCheckoutDartCounts', () => {
  it.each([
    [40, [1, 2, 3]],
    [100, [2, 3]],
    [99, [3]],
    [159, []],
  ])('finishes %i with %j darts', (score, expected) => {
    expect(getCheckoutDartCounts(score)).toEqual(expected);
  });
});
