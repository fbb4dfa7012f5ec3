import { randomLcg, randomNormal } from 'd3-random';
import { computeConsistencyIndex } from '../../src/analysis/consistency';
import { computeRoundMetrics } from '../../src/analysis/metrics';
import { addDays } from '../../src/coaching/localDay';
import type { PracticeDay } from '../../src/coaching/practiceDays';
import type { Series } from '../../src/coaching/series';
import { summarizeSeries, type Trend } from '../../src/coaching/trend';
import { getSample } from '../../src/storage/sample';
import type { Round } from '../../src/storage/schemas';

const DAY_COUNT = 10;
const ROUNDS_PER_DAY = 3;
const METERS_PER_PIXEL = 0.01;

/** The standard deviation of the logarithm of a day's form, which scales all of its errors. */
const DAY_VARIATION = 0.15;

/** Each maps a day's index to the size of the player's errors on that day. */
export const SKILL_CURVES = {
  constant: (): number => 1,
  halving: (dayIndex: number): number => (dayIndex < DAY_COUNT / 2 ? 1 : 0.5),
  gradualHalving: (dayIndex: number): number =>
    0.5 ** (dayIndex / (DAY_COUNT - 1)),
};

function simulateRound(getNormal: () => number, scatter: number): Round {
  const { round } = getSample();
  const getError = (size: number): number => getNormal() * size * scatter;
  const darts = round.darts.map(dart => ({
    ...dart,
    releaseX: getError(2),
    releaseY: getError(2),
    rhythmMs: 400 + getError(36),
    elbowDriftPx: 2 * scatter + getError(1.5),
    elbowAngleDeg: 104 + getError(5),
    headDriftPx: Math.hypot(getError(1.6), getError(1.6)),
  }));
  const metrics = computeRoundMetrics(darts, METERS_PER_PIXEL);
  const consistencyIndex = computeConsistencyIndex(metrics);
  return { ...round, darts, metrics, consistencyIndex };
}

/** Simulates seeded players who each throw 30 rounds on 10 days. */
export function simulatePlayers(
  getSkill: (dayIndex: number) => number,
  playerCount: number,
): PracticeDay[][] {
  const getNormal = randomNormal.source(randomLcg(1))();
  const days = Array.from({ length: DAY_COUNT }, (_, dayIndex) =>
    addDays('2026-03-01', 2 * dayIndex),
  );
  return Array.from({ length: playerCount }, () =>
    days.map((day, dayIndex) => {
      const form = Math.exp(DAY_VARIATION * getNormal());
      const rounds = Array.from({ length: ROUNDS_PER_DAY }, () =>
        simulateRound(getNormal, form * getSkill(dayIndex)),
      );
      return { day, rounds };
    }),
  );
}

/** Returns the fraction of `players` whose trend in `series` is one of `statuses`. */
export function measureTrendRate(
  players: PracticeDay[][],
  series: Series,
  statuses: Trend['status'][],
): number {
  const matches = players.filter(practiceDays =>
    statuses.includes(summarizeSeries(series, practiceDays).trend.status),
  );
  return matches.length / players.length;
}
