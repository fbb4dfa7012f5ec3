import moment from 'moment';
import { formatDate, getLocalDay } from '../../coaching/localDay';
import type { Round } from '../../storage/schemas';

/** Formats when the round was thrown, as "26 Dec, 19:42". An old round gets its year, and the sample has no date. */
export function formatRoundTime(round: Round): string {
  if (round.isSample) {
    return 'Illustration';
  }
  const date = formatDate(round.localDay, getLocalDay(Date.now()));
  return `${date}, ${moment(round.createdAt).format('HH:mm')}`;
}
