import { Dimensions } from 'react-native';

let fontScale = 1;

// react-native-web always reports 1. This listener precedes the app's, so they receive the new value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

/** Sets the `fontScale` that `useWindowDimensions` reports. It does not resize any text. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
