jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's own switch for tests: every `Animated` animation ends at once.
require('react-native').Platform.constants.isDisableAnimations = true;
