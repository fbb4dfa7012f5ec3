import { AppState } from 'react-native';

/** A TurboModule rejection: a plain `Error` with a `code`. */
export function createNativeError(code) {
  return Object.assign(new Error(`Native error ${code}`), { code });
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Starts in the foreground, and returns the function that changes the state. */
export function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return state => {
    AppState.currentState = state;
    [...listeners].forEach(listener => listener(state));
  };
}
