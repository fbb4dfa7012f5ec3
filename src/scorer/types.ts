export const GAME_TYPES = ['501', '301', 'cricket', 'atc'] as const;
export type GameType = (typeof GAME_TYPES)[number];

export const MAX_PLAYER_COUNT = 4;
export const DARTS_PER_VISIT = 3;

/** `seg` is 1 to 20, 25 for the bull or 0 for a miss. `mult` is 1 to 3; the inner bull has 2. */
export interface Dart {
  seg: number;
  mult: number;
}

/** A whole x01 visit, typed as one number. */
export interface VisitTotal {
  total: number;
  /** Less than 3 only for a checkout. */
  dartCount: number;
  /** The player declared a bust, whatever `total` would leave. */
  isBust: boolean;
}

/** One input, and the unit of undo. */
export type Entry = Dart | VisitTotal;

/** `open` has darts left to throw, and `win` ends the leg. */
export type VisitStatus = 'open' | 'complete' | 'bust' | 'win';

export interface Visit {
  player: string;
  playerIndex: number;
  legIndex: number;
  /** Empty when the visit was typed as a total. */
  darts: Dart[];
  /** Null when the visit was entered dart by dart. */
  total: number | null;
  /** The darts that count in statistics. A bust counts as 3. */
  dartCount: number;
  startScore: number;
  endScore: number;
  /** Cricket marks that closed a number or scored. */
  markCount: number;
  status: VisitStatus;
}

/** One player's progress in the current leg. */
export interface Standing {
  /** Points remaining in x01, points scored in Cricket, targets hit in Around the Clock. */
  score: number;
  /** Cricket marks, from 1 to 3, by segment. */
  marks: Partial<Record<number, number>>;
}

export interface DartOutcome {
  standing: Standing;
  markCount: number;
  /** Null when the dart neither busts nor wins the leg. */
  status: 'bust' | 'win' | null;
}

export interface GameRules {
  initialScore: number;
  scoreDart(dart: Dart, standing: Standing, opponents: Standing[]): DartOutcome;
}

export interface GameSetup {
  type: GameType;
  /** In throwing order. */
  players: string[];
  /** The odd number in "best of". */
  legCount: number;
}

/** Every field after `entries` is derived from the setup and the entries. */
export interface Game extends GameSetup {
  id: string;
  entries: Entry[];
  visits: Visit[];
  winner: string | null;
  state: 'active' | 'finished';
  legIndex: number;
  /** The player to throw, or the winner of a finished game. */
  playerIndex: number;
  /** By player index. */
  standings: Standing[];
  /** By player index. */
  legWinCounts: number[];
}
