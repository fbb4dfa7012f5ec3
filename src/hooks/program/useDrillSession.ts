import { useNavigation } from '@react-navigation/native';
import { useProgram } from './useProgram';

interface DrillSession {
  /** For example "Week 1, session 2". */
  name: string;
  target: string;
  isDone: boolean;
  /** Marks the session done, and returns to the program. */
  finishSession(): Promise<void>;
}

/** Returns the program session that a drill was opened for, or null if it is locked or has another drill by now. */
export function useDrillSession(
  drillId: string,
  sessionId: string | undefined,
): DrillSession | null {
  const navigation = useNavigation();
  const { program, isWeekLocked, getTarget, toggleSession } = useProgram();
  const session = program.sessions.find(({ id }) => id === sessionId);
  if (session?.drillId !== drillId || isWeekLocked(session.programWeek)) {
    return null;
  }
  return {
    name: `Week ${session.programWeek}, session ${session.session}`,
    target: getTarget(session),
    isDone: session.doneAt !== null,
    async finishSession() {
      if ((await toggleSession(session)) && navigation.isFocused()) {
        navigation.goBack();
      }
    },
  };
}
