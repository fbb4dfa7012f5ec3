// Registered before the library's own cleanup, which yields to the event loop
// first and so lets timers and file reads update the app after its test ended.
afterEach(() => cleanupAsync());

const { cleanupAsync, configure } = require('@testing-library/react-native');
const { setFontScale } = require('./setFontScale');

// The default of 1 s is too short for ffmpeg and the pose model on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// React Native's Jest preset has a font scale of 2, which selects the large-text layouts.
beforeEach(() => setFontScale(1));
