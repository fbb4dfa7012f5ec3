export type HapticPattern = 'tap' | 'impact' | 'success' | 'warning';

export interface HapticsService {
  playHaptic(pattern: HapticPattern): void;
}
