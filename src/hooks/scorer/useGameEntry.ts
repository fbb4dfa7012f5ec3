import { undoEntry } from '../../scorer/game';
import type { Game } from '../../scorer/types';
import { updateGame } from '../../store/gameThunks';
import { useAppDispatch } from '../useStore';

interface GameEntry {
  /** `applyEntry` receives the latest game, which can be ahead of the rendered one. */
  submitEntry(applyEntry: (game: Game) => Game): void;
  undoLastEntry(): void;
}

export function useGameEntry({ id, legIndex }: Game): GameEntry {
  const dispatch = useAppDispatch();
  return {
    submitEntry(applyEntry) {
      dispatch(
        updateGame(id, game => {
          // The second half of a double tap on the winning dart belongs to no leg.
          const isLegOver =
            game.state === 'finished' || game.legIndex > legIndex;
          return isLegOver ? game : applyEntry(game);
        }),
      );
    },
    undoLastEntry() {
      dispatch(updateGame(id, undoEntry));
    },
  };
}
