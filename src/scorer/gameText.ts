import moment from 'moment';
import { formatCount } from '../coaching/metricFormat';
import { getClockTarget } from './aroundTheClock';
import { countClosedSegments, CRICKET_SEGMENTS } from './cricket';
import { BULL_SEGMENT, formatDart } from './darts';
import { getVisitPoints } from './gameStatistics';
import { getRequiredLegCount } from './replayEntries';
import type { Game, GameSetup, GameType, Visit } from './types';

export const GAME_NAMES: Record<GameType, string> = {
  501: '501',
  301: '301',
  cricket: 'Cricket',
  atc: 'Around the Clock',
};

const NO_VALUE = '–';

export function formatStatistic(value: number | null, digitCount = 0): string {
  return value === null ? NO_VALUE : value.toFixed(digitCount);
}

export function formatPercentage(fraction: number | null): string {
  return fraction === null ? NO_VALUE : `${Math.round(fraction * 100)}%`;
}

export function formatSegment(seg: number): string {
  return seg === BULL_SEGMENT ? 'Bull' : String(seg);
}

/** Returns a player's score, or their target in Around the Clock. */
export function formatScore(type: GameType, score: number): string {
  return type === 'atc' ? formatSegment(getClockTarget(score)) : String(score);
}

/** Returns the figure on the scoreboard. Solo Cricket has no points, so it counts the closed numbers. */
export function formatStanding(game: Game, playerIndex: number): string {
  const standing = game.standings[playerIndex];
  return game.type === 'cricket' && game.players.length === 1
    ? `${countClosedSegments(standing)}/${CRICKET_SEGMENTS.length}`
    : formatScore(game.type, standing.score);
}

/** With three or four players a match can outlast `legCount`, so it is named by the legs to win. */
export function formatMatchLength(setup: GameSetup): string {
  if (setup.players.length === 1 || setup.legCount === 1) {
    return formatCount(setup.legCount, 'leg');
  }
  return setup.players.length === 2
    ? `Best of ${setup.legCount}`
    : `First to ${getRequiredLegCount(setup)}`;
}

/** For example "501 · Best of 3". */
export function formatSetup(setup: GameSetup): string {
  const name = GAME_NAMES[setup.type];
  return setup.legCount === 1 ? name : `${name} · ${formatMatchLength(setup)}`;
}

/** For example "501 · Leg 2 of 3". */
export function formatGameTitle(game: Game): string {
  if (game.legCount === 1) {
    return GAME_NAMES[game.type];
  }
  const name = game.type === 'atc' ? 'Clock' : GAME_NAMES[game.type];
  const suffix = game.players.length > 2 ? '' : ` of ${game.legCount}`;
  return `${name} · Leg ${game.legIndex + 1}${suffix}`;
}

/** For example "Alex beat Sam 2–1". */
export function formatOutcome({
  players,
  winner,
  legCount,
  legWinCounts,
}: GameSetup & Pick<Game, 'winner' | 'legWinCounts'>): string {
  const opponents = players.filter(name => name !== winner);
  if (opponents.length === 0) {
    return `${winner}, solo`;
  }
  const legScore = [...legWinCounts].sort((a, b) => b - a).join('–');
  const outcome = `${winner} beat ${opponents.join(', ')}`;
  return legCount > 1 ? `${outcome} ${legScore}` : outcome;
}

/** Gives the time of day within the current year, and the year otherwise. */
export function formatPlayedAt(playedAt: string, nowMs: number): string {
  const time = moment(playedAt);
  return time.format(
    time.isSame(nowMs, 'year') ? 'D MMM, HH:mm' : 'D MMM YYYY',
  );
}

export function formatVisitDarts(visit: Visit): string {
  return visit.total === null
    ? visit.darts.map(formatDart).join(' · ')
    : formatCount(visit.dartCount, 'dart');
}

/** For example "60", "Bust", "4 marks" or "2 hits". */
export function formatVisitResult(type: GameType, visit: Visit): string {
  if (type === 'cricket') {
    return formatCount(visit.markCount, 'mark');
  }
  if (type === 'atc') {
    return formatCount(getVisitPoints(visit), 'hit');
  }
  return visit.status === 'bust' ? 'Bust' : String(getVisitPoints(visit));
}

/** For a screen reader. */
export function describeVisit(type: GameType, visit: Visit): string {
  const scoreName = type === 'atc' ? 'target' : 'score';
  return [
    visit.player,
    formatVisitDarts(visit),
    formatVisitResult(type, visit),
    visit.status === 'win'
      ? 'won the leg'
      : `${scoreName} ${formatScore(type, visit.endScore)}`,
  ].join(', ');
}

/** For a screen reader. */
export function describePlayer(game: Game, playerIndex: number): string {
  const score = formatStanding(game, playerIndex);
  return [
    `${game.players[playerIndex]}: ${score}`,
    game.legCount > 1 &&
      `${formatCount(game.legWinCounts[playerIndex], 'leg')} won`,
    playerIndex === game.playerIndex && 'to throw',
  ]
    .filter(Boolean)
    .join(', ');
}
