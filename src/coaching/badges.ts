import type { Badge, BadgeId, Program } from '../storage/coachingRecords';
import type { Round } from '../storage/schemas';
import { groupPracticeDays } from './practiceDays';
import { computeStreakLengths } from './streak';

const STREAK_DAY_COUNT = 7;
const HIGH_INDEX = 80;

export const BADGE_TEXT: Record<BadgeId, { title: string; detail: string }> = {
  firstRound: { title: 'First round', detail: 'Save your first round.' },
  rounds10: { title: '10 rounds', detail: 'Save 10 rounds.' },
  rounds50: { title: '50 rounds', detail: 'Save 50 rounds.' },
  rounds100: { title: '100 rounds', detail: 'Save 100 rounds.' },
  streak7: {
    title: '7-day streak',
    detail: 'Save a round on 7 days in a row.',
  },
  index80: {
    title: 'Index 80',
    detail: 'Throw a round with a consistency of 80 or more.',
  },
  programComplete: {
    title: 'Program done',
    detail: 'Finish all 12 sessions of the 4-week program.',
  },
};

function findStreakRound(rounds: readonly Round[]): Round | undefined {
  const practiceDays = groupPracticeDays(rounds);
  const index = computeStreakLengths(practiceDays).indexOf(STREAK_DAY_COUNT);
  return index >= 0 ? practiceDays[index].rounds[0] : undefined;
}

function findCompletionTime(program: Program): string | undefined {
  const doneTimes = program.sessions.flatMap(({ doneAt }) => doneAt ?? []);
  return doneTimes.length === program.sessions.length
    ? doneTimes.sort().pop()
    : undefined;
}

/** Returns the badges that the history qualifies for, each dated by the event that earned it. */
export function findQualifiedBadges(
  rounds: readonly Round[],
  program: Program | null,
): Badge[] {
  const highRound = rounds.find(round => round.consistencyIndex >= HIGH_INDEX);
  const candidates: [BadgeId, string | undefined][] = [
    ['firstRound', rounds[0]?.createdAt],
    ['rounds10', rounds[9]?.createdAt],
    ['rounds50', rounds[49]?.createdAt],
    ['rounds100', rounds[99]?.createdAt],
    ['streak7', findStreakRound(rounds)?.createdAt],
    ['index80', highRound?.createdAt],
    ['programComplete', program ? findCompletionTime(program) : undefined],
  ];
  return candidates.flatMap(([id, earnedAt]) =>
    earnedAt === undefined ? [] : { id, earnedAt },
  );
}
