import type { Services } from '../services/Services';
import { createCameraService } from './camera/createCameraService';
import { DeviceFileService } from './DeviceFileService';
import { DeviceHapticsService } from './DeviceHapticsService';
import { DeviceInferenceService } from './DeviceInferenceService';
import { DeviceNotificationService } from './DeviceNotificationService';
import { DevicePurchaseService } from './DevicePurchaseService';
import { DeviceShareService } from './DeviceShareService';
import { DeviceStorageService } from './DeviceStorageService';
import { DeviceSystemService } from './DeviceSystemService';
import { DeviceVideoService } from './DeviceVideoService';
import NativeBilling from './specs/NativeThrowprintBilling';
import NativeVideo from './specs/NativeThrowprintVideo';

export function createDeviceServices(): Services {
  const files = new DeviceFileService();
  const video = new DeviceVideoService(NativeVideo, files);
  return {
    camera: createCameraService(video),
    files,
    haptics: new DeviceHapticsService(),
    inference: new DeviceInferenceService(),
    notifications: new DeviceNotificationService(),
    purchases: new DevicePurchaseService(NativeBilling),
    share: new DeviceShareService(files),
    storage: new DeviceStorageService(),
    system: new DeviceSystemService(),
    video,
  };
}
