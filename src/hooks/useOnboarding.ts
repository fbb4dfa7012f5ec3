import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import type { CameraPermission } from '../services/CameraService';
import {
  DEFAULT_PREFERENCES,
  savePreferences,
  type Preferences,
} from '../store/profileSlice';
import { useCameraPermission } from './capture/useCameraPermission';
import { useAppDispatch } from './useStore';

export const ONBOARDING_STEPS = ['welcome', 'focus', 'camera'] as const;

export interface Onboarding {
  stepIndex: number;
  preferences: Preferences;
  permission: CameraPermission;
  setStepIndex(stepIndex: number): void;
  changePreferences(changes: Partial<Preferences>): void;
  /** Asks for the camera, and finishes when the player allows it. */
  allowCamera(): Promise<void>;
  /** Stores the profile, after which the navigator shows Home. */
  finishOnboarding(): void;
}

export function useOnboarding(): Onboarding {
  const dispatch = useAppDispatch();
  const { permission, requestPermission } = useCameraPermission();
  const [stepIndex, setStepIndex] = useState(0);
  const [preferences, setPreferences] = useState(DEFAULT_PREFERENCES);

  useEffect(() => {
    if (stepIndex === 0) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        setStepIndex(stepIndex - 1);
        return true;
      },
    );
    return () => subscription.remove();
  }, [stepIndex]);

  const finishOnboarding = (): void => {
    dispatch(savePreferences(preferences));
  };

  return {
    stepIndex,
    preferences,
    permission,
    setStepIndex,
    changePreferences: changes =>
      setPreferences({ ...preferences, ...changes }),
    async allowCamera() {
      if (await requestPermission()) {
        finishOnboarding();
      }
    },
    finishOnboarding,
  };
}
