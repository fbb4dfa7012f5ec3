import { randomLcg, randomNormal } from 'd3-random';
import { summarizeDay } from '../../coaching/daySummary';
import { describeRecurringFault } from '../../coaching/recurringFault';
import { createRoundWithDarts, repeatRound } from '../support/roundFactories';

function createDay(indexes: number[]) {
  return indexes.map(consistencyIndex =>
    createRoundWithDarts({}, { consistencyIndex }),
  );
}

/** Days of 20 rounds in which every dart comes from the same distribution. */
function simulateUnchangingDays(dayCount: number) {
  const getNormal = randomNormal.source(randomLcg(7))();
  const drawValues = (mean: number, sd: number) =>
    [0, 1, 2].map(() => mean + sd * getNormal());
  return Array.from({ length: dayCount }, () =>
    Array.from({ length: 20 }, () =>
      createRoundWithDarts({
        releaseX: drawValues(100, 2),
        releaseY: drawValues(100, 2),
        rhythmMs: drawValues(500, 35),
        elbowDriftPx: drawValues(2, 1.5),
        elbowAngleDeg: drawValues(100, 4),
        headDriftPx: drawValues(3, 1),
      }),
    ),
  );
}

describe('early against late rounds', () => {
  it('needs four rounds', () => {
    expect(summarizeDay(createDay([90, 60, 30])).halves).toBeNull();
  });

  it.each([
    ['faded', [80, 82, 78, 60, 62, 58], 80, 60],
    ['improved', [60, 62, 58, 80, 82, 78], 60, 80],
    ['steady', [90, 60, 75, 50, 80, 65], 75, 65],
    ['steady', [70, 70, 72, 72], 70, 72],
  ])('is %s for %j', (verdict, indexes, earlyIndex, lateIndex) => {
    expect(summarizeDay(createDay(indexes)).halves).toEqual({
      verdict,
      earlyIndex,
      lateIndex,
    });
  });

  it('reports a change on at most 10% of unchanging days', () => {
    const changedDays = simulateUnchangingDays(300).filter(
      day => summarizeDay(day).halves?.verdict !== 'steady',
    );

    expect(changedDays.length).toBeLessThanOrEqual(30);
  });
});

describe('the recurring fault', () => {
  const matchedRound = createRoundWithDarts();
  const lowThirdRound = createRoundWithDarts({ releaseY: [100, 100, 103] });

  function createDayWithLowThird(matchCount: number, roundCount: number) {
    return [
      ...repeatRound(lowThirdRound, matchCount),
      ...repeatRound(matchedRound, roundCount - matchCount),
    ];
  }

  it('names a dart that was lowest in 14 of 20 rounds', () => {
    const { fault } = summarizeDay(createDayWithLowThird(14, 20));

    expect(fault && describeRecurringFault(fault)).toBe(
      'Dart 3 was released lowest in 14 of 20 rounds',
    );
  });

  it('is absent for 13 of 20 rounds', () => {
    expect(summarizeDay(createDayWithLowThird(13, 20)).fault).toBeNull();
  });

  it('does not count a tie', () => {
    expect(summarizeDay(repeatRound(matchedRound, 20)).fault).toBeNull();
  });

  it('is absent on a very long day that chance explains', () => {
    expect(summarizeDay(createDayWithLowThird(340, 1000)).fault).toBeNull();
  });

  it('counts only the rounds that measured the trait', () => {
    const rounds = [
      ...repeatRound(createRoundWithDarts({ headDriftPx: [1, 3, 1] }), 7),
      ...repeatRound(createRoundWithDarts({ headDriftPx: [null, 1, 1] }), 9),
    ];

    expect(summarizeDay(rounds).fault).toMatchObject({
      traitName: 'headDrift',
      roundCount: 7,
    });
  });

  it('appears on at most 5% of unchanging days', () => {
    const faultDays = simulateUnchangingDays(300).filter(
      day => summarizeDay(day).fault !== null,
    );

    expect(faultDays.length).toBeLessThanOrEqual(15);
  });
});
