import { applyVisitTotal } from '../../scorer/game';
import { decodeGame, encodeGame } from '../../storage/gameRecords';
import { createTestGame, throwDarts, typeTotals } from '../support/scorerGames';

const UPDATED_AT = '2027-01-10T12:00:00.000Z';

describe('a stored game', () => {
  const gameOn46 = throwDarts(
    typeTotals(createTestGame('301'), [180]),
    '25 Bull Miss',
  );
  const game = applyVisitTotal(
    applyVisitTotal(gameOn46, 46, { isBust: true }),
    46,
    { dartCount: 2 },
  );

  it('has one token for each entry', () => {
    expect(encodeGame(game, UPDATED_AT).entries).toBe(
      '180/3 25 Bull Miss 46/bust 46/2',
    );
  });

  it('decodes every kind of token', () => {
    expect(decodeGame(encodeGame(game, UPDATED_AT))).toEqual(game);
  });

  it.each(['T21', '179/3', '180/3 121/3 20', '60/1'])(
    'refuses the damaged entries "%s"',
    entries => {
      const storedGame = { ...encodeGame(game, UPDATED_AT), entries };

      expect(() => decodeGame(storedGame)).toThrow();
    },
  );
});
