import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeVisit } from '../../scorer/gameText';
import type { Game, Visit } from '../../scorer/types';
import { selectUsesVisitTotals } from '../../store/gamesSlice';
import { useKeepAwake } from '../useKeepAwake';
import { useAppSelector } from '../useStore';

export type PadMode = 'darts' | 'total';

interface GamePlay {
  padMode: PadMode;
  setPadMode(padMode: PadMode): void;
  /** The visit that won the previous leg, until the player starts the next. */
  legWinningVisit: Visit | null;
  startNextLeg(): void;
}

/** The state of a game's screen that is not stored. */
export function useGamePlay(game: Game): GamePlay {
  useKeepAwake();
  const usesTotals = useAppSelector(state =>
    selectUsesVisitTotals(state, game.id),
  );
  const [padMode, setPadMode] = useState<PadMode>(
    usesTotals ? 'total' : 'darts',
  );
  const [startedLegIndex, setStartedLegIndex] = useState(game.legIndex);
  // An undo went back into an earlier leg, whose result must show again.
  if (game.legIndex < startedLegIndex) {
    setStartedLegIndex(game.legIndex);
  }

  const lastVisit = game.visits.at(-1) ?? null;
  const announcement = lastVisit && describeVisit(game.type, lastVisit);
  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  return {
    padMode,
    setPadMode,
    legWinningVisit: game.legIndex > startedLegIndex ? lastVisit : null,
    startNextLeg: () => setStartedLegIndex(game.legIndex),
  };
}
