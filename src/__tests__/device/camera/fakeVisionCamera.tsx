import { useState } from 'react';
import { View } from 'react-native';

const EVENT_NAMES = [
  'Error',
  'Started',
  'InterruptionStarted',
  'InterruptionEnded',
];

/** The state of the fake camera. `resetCamera` fills it. */
export const camera = {};

function createSession() {
  const listeners = new Set();
  const session = {
    isRunning: false,
    /** On Android, set for good when the activity is destroyed. */
    isDestroyed: false,
    emit: (eventName, value) =>
      [...listeners]
        .filter(({ name }) => name === eventName)
        .forEach(({ listener }) => listener(value)),
    async configure([connection]) {
      if (connection) {
        const fps = Math.min(connection.constraints[0].fps, camera.maxFps);
        if (!camera.acceptsConfiguration(fps, connection.outputs.length)) {
          throw new Error('No supported surface combination');
        }
        connection.onSessionConfigSelected({ selectedFPS: fps });
      }
      camera.connection = connection;
    },
    async start() {
      if (!session.isRunning && !session.isDestroyed) {
        session.isRunning = true;
        session.emit('Started');
      }
    },
    async stop() {
      session.isRunning = false;
    },
    /** As on Android, this unbinds whichever session has the camera. */
    dispose: jest.fn(() => {
      camera.connection = undefined;
    }),
  };
  for (const name of EVENT_NAMES) {
    session[`addOn${name}Listener`] = listener => {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    };
  }
  return session;
}

function createRecorder() {
  const recorder = {
    startRecording: jest.fn(async (finish, fail) => {
      Object.assign(recorder, { finish, fail });
    }),
    stopRecording: jest.fn(async () => recorder.finish()),
  };
  return recorder;
}

export function resetCamera() {
  Object.assign(camera, {
    facings: ['back', 'front'],
    maxFps: 240,
    acceptsConfiguration: () => true,
    orientation: 'up',
    connection: undefined,
    session: undefined,
    recorder: createRecorder(),
    previewOutput: { name: 'preview' },
    frameOutput: { name: 'frames' },
    videoOutput: {
      name: 'video',
      createRecorder: jest.fn(async () => camera.recorder),
    },
  });
}

// The exports of react-native-vision-camera that the app uses.
export const CommonResolutions = { HD_16_9: { width: 720, height: 1280 } };
export const NativePreviewView = props => <View testID="preview" {...props} />;
export const VisionCamera = {
  createCameraSession: async () => (camera.session = createSession()),
  createDeviceFactory: async () => ({
    getDefaultCamera: facing =>
      camera.facings.includes(facing) ? { position: facing } : undefined,
  }),
};
export const useOrientation = () => camera.orientation;
export const useVideoOutput = () => camera.videoOutput;
export const usePreviewOutput = () =>
  useState(() => ({ ...camera.previewOutput }))[0];
export function useFrameOutput({ onFrame }) {
  camera.emitFrame = onFrame;
  return camera.frameOutput;
}
