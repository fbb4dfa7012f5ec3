import moment from 'moment';

/** A calendar day as YYYY-MM-DD. Two days compare correctly as strings. */
export type LocalDay = string;

/** Returns the calendar day of `timeMs` in the phone's current time zone. */
export function getLocalDay(timeMs: number): LocalDay {
  return moment(timeMs).format(moment.HTML5_FMT.DATE);
}
