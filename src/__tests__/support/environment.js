const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Native addons check tensor data with `instanceof`, so the sandbox must share these constructors. */
const SHARED_CONSTRUCTORS = [
  'ArrayBuffer',
  'Float32Array',
  'Int32Array',
  'Uint8Array',
  'Uint8ClampedArray',
];

module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    for (const name of SHARED_CONSTRUCTORS) {
      this.global[name] = globalThis[name];
    }
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
