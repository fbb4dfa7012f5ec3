import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { BADGE_TEXT } from '../../coaching/badges';
import type { BadgeId } from '../../storage/coachingRecords';
import { celebrationEnded } from '../../store/coachingSlice';
import { awardBadges } from '../../store/coachingThunks';
import { selectRounds } from '../../store/recordingsSlice';
import { useServices } from '../useServices';
import { useAppDispatch, useAppSelector } from '../useStore';

const CELEBRATION_DURATION_MS = 3500;

/**
 * Awards badges as the history changes, and returns the one to celebrate now.
 * Badges that the history already qualifies for at launch are awarded silently.
 */
export function useBadgeCelebration(): BadgeId | undefined {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const rounds = useAppSelector(selectRounds);
  const program = useAppSelector(state => state.coaching.program);
  const badgeId = useAppSelector(state => state.coaching.celebrationQueue[0]);
  const isLaunch = useRef(true);

  useEffect(() => {
    dispatch(awardBadges({ shouldCelebrate: !isLaunch.current }));
    isLaunch.current = false;
  }, [dispatch, rounds, program]);

  useEffect(() => {
    if (!badgeId) {
      return undefined;
    }
    haptics.playHaptic('success');
    AccessibilityInfo.announceForAccessibility(
      `New badge: ${BADGE_TEXT[badgeId].title}`,
    );
    const timer = setTimeout(
      () => dispatch(celebrationEnded()),
      CELEBRATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [badgeId, dispatch, haptics]);

  return badgeId;
}
