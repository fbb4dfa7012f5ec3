import { getMarkCount } from '../../scorer/cricket';
import { applyDart } from '../../scorer/game';
import { createTestGame, getScores, throwDarts } from '../support/scorerGames';

const MISSED_VISIT = 'Miss Miss Miss';

function playVisits(playerCount: number, visits: string[]) {
  return throwDarts(createTestGame('cricket', playerCount), visits.join(' '));
}

describe('Cricket', () => {
  it.each([
    ['25', 1],
    ['Bull', 2],
  ])('counts %s as %i marks on the bull', (dart, expected) => {
    const game = playVisits(2, [dart]);

    expect(getMarkCount(game.standings[0], 25)).toBe(expected);
  });

  it('refuses a treble bull', () => {
    expect(() =>
      applyDart(createTestGame('cricket'), { seg: 25, mult: 3 }),
    ).toThrow(/No dart/);
  });

  it('scores 25 for an extra bull mark', () => {
    expect(getScores(playVisits(2, ['Bull Bull']))).toEqual([25, 0]);
  });

  it('closes a number and scores the extra marks with one dart', () => {
    const game = playVisits(2, ['D20 T20']);

    expect(game.standings[0]).toEqual({ score: 40, marks: { 20: 3 } });
  });

  it('scores nothing on a number that everyone has closed', () => {
    const game = playVisits(2, ['T20 Miss Miss', 'T20 T20']);

    expect(getScores(game)).toEqual([0, 0]);
  });

  it('scores while any one opponent has the number open', () => {
    const game = playVisits(3, ['T20 Miss Miss', 'T20 T20']);

    expect(getScores(game)).toEqual([0, 60, 0]);
  });

  it('ignores numbers below 15', () => {
    const game = playVisits(2, ['T14 T14']);

    expect(game.standings[0]).toEqual({ score: 0, marks: {} });
  });

  it('ends a solo game when everything is closed', () => {
    const game = playVisits(1, ['T20 T19 T18', 'T17 T16 T15', 'Bull 25']);

    expect(game.winner).toBe('Alex');
  });

  describe('when a player has closed everything on 40 against 60', () => {
    const game = playVisits(2, [
      'D20 T20 T19',
      'T15 T15 15',
      'T18 T17 T16',
      MISSED_VISIT,
      'T15 Bull 25',
      MISSED_VISIT,
    ]);

    it('goes on', () => {
      expect(getScores(game)).toEqual([40, 60]);
      expect(game.state).toBe('active');
    });

    it('is won by drawing level', () => {
      expect(throwDarts(game, '20').winner).toBe('Alex');
    });
  });
});
