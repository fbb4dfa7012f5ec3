import { useState } from 'react';
import { applyVisitTotal, getCurrentScore } from '../../scorer/game';
import type { Game, VisitTotal } from '../../scorer/types';
import { isCheckoutTotal } from '../../scorer/x01';
import { useServices } from '../useServices';
import { useGameEntry } from './useGameEntry';

const MAX_DIGIT_COUNT = 3;

export interface TotalInput {
  /** The digits typed so far, as a number. */
  typedTotal: number | null;
  /** A total that would finish the leg, and waits for `resolveCheckout`. */
  checkoutTotal: number | null;
  appendDigit(digit: number): void;
  deleteDigit(): void;
  enterTotal(total: number): void;
  enterBust(): void;
  resolveCheckout(visitTotal: VisitTotal): void;
  clearInput(): void;
}

/** Unfinished input is discarded when the pad closes, because it may be another player's turn when it reopens. */
export function useTotalInput(game: Game, isPadOpen: boolean): TotalInput {
  const { haptics } = useServices();
  const { submitEntry } = useGameEntry(game);
  const [digits, setDigits] = useState('');
  const [checkoutTotal, setCheckoutTotal] = useState<number | null>(null);

  function clearInput(): void {
    setDigits('');
    setCheckoutTotal(null);
  }

  if (!isPadOpen && (digits !== '' || checkoutTotal !== null)) {
    clearInput();
  }

  return {
    typedTotal: digits === '' ? null : Number(digits),
    checkoutTotal,
    clearInput,
    appendDigit(digit) {
      haptics.playHaptic('tap');
      setDigits(previous =>
        String(Number(`${previous}${digit}`)).slice(0, MAX_DIGIT_COUNT),
      );
    },
    deleteDigit() {
      haptics.playHaptic('tap');
      setDigits(previous => previous.slice(0, -1));
    },
    enterTotal(total) {
      clearInput();
      submitEntry(latestGame => {
        const isCheckout = isCheckoutTotal(total, getCurrentScore(latestGame));
        setCheckoutTotal(isCheckout ? total : null);
        return isCheckout ? latestGame : applyVisitTotal(latestGame, total);
      });
    },
    enterBust() {
      clearInput();
      submitEntry(latestGame =>
        applyVisitTotal(latestGame, 0, { isBust: true }),
      );
    },
    resolveCheckout({ total, ...options }) {
      clearInput();
      submitEntry(latestGame => applyVisitTotal(latestGame, total, options));
    },
  };
}
