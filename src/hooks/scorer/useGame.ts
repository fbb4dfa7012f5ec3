import type { Game } from '../../scorer/types';
import { getDecodedGame, selectGameById } from '../../store/gamesSlice';
import { useAppSelector } from '../useStore';

/** `damaged` means that the stored entries break the rules. */
export type GameError = 'deleted' | 'damaged';

type GameResult =
  { game: Game; error: null } | { game: null; error: GameError };

export function useGame(gameId: string): GameResult {
  const storedGame = useAppSelector(state => selectGameById(state, gameId));
  if (!storedGame) {
    return { game: null, error: 'deleted' };
  }
  try {
    return { game: getDecodedGame(storedGame), error: null };
  } catch {
    return { game: null, error: 'damaged' };
  }
}
