import { getClockTarget } from './aroundTheClock';
import {
  computeFirstNineAverage,
  computeHitRate,
  computeMarksPerRound,
  computeThreeDartAverage,
  countDarts,
  countDartsPerTarget,
  countPoints,
  countVisitsInBand,
  findBestLeg,
  findHighestCheckout,
  findHighestVisit,
  findMostMarks,
  getPlayerVisits,
} from './gameStatistics';
import { formatPercentage, formatSegment, formatStatistic } from './gameText';
import type { Game, GameType, Visit } from './types';

export interface SummaryRow {
  label: string;
  /** By player index. */
  values: string[];
}

/** Formats a statistic of one player's visits, by row label. */
type Formatters = Record<string, (visits: Visit[]) => string>;

function formatHardestTarget(visits: Visit[]): string {
  const dartCounts = countDartsPerTarget(visits);
  return formatSegment(
    getClockTarget(dartCounts.indexOf(Math.max(...dartCounts))),
  );
}

const X01_FORMATTERS: Formatters = {
  'Three-dart average': visits =>
    formatStatistic(computeThreeDartAverage(visits), 1),
  'First-9 average': visits =>
    formatStatistic(computeFirstNineAverage(visits), 1),
  'Highest visit': visits => formatStatistic(findHighestVisit(visits)),
  'Highest checkout': visits => formatStatistic(findHighestCheckout(visits)),
  '100+': visits => String(countVisitsInBand(visits, 100, 139)),
  '140+': visits => String(countVisitsInBand(visits, 140, 179)),
  '180s': visits => String(countVisitsInBand(visits, 180, 180)),
};

const FORMATTERS: Record<GameType, Formatters> = {
  501: X01_FORMATTERS,
  301: X01_FORMATTERS,
  cricket: {
    'Marks per round': visits =>
      formatStatistic(computeMarksPerRound(visits), 2),
    'Most marks in a visit': visits => formatStatistic(findMostMarks(visits)),
    Points: visits => String(countPoints(visits)),
  },
  atc: {
    'Hit rate': visits => formatPercentage(computeHitRate(visits)),
    'Targets hit': visits => String(countPoints(visits)),
    'Hardest target': formatHardestTarget,
    'Darts at that target': visits =>
      String(Math.max(...countDartsPerTarget(visits))),
  },
};

const MATCH_FORMATTERS: Formatters = {
  'Best leg (darts)': visits => formatStatistic(findBestLeg(visits)),
};

export function createSummaryRows(game: Game): SummaryRow[] {
  const visitsByPlayer = game.players.map((_, playerIndex) =>
    getPlayerVisits(game, playerIndex),
  );
  const formatters: Formatters = {
    ...FORMATTERS[game.type],
    'Darts thrown': visits => String(countDarts(visits)),
    ...(game.legCount > 1 && MATCH_FORMATTERS),
  };
  const rows = Object.entries(formatters).map(([label, formatValue]) => ({
    label,
    values: visitsByPlayer.map(formatValue),
  }));
  const legsRow = { label: 'Legs won', values: game.legWinCounts.map(String) };
  return game.legCount > 1 ? [legsRow, ...rows] : rows;
}

/** Returns the running figure that the scoreboard shows under a player's score. */
export function formatRunningStatistic(
  game: Game,
  playerIndex: number,
): string {
  const visits = getPlayerVisits(game, playerIndex);
  return game.type === 'atc'
    ? `Hit rate ${formatPercentage(computeHitRate(visits))}`
    : `Avg ${formatStatistic(computeThreeDartAverage(visits), 1)}`;
}
