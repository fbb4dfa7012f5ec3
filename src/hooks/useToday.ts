import moment from 'moment';
import { useEffect, useState } from 'react';
import { getLocalDay, type LocalDay } from '../coaching/localDay';
import { useIsForeground } from './useIsForeground';

/** Returns the current calendar day, and updates at midnight and on return to the foreground. */
export function useToday(): LocalDay {
  const isForeground = useIsForeground();
  const [today, setToday] = useState(() => getLocalDay(Date.now()));

  useEffect(() => {
    const updateToday = (): void => setToday(getLocalDay(Date.now()));
    updateToday();
    const delayMs = moment().endOf('day').diff(moment()) + 1000;
    const timer = setTimeout(updateToday, delayMs);
    return () => clearTimeout(timer);
  }, [isForeground, today]);

  return today;
}
