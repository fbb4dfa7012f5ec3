import { nanoid } from '@reduxjs/toolkit';
import { isValidDart, MISS } from './darts';
import { createUniqueNames } from './playerNames';
import { getOpenVisit, replayEntries } from './replayEntries';
import {
  DARTS_PER_VISIT,
  GAME_TYPES,
  MAX_PLAYER_COUNT,
  type Dart,
  type Game,
  type GameSetup,
  type VisitTotal,
} from './types';

export function createGame({
  type,
  players,
  legCount = 1,
}: Omit<GameSetup, 'legCount'> & { legCount?: number }): Game {
  if (!GAME_TYPES.includes(type)) {
    throw new RangeError(
      `type is "${type}"; expected one of ${GAME_TYPES.join(', ')}.`,
    );
  }
  if (players.length < 1 || players.length > MAX_PLAYER_COUNT) {
    throw new RangeError(
      `players has ${players.length} names; expected 1 to ${MAX_PLAYER_COUNT}.`,
    );
  }
  if (legCount % 2 !== 1) {
    throw new RangeError(
      `legCount is ${legCount}; expected a positive odd integer.`,
    );
  }
  return replayEntries(
    { id: nanoid(), type, players: createUniqueNames(players), legCount },
    [],
  );
}

/** A miss has no multiplier. Throws when the dart is not on a board, or the game is finished. */
export function applyDart(game: Game, { seg, mult }: Dart): Game {
  const dart = seg === MISS.seg ? MISS : { seg, mult };
  if (!isValidDart(dart)) {
    throw new RangeError(`No dart has seg ${seg} and mult ${mult}.`);
  }
  return replayEntries(game, [...game.entries, dart]);
}

/**
 * Enters a whole x01 visit. A total equal to the remaining score is a
 * checkout, unless `isBust` is set or no double can finish that score. Throws
 * when the visit is impossible, or has begun dart by dart.
 */
export function applyVisitTotal(
  game: Game,
  visitTotal: number,
  {
    dartCount = DARTS_PER_VISIT,
    isBust = false,
  }: Partial<Omit<VisitTotal, 'total'>> = {},
): Game {
  return replayEntries(game, [
    ...game.entries,
    { total: visitTotal, dartCount, isBust },
  ]);
}

/** Removes the latest entry, if there is one. */
export function undoEntry(game: Game): Game {
  return replayEntries(game, game.entries.slice(0, -1));
}

/** Returns the score of the player to throw. */
export function getCurrentScore(game: Game): number {
  return game.standings[game.playerIndex].score;
}

export function getRemainingDartCount(game: Game): number {
  return DARTS_PER_VISIT - (getOpenVisit(game)?.dartCount ?? 0);
}

/** Returns which visit of the leg the current player is on, from 1. */
export function getRoundNumber(game: Game): number {
  const completeVisits = game.visits.filter(
    visit =>
      visit.legIndex === game.legIndex &&
      (visit.status === 'complete' || visit.status === 'bust'),
  );
  return Math.floor(completeVisits.length / game.players.length) + 1;
}

/** Returns the same game and players, with the second player throwing first. */
export function getRematchSetup({
  type,
  players,
  legCount,
}: GameSetup): GameSetup {
  return { type, players: [...players.slice(1), players[0]], legCount };
}
