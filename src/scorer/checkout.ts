import { computeSum } from '../analysis/statistics';
import {
  ONE_DART_ROUTES,
  STANDARD_ROUTES,
  TWO_DART_ROUTES,
} from './checkoutTable';
import { getDartPoints, parseDart } from './darts';
import type { Dart } from './types';

function indexRoutesByScore(rows: string[]): Map<number, Dart[]> {
  const routes = rows
    .flatMap(row => row.split(', '))
    .map(route => route.split(' ').map(parseDart));
  return new Map(
    routes.map(route => [computeSum(route.map(getDartPoints)), route]),
  );
}

/** A later route replaces an earlier one for the same score. */
const ROUTES_BY_DART_COUNT = new Map([
  [1, indexRoutesByScore([...STANDARD_ROUTES, ...ONE_DART_ROUTES])],
  [2, indexRoutesByScore([...STANDARD_ROUTES, ...TWO_DART_ROUTES])],
  [3, indexRoutesByScore(STANDARD_ROUTES)],
]);

/** Returns darts that finish `remainingScore` on a double, or null when `remainingDartCount` darts cannot. */
export function suggestCheckout(
  remainingScore: number,
  remainingDartCount: number,
): Dart[] | null {
  const route =
    ROUTES_BY_DART_COUNT.get(remainingDartCount)?.get(remainingScore);
  return route && route.length <= remainingDartCount ? [...route] : null;
}

/** Returns each number of darts that can finish `remainingScore`, ascending. */
export function getCheckoutDartCounts(remainingScore: number): number[] {
  return [...ROUTES_BY_DART_COUNT.keys()].filter(
    dartCount => suggestCheckout(remainingScore, dartCount) !== null,
  );
}
