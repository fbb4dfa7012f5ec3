import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { createGame } from '../../scorer/game';
import type { GameSetup } from '../../scorer/types';
import { saveNewGame } from '../../store/gameThunks';
import { useAppDispatch } from '../useStore';

interface GameStarter {
  isStarting: boolean;
  /** Stores a new game and replaces the calling screen with it. */
  startGame(setup: GameSetup): Promise<void>;
}

export function useStartGame(): GameStarter {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isStarting, setIsStarting] = useState(false);
  return {
    isStarting,
    async startGame(setup) {
      setIsStarting(true);
      const game = createGame(setup);
      if (await dispatch(saveNewGame(game))) {
        navigation.dispatch(StackActions.replace('Game', { gameId: game.id }));
      } else {
        setIsStarting(false);
      }
    },
  };
}
