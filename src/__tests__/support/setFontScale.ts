import { Dimensions } from 'react-native';

/** Sets the system text size. React Native's Jest preset starts with 2. */
export function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
