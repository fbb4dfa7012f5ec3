import { Linking, Platform } from 'react-native';
import type { SystemService } from '../services/SystemService';
import NativeScreen from './specs/NativeThrowprintScreen';

export class DeviceSystemService implements SystemService {
  setKeepAwake(isEnabled: boolean): void {
    NativeScreen.setKeepAwake(isEnabled);
  }

  openAppSettings(): Promise<void> {
    return Linking.openSettings();
  }

  async openSubscriptionSettings(): Promise<void> {
    await Linking.openURL(
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',
    );
  }
}
