import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type {
  CameraErrorCode,
  CameraFacing,
} from '../../services/CameraService';
import { savePreferences, selectPreferences } from '../../store/profileSlice';
import { useIsForeground } from '../useIsForeground';
import { useAppDispatch, useAppSelector } from '../useStore';

export interface CameraSession {
  facing: CameraFacing;
  isActive: boolean;
  /** Null until the camera is running. */
  fps: number | null;
  errorCode: CameraErrorCode | null;
  /** Changes on each retry, to remount the camera view. */
  attemptIndex: number;
  onReady(fps: number): void;
  onError(code: CameraErrorCode): void;
  switchFacing(): Promise<void>;
  retrySession(): void;
}

/** The camera runs only while its screen is focused and the app is in the foreground. */
export function useCameraSession(): CameraSession {
  const dispatch = useAppDispatch();
  const facing = useAppSelector(state => selectPreferences(state).cameraFacing);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [fps, setFps] = useState<number | null>(null);
  const [errorCode, setErrorCode] = useState<CameraErrorCode | null>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);

  // Leaving the app interrupts the camera; that error is over on return.
  useEffect(() => () => setErrorCode(null), [isForeground, facing]);
  // The other camera is not running until it calls `onReady`.
  useEffect(() => () => setFps(null), [facing]);

  return {
    facing,
    isActive: isFocused && isForeground,
    fps,
    errorCode,
    attemptIndex,
    onReady(selectedFps) {
      setFps(selectedFps);
      setErrorCode(null);
    },
    onError: setErrorCode,
    async switchFacing() {
      await dispatch(
        savePreferences({ cameraFacing: facing === 'back' ? 'front' : 'back' }),
      );
    },
    retrySession() {
      setFps(null);
      setErrorCode(null);
      setAttemptIndex(index => index + 1);
    },
  };
}
