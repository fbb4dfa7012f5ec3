import moment from 'moment';
import vm from 'node:vm';
import { getLocalDay } from '../../coaching/localDay';
import { listFinishedMonths } from '../../coaching/monthlySummary';
import { groupPracticeDays } from '../../coaching/practiceDays';
import { computeCurrentStreak } from '../../coaching/streak';
import { countRoundsInWeek, listWeekDays } from '../../coaching/weeklyGoal';
import type { Round } from '../../storage/schemas';
import { createRoundsOn } from '../support/progressFactories';

// Jest gives tests a copy of `process.env`; only the real one changes the time zone.
const environment: NodeJS.ProcessEnv = vm.runInThisContext('process.env');
const originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(timeZone: string) {
  environment.TZ = timeZone;
}

function getDayAt(timestamp: string) {
  return getLocalDay(Date.parse(timestamp));
}

/** Creates a round at each timestamp, in the current time zone. */
function throwRoundsAt(...timestamps: string[]) {
  return timestamps.flatMap(createdAt =>
    createRoundsOn(getDayAt(createdAt), 1, { createdAt }),
  );
}

function getStreakAt(rounds: Round[], timestamp: string) {
  return computeCurrentStreak(groupPracticeDays(rounds), getDayAt(timestamp));
}

beforeEach(() => setTimeZone('Europe/London'));

afterEach(() => jest.restoreAllMocks());

afterAll(() => setTimeZone(originalTimeZone));

describe('local day', () => {
  it('changes at local midnight, not at UTC midnight', () => {
    expect(getDayAt('2026-06-10T22:59:59Z')).toBe('2026-06-10');
    expect(getDayAt('2026-06-10T23:00:00Z')).toBe('2026-06-11');
  });

  it('follows a new time zone although the Date getters keep the old one, as on Hermes', () => {
    jest
      .spyOn(Date.prototype, 'getDate')
      .mockImplementation(Date.prototype.getUTCDate);

    setTimeZone('Australia/Sydney');

    expect(getDayAt('2026-06-10T20:00:00Z')).toBe('2026-06-11');
  });
});

describe('streak', () => {
  it('is 0 without rounds', () => {
    expect(getStreakAt([], '2026-06-10T12:00Z')).toBe(0);
  });

  it('counts a day once, however many rounds it has', () => {
    const rounds = throwRoundsAt('2026-06-10T10:00Z', '2026-06-10T11:00Z');

    expect(getStreakAt(rounds, '2026-06-10T12:00Z')).toBe(1);
  });

  it('counts rounds on either side of midnight as two days', () => {
    const rounds = throwRoundsAt('2026-01-10T23:59Z', '2026-01-11T00:01Z');

    expect(getStreakAt(rounds, '2026-01-11T00:02Z')).toBe(2);
  });

  it("is still alive before today's round", () => {
    const rounds = throwRoundsAt('2026-01-09T08:00Z', '2026-01-10T08:00Z');

    expect(getStreakAt(rounds, '2026-01-11T23:59Z')).toBe(2);
  });

  it('ends once a whole day has passed without a round', () => {
    const rounds = throwRoundsAt('2026-01-09T08:00Z', '2026-01-10T08:00Z');

    expect(getStreakAt(rounds, '2026-01-12T00:00Z')).toBe(0);
  });

  it('restarts after a gap', () => {
    const rounds = throwRoundsAt('2026-01-08T08:00Z', '2026-01-10T08:00Z');

    expect(getStreakAt(rounds, '2026-01-10T09:00Z')).toBe(1);
  });

  it('continues through the 23-hour day when the clocks go forward', () => {
    const rounds = throwRoundsAt(
      '2026-03-28T23:30+00:00',
      '2026-03-29T00:30+00:00',
      '2026-03-30T00:10+01:00',
    );

    expect(getStreakAt(rounds, '2026-03-30T00:20+01:00')).toBe(3);
  });

  it('counts the 25-hour day once when the clocks go back', () => {
    const rounds = throwRoundsAt(
      '2026-10-25T00:10+01:00',
      '2026-10-25T23:50+00:00',
      '2026-10-26T12:00+00:00',
    );

    expect(getStreakAt(rounds, '2026-10-26T13:00+00:00')).toBe(2);
  });

  it('continues through New Year', () => {
    const rounds = throwRoundsAt('2026-12-31T20:00Z', '2027-01-01T20:00Z');

    expect(getStreakAt(rounds, '2027-01-01T21:00Z')).toBe(2);
  });

  it('keeps the days that were played before a move east', () => {
    const rounds = throwRoundsAt('2026-01-09T08:00Z', '2026-01-10T22:00Z');

    setTimeZone('Australia/Sydney');

    expect(getStreakAt(rounds, '2026-01-11T20:00+11:00')).toBe(2);
  });

  it('keeps a day that is tomorrow after a move west', () => {
    setTimeZone('Australia/Sydney');
    const rounds = throwRoundsAt(
      '2026-01-10T08:00+11:00',
      '2026-01-11T08:00+11:00',
    );

    setTimeZone('Pacific/Honolulu');
    rounds.push(...throwRoundsAt('2026-01-10T22:00-10:00'));

    expect(getStreakAt(rounds, '2026-01-10T23:00-10:00')).toBe(2);
  });
});

describe('weekly goal', () => {
  const SUNDAY_NIGHT = '2026-01-11T23:59Z';
  const MONDAY_MORNING = '2026-01-12T00:00Z';

  afterEach(() => moment.locale('en'));

  it('counts from Monday to Sunday', () => {
    const rounds = throwRoundsAt(
      '2026-01-04T23:59Z',
      '2026-01-05T00:00Z',
      SUNDAY_NIGHT,
      MONDAY_MORNING,
    );

    expect(countRoundsInWeek(rounds, '2026-01-08')).toBe(2);
  });

  it('starts again when Sunday turns to Monday', () => {
    const rounds = throwRoundsAt(SUNDAY_NIGHT);

    expect(countRoundsInWeek(rounds, getDayAt(MONDAY_MORNING))).toBe(0);
  });

  it('spans New Year', () => {
    const rounds = throwRoundsAt('2026-12-28T12:00Z', '2027-01-03T12:00Z');

    expect(countRoundsInWeek(rounds, '2027-01-01')).toBe(2);
  });

  it.each([
    ['forward', '2026-03-29T23:59+01:00', '2026-03-30T00:00+01:00'],
    ['back', '2026-10-25T23:59+00:00', '2026-10-26T00:00+00:00'],
  ])('ends at local midnight when the clocks go %s', (_, sunday, monday) => {
    const rounds = throwRoundsAt(sunday, monday);

    expect(countRoundsInWeek(rounds, getDayAt(sunday))).toBe(1);
  });

  it('starts on Monday in a locale whose week starts on Sunday', () => {
    moment.defineLocale('en-sunday', { week: { dow: 0, doy: 6 } });
    const rounds = throwRoundsAt('2026-01-05T12:00Z', SUNDAY_NIGHT);

    expect(countRoundsInWeek(rounds, getDayAt(SUNDAY_NIGHT))).toBe(2);
  });

  it('lists all seven days with their rounds', () => {
    const practiceDays = groupPracticeDays(createRoundsOn('2026-01-06', 2));

    const days = listWeekDays(practiceDays, '2026-01-08');

    expect(days.map(day => day.rounds.length)).toEqual([0, 2, 0, 0, 0, 0, 0]);
  });
});

describe('finished months', () => {
  const practiceDays = groupPracticeDays(createRoundsOn('2026-12-31'));

  it('leaves out the current month', () => {
    expect(listFinishedMonths(practiceDays, '2026-12-31')).toEqual([]);
  });

  it('has December on New Year’s Day', () => {
    expect(listFinishedMonths(practiceDays, '2027-01-01')).toEqual([
      '2026-12-01',
    ]);
  });

  it('has the month when the app was not opened on the 1st', () => {
    expect(listFinishedMonths(practiceDays, '2027-03-17')).toEqual([
      '2026-12-01',
    ]);
  });
});
