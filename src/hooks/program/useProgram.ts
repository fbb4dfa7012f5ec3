import { useMemo, useState } from 'react';
import {
  countDoneSessions,
  createProgram,
  findNextSession,
  FREE_PROGRAM_WEEK,
} from '../../coaching/program';
import {
  computeStartingLevel,
  describeTarget,
  getProgramSeries,
} from '../../coaching/programTargets';
import type { Focus } from '../../coaching/focus';
import type { Program, ProgramSession } from '../../storage/coachingRecords';
import { markSession, startProgram } from '../../store/coachingThunks';
import { selectPreferences } from '../../store/profileSlice';
import { selectRounds } from '../../store/recordingsSlice';
import { useProFeature } from '../useProFeature';
import { useAppDispatch, useAppSelector } from '../useStore';
import { useToday } from '../useToday';

interface ProgramState {
  /** The stored program or, until there is one, a draft for the player's focus. */
  program: Program;
  startingLevel: number | null;
  doneCount: number;
  nextSession: ProgramSession | undefined;
  /** The week on screen, from 1 to 4. */
  week: number;
  isWeekLocked(week: number): boolean;
  selectWeek(week: number): void;
  getTarget(session: ProgramSession): string;
  toggleSession(session: ProgramSession): void;
  changeGoal(goal: Focus): Promise<void>;
}

export function useProgram(): ProgramState {
  const dispatch = useAppDispatch();
  const today = useToday();
  const storedProgram = useAppSelector(state => state.coaching.program);
  const rounds = useAppSelector(selectRounds);
  const { focus, units } = useAppSelector(selectPreferences);
  const program = useMemo(
    () => storedProgram ?? createProgram(focus, rounds, today),
    [storedProgram, focus, rounds, today],
  );
  const { isUnlocked } = useProFeature('fullProgram');
  const nextSession = findNextSession(program);
  const [week, selectWeek] = useState(
    nextSession?.programWeek ?? FREE_PROGRAM_WEEK,
  );
  const startingLevel = useMemo(
    () => computeStartingLevel(program, rounds),
    [program, rounds],
  );

  const changeGoal = async (goal: Focus): Promise<void> => {
    if (await dispatch(startProgram(goal))) {
      selectWeek(FREE_PROGRAM_WEEK);
    }
  };

  return {
    program,
    startingLevel,
    doneCount: countDoneSessions(program),
    nextSession,
    week,
    isWeekLocked: programWeek => !isUnlocked && programWeek > FREE_PROGRAM_WEEK,
    selectWeek,
    getTarget: session =>
      describeTarget(session, getProgramSeries(program), startingLevel, units),
    toggleSession: ({ id, doneAt }) =>
      dispatch(markSession(id, doneAt === null)),
    changeGoal,
  };
}
