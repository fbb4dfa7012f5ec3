import { METRIC_AREAS, type Area } from './areas';
import { getDrillsForArea, type Drill } from './drills';
import type { Focus } from './focus';
import { getDayNumber, type LocalDay } from './localDay';
import type { PracticeDay } from './practiceDays';
import {
  DEFAULT_PRIORITY_METRIC,
  findRecentPriorityMetric,
} from './priorityArea';
import { getFocusSeries } from './series';

const MIN_DAY_COUNT = 3;

/** Rotates through the area's drills, one a day. */
export function getDailyDrill(area: Area, day: LocalDay): Drill {
  const drills = getDrillsForArea(area);
  return drills[getDayNumber(day) % drills.length];
}

/**
 * Returns a drill for the area that needs work, or for the player's focus
 * until there are enough days. Today's rounds are left out, so that the drill
 * does not change during a session.
 */
export function chooseTodaysDrill(
  practiceDays: readonly PracticeDay[],
  focus: Focus,
  today: LocalDay,
): Drill {
  const earlierDays = practiceDays.filter(({ day }) => day < today);
  const priorityMetric =
    earlierDays.length >= MIN_DAY_COUNT
      ? findRecentPriorityMetric(earlierDays)
      : null;
  const metricName =
    priorityMetric ??
    getFocusSeries(focus).metricName ??
    DEFAULT_PRIORITY_METRIC;
  return getDailyDrill(METRIC_AREAS[metricName], today);
}
