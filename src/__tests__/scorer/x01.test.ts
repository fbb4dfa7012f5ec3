import { ALL_DARTS, getDartPoints } from '../../scorer/darts';
import {
  applyVisitTotal,
  getRemainingDartCount,
  undoEntry,
} from '../../scorer/game';
import { isValidVisitTotal } from '../../scorer/x01';
import {
  createGameAt,
  createTestGame,
  getScores,
  throwDarts,
  typeTotals,
} from '../support/scorerGames';

describe('x01 darts', () => {
  it.each([
    [40, 'D20'],
    [50, 'Bull'],
    [2, 'D1'],
    [170, 'T20 T20 Bull'],
  ])('wins on %i with %s', (score, darts) => {
    const game = throwDarts(createGameAt(score), darts);

    expect(game).toMatchObject({ state: 'finished', winner: 'Alex' });
  });

  it.each([
    [40, 'T20'],
    [10, '18'],
    [4, '3'],
    [20, '20'],
    [25, '25'],
    [60, 'T20'],
    [3, 'D1'],
    [100, '20 20 T20'],
  ])('busts on %i with %s', (score, darts) => {
    const game = throwDarts(createGameAt(score), darts);

    expect(game.visits.at(-1)?.status).toBe('bust');
    expect(getScores(game)).toEqual([score]);
  });

  it('busts again when a bust is undone and repeated', () => {
    const undoneGame = undoEntry(throwDarts(createGameAt(4), '3'));

    const game = throwDarts(undoneGame, '3');

    expect(game.visits.at(-1)?.status).toBe('bust');
    expect(getScores(game)).toEqual([4]);
  });

  it('reverts only the visit that busts', () => {
    const game = throwDarts(createGameAt(100), '20 Miss Miss T20 T20');

    expect(getScores(game)).toEqual([80]);
  });

  it('records three misses as a visit of 0, not a bust', () => {
    const game = throwDarts(createGameAt(40), 'Miss Miss Miss');

    expect(game.visits.at(-1)).toMatchObject({
      status: 'complete',
      endScore: 40,
    });
  });

  it('ends the visit at the dart that busts', () => {
    const game = throwDarts(createGameAt(10, 2), '18');

    expect(game.playerIndex).toBe(1);
    expect(getRemainingDartCount(game)).toBe(3);
  });
});

describe('x01 visit totals', () => {
  it('subtracts the total and passes the turn', () => {
    const game = applyVisitTotal(createTestGame('301', 2), 85);

    expect(getScores(game)).toEqual([216, 301]);
    expect(game.playerIndex).toBe(1);
  });

  it.each([159, 162, 165, 168, 171, 174, 177, 180])(
    'busts when %i equals a score that no double can finish',
    total => {
      const game = applyVisitTotal(createGameAt(total), total);

      expect(game.visits.at(-1)?.status).toBe('bust');
      expect(getScores(game)).toEqual([total]);
    },
  );

  it.each([39, 41])('busts on 40 with a total of %i', total => {
    const game = applyVisitTotal(createGameAt(40), total);

    expect(game.visits.at(-1)?.status).toBe('bust');
  });

  it('records the dart count of a checkout', () => {
    const game = applyVisitTotal(createGameAt(40), 40, { dartCount: 2 });

    expect(game.visits.at(-1)).toMatchObject({ status: 'win', dartCount: 2 });
  });

  it('busts a finishing total that had no double', () => {
    const game = applyVisitTotal(createGameAt(40), 40, { isBust: true });

    expect(game.winner).toBeNull();
    expect(getScores(game)).toEqual([40]);
  });

  it.each([163, 166, 169, 172, 173, 175, 176, 178, 179, 181, -1, 60.5, NaN])(
    'refuses the total %d',
    total => {
      expect(() => applyVisitTotal(createTestGame('501'), total)).toThrow(
        /cannot score/,
      );
    },
  );

  it('accepts exactly the totals that three darts can score', () => {
    const points = [...new Set(ALL_DARTS.map(getDartPoints))];
    const sums = points.flatMap(first =>
      points.flatMap(second => points.map(third => first + second + third)),
    );

    const acceptedTotals = [...Array(200).keys()].filter(isValidVisitTotal);

    expect(new Set(acceptedTotals)).toEqual(new Set(sums));
  });

  it('refuses a checkout with too few darts', () => {
    expect(() =>
      applyVisitTotal(createGameAt(99), 99, { dartCount: 2 }),
    ).toThrow(/dartCount is 2/);
  });

  it('refuses a declared bust that no visit could throw', () => {
    expect(() =>
      applyVisitTotal(createGameAt(182), 0, { isBust: true }),
    ).toThrow(/cannot bust/);
  });

  it('refuses a total in the middle of a visit', () => {
    const game = throwDarts(createTestGame('501'), 'T20');

    expect(() => applyVisitTotal(game, 100)).toThrow(/same visit/);
  });

  it.each(['cricket', 'atc'] as const)('refuses a total in %s', type => {
    expect(() => typeTotals(createTestGame(type), [60])).toThrow(
      /no visit totals/,
    );
  });
});
