import type { Program, ProgramSession } from '../storage/coachingRecords';
import type { Round } from '../storage/schemas';
import { METRIC_AREAS } from './areas';
import { getDrillsForArea } from './drills';
import type { Focus } from './focus';
import type { LocalDay } from './localDay';
import { groupPracticeDays } from './practiceDays';
import {
  DEFAULT_PRIORITY_METRIC,
  findRecentPriorityMetric,
} from './priorityArea';
import { getFocusSeries } from './series';

export const FREE_PROGRAM_WEEK = 1;

interface ProgramWeek {
  title: string;
  description: string;
  /** For each session, an index into the area's drills, which run from basic to advanced. */
  drillIndexes: number[];
  /** How far below the starting level the week's targets lie. */
  reduction: number;
}

export const PROGRAM_WEEKS: readonly ProgramWeek[] = [
  {
    title: 'Learn the feel',
    description: 'Meet the first two drills and match your starting level.',
    drillIndexes: [0, 1, 0],
    reduction: 0,
  },
  {
    title: 'Make it repeat',
    description: 'Keep last week’s feel and add a harder drill.',
    drillIndexes: [1, 2, 1],
    reduction: 0.07,
  },
  {
    title: 'Tighten up',
    description: 'Longer drills, and a target clearly better than your start.',
    drillIndexes: [2, 3, 2],
    reduction: 0.14,
  },
  {
    title: 'Take it to a match',
    description: 'Hold your new level when every dart counts.',
    drillIndexes: [3, 2, 3],
    reduction: 0.2,
  },
];

/** The goal `none` trains the metric that needs work in `rounds`. */
export function createProgram(
  goal: Focus,
  rounds: readonly Round[],
  startDay: LocalDay,
): Program {
  const metricName =
    getFocusSeries(goal).metricName ??
    findRecentPriorityMetric(groupPracticeDays(rounds)) ??
    DEFAULT_PRIORITY_METRIC;
  const drills = getDrillsForArea(METRIC_AREAS[metricName]);
  const sessions = PROGRAM_WEEKS.flatMap(({ drillIndexes }, weekIndex) =>
    drillIndexes.map((drillIndex, sessionIndex) => ({
      id: `week${weekIndex + 1}-session${sessionIndex + 1}`,
      programWeek: weekIndex + 1,
      session: sessionIndex + 1,
      drillId: drills[drillIndex].id,
      doneAt: null,
    })),
  );
  return { goal, metricName, startDay, sessions };
}

export function setSessionDoneAt(
  program: Program,
  sessionId: string,
  doneAt: string | null,
): Program {
  return {
    ...program,
    sessions: program.sessions.map(session =>
      session.id === sessionId ? { ...session, doneAt } : session,
    ),
  };
}

export function countDoneSessions({ sessions }: Program): number {
  return sessions.filter(({ doneAt }) => doneAt !== null).length;
}

/** Returns undefined when the program is complete. */
export function findNextSession({
  sessions,
}: Program): ProgramSession | undefined {
  return sessions.find(({ doneAt }) => doneAt === null);
}
