import { Dimensions } from 'react-native';

/** Sets the system text size until the end of the test. */
export function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
