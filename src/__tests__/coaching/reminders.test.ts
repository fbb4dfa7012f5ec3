import moment from 'moment';
import { planReminders } from '../../coaching/reminders';
import { createRound } from '../support/factories';

const OFF = {
  weeklyGoal: 2,
  hasWeeklyGoalReminder: false,
  hasMonthlySummaryReminder: false,
};
const WEEKLY = { ...OFF, hasWeeklyGoalReminder: true };
const MONTHLY = { ...OFF, hasMonthlySummaryReminder: true };
const WEDNESDAY = '2027-01-13 12:00';

/** Returns each reminder as "<local time> <title>". */
function listReminders(settings, now, roundDays = []) {
  const rounds = roundDays.map(localDay => createRound({ localDay }));
  return planReminders(rounds, settings, moment(now).valueOf()).map(
    ({ timestampMs, title }) =>
      `${moment(timestampMs).format('YYYY-MM-DD HH:mm')} ${title}`,
  );
}

describe('planReminders', () => {
  it('plans nothing until the player opts in', () => {
    expect(listReminders(OFF, WEDNESDAY, ['2027-01-12'])).toEqual([]);
  });

  it('counts the remaining rounds of each of four weeks', () => {
    expect(listReminders(WEEKLY, WEDNESDAY, ['2027-01-11'])).toEqual([
      '2027-01-15 18:00 1 round to go this week',
      '2027-01-22 18:00 2 rounds to go this week',
      '2027-01-29 18:00 2 rounds to go this week',
      '2027-02-05 18:00 2 rounds to go this week',
    ]);
  });

  it('skips a week whose goal is met', () => {
    const days = ['2027-01-11', '2027-01-12'];

    expect(listReminders(WEEKLY, WEDNESDAY, days)[0]).toMatch(/^2027-01-22/);
  });

  it('skips a time that has passed', () => {
    expect(listReminders(WEEKLY, '2027-01-15 18:00')[0]).toMatch(/^2027-01-22/);
  });

  it('announces the summary on the 1st, across New Year', () => {
    expect(listReminders(MONTHLY, '2026-12-31 23:00', ['2026-12-05'])).toEqual([
      '2027-01-01 09:00 Your December summary is ready',
    ]);
  });

  it('keeps the summary reminder early on the 1st', () => {
    expect(listReminders(MONTHLY, '2027-03-01 00:30', ['2027-02-28'])).toEqual([
      '2027-03-01 09:00 Your February summary is ready',
    ]);
  });

  it('announces no summary for a month without rounds', () => {
    expect(listReminders(MONTHLY, WEDNESDAY, ['2026-12-05'])).toEqual([]);
  });
});
