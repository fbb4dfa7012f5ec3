import { randomLcg } from 'd3-random';
import moment from 'moment';
import { getClockTarget } from '../../src/scorer/aroundTheClock';
import { suggestCheckout } from '../../src/scorer/checkout';
import { CRICKET_SEGMENTS, isClosedByAll } from '../../src/scorer/cricket';
import { BULL_SEGMENT, MISS, OUTER_BULL } from '../../src/scorer/darts';
import { applyDart, createGame, getCurrentScore } from '../../src/scorer/game';
import {
  DARTS_PER_VISIT,
  type Dart,
  type Game,
  type GameSetup,
} from '../../src/scorer/types';
import { encodeGame, type StoredGame } from '../../src/storage/gameRecords';

const SETUPS: GameSetup[] = [
  { type: '501', players: ['Alex', 'Sam'], legCount: 3 },
  { type: 'cricket', players: ['Sam', 'Alex'], legCount: 1 },
  { type: '301', players: ['Alex', 'Sam', 'Jo', 'Kim'], legCount: 1 },
  { type: 'atc', players: ['Alex'], legCount: 1 },
  { type: '501', players: ['Jo', 'Alex'], legCount: 1 },
];

/** Simulating a game is slow, so a longer history repeats this many. */
const DISTINCT_GAME_COUNT = 20;
const HOURS_BETWEEN_GAMES = 9;

function chooseTarget(game: Game): Dart {
  const score = getCurrentScore(game);
  if (game.type === 'atc') {
    return { seg: getClockTarget(score), mult: 1 };
  }
  if (game.type === 'cricket') {
    const standing = game.standings[game.playerIndex];
    const seg =
      CRICKET_SEGMENTS.find(target => !isClosedByAll([standing], target)) ??
      BULL_SEGMENT;
    return seg === BULL_SEGMENT ? OUTER_BULL : { seg, mult: 3 };
  }
  return suggestCheckout(score, DARTS_PER_VISIT)?.[0] ?? { seg: 20, mult: 3 };
}

/** Hits the target, its single or nothing, by `chance` from 0 to 1. */
function simulateDart(target: Dart, chance: number): Dart {
  if (chance < 0.25) {
    return target;
  }
  return chance < 0.7 ? { seg: target.seg, mult: 1 } : MISS;
}

function simulateGame(setup: GameSetup, getRandom: () => number): Game {
  let game = createGame(setup);
  while (game.state === 'active') {
    game = applyDart(game, simulateDart(chooseTarget(game), getRandom()));
  }
  return game;
}

interface GamesOptions {
  gameCount: number;
  /** The time of the last game. */
  nowMs: number;
  seed?: number;
}

/** Creates finished games of every type, with the ids `game-1` (oldest) to `game-<gameCount>`. */
export function createGames({
  gameCount,
  nowMs,
  seed = 1,
}: GamesOptions): StoredGame[] {
  const getRandom = randomLcg(seed);
  const games = Array.from(
    { length: Math.min(gameCount, DISTINCT_GAME_COUNT) },
    (_, index) => simulateGame(SETUPS[index % SETUPS.length], getRandom),
  );
  return Array.from({ length: gameCount }, (_, index) => {
    const ageHours = (gameCount - 1 - index) * HOURS_BETWEEN_GAMES;
    return encodeGame(
      { ...games[index % games.length], id: `game-${index + 1}` },
      moment(nowMs).subtract(ageHours, 'hours').toISOString(),
    );
  });
}
