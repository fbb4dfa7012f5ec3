import { useMemo } from 'react';
import type { Focus } from '../../coaching/focus';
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
  isWeekLocked(week: number): boolean;
  getTarget(session: ProgramSession): string;
  /** This and `changeGoal` resolve to whether the change was saved. */
  toggleSession(session: ProgramSession): Promise<boolean>;
  changeGoal(goal: Focus): Promise<boolean>;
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
  const startingLevel = useMemo(
    () => computeStartingLevel(program, rounds),
    [program, rounds],
  );

  return {
    program,
    startingLevel,
    doneCount: countDoneSessions(program),
    nextSession: findNextSession(program),
    isWeekLocked: programWeek => !isUnlocked && programWeek > FREE_PROGRAM_WEEK,
    getTarget: session =>
      describeTarget(session, getProgramSeries(program), startingLevel, units),
    toggleSession: ({ id, doneAt }) =>
      dispatch(markSession(id, doneAt === null)),
    changeGoal: goal => dispatch(startProgram(goal)),
  };
}
