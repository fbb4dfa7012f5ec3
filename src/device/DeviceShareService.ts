import Share from 'react-native-share';
import type { FileService } from '../services/FileService';
import type { SharedFile, ShareService } from '../services/ShareService';

/** This iOS action would make the app request photo library access. */
const SAVE_TO_PHOTOS_ACTIVITY = 'com.apple.UIKit.activity.SaveToCameraRoll';

export class DeviceShareService implements ShareService {
  constructor(private readonly files: FileService) {}

  async shareFile(file: SharedFile): Promise<'shared' | 'dismissed'> {
    const { success } = await Share.open({
      url: this.files.getUri(file.path),
      type: file.mimeType,
      failOnCancel: false,
      excludedActivityTypes: [SAVE_TO_PHOTOS_ACTIVITY],
    });
    return success ? 'shared' : 'dismissed';
  }
}
