import fc from 'fast-check';
import { suggestCheckout } from '../../scorer/checkout';
import { ALL_DARTS } from '../../scorer/darts';
import {
  applyDart,
  applyVisitTotal,
  getCurrentScore,
  getRemainingDartCount,
  undoEntry,
} from '../../scorer/game';
import { getOpenVisit } from '../../scorer/replayEntries';
import { GAME_TYPES, type Game, type GameType } from '../../scorer/types';
import { isValidVisitTotal, isX01 } from '../../scorer/x01';
import { decodeGame, encodeGame } from '../../storage/gameRecords';
import { createTestGame, getScores } from '../support/scorerGames';

const PARAMETERS = { seed: 501, numRuns: 40 };

const moveArbitrary = fc.record({
  kind: fc.constantFrom('dart', 'total', 'suggestion'),
  dart: fc.constantFrom(...ALL_DARTS),
  total: fc.integer({ min: 0, max: 180 }).filter(isValidVisitTotal),
});
type Move = typeof moveArbitrary extends fc.Arbitrary<infer T> ? T : never;

/** Following a suggestion makes legs end, which random darts seldom do. */
function applyMove(game: Game, { kind, dart, total }: Move) {
  if (kind === 'total' && isX01(game.type) && !getOpenVisit(game)) {
    return applyVisitTotal(game, total);
  }
  const route = suggestCheckout(
    getCurrentScore(game),
    getRemainingDartCount(game),
  );
  return applyDart(game, kind === 'suggestion' && route ? route[0] : dart);
}

/** Generates every state of a game, from its start. */
function createStatesArbitrary(types: readonly GameType[]) {
  return fc
    .tuple(
      fc.constantFrom(...types),
      fc.integer({ min: 1, max: 4 }),
      fc.constantFrom(1, 3),
      fc.array(moveArbitrary, { minLength: 80, maxLength: 120 }),
    )
    .map(([type, playerCount, legCount, moves]) => {
      const states = [createTestGame(type, playerCount, legCount)];
      for (const move of moves) {
        const game = states[states.length - 1];
        if (game.state === 'active') {
          states.push(applyMove(game, move));
        }
      }
      return states;
    });
}

describe('any game', () => {
  it('returns to the previous state when an entry is undone', () => {
    fc.assert(
      fc.property(createStatesArbitrary(GAME_TYPES), states => {
        const undoneStates = states.slice(1).map(undoEntry);

        expect(JSON.stringify(undoneStates)).toBe(
          JSON.stringify(states.slice(0, -1)),
        );
      }),
      PARAMETERS,
    );
  });

  it('never has an x01 score of 1 or below 0', () => {
    fc.assert(
      fc.property(createStatesArbitrary(['501', '301']), states => {
        const scores = states.flatMap(getScores);

        expect(scores.filter(score => score === 1 || score < 0)).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('is the same after it is stored and read', () => {
    fc.assert(
      fc.property(createStatesArbitrary(GAME_TYPES), states => {
        const game = states[states.length - 1];

        expect(decodeGame(encodeGame(game, ''))).toEqual(game);
      }),
      PARAMETERS,
    );
  });
});
