import { findQualifiedBadges } from '../../coaching/badges';
import { flattenRounds } from '../../coaching/practiceDays';
import { createProgram } from '../../coaching/program';
import type { Program } from '../../storage/coachingRecords';
import type { Round } from '../../storage/schemas';
import {
  createDays,
  createRoundsOn,
  FIRST_DAY,
} from '../support/progressFactories';

function getBadgeIds(rounds: Round[], program: Program | null = null) {
  return findQualifiedBadges(rounds, program).map(({ id }) => id);
}

function createDailyRounds(dayCount: number) {
  return flattenRounds(createDays(Array(dayCount).fill({}), 1));
}

function createProgramWithDoneSessions(doneCount: number): Program {
  const program = createProgram('release', [], FIRST_DAY);
  const sessions = program.sessions.map((session, index) => ({
    ...session,
    doneAt: index < doneCount ? '2026-04-01T12:00:00.000Z' : null,
  }));
  return { ...program, sessions };
}

describe('findQualifiedBadges', () => {
  it.each([
    ['firstRound', 1],
    ['rounds10', 10],
    ['rounds50', 50],
    ['rounds100', 100],
  ])('gives %s at exactly %d rounds', (id, count) => {
    expect(getBadgeIds(createRoundsOn(FIRST_DAY, count - 1))).not.toContain(id);
    expect(getBadgeIds(createRoundsOn(FIRST_DAY, count))).toContain(id);
  });

  it('gives index80 from an index of 80', () => {
    const createRounds = (consistencyIndex: number) =>
      createRoundsOn(FIRST_DAY, 1, { consistencyIndex });

    expect(getBadgeIds(createRounds(79))).not.toContain('index80');
    expect(getBadgeIds(createRounds(80))).toContain('index80');
  });

  it('dates streak7 by the seventh day', () => {
    expect(findQualifiedBadges(createDailyRounds(9), null)).toContainEqual({
      id: 'streak7',
      earnedAt: '2026-03-08T12:00:00.000Z',
    });
  });

  it('withholds streak7 from seven days with a gap', () => {
    const rounds = createDailyRounds(8).filter((_, index) => index !== 3);

    expect(getBadgeIds(rounds)).not.toContain('streak7');
  });

  it('gives programComplete only for all twelve sessions', () => {
    expect(getBadgeIds([], createProgramWithDoneSessions(11))).toEqual([]);
    expect(getBadgeIds([], createProgramWithDoneSessions(12))).toEqual([
      'programComplete',
    ]);
  });
});
