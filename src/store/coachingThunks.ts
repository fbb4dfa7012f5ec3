import { findQualifiedBadges } from '../coaching/badges';
import type { Focus } from '../coaching/focus';
import { getLocalDay } from '../coaching/localDay';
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

function createProgramFromToday(state: RootState, goal: Focus): Program {
  return createProgram(goal, selectRounds(state), getLocalDay(Date.now()));
}

function saveProgram(buildProgram: (state: RootState) => Program): WriteThunk {
  return createWriteThunk(
    'Your program was not saved',
    async (dispatch, getState, { storage }) => {
      const program = buildProgram(getState());
      await storage.setMany(
        encodeRecord(PROGRAM_RECORD, SINGLETON_ID, program),
      );
      dispatch(programSaved(program));
    },
  );
}

/** Replaces the program, and with it every done session. */
export function startProgram(goal: Focus): WriteThunk {
  return saveProgram(state => createProgramFromToday(state, goal));
}

/** Starts a program for the player's focus when none is stored. */
export function markSession(sessionId: string, isDone: boolean): WriteThunk {
  return saveProgram(state =>
    setSessionDoneAt(
      state.coaching.program ??
        createProgramFromToday(state, selectPreferences(state).focus),
      sessionId,
      isDone ? new Date().toISOString() : null,
    ),
  );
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
