import type { Area } from '../../coaching/areas';
import {
  AudioWaveform,
  BicepsFlexed,
  Crosshair,
  ScanEye,
  type LucideIcon,
} from '../../theme/icons';

export const AREA_ICONS: Record<Area, LucideIcon> = {
  elbow: BicepsFlexed,
  head: ScanEye,
  rhythm: AudioWaveform,
  release: Crosshair,
};
