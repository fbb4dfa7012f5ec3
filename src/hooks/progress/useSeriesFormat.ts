import type { Quantity } from '../../coaching/metricFormat';
import { formatSeriesValue, type Series } from '../../coaching/series';
import { selectPreferences } from '../../store/profileSlice';
import { useAppSelector } from '../useStore';

/** Returns a formatter for values of `series` in the player's units. */
export function useSeriesFormat(series: Series): (value: number) => Quantity {
  const { units } = useAppSelector(selectPreferences);
  return value => formatSeriesValue(series, value, units);
}
