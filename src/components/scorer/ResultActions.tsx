import type { ReactElement, ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { undoEntry } from '../../scorer/game';
import type { Game } from '../../scorer/types';
import { updateGame } from '../../store/gameThunks';
import { Undo2 } from '../../theme/icons';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TapGuard } from './TapGuard';

/** A repeated tap finds the win already undone, and changes nothing. */
function undoWin(game: Game): Game {
  return game.visits.at(-1)?.status === 'win' ? undoEntry(game) : game;
}

interface ResultActionsProps {
  gameId: string;
  /** The primary button. */
  children: ReactNode;
}

/** The footer after a leg or a match, which appears where the pad was. */
export function ResultActions({
  gameId,
  children,
}: ResultActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <TapGuard>
      <ButtonRow>
        <Button
          label="Undo win"
          icon={Undo2}
          variant="secondary"
          onPress={() => dispatch(updateGame(gameId, undoWin))}
        />
        {children}
      </ButtonRow>
    </TapGuard>
  );
}
