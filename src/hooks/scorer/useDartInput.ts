import { useState } from 'react';
import { BULL_SEGMENT, MISS } from '../../scorer/darts';
import { applyDart } from '../../scorer/game';
import type { Dart, Game } from '../../scorer/types';
import { useServices } from '../useServices';
import { useGameEntry } from './useGameEntry';

export interface DartInput {
  /** The multiplier of the next dart. It returns to 1 after every dart. */
  multiplier: number;
  toggleMultiplier(multiplier: number): void;
  /** Returns what a key enters under the current multiplier, or null for a treble bull. */
  getKeyDart(baseDart: Dart): Dart | null;
  enterDart(dart: Dart): void;
}

export function useDartInput(game: Game): DartInput {
  const { haptics } = useServices();
  const { submitEntry } = useGameEntry(game);
  const [multiplier, setMultiplier] = useState(1);
  return {
    multiplier,
    toggleMultiplier(pressedMultiplier) {
      haptics.playHaptic('tap');
      setMultiplier(pressedMultiplier === multiplier ? 1 : pressedMultiplier);
    },
    getKeyDart({ seg, mult }) {
      if (seg === MISS.seg) {
        return MISS;
      }
      const isTrebleBull = seg === BULL_SEGMENT && multiplier === 3;
      return isTrebleBull ? null : { seg, mult: Math.max(mult, multiplier) };
    },
    enterDart(dart) {
      setMultiplier(1);
      submitEntry(latestGame => applyDart(latestGame, dart));
    },
  };
}
