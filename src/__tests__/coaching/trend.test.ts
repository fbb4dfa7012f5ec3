import {
  measureTrendRate,
  simulatePlayers,
  SKILL_CURVES,
} from '../../../dev/scenarios/simulateTrends';
import {
  createSpreadSeries,
  FOCUS_SERIES,
  INDEX_SERIES,
  SPREAD_SERIES,
} from '../../coaching/series';
import { summarizeSeries } from '../../coaching/trend';
import { describeTrend } from '../../coaching/trendText';
import { createDays, createMetrics } from '../support/progressFactories';

function summarizeIndexes(indexes: number[], roundsPerDay = 3) {
  const overrides = indexes.map(consistencyIndex => ({ consistencyIndex }));
  return summarizeSeries(INDEX_SERIES, createDays(overrides, roundsPerDay));
}

describe('trend of simulated players over 30 rounds on 10 days', () => {
  const PLAYER_COUNT = 1000;
  const constantPlayers = simulatePlayers(SKILL_CURVES.constant, PLAYER_COUNT);
  const halvingPlayers = simulatePlayers(SKILL_CURVES.halving, PLAYER_COUNT);
  const gradualPlayers = simulatePlayers(
    SKILL_CURVES.gradualHalving,
    PLAYER_COUNT,
  );
  const allSeries = [
    INDEX_SERIES,
    ...SPREAD_SERIES,
    FOCUS_SERIES.droppingElbow,
    FOCUS_SERIES.movingHead,
  ];

  it.each(allSeries)(
    '$title shows an arrow to at most 10% of players who do not change',
    series => {
      expect(
        measureTrendRate(constantPlayers, series, ['better', 'worse']),
      ).toBeLessThanOrEqual(0.1);
    },
  );

  it.each(allSeries)(
    '$title improves for at least 80% of players whose spread halves',
    series => {
      expect(
        measureTrendRate(halvingPlayers, series, ['better']),
      ).toBeGreaterThanOrEqual(0.8);
    },
  );

  it('the index improves for at least 80% of players whose spread halves gradually', () => {
    expect(
      measureTrendRate(gradualPlayers, INDEX_SERIES, ['better']),
    ).toBeGreaterThanOrEqual(0.8);
  });

  it('the release improves for at least 60% of players whose spread halves gradually', () => {
    expect(
      measureTrendRate(gradualPlayers, createSpreadSeries('release'), [
        'better',
      ]),
    ).toBeGreaterThanOrEqual(0.6);
  });
});

describe('summarizeSeries', () => {
  it('has no level without rounds', () => {
    expect(summarizeIndexes([]).level).toBeNull();
  });

  it('says how many more rounds a trend needs', () => {
    const { trend } = summarizeIndexes([60, 60, 60, 60, 60], 1);

    expect(describeTrend(INDEX_SERIES, trend)).toBe(
      '7 more rounds for a trend',
    );
  });

  it('asks for more days when one day has many rounds', () => {
    const { trend } = summarizeIndexes([60], 50);

    expect(describeTrend(INDEX_SERIES, trend)).toBe('3 more days for a trend');
  });

  it('holds steady when the days scatter more than they change', () => {
    expect(summarizeIndexes([50, 70, 55, 75, 52, 72]).trend.status).toBe(
      'steady',
    );
  });

  it('holds steady when the change is too small to display', () => {
    expect(summarizeIndexes([60, 60.1, 60.2, 60.3]).trend.status).toBe(
      'steady',
    );
  });

  it('reports a falling index as worse', () => {
    expect(summarizeIndexes([80, 76, 70, 66]).trend).toEqual({
      status: 'worse',
      isRising: false,
      earlierAverage: 78,
    });
  });

  it('reports a rising spread as worse', () => {
    const days = createDays(
      [1, 1.1, 3, 3.1].map(release => ({
        metrics: createMetrics({ release }),
      })),
    );

    expect(
      summarizeSeries(createSpreadSeries('release'), days).trend,
    ).toMatchObject({ status: 'worse', isRising: true });
  });

  it('takes the level from the later half of the days', () => {
    expect(summarizeIndexes([50, 52, 70, 72]).level).toEqual({
      average: 71,
      firstDay: '2026-03-04',
    });
  });

  it('skips the rounds that did not measure the metric', () => {
    const days = createDays(
      [2, null].map(headDrift => ({ metrics: createMetrics({ headDrift }) })),
    );

    expect(summarizeSeries(FOCUS_SERIES.movingHead, days).level?.average).toBe(
      2,
    );
  });

  it('does not count an elbow that rises further as dropping less', () => {
    const days = createDays(
      [-1, -1.1, -3, -3.1].map(value => ({
        metrics: { ...createMetrics(), elbowDrift: { value, spread: 1 } },
      })),
    );

    expect(summarizeSeries(FOCUS_SERIES.droppingElbow, days).trend.status).toBe(
      'steady',
    );
  });
});
