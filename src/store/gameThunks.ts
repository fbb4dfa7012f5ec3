import type { Game } from '../scorer/types';
import type { HapticPattern } from '../services/HapticsService';
import { encodeGame, GAME_RECORD } from '../storage/gameRecords';
import { encodeRecord, getRecordKey } from '../storage/records';
import type { AppThunk } from './createStore';
import { createWriteThunk, type WriteThunk } from './createWriteThunk';
import {
  gameDeleted,
  gameSaved,
  getDecodedGame,
  selectGameById,
} from './gamesSlice';

function writeGame(game: Game): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const storedGame = encodeGame(game, new Date().toISOString());
    await storage.setMany(encodeRecord(GAME_RECORD, game.id, storedGame));
    dispatch(gameSaved(storedGame));
  };
}

function getHapticPattern(previousGame: Game, game: Game): HapticPattern {
  if (game.entries.length < previousGame.entries.length) {
    return 'tap';
  }
  const patterns = {
    open: 'tap',
    complete: 'impact',
    bust: 'warning',
    win: 'success',
  } as const;
  return patterns[game.visits.at(-1)?.status ?? 'open'];
}

export function saveNewGame(game: Game): WriteThunk {
  return createWriteThunk('The game was not started', writeGame(game));
}

/**
 * Stores the result of `update`, which receives the game as every earlier
 * update left it, however fast the player taps. To change nothing, `update`
 * returns its argument.
 */
export function updateGame(
  gameId: string,
  update: (game: Game) => Game,
): WriteThunk {
  return createWriteThunk(
    'The score was not changed',
    async (dispatch, getState, { haptics }) => {
      const storedGame = selectGameById(getState(), gameId);
      if (!storedGame) {
        throw new Error(`No stored game has the id "${gameId}".`);
      }
      const previousGame = getDecodedGame(storedGame);
      const game = update(previousGame);
      if (game !== previousGame) {
        await dispatch(writeGame(game));
        haptics.playHaptic(getHapticPattern(previousGame, game));
      }
    },
  );
}

export function deleteGame(gameId: string): WriteThunk {
  return createWriteThunk(
    'The game was not deleted',
    async (dispatch, _getState, { storage }) => {
      await storage.removeMany([getRecordKey(GAME_RECORD, gameId)]);
      dispatch(gameDeleted(gameId));
    },
  );
}
