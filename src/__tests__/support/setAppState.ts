import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Moves the app to the foreground or background, through the Jest preset's `AppState` mock. */
export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    calls
      .filter(
        (_call, index) => results[index].value.remove.mock.calls.length === 0,
      )
      .forEach(([, listener]) => listener(state));
  });
}
