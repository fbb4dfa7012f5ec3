import type { ReactElement } from 'react';
import { useProFeature } from '../../hooks/useProFeature';
import { useAppSelector } from '../../hooks/useStore';
import {
  FREE_AUTO_TRIM_COUNT,
  getRemainingAutoTrimCount,
} from '../../subscription/proFeatures';
import { AppText } from '../AppText';

/** Tells a free player how many auto-trims are left. */
export function AutoTrimCount(): ReactElement | null {
  const { isUnlocked } = useProFeature('unlimitedAutoTrim');
  const remainingCount = useAppSelector(state =>
    getRemainingAutoTrimCount(state.subscription.autoTrimsUsed),
  );
  if (isUnlocked) {
    return null;
  }
  return (
    <AppText variant="detail" color="textMuted" align="center">
      {remainingCount > 0
        ? `${remainingCount} of ${FREE_AUTO_TRIM_COUNT} free auto-trims left`
        : 'No free auto-trims left. Trimming by hand is free.'}
    </AppText>
  );
}
