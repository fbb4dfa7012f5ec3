import { parseDart } from '../../scorer/darts';
import { applyDart, applyVisitTotal, createGame } from '../../scorer/game';
import type { Game, GameType } from '../../scorer/types';

export function createTestGame(type: GameType, playerCount = 1, legCount = 1) {
  const players = ['Alex', 'Sam', 'Jo', 'Kim'].slice(0, playerCount);
  return createGame({ type, players, legCount });
}

/** Applies darts such as "T20 5 Miss". */
export function throwDarts(game: Game, notations: string) {
  return notations.split(' ').map(parseDart).reduce(applyDart, game);
}

export function typeTotals(game: Game, totals: number[]) {
  return totals.reduce((next, total) => applyVisitTotal(next, total), game);
}

/** Returns a 501 game in which the first player is to throw on `remainingScore`. */
export function createGameAt(
  remainingScore: number,
  playerCount = 1,
  legCount = 1,
) {
  let game = createTestGame('501', playerCount, legCount);
  const opponentTotals = Array(playerCount - 1).fill(0);
  while (game.standings[0].score > remainingScore) {
    const total = Math.min(140, game.standings[0].score - remainingScore);
    game = typeTotals(game, [total, ...opponentTotals]);
  }
  return game;
}

export function getScores(game: Game) {
  return game.standings.map(standing => standing.score);
}
