import type { Dart, Entry, VisitTotal } from './types';

export const BULL_SEGMENT = 25;

export const MISS: Dart = { seg: 0, mult: 1 };
export const OUTER_BULL: Dart = { seg: BULL_SEGMENT, mult: 1 };
export const INNER_BULL: Dart = { seg: BULL_SEGMENT, mult: 2 };

/** 1 to 20. */
export const NUMBERED_SEGMENTS = Array.from(
  { length: 20 },
  (_, index) => index + 1,
);

/** Every result of one dart. */
export const ALL_DARTS: readonly Dart[] = [
  MISS,
  OUTER_BULL,
  INNER_BULL,
  ...NUMBERED_SEGMENTS.flatMap(seg => [1, 2, 3].map(mult => ({ seg, mult }))),
];

export function isVisitTotal(entry: Entry): entry is VisitTotal {
  return 'total' in entry;
}

export function isValidDart({ seg, mult }: Dart): boolean {
  return ALL_DARTS.some(dart => dart.seg === seg && dart.mult === mult);
}

export function getDartPoints({ seg, mult }: Dart): number {
  return seg * mult;
}

/** Returns the usual notation: 20, D20, T20, 25, Bull or Miss. */
export function formatDart({ seg, mult }: Dart): string {
  if (seg === MISS.seg) {
    return 'Miss';
  }
  if (seg === BULL_SEGMENT && mult === 2) {
    return 'Bull';
  }
  return `${['', 'D', 'T'][mult - 1]}${seg}`;
}

const DARTS_BY_NOTATION = new Map(
  ALL_DARTS.map(dart => [formatDart(dart), dart]),
);

/** The inverse of `formatDart`. */
export function parseDart(notation: string): Dart {
  const dart = DARTS_BY_NOTATION.get(notation);
  if (!dart) {
    throw new RangeError(`"${notation}" is not the notation of a dart.`);
  }
  return dart;
}
