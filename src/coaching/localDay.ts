import moment from 'moment';

/** A calendar day as YYYY-MM-DD. Two days compare correctly as strings. */
export type LocalDay = string;

/**
 * Returns the calendar day of `timeMs` in the phone's current time zone. On
 * Hermes, the Date getters that moment uses keep the old time zone until the
 * app restarts, whereas locale formatting asks the system on every call.
 */
export function getLocalDay(timeMs: number): LocalDay {
  const dateText = new Date(timeMs).toLocaleDateString('en-US');
  return moment.utc(dateText, 'M/D/YYYY').format(moment.HTML5_FMT.DATE);
}

const DAY_MS = 86_400_000;

/** Calendar arithmetic runs in UTC, where every day has 24 hours. */
function parseDay(day: LocalDay): moment.Moment {
  return moment.utc(Date.parse(day));
}

/** Returns the number of days from 1 January 1970 to `day`. */
export function getDayNumber(day: LocalDay): number {
  return Date.parse(day) / DAY_MS;
}

export function addDays(day: LocalDay, dayCount: number): LocalDay {
  return parseDay(day).add(dayCount, 'days').format(moment.HTML5_FMT.DATE);
}

/** Returns the Monday of the week that contains `day`, whatever the locale. */
export function getWeekStart(day: LocalDay): LocalDay {
  return addDays(day, 1 - parseDay(day).isoWeekday());
}

/** Formats `day` with a moment pattern such as "D MMM". */
export function formatDay(day: LocalDay, pattern: string): string {
  return parseDay(day).format(pattern);
}

export function getMonthStart(day: LocalDay): LocalDay {
  return `${day.slice(0, 'YYYY-MM'.length)}-01`;
}

/** Formats `day` as "26 Dec", with the year when it is more than half a year before `today`. */
export function formatDate(day: LocalDay, today: LocalDay): string {
  const isRecent = parseDay(today).diff(parseDay(day), 'months') < 6;
  return formatDay(day, isRecent ? 'D MMM' : 'D MMM YYYY');
}
