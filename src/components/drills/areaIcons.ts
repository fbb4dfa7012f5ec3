import {
  AudioWaveform,
  BicepsFlexed,
  Crosshair,
  ScanEye,
  type LucideIcon,
} from 'lucide-react-native';
import type { Area } from '../../coaching/areas';

export const AREA_ICONS: Record<Area, LucideIcon> = {
  elbow: BicepsFlexed,
  head: ScanEye,
  rhythm: AudioWaveform,
  release: Crosshair,
};
