import { checkAtMost, checkReleases } from '../../../scripts/evaluation/checks';
import { scoreTrueRound } from '../../../scripts/evaluation/comparison';
import { computeRankCorrelation } from '../../../scripts/evaluation/rankCorrelation';
import { isFaultIdentified } from '../../../scripts/evaluation/renderedRows';
import {
  createFaultScene,
  createIdenticalScene,
  createSeededScenes,
} from '../../../scripts/evaluation/scenes';
import { METRIC_NAMES } from '../../analysis/types';

describe('evaluation scenes', () => {
  it('gives identical throws a true index of 100', () => {
    const { consistencyIndex } = scoreTrueRound(createIdenticalScene(30));

    expect(consistencyIndex).toBe(100);
  });

  it('spans steady to wild rounds', () => {
    const indexes = createSeededScenes(20).map(
      scene => scoreTrueRound(scene).consistencyIndex,
    );

    expect(Math.max(...indexes)).toBeGreaterThanOrEqual(90);
    expect(Math.min(...indexes)).toBeLessThanOrEqual(35);
  });

  it.each(METRIC_NAMES)(
    'makes an injected %s fault the true weakest area',
    fault => {
      const rounds = Array.from({ length: 10 }, (_, index) =>
        scoreTrueRound(createFaultScene(fault, index)),
      );

      const identifiedRounds = rounds.filter(({ metrics }) =>
        isFaultIdentified(metrics, fault),
      );

      expect(identifiedRounds).toHaveLength(10);
    },
  );
});

describe('checks', () => {
  it('fails a value that was not measured', () => {
    expect(checkAtMost('spread', NaN, 0.5)).toMatchObject({
      measured: 'none',
      isPassed: false,
    });
  });

  it.each([
    ['passes a release that is 70 ms late', [1070, 2000], true],
    ['fails a release that is 71 ms late', [1071, 2000], false],
    ['fails a missing throw', [1000], false],
    ['fails a false throw', [1000, 2000, 3000], false],
  ])('%s', (_, actualMs, isPassed) => {
    expect(checkReleases('throws', actualMs, [1000, 2000]).isPassed).toBe(
      isPassed,
    );
  });
});

describe('computeRankCorrelation', () => {
  it('is -1 for any reversed order', () => {
    expect(computeRankCorrelation([1, 2, 30], [9, 8, 1])).toBeCloseTo(-1);
  });

  it('gives equal values their mean rank', () => {
    expect(computeRankCorrelation([1, 2, 3], [5, 5, 9])).toBeCloseTo(
      Math.sqrt(3) / 2,
    );
  });
});
