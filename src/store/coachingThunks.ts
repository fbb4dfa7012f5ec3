import { findQualifiedBadges } from '../coaching/badges';
import type { Focus } from '../coaching/focus';
import { createProgram, setSessionDoneAt } from '../coaching/program';
import {
  BADGE_RECORD,
  PROGRAM_RECORD,
  type Program,
} from '../storage/coachingRecords';
import { encodeRecord, SINGLETON_ID } from '../storage/records';
import { badgesEarned, programSaved } from './coachingSlice';
import type { RootState } from './createStore';
import { createWriteThunk, type WriteThunk } from './createWriteThunk';
import { selectPreferences } from './profileSlice';
import { selectRounds } from './recordingsSlice';

function saveProgram(
  buildProgram: (state: RootState, now: string) => Program,
): WriteThunk {
  return createWriteThunk(
    'Your program was not saved',
    async (dispatch, getState, { storage }) => {
      const program = buildProgram(getState(), new Date().toISOString());
      await storage.setMany(
        encodeRecord(PROGRAM_RECORD, SINGLETON_ID, program),
      );
      dispatch(programSaved(program));
    },
  );
}

/** Replaces the program, and with it every done session. */
export function startProgram(goal: Focus): WriteThunk {
  return saveProgram((state, now) =>
    createProgram(goal, selectRounds(state), now),
  );
}

/** Starts a program for the player's focus when none is stored. */
export function markSession(sessionId: string, isDone: boolean): WriteThunk {
  return saveProgram((state, now) => {
    const program =
      state.coaching.program ??
      createProgram(selectPreferences(state).focus, selectRounds(state), now);
    return setSessionDoneAt(program, sessionId, isDone ? now : null);
  });
}

/** Stores every badge that the history qualifies for and the player does not have yet. */
export function awardBadges({
  shouldCelebrate,
}: {
  shouldCelebrate: boolean;
}): WriteThunk {
  return createWriteThunk(
    'Your new badge was not saved',
    async (dispatch, getState, { storage }) => {
      const { program, badges: earnedBadges } = getState().coaching;
      const badges = findQualifiedBadges(
        selectRounds(getState()),
        program,
      ).filter(({ id }) => earnedBadges.every(badge => badge.id !== id));
      if (badges.length === 0) {
        return;
      }
      const entries = badges.map(badge =>
        encodeRecord(BADGE_RECORD, badge.id, badge),
      );
      await storage.setMany(Object.assign({}, ...entries));
      dispatch(badgesEarned({ badges, shouldCelebrate }));
    },
  );
}
