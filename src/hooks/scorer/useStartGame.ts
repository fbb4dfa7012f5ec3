import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { createGame } from '../../scorer/game';
import type { GameSetup } from '../../scorer/types';
import { saveNewGame } from '../../store/gameThunks';
import { useAppDispatch } from '../useStore';

/** Returns a function that stores a new game and replaces the calling screen with it. */
export function useStartGame(): (setup: GameSetup) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isStartingRef = useRef(false);
  return async setup => {
    if (isStartingRef.current) {
      return;
    }
    isStartingRef.current = true;
    const game = createGame(setup);
    const isSaved = await dispatch(saveNewGame(game));
    // `replace` acts on the top screen, which is another one if the player has left.
    if (isSaved && navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('Game', { gameId: game.id }));
    } else {
      isStartingRef.current = false;
    }
  };
}
