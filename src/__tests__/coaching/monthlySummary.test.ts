import {
  listFinishedMonths,
  summarizeMonth,
} from '../../coaching/monthlySummary';
import { groupPracticeDays } from '../../coaching/practiceDays';
import { createMetrics, createRoundsOn } from '../support/progressFactories';

const metrics = createMetrics({ elbowAngle: 8 });
const practiceDays = groupPracticeDays([
  ...createRoundsOn('2026-11-10', 3, { consistencyIndex: 50 }),
  ...createRoundsOn('2026-11-30', 3, { consistencyIndex: 58 }),
  ...createRoundsOn('2026-12-01', 3, { consistencyIndex: 68, metrics }),
  ...createRoundsOn('2026-12-31', 4, { consistencyIndex: 76, metrics }),
  ...createRoundsOn('2027-02-01', 3, { consistencyIndex: 90 }),
]);

describe('monthly summaries', () => {
  it('lists the months that have rounds, newest first', () => {
    expect(listFinishedMonths(practiceDays, '2027-03-01')).toEqual([
      '2027-02-01',
      '2026-12-01',
      '2026-11-01',
    ]);
  });

  it('covers the first to the last day of the month', () => {
    expect(summarizeMonth(practiceDays, '2026-12-01')).toMatchObject({
      roundCount: 7,
      dayCount: 2,
      averageIndex: 72,
      bestRound: { consistencyIndex: 76 },
      priorityArea: 'elbow',
    });
  });

  it('compares the index with the month before', () => {
    const { trend } = summarizeMonth(practiceDays, '2026-12-01');

    expect(trend.status).toBe('better');
  });

  it('makes no comparison with a month without rounds', () => {
    const { trend } = summarizeMonth(practiceDays, '2026-11-01');

    expect(trend.status).toBe('pending');
  });
});
