import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { selectIsPro } from '../store/subscriptionSlice';
import {
  isFeatureUnlocked,
  type ProFeature,
} from '../subscription/proFeatures';
import { useAppSelector } from './useStore';

export interface ProFeatureAccess {
  isUnlocked: boolean;
  openPaywall(): void;
  /** Runs `action` now if unlocked. Otherwise opens the paywall, and runs it if the player returns with PRO. */
  runWhenUnlocked(action: () => void): void;
}

/** Gates one row of the PRO feature table. `isSample` is whether the sample round is on screen. */
export function useProFeature(
  feature: ProFeature,
  isSample = false,
): ProFeatureAccess {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPro = useAppSelector(selectIsPro);
  const isUnlocked = isFeatureUnlocked(feature, { isPro, isSample });
  const pendingAction = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const action = pendingAction.current;
    pendingAction.current = null;
    if (isUnlocked) {
      action?.();
    }
  }, [isFocused, isUnlocked]);

  const openPaywall = (): void => navigation.navigate('Paywall', { feature });

  const runWhenUnlocked = (action: () => void): void => {
    if (isUnlocked) {
      action();
      return;
    }
    pendingAction.current = action;
    openPaywall();
  };

  return { isUnlocked, openPaywall, runWhenUnlocked };
}
