import type { CameraService } from './CameraService';
import type { FileService } from './FileService';
import type { HapticsService } from './HapticsService';
import type { InferenceService } from './InferenceService';
import type { NotificationService } from './NotificationService';
import type { PurchaseService } from './PurchaseService';
import type { ShareService } from './ShareService';
import type { StorageService } from './StorageService';
import type { SystemService } from './SystemService';
import type { VideoService } from './VideoService';

/** Everything the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  camera: CameraService;
  files: FileService;
  haptics: HapticsService;
  inference: InferenceService;
  notifications: NotificationService;
  purchases: PurchaseService;
  share: ShareService;
  storage: StorageService;
  system: SystemService;
  video: VideoService;
}
