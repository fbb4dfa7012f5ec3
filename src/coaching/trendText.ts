import { formatCount } from './metricFormat';
import type { Series } from './series';
import type { Trend } from './trend';

type PendingTrend = Extract<Trend, { status: 'pending' }>;

/** Names the missing days when they, and not the rounds, are the limit. */
function formatMissingData(trend: PendingTrend): string {
  return trend.missingRoundCount > trend.missingDayCount
    ? formatCount(trend.missingRoundCount, 'more round')
    : formatCount(trend.missingDayCount, 'more day');
}

/** A few words: "Dropping less", "Holding steady", "5 more rounds for a trend". */
export function describeTrend(series: Series, trend: Trend): string {
  switch (trend.status) {
    case 'pending':
      return `${formatMissingData(trend)} for a trend`;
    case 'steady':
      return 'Holding steady';
    default:
      return series.trendLabels[trend.status];
  }
}

export function describeThrowDuration(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(2)}\u00A0s a throw`;
}
