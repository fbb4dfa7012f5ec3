const { configure } = require('@testing-library/react-native');

// The default of 1 s is too short for ffmpeg and the pose model on a busy machine.
configure({ asyncUtilTimeout: 30_000 });
