import {
  applyDart,
  createGame,
  getRemainingDartCount,
  getRematchSetup,
  getRoundNumber,
  undoEntry,
} from '../../scorer/game';
import {
  createGameAt,
  createTestGame,
  getScores,
  throwDarts,
  typeTotals,
} from '../support/scorerGames';

describe('createGame', () => {
  it('creates an active game with no visits', () => {
    const game = createGame({ type: '501', players: ['Alex'] });

    expect(game).toMatchObject({
      id: expect.any(String),
      type: '501',
      players: ['Alex'],
      visits: [],
      winner: null,
      state: 'active',
    });
  });

  it.each([
    { players: ['Sam', 'sam', 'Sam'], expected: ['Sam', 'sam 2', 'Sam 3'] },
    { players: ['Jo 2', 'Jo', 'Jo'], expected: ['Jo 2', 'Jo', 'Jo 3'] },
    { players: ['', '  '], expected: ['Player 1', 'Player 2'] },
    { players: ['Player 2', ''], expected: ['Player 2', 'Player 2 2'] },
    { players: [' 🎯 ', '🎯'], expected: ['🎯', '🎯 2'] },
  ])('makes the names $players unique', ({ players, expected }) => {
    expect(createGame({ type: '501', players }).players).toEqual(expected);
  });

  it.each([0, 5])('refuses %i players', playerCount => {
    const players = Array(playerCount).fill('');

    expect(() => createGame({ type: '501', players })).toThrow(/1 to 4/);
  });

  it.each([0, 2, -1, 1.5])('refuses a leg count of %d', legCount => {
    expect(() => createTestGame('501', 2, legCount)).toThrow(/legCount/);
  });
});

describe('applyDart', () => {
  it.each([
    { seg: 21, mult: 1 },
    { seg: 20, mult: 4 },
    { seg: 20, mult: 0 },
    { seg: 25, mult: 3 },
    { seg: 1.5, mult: 2 },
  ])('refuses seg $seg with mult $mult', dart => {
    expect(() => applyDart(createTestGame('501'), dart)).toThrow(/No dart/);
  });

  it('does not count a miss with mult 2 as a double', () => {
    const game = applyDart(createTestGame('501'), { seg: 0, mult: 2 });

    expect(game.entries).toEqual([{ seg: 0, mult: 1 }]);
  });

  it('refuses a dart after the win', () => {
    expect(() => throwDarts(createGameAt(40), 'D20 D20')).toThrow(/finished/);
  });

  it('leaves the previous game unchanged', () => {
    const game = throwDarts(createTestGame('cricket', 2), 'T20');
    const json = JSON.stringify(game);

    throwDarts(game, 'T20');

    expect(JSON.stringify(game)).toBe(json);
  });
});

describe('undoEntry', () => {
  it('reopens a finished game for the same player', () => {
    const game = undoEntry(throwDarts(createGameAt(40, 2), 'D20'));

    expect(game).toMatchObject({
      state: 'active',
      winner: null,
      playerIndex: 0,
    });
    expect(getScores(game)[0]).toBe(40);
  });

  it('returns to the last dart of the previous visit', () => {
    const game = undoEntry(throwDarts(createTestGame('501', 2), '20 20 20'));

    expect(game.playerIndex).toBe(0);
    expect(getScores(game)[0]).toBe(461);
    expect(getRemainingDartCount(game)).toBe(1);
  });

  it('returns to the previous leg', () => {
    const game = createGameAt(40, 2, 3);

    expect(undoEntry(throwDarts(game, 'D20'))).toEqual(game);
  });

  it('changes nothing in a new game', () => {
    const game = createTestGame('501');

    expect(undoEntry(game)).toEqual(game);
  });
});

describe('legs', () => {
  const STARTER_WINS = [180, 0, 121];
  const SECOND_PLAYER_WINS = [0, 180, 0, 121];

  it.each([[STARTER_WINS], [SECOND_PLAYER_WINS]])(
    'lets the second player start leg 2 after the totals %j',
    totals => {
      const game = typeTotals(createTestGame('301', 2, 3), totals);

      expect(game).toMatchObject({ legIndex: 1, playerIndex: 1 });
    },
  );

  it('resets the scores for the next leg', () => {
    const game = typeTotals(createTestGame('301', 2, 3), STARTER_WINS);

    expect(getScores(game)).toEqual([301, 301]);
  });

  it('ends the match when a player has a majority of the legs', () => {
    const totals = [...STARTER_WINS, ...SECOND_PLAYER_WINS];

    const game = typeTotals(createTestGame('301', 2, 3), totals);

    expect(game).toMatchObject({ winner: 'Alex', legWinCounts: [2, 0] });
  });

  it('lets a solo player play every leg', () => {
    const game = typeTotals(createTestGame('301', 1, 3), [180, 121, 180, 121]);

    expect(game).toMatchObject({ state: 'active', legIndex: 2 });
  });
});

describe('getRoundNumber', () => {
  it.each([
    ['1 1 1 1 1', 1],
    ['1 1 1 1 1 1', 2],
  ])('with two players, after %s is %i', (darts, expected) => {
    const game = throwDarts(createTestGame('cricket', 2), darts);

    expect(getRoundNumber(game)).toBe(expected);
  });
});

describe('getRematchSetup', () => {
  it('lets the second player throw first', () => {
    expect(getRematchSetup(createTestGame('cricket', 3, 5))).toEqual({
      type: 'cricket',
      players: ['Sam', 'Jo', 'Alex'],
      legCount: 5,
    });
  });
});
