import type { MeasuredRound } from '../analysis/types';
import { formatDay, getLocalDay } from '../coaching/localDay';
import {
  roundMeasurementSchema,
  type Recording,
  type Round,
} from '../storage/schemas';

/** `roundIndex` counts the saved rounds of the recording from 0. */
export function getRoundId(recordingId: string, roundIndex: number): string {
  return `${recordingId}-${roundIndex + 1}`;
}

/** After a deletion, a day's highest number exceeds its count of rounds. */
function getLastRoundNumber(dayRounds: Round[]): number {
  const roundNumbers = dayRounds.map(({ name }) =>
    Number(/, round (\d+)$/.exec(name)?.[1] ?? 0),
  );
  return Math.max(dayRounds.length, ...roundNumbers);
}

/** Gives each of a recording's measured rounds its id, day and default name. */
export function createRounds(
  recording: Recording,
  measuredRounds: MeasuredRound[],
  existingRounds: Round[],
): Round[] {
  const { id: recordingId, createdAt, quality } = recording;
  if (quality === 'failed' || measuredRounds.length === 0) {
    throw new Error(`Recording "${recordingId}" has no round to save.`);
  }
  const localDay = getLocalDay(Date.parse(createdAt));
  const weekday = formatDay(localDay, 'dddd');
  const lastRoundNumber = getLastRoundNumber(
    existingRounds.filter(round => round.localDay === localDay),
  );
  return measuredRounds.map((measuredRound, index) => ({
    ...roundMeasurementSchema.parse(measuredRound),
    id: getRoundId(recordingId, index),
    recordingId,
    name: `${weekday}, round ${lastRoundNumber + index + 1}`,
    createdAt,
    localDay,
    quality,
    isSample: false,
  }));
}
