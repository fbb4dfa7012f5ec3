import { CLOCK_TARGETS } from './aroundTheClock';
import {
  countDartsPerTarget,
  getPlayerVisits,
  getVisitPoints,
} from './gameStatistics';
import { formatSegment } from './gameText';
import type { Game } from './types';

interface WinnerSeries {
  title: string;
  /** What a point's label numbers. */
  labelName: 'Target' | 'Visit';
  points: { label: string; value: number }[];
}

/** Returns the winner's darts at each Around the Clock target, or else the visits of their last leg. */
export function createWinnerSeries(game: Game): WinnerSeries {
  const visits = getPlayerVisits(game, game.playerIndex);
  if (game.type === 'atc') {
    return {
      title: 'darts per target',
      labelName: 'Target',
      points: countDartsPerTarget(visits).map((value, index) => ({
        label: formatSegment(CLOCK_TARGETS[index]),
        value,
      })),
    };
  }
  const isCricket = game.type === 'cricket';
  return {
    title: `${isCricket ? 'marks' : 'points'} per visit${game.legCount > 1 ? ', last leg' : ''}`,
    labelName: 'Visit',
    points: visits
      .filter(visit => visit.legIndex === game.legIndex)
      .map((visit, index) => ({
        label: String(index + 1),
        value: isCricket ? visit.markCount : getVisitPoints(visit),
      })),
  };
}
