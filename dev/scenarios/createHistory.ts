import { randomLcg, randomNormal } from 'd3-random';
import moment from 'moment';
import {
  computeConsistencyIndex,
  computeLevel,
} from '../../src/analysis/consistency';
import { computeRoundMetrics } from '../../src/analysis/metrics';
import type { Dart } from '../../src/analysis/types';
import { getLocalDay } from '../../src/coaching/localDay';
import { getSample } from '../../src/storage/sample';
import type { Round } from '../../src/storage/schemas';

interface HistoryOptions {
  roundCount: number;
  /** The first round is this many days before `nowMs`, and the last is today. */
  dayCount: number;
  nowMs: number;
  seed?: number;
}

/** Varies the sample's first dart. A `scatter` of 1 gives an index near 65. */
function createDarts(getNormal: () => number, scatter: number): Dart[] {
  const { darts, metersPerPixel } = getSample().round;
  const pixelsPerCm = 1 / (metersPerPixel * 100);
  const getError = (size: number): number => getNormal() * size * scatter;
  return darts.map(({ index, releaseMs }) => {
    const rhythmMs = Math.round(darts[0].rhythmMs * (1 + getError(0.06)));
    const fatigueCm = index === 3 ? 1.8 * scatter : 0;
    return {
      index,
      startMs: releaseMs - rhythmMs,
      releaseMs,
      releaseX: darts[0].releaseX + getError(1.8) * pixelsPerCm,
      releaseY: darts[0].releaseY + (fatigueCm + getError(1.8)) * pixelsPerCm,
      rhythmMs,
      elbowDriftPx: (2.2 * scatter + getError(1.8)) * pixelsPerCm,
      elbowAngleDeg: 104 + getError(4.5),
      headDriftPx: Math.abs(1.2 + getError(1.1)) * pixelsPerCm,
    };
  });
}

/** Creates the rounds, oldest first, of a player who practises in sessions and improves. */
export function createHistory({
  roundCount,
  dayCount,
  nowMs,
  seed = 1,
}: HistoryOptions): Round[] {
  const getNormal = randomNormal.source(randomLcg(seed))();
  const sampleRound = getSample().round;
  const sessionCount = Math.min(dayCount + 1, Math.ceil(roundCount / 3));
  const roundsPerSession = roundCount / sessionCount;

  return Array.from({ length: roundCount }, (_, index) => {
    const sessionIndex = Math.floor(index / roundsPerSession);
    const indexInSession = index - Math.ceil(sessionIndex * roundsPerSession);
    const progress = sessionCount > 1 ? sessionIndex / (sessionCount - 1) : 1;
    const createdAt = moment(nowMs)
      .subtract(Math.round(dayCount * (1 - progress)), 'days')
      .subtract(Math.ceil(roundsPerSession) - indexInSession, 'minutes');
    const darts = createDarts(getNormal, 1.3 - 0.6 * progress);
    const metrics = computeRoundMetrics(darts, sampleRound.metersPerPixel);
    const consistencyIndex = computeConsistencyIndex(metrics);
    return {
      ...sampleRound,
      id: `round-${index + 1}`,
      recordingId: `recording-${index + 1}`,
      name: `${createdAt.format('dddd')}, round ${indexInSession + 1}`,
      createdAt: createdAt.toISOString(),
      localDay: getLocalDay(createdAt.valueOf()),
      quality: index % 11 === 7 ? 'usable' : 'good',
      isSample: false,
      darts,
      metrics,
      consistencyIndex,
      level: computeLevel(consistencyIndex),
    };
  });
}
