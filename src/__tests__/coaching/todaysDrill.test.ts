import { addDays } from '../../coaching/localDay';
import { findRecentPriorityMetric } from '../../coaching/priorityArea';
import { chooseTodaysDrill } from '../../coaching/todaysDrill';
import {
  createDays,
  createMetrics,
  FIRST_DAY,
} from '../support/progressFactories';

const WEAK_HEAD = { metrics: createMetrics({ headDrift: 1.5 }) };
const WEAK_RHYTHM = { metrics: createMetrics({ rhythm: 0.9 }) };

describe('findRecentPriorityMetric', () => {
  it('compares spreads relative to their limits', () => {
    const metrics = createMetrics({ elbowAngle: 4, headDrift: 2 });

    expect(findRecentPriorityMetric(createDays([{ metrics }], 5))).toBe(
      'headDrift',
    );
  });

  it('names nothing from fewer than five rounds', () => {
    expect(findRecentPriorityMetric(createDays([WEAK_HEAD], 4))).toBeNull();
  });

  it('drops a fault that the last five days no longer show', () => {
    const days = createDays([WEAK_RHYTHM, ...Array(5).fill(WEAK_HEAD)]);

    expect(findRecentPriorityMetric(days)).toBe('headDrift');
  });
});

describe('chooseTodaysDrill', () => {
  const today = addDays(FIRST_DAY, 3);
  const earlierDays = [WEAK_HEAD, WEAK_HEAD, WEAK_HEAD];

  it('trains the area that needs work', () => {
    const drill = chooseTodaysDrill(createDays(earlierDays), 'release', today);

    expect(drill.area).toBe('head');
  });

  it('follows the focus until three days have rounds', () => {
    const days = createDays([WEAK_HEAD, WEAK_HEAD]);

    expect(chooseTodaysDrill(days, 'rushing', today).area).toBe('rhythm');
  });

  it('starts with the release for a new player without a focus', () => {
    expect(chooseTodaysDrill([], 'none', today).area).toBe('release');
  });

  it("does not change with today's rounds", () => {
    const morningDrill = chooseTodaysDrill(
      createDays(earlierDays),
      'none',
      today,
    );

    const days = createDays([...earlierDays, WEAK_RHYTHM]);

    expect(chooseTodaysDrill(days, 'none', today)).toEqual(morningDrill);
  });

  it('offers another drill the next day', () => {
    expect(chooseTodaysDrill([], 'none', addDays(today, 1))).not.toEqual(
      chooseTodaysDrill([], 'none', today),
    );
  });
});
