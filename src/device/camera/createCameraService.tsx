import {
  VisionCamera,
  type PermissionStatus,
} from 'react-native-vision-camera';
import type {
  CameraPermission,
  CameraService,
} from '../../services/CameraService';
import type { VideoService } from '../../services/VideoService';
import { CameraSessionController } from './CameraSessionController';
import { DeviceCameraView } from './DeviceCameraView';

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'notDetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export function createCameraService(video: VideoService): CameraService {
  const sessionController = new CameraSessionController();
  return {
    getPermission: () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
    // After one refusal Android still reports `not-determined`, so the answer decides.
    requestPermission: async () =>
      (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
    CameraView: props => (
      <DeviceCameraView
        {...props}
        sessionController={sessionController}
        video={video}
      />
    ),
  };
}
