import { useWindowDimensions } from 'react-native';

/** Lower than for other screens, because five keys share a row. */
const MAX_REGULAR_FONT_SCALE = 1.15;
const MAX_FONT_SCALE = 2;

/** The limit for read-outs of 30 pt or so. At this scale "T20, T20, Bull" fills a small phone's width. */
export const MAX_READOUT_FONT_SCALE = 1.5;

interface GameTextScale {
  /** The factor by which the system enlarges text. */
  fontScale: number;
  /** Whether the game needs its large-text layout. */
  isLargeText: boolean;
}

export function useGameTextScale(): GameTextScale {
  const { fontScale } = useWindowDimensions();
  return {
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
  };
}
