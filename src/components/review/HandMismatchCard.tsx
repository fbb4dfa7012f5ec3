import type { ReactElement } from 'react';
import type { Hand } from '../../analysis/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectPreferences } from '../../store/profileSlice';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

const HAND_WORDS: Record<Hand, string> = { L: 'left', R: 'right' };

interface HandMismatchCardProps {
  detectedHand: Hand | null;
  onSwitchHand(hand: Hand): void;
}

/** Appears when the video shows the other hand than the profile. */
export function HandMismatchCard({
  detectedHand,
  onSwitchHand,
}: HandMismatchCardProps): ReactElement | null {
  const profileHand = useAppSelector(state => selectPreferences(state).hand);
  if (detectedHand === null || detectedHand === profileHand) {
    return null;
  }
  return (
    <Card>
      <AppText variant="bodyStrong">
        That looked {HAND_WORDS[detectedHand]}-handed
      </AppText>
      <AppText variant="detail" color="textMuted">
        Your settings say that you throw with your {HAND_WORDS[profileHand]}{' '}
        hand.
      </AppText>
      <Button
        label={`Switch to ${HAND_WORDS[detectedHand]} hand`}
        variant="secondary"
        onPress={() => onSwitchHand(detectedHand)}
      />
    </Card>
  );
}
