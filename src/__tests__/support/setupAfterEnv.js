// Registered before the library's own cleanup, which yields to the event loop
// first and so lets timers and file reads update the app after its test ended.
afterEach(() => cleanupAsync());

const { cleanupAsync, configure } = require('@testing-library/react-native');

// The default of 1 s is too short for ffmpeg and the pose model on a busy machine.
configure({ asyncUtilTimeout: 30_000 });
