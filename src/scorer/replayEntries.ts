import { CLOCK_RULES } from './aroundTheClock';
import { CRICKET_RULES } from './cricket';
import { isVisitTotal } from './darts';
import {
  DARTS_PER_VISIT,
  type Dart,
  type Entry,
  type Game,
  type GameRules,
  type GameSetup,
  type GameType,
  type Standing,
  type Visit,
  type VisitTotal,
} from './types';
import { createX01Rules, isX01, resolveVisitTotal } from './x01';

// The `record...` functions mutate the game that `replayEntries` is building, which keeps a replay linear.

const RULES: Record<GameType, GameRules> = {
  501: createX01Rules(501),
  301: createX01Rules(301),
  cricket: CRICKET_RULES,
  atc: CLOCK_RULES,
};

/** A solo player plays every leg. Otherwise a majority of `legCount` wins. */
export function getRequiredLegCount({ players, legCount }: GameSetup): number {
  return players.length === 1 ? legCount : Math.ceil(legCount / 2);
}

/** Returns the visit that has darts both thrown and left, if any. */
export function getOpenVisit(game: Game): Visit | null {
  const visit = game.visits.at(-1);
  return visit?.status === 'open' ? visit : null;
}

function createStandings({ type, players }: GameSetup): Standing[] {
  return players.map(() => ({ score: RULES[type].initialScore, marks: {} }));
}

function recordNewVisit(game: Game): Visit {
  const { score } = game.standings[game.playerIndex];
  const visit: Visit = {
    player: game.players[game.playerIndex],
    playerIndex: game.playerIndex,
    legIndex: game.legIndex,
    darts: [],
    total: null,
    dartCount: 0,
    startScore: score,
    endScore: score,
    markCount: 0,
    status: 'open',
  };
  game.visits.push(visit);
  return visit;
}

function recordLegWin(game: Game): void {
  game.legWinCounts[game.playerIndex] += 1;
  if (game.legWinCounts[game.playerIndex] === getRequiredLegCount(game)) {
    game.winner = game.players[game.playerIndex];
    game.state = 'finished';
    return;
  }
  game.legIndex += 1;
  game.playerIndex = game.legIndex % game.players.length;
  game.standings = createStandings(game);
}

function recordVisitEnd(game: Game, visit: Visit): void {
  if (visit.status === 'bust') {
    visit.dartCount = DARTS_PER_VISIT;
    visit.endScore = visit.startScore;
  }
  game.standings[game.playerIndex].score = visit.endScore;
  if (visit.status === 'win') {
    recordLegWin(game);
  } else {
    game.playerIndex = (game.playerIndex + 1) % game.players.length;
  }
}

function recordDart(game: Game, dart: Dart): void {
  const visit = getOpenVisit(game) ?? recordNewVisit(game);
  const outcome = RULES[game.type].scoreDart(
    dart,
    game.standings[game.playerIndex],
    game.standings.filter((_, index) => index !== game.playerIndex),
  );
  game.standings[game.playerIndex] = outcome.standing;
  visit.darts.push(dart);
  visit.dartCount += 1;
  visit.endScore = outcome.standing.score;
  visit.markCount += outcome.markCount;
  visit.status =
    outcome.status ??
    (visit.dartCount === DARTS_PER_VISIT ? 'complete' : 'open');
  if (visit.status !== 'open') {
    recordVisitEnd(game, visit);
  }
}

function recordVisitTotal(game: Game, visitTotal: VisitTotal): void {
  if (!isX01(game.type)) {
    throw new Error(`A game of type "${game.type}" takes no visit totals.`);
  }
  if (getOpenVisit(game)) {
    throw new Error('A visit total cannot follow darts of the same visit.');
  }
  const visit = recordNewVisit(game);
  visit.total = visitTotal.total;
  visit.dartCount = visitTotal.dartCount;
  visit.endScore = visit.startScore - visitTotal.total;
  visit.status = resolveVisitTotal(visitTotal, visit.startScore);
  recordVisitEnd(game, visit);
}

/** Derives a game from its entries. Throws at an entry that breaks the rules. */
export function replayEntries(
  setup: GameSetup & { id: string },
  entries: Entry[],
): Game {
  const game: Game = {
    id: setup.id,
    type: setup.type,
    players: setup.players,
    legCount: setup.legCount,
    entries,
    visits: [],
    winner: null,
    state: 'active',
    legIndex: 0,
    playerIndex: 0,
    standings: createStandings(setup),
    legWinCounts: setup.players.map(() => 0),
  };
  for (const entry of entries) {
    if (game.state === 'finished') {
      throw new Error(`Game "${game.id}" is finished and takes no entries.`);
    }
    if (isVisitTotal(entry)) {
      recordVisitTotal(game, entry);
    } else {
      recordDart(game, entry);
    }
  }
  return game;
}
