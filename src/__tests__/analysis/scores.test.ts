import {
  computeConsistencyIndex,
  computeLevel,
} from '../../analysis/consistency';
import { computeHeatmap } from '../../analysis/heatmap';
import { computeRoundMetrics } from '../../analysis/metrics';
import { interpolateMotion } from '../../analysis/motion';

function createDarts(overrides) {
  return overrides.map(override => ({
    releaseMs: 100,
    releaseX: 0,
    releaseY: 0,
    rhythmMs: 500,
    elbowDriftPx: 0,
    elbowAngleDeg: 90,
    headDriftPx: 0,
    ...override,
  }));
}

/** A wrist that moves 200 px to the right in 200 ms, at height `y`. */
function createMotion(startMs, y) {
  const joints = {
    elbow: { x: 0, y: 0 },
    shoulder: { x: 0, y: 0 },
    nose: null,
    hip: null,
  };
  return [
    { t: startMs, wrist: { x: 0, y }, ...joints },
    { t: startMs + 200, wrist: { x: 200, y }, ...joints },
  ];
}

describe('computeRoundMetrics', () => {
  it('gives release spread as the mean distance from the centroid, in centimetres', () => {
    const darts = createDarts([{ releaseX: -3 }, {}, { releaseX: 3 }]);

    expect(computeRoundMetrics(darts, 0.005).release.spread).toBeCloseTo(1);
  });

  it('gives rhythm as the coefficient of variation', () => {
    const darts = createDarts([{ rhythmMs: 450 }, {}, { rhythmMs: 550 }]);

    expect(computeRoundMetrics(darts, 0.01).rhythm.spread).toBeCloseTo(0.1);
  });

  it('keeps the sign of elbow drift', () => {
    const darts = createDarts([
      { elbowDriftPx: -1 },
      { elbowDriftPx: -2 },
      { elbowDriftPx: -3 },
    ]);

    expect(computeRoundMetrics(darts, 0.01).elbowDrift).toEqual({
      value: -2,
      spread: 1,
    });
  });

  it('leaves a metric unmeasured when one dart lacks it', () => {
    expect(
      computeRoundMetrics(createDarts([{}, {}, { headDriftPx: null }]), 0.01)
        .headDrift,
    ).toBeNull();
  });
});

describe('computeConsistencyIndex', () => {
  const steady = computeRoundMetrics(createDarts([{}, {}, {}]), 0.01);

  it('caps one metric at a fifth of the points', () => {
    expect(
      computeConsistencyIndex({
        ...steady,
        release: { value: 60, spread: 60 },
      }),
    ).toBe(80);
  });

  it('does not score an unmeasured metric as steady', () => {
    expect(
      computeConsistencyIndex({
        ...steady,
        release: { value: 6, spread: 6 },
        headDrift: null,
      }),
    ).toBe(75);
  });
});

describe('computeLevel', () => {
  it.each([
    [0, 1],
    [10, 1],
    [11, 2],
    [80.4, 8],
    [100, 10],
  ])('maps index %d to level %d', (index, level) => {
    expect(computeLevel(index)).toBe(level);
  });
});

describe('interpolateMotion', () => {
  it.each([
    [-50, 0],
    [50, 50],
    [500, 200],
  ])('puts the wrist at %d ms at x = %d', (timeMs, x) => {
    expect(interpolateMotion(createMotion(0, 0), timeMs).wrist.x).toBe(x);
  });
});

describe('computeHeatmap', () => {
  function getSpreads(heights) {
    const startsMs = [0, 3000, 7000];
    const { cells } = computeHeatmap({
      metersPerPixel: 0.01,
      darts: createDarts(
        startsMs.map(startMs => ({ releaseMs: startMs + 100 })),
      ),
      motions: startsMs.map((startMs, index) =>
        createMotion(startMs, heights[index]),
      ),
    });
    return [
      ...new Set(cells.map(({ spreadCm }) => Number(spreadCm.toFixed(6)))),
    ];
  }

  it('aligns the paths at release in time', () => {
    expect(getSpreads([0, 0, 0])).toEqual([0]);
  });

  it('keeps the distance between parallel paths', () => {
    expect(getSpreads([-3, 0, 3])).toEqual([2]);
  });
});
