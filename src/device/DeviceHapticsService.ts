import { trigger } from 'react-native-haptic-feedback';
import type { HapticPattern, HapticsService } from '../services/HapticsService';

const FEEDBACK_TYPES = {
  tap: 'impactLight',
  impact: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export class DeviceHapticsService implements HapticsService {
  playHaptic(pattern: HapticPattern): void {
    trigger(FEEDBACK_TYPES[pattern]);
  }
}
