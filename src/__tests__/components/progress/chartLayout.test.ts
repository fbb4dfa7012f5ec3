import fc from 'fast-check';
import { buildChartData } from '../../../coaching/chartData';
import { groupPracticeDays } from '../../../coaching/practiceDays';
import { createSpreadSeries, INDEX_SERIES } from '../../../coaching/series';
import {
  findDotAt,
  layOutChart,
} from '../../../components/progress/chartLayout';
import { createRounds } from '../../support/factories';
import { createDays, createMetrics } from '../../support/progressFactories';

const WIDTH = 320;

function layOutIndexes(indexes: number[], fontScale = 1) {
  const overrides = indexes.map(consistencyIndex => ({ consistencyIndex }));
  const chart = buildChartData(INDEX_SERIES, createDays(overrides, 1));
  return layOutChart(chart, INDEX_SERIES, 'metric', {
    width: WIDTH,
    plotHeight: 144,
    fontScale,
  });
}

const indexesArbitrary = fc.array(fc.integer({ min: 0, max: 100 }), {
  minLength: 1,
  maxLength: 20,
});

describe('buildChartData', () => {
  const chart = buildChartData(
    INDEX_SERIES,
    groupPracticeDays(createRounds(5000, 900)),
  );

  it('limits 5,000 rounds to 120 dots', () => {
    expect(chart.dots).toHaveLength(120);
  });

  it('keeps the first and the last round', () => {
    expect([chart.dots[0].roundId, chart.dots[119].roundId]).toEqual([
      'round-1',
      'round-5000',
    ]);
  });
});

describe('layOutChart', () => {
  it('keeps every dot inside the chart', () => {
    fc.assert(
      fc.property(indexesArbitrary, indexes => {
        const { dots, height } = layOutIndexes(indexes);
        return dots.every(
          ({ x, y }) => x > 0 && x < WIDTH && y > 0 && y < height,
        );
      }),
      { seed: 1 },
    );
  });

  it('keeps the index axis from 0 to 100', () => {
    fc.assert(
      fc.property(indexesArbitrary, indexes =>
        layOutIndexes(indexes).ticks.every(
          ({ text }) => Number(text) >= 0 && Number(text) <= 100,
        ),
      ),
      { seed: 1 },
    );
  });

  it('draws the line through a few rounds', () => {
    const { dots, line } = layOutIndexes([60, 75]);

    expect(dots).toMatchObject(line);
  });

  it('labels one day once', () => {
    expect(layOutIndexes([60]).dateLabels).toMatchObject([{ text: '2 Mar' }]);
  });

  it.each([
    [1, 3],
    [2, 2],
  ])('at the font scale %i labels %i dates', (fontScale, expectedCount) => {
    const { dateLabels } = layOutIndexes([60, 65, 70, 75], fontScale);

    expect(dateLabels).toHaveLength(expectedCount);
  });

  it("labels the axis in the player's units", () => {
    const series = createSpreadSeries('release');
    const days = createDays(
      [1, 7].map(release => ({ metrics: createMetrics({ release }) })),
    );

    const { ticks } = layOutChart(
      buildChartData(series, days),
      series,
      'imperial',
      { width: WIDTH, plotHeight: 144, fontScale: 1 },
    );

    expect(ticks.map(({ text }) => text)).toEqual(['0', '1', '2', '3']);
  });
});

describe('findDotAt', () => {
  const { dots } = layOutIndexes([60, 75]);

  it('finds the dot near a touch', () => {
    expect(findDotAt(dots, { x: dots[1].x + 15, y: dots[1].y })).toBe(dots[1]);
  });

  it('finds nothing far from every dot', () => {
    expect(
      findDotAt(dots, { x: dots[1].x + 30, y: dots[1].y }),
    ).toBeUndefined();
  });
});
