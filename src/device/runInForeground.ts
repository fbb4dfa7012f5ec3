import { AppState } from 'react-native';

function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

function waitForForeground(signal?: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', checkState);
    signal?.addEventListener('abort', checkState);
    checkState();

    function checkState(): void {
      if (!isInBackground() || signal?.aborted) {
        subscription.remove();
        signal?.removeEventListener('abort', checkState);
        resolve();
      }
    }
  });
}

/**
 * In the background both systems can take the hardware codecs away, and iOS
 * refuses GPU work, which Core Image does not report. So `operation` starts in
 * the foreground, and runs again, even after a success, if the app left it.
 * `operation` must settle at once when `signal` is aborted. Its results so far are valid
 * while `isInterrupted` returns false.
 */
export async function runInForeground(
  operation: (isInterrupted: () => boolean) => Promise<void>,
  signal?: AbortSignal,
): Promise<void> {
  if (isInBackground()) {
    await waitForForeground(signal);
  }
  let hasLeftForeground = false;
  const subscription = AppState.addEventListener('change', () => {
    hasLeftForeground ||= isInBackground();
  });
  // iOS is inactive first, which leaves a margin for the delay of the event.
  const attempt = operation(
    () => hasLeftForeground || AppState.currentState === 'inactive',
  );
  await Promise.allSettled([attempt]);
  subscription.remove();
  return hasLeftForeground ? runInForeground(operation, signal) : attempt;
}
