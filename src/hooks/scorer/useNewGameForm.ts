import { useState } from 'react';
import { isDefaultPlayerName } from '../../scorer/playerNames';
import { MAX_PLAYER_COUNT, type GameSetup } from '../../scorer/types';
import { selectGames, selectRecentPlayerNames } from '../../store/gamesSlice';
import { useAppSelector } from '../useStore';

const DEFAULT_SETUP: GameSetup = {
  type: '501',
  players: ['', ''],
  legCount: 1,
};
const MAX_SUGGESTION_COUNT = 6;

export interface NewGameForm {
  setup: GameSetup;
  /** Remembered names that `addPlayer` has room for. */
  suggestedNames: string[];
  changeSetup(changes: Partial<GameSetup>): void;
  setPlayerCount(playerCount: number): void;
  setPlayerName(playerIndex: number, name: string): void;
  /** Fills the first empty name, or else adds a player. */
  addPlayer(name: string): void;
}

/** Starts from the setup of the latest game. */
export function useNewGameForm(): NewGameForm {
  const latestSetup = useAppSelector(selectGames).at(0) ?? DEFAULT_SETUP;
  const recentNames = useAppSelector(selectRecentPlayerNames);
  const [setup, setSetup] = useState<GameSetup>({
    type: latestSetup.type,
    legCount: latestSetup.legCount,
    players: latestSetup.players.map(name =>
      isDefaultPlayerName(name) ? '' : name,
    ),
  });
  const { players } = setup;
  const freeIndex = [...players, ''].findIndex(name => name.trim() === '');

  function changeSetup(changes: Partial<GameSetup>): void {
    setSetup(previous => ({ ...previous, ...changes }));
  }

  function setPlayerName(playerIndex: number, name: string): void {
    const names = [...players];
    names[playerIndex] = name;
    changeSetup({ players: names });
  }

  return {
    setup,
    suggestedNames:
      freeIndex < MAX_PLAYER_COUNT
        ? recentNames
            .filter(name => !players.includes(name))
            .slice(0, MAX_SUGGESTION_COUNT)
        : [],
    changeSetup,
    setPlayerName,
    setPlayerCount: length =>
      changeSetup({
        players: Array.from({ length }, (_, index) => players[index] ?? ''),
      }),
    addPlayer: name => setPlayerName(freeIndex, name),
  };
}
