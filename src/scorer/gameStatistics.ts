import { computeSum } from '../analysis/statistics';
import { CLOCK_TARGETS, getClockTarget } from './aroundTheClock';
import { DARTS_PER_VISIT, type Game, type Visit } from './types';

// Each function takes one player's visits in order, and returns null when they hold no value for it.

const FIRST_NINE_VISIT_COUNT = 3;

export function getPlayerVisits(game: Game, playerIndex: number): Visit[] {
  return game.visits.filter(visit => visit.playerIndex === playerIndex);
}

/** Returns the points of a visit, 0 for a bust. In Around the Clock, a hit is one point. */
export function getVisitPoints(visit: Visit): number {
  return Math.abs(visit.endScore - visit.startScore);
}

export function countPoints(visits: Visit[]): number {
  return computeSum(visits.map(getVisitPoints));
}

export function countDarts(visits: Visit[]): number {
  return computeSum(visits.map(visit => visit.dartCount));
}

function divideByDartCount(value: number, visits: Visit[]): number | null {
  return visits.length === 0 ? null : value / countDarts(visits);
}

function findMaximum(values: number[]): number | null {
  return values.length === 0 ? null : Math.max(...values);
}

export function computeThreeDartAverage(visits: Visit[]): number | null {
  return divideByDartCount(countPoints(visits) * DARTS_PER_VISIT, visits);
}

/** The three-dart average of the first three visits of every leg. */
export function computeFirstNineAverage(visits: Visit[]): number | null {
  return computeThreeDartAverage(
    visits.filter(
      (visit, index) =>
        visits[index - FIRST_NINE_VISIT_COUNT]?.legIndex !== visit.legIndex,
    ),
  );
}

export function findHighestVisit(visits: Visit[]): number | null {
  return findMaximum(visits.map(getVisitPoints));
}

export function findHighestCheckout(visits: Visit[]): number | null {
  return findHighestVisit(visits.filter(visit => visit.status === 'win'));
}

/** Counts the visits of `minPoints` to `maxPoints`, both inclusive. */
export function countVisitsInBand(
  visits: Visit[],
  minPoints: number,
  maxPoints: number,
): number {
  return visits
    .map(getVisitPoints)
    .filter(points => points >= minPoints && points <= maxPoints).length;
}

/** Returns the fewest darts in which the player won a leg. */
export function findBestLeg(visits: Visit[]): number | null {
  const dartCounts = visits
    .filter(visit => visit.status === 'win')
    .map(({ legIndex }) =>
      countDarts(visits.filter(visit => visit.legIndex === legIndex)),
    );
  return dartCounts.length === 0 ? null : Math.min(...dartCounts);
}

export function computeMarksPerRound(visits: Visit[]): number | null {
  const markCount = computeSum(visits.map(visit => visit.markCount));
  return divideByDartCount(markCount * DARTS_PER_VISIT, visits);
}

export function findMostMarks(visits: Visit[]): number | null {
  return findMaximum(visits.map(visit => visit.markCount));
}

/** The share of Around the Clock darts that hit their target, from 0 to 1. */
export function computeHitRate(visits: Visit[]): number | null {
  return divideByDartCount(countPoints(visits), visits);
}

/** Counts the darts thrown at each of `CLOCK_TARGETS`, over all legs. */
export function countDartsPerTarget(visits: Visit[]): number[] {
  const dartCounts = CLOCK_TARGETS.map(() => 0);
  for (const visit of visits) {
    let targetIndex = visit.startScore;
    for (const dart of visit.darts) {
      dartCounts[targetIndex] += 1;
      targetIndex += dart.seg === getClockTarget(targetIndex) ? 1 : 0;
    }
  }
  return dartCounts;
}
