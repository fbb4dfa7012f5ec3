import { applyVisitTotal } from '../../scorer/game';
import { createSummaryRows } from '../../scorer/summaryRows';
import { GAME_TYPES, type Game } from '../../scorer/types';
import { createTestGame, throwDarts, typeTotals } from '../support/scorerGames';

/** Returns the first player's values by row label. */
function getSummary(game: Game) {
  return Object.fromEntries(
    createSummaryRows(game).map(({ label, values }) => [label, values[0]]),
  );
}

describe('an x01 summary', () => {
  const gameOn121 = typeTotals(createTestGame('301'), [180]);

  it('counts only the darts thrown in the winning visit', () => {
    const game = throwDarts(typeTotals(gameOn121, [81]), 'D20');

    expect(getSummary(game)).toMatchObject({
      'Darts thrown': '7',
      'Three-dart average': '129.0',
    });
  });

  it.each([
    ['on the third dart', throwDarts(gameOn121, 'T20 20 T20')],
    ['on the second dart', throwDarts(gameOn121, 'T20 T20')],
    ['that is typed', applyVisitTotal(gameOn121, 140)],
    ['that is declared', applyVisitTotal(gameOn121, 0, { isBust: true })],
  ])('counts a bust %s as no points from three darts', (_name, game) => {
    expect(getSummary(game)).toMatchObject({
      'Darts thrown': '6',
      'Three-dart average': '90.0',
    });
  });

  it('counts a bust on the first dart as three darts', () => {
    const game = throwDarts(typeTotals(gameOn121, [81]), 'T20');

    expect(getSummary(game)['Darts thrown']).toBe('9');
  });

  it('takes the first-9 average from the first three visits', () => {
    const game = typeTotals(createTestGame('501'), [60, 60, 60, 180]);

    expect(getSummary(game)['First-9 average']).toBe('60.0');
  });

  it('takes the first-9 average from every leg', () => {
    const totals = [60, 60, 60, 121, 100];

    const game = typeTotals(createTestGame('301', 1, 3), totals);

    expect(getSummary(game)['First-9 average']).toBe('70.0');
  });

  it.each([
    [99, ['0', '0', '0']],
    [100, ['1', '0', '0']],
    [139, ['1', '0', '0']],
    [140, ['0', '1', '0']],
    [180, ['0', '0', '1']],
  ])('counts a visit of %i in one score band at most', (total, expected) => {
    const summary = getSummary(typeTotals(createTestGame('501'), [total]));

    expect([summary['100+'], summary['140+'], summary['180s']]).toEqual(
      expected,
    );
  });

  it('leaves a bust out of the highest visit', () => {
    const game = typeTotals(createTestGame('301'), [100, 100, 180]);

    expect(getSummary(game)['Highest visit']).toBe('100');
  });

  it('finds the highest checkout of the match', () => {
    const totals = [180, 121, 180, 81, 40];

    const game = typeTotals(createTestGame('301', 1, 3), totals);

    expect(getSummary(game)['Highest checkout']).toBe('121');
  });

  it('finds the leg won in the fewest darts', () => {
    const totals = [180, 81, 40, 180, 121];

    const game = typeTotals(createTestGame('301', 1, 3), totals);

    expect(getSummary(game)['Best leg (darts)']).toBe('6');
  });
});

describe('a Cricket summary', () => {
  it('has numbers for a game that ends 0-0', () => {
    const darts = 'T20 T19 T18 1 1 1 T17 T16 T15 1 1 1 Bull 25';

    const game = throwDarts(createTestGame('cricket', 2), darts);

    expect(createSummaryRows(game)).toEqual([
      { label: 'Marks per round', values: ['7.88', '0.00'] },
      { label: 'Most marks in a visit', values: ['9', '0'] },
      { label: 'Points', values: ['0', '0'] },
      { label: 'Darts thrown', values: ['8', '6'] },
    ]);
  });

  it('leaves out marks that neither close nor score', () => {
    const game = throwDarts(createTestGame('cricket'), 'T20 T20 T20');

    expect(getSummary(game)['Marks per round']).toBe('3.00');
  });
});

describe('an Around the Clock summary', () => {
  const game = throwDarts(createTestGame('atc'), 'Miss Miss Miss 1');

  it('counts the darts for a target across visits', () => {
    expect(getSummary(game)).toMatchObject({
      'Hardest target': '1',
      'Darts at that target': '4',
    });
  });

  it('gives the share of darts that hit', () => {
    expect(getSummary(game)['Hit rate']).toBe('25%');
  });
});

it.each(GAME_TYPES)('has no NaN for a %s player who has not thrown', type => {
  const rows = createSummaryRows(createTestGame(type, 2, 3));

  expect(JSON.stringify(rows)).not.toMatch(/NaN|Infinity/);
});
