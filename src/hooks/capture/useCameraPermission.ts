import { useCallback, useEffect, useState } from 'react';
import type { CameraPermission } from '../../services/CameraService';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';

interface CameraPermissionState {
  permission: CameraPermission;
  /** Resolves to whether the player allowed the camera. */
  requestPermission(): Promise<boolean>;
}

/** Tracks the permission, including changes that the player makes in the system settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState(() => camera.getPermission());

  useEffect(() => {
    const current = camera.getPermission();
    // Android reports a first refusal as not determined, because it may ask again.
    if (current !== 'notDetermined') {
      setPermission(current);
    }
  }, [camera, isForeground]);

  const requestPermission = useCallback(async () => {
    const isGranted = (await camera.requestPermission()) === 'granted';
    setPermission(isGranted ? 'granted' : 'denied');
    return isGranted;
  }, [camera]);

  return { permission, requestPermission };
}
