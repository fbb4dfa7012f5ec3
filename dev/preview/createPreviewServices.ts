import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Entitlement } from '../../src/services/PurchaseService';
import type { Services } from '../../src/services/Services';
import { FakeNotificationService } from '../FakeNotificationService';
import { FakePurchaseService } from '../FakePurchaseService';
import { createPreviewCamera } from './services/createPreviewCamera';
import {
  createRemoteFileService,
  remoteVideoService,
} from './services/remoteServices';
import { WebInferenceService } from './services/WebInferenceService';
import { getSetting } from './settings';

export interface PreviewServices extends Services {
  purchases: FakePurchaseService;
  notifications: FakeNotificationService;
}

/** Like a real store account, the plan survives a reload. */
function createPurchaseService(): FakePurchaseService {
  const purchases = new FakePurchaseService();
  purchases.behavior = getSetting('store');
  purchases.setPlan(
    JSON.parse(localStorage.getItem('plan') ?? 'null') as Entitlement['source'],
  );
  purchases.onEntitlementChange(({ source }) =>
    localStorage.setItem('plan', JSON.stringify(source)),
  );
  return purchases;
}

function downloadFile(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

export async function createPreviewServices(): Promise<PreviewServices> {
  const files = await createRemoteFileService();
  const notifications = new FakeNotificationService();
  notifications.isAllowed = getSetting('notifications') === 'allowed';
  return {
    camera: createPreviewCamera(files),
    files,
    haptics: { playHaptic: () => {} },
    inference: new WebInferenceService(),
    notifications,
    purchases: createPurchaseService(),
    share: {
      async shareFile({ path }) {
        const response = await fetch(files.getUri(path));
        const url = URL.createObjectURL(await response.blob());
        downloadFile(url, path.slice(path.lastIndexOf('/') + 1));
        return 'shared';
      },
    },
    storage: createAsyncStorage('throwprint'),
    system: {
      setKeepAwake: () => {},
      openAppSettings: async () => console.info('Opened the app settings.'),
      openSubscriptionSettings: async () =>
        console.info('Opened the subscription settings.'),
    },
    video: remoteVideoService,
  };
}
