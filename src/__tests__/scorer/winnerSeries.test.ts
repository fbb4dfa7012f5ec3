import { createWinnerSeries } from '../../scorer/winnerSeries';
import { createTestGame, throwDarts, typeTotals } from '../support/scorerGames';

function getValues(game) {
  return createWinnerSeries(game).points.map(({ value }) => value);
}

describe('createWinnerSeries', () => {
  it('keeps every visit of a long leg', () => {
    const totals = [...Array(20).fill(13), 41];

    const game = typeTotals(createTestGame('301'), totals);

    expect(getValues(game)).toEqual(totals);
  });

  it('counts marks in Cricket', () => {
    const game = throwDarts(
      createTestGame('cricket'),
      'T20 T19 T18 T17 T16 T15 Miss 25 Bull',
    );

    expect(getValues(game)).toEqual([9, 9, 3]);
  });

  it('labels each Around the Clock target', () => {
    const game = throwDarts(createTestGame('atc'), 'Miss 1');

    expect(createWinnerSeries(game).points[0]).toEqual({
      label: '1',
      value: 2,
    });
  });
});
