import {
  createSelector,
  createSlice,
  current,
  weakMapMemoize,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { isDefaultPlayerName } from '../scorer/playerNames';
import { isX01 } from '../scorer/x01';
import {
  decodeGame,
  endsWithVisitTotal,
  type StoredGame,
} from '../storage/gameRecords';
import { stateLoaded } from './actions';
import type { RootState } from './createStore';

/** Names are remembered from this many of the latest games. */
const NAME_HISTORY_GAME_COUNT = 50;

function compareByRecency(first: StoredGame, second: StoredGame): number {
  return first.updatedAt < second.updatedAt ? 1 : -1;
}

/** Reads the plain array, because filtering the draft would create a proxy for every game. */
function excludeGame(draft: StoredGame[], gameId: string): StoredGame[] {
  return current(draft).filter(game => game.id !== gameId);
}

export const gamesSlice = createSlice({
  name: 'games',
  initialState: (): StoredGame[] => [],
  reducers: {
    gameSaved: (games, { payload }: PayloadAction<StoredGame>) => [
      payload,
      ...excludeGame(games, payload.id),
    ],
    gameDeleted: (games, { payload }: PayloadAction<string>) =>
      excludeGame(games, payload),
  },
  extraReducers: builder => {
    builder.addCase(stateLoaded, (_games, { payload }) =>
      [...payload.games].sort(compareByRecency),
    );
  },
});

export const { gameSaved, gameDeleted } = gamesSlice.actions;

/** Replays each stored version of a game once, however many screens show it. */
export const getDecodedGame = weakMapMemoize(decodeGame);

/** Returns every game, the most recently played first. */
export function selectGames(state: RootState): StoredGame[] {
  return state.games;
}

export function selectGameById(
  state: RootState,
  gameId: string,
): StoredGame | undefined {
  return state.games.find(game => game.id === gameId);
}

/** Returns the names that players typed, the most recently used first. */
export const selectRecentPlayerNames = createSelector(selectGames, games => {
  const names = games
    .slice(0, NAME_HISTORY_GAME_COUNT)
    .flatMap(game => game.players);
  return [...new Set(names)].filter(name => !isDefaultPlayerName(name));
});

/** Returns whether the game's latest entry was a typed total; before its first entry, the previous x01 game's. */
export function selectUsesVisitTotals(
  state: RootState,
  gameId: string,
): boolean {
  const game = [selectGameById(state, gameId), ...state.games].find(
    candidate => candidate && isX01(candidate.type) && candidate.entries !== '',
  );
  return game !== undefined && endsWithVisitTotal(game);
}
