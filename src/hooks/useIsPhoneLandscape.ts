import { useWindowDimensions } from 'react-native';

const MAX_PHONE_WIDTH = 500;

/** Whether the window is wide and short, so that height is scarce. A tablet's never is. */
export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return height <= MAX_PHONE_WIDTH && width > MAX_PHONE_WIDTH;
}
