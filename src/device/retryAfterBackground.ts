import { AppState } from 'react-native';

function waitUntilActive(signal?: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', checkState);
    signal?.addEventListener('abort', checkState);
    checkState();

    function checkState(): void {
      if (AppState.currentState === 'active' || signal?.aborted) {
        subscription.remove();
        signal?.removeEventListener('abort', checkState);
        resolve();
      }
    }
  });
}

/**
 * Both systems take the hardware codecs away from an app in the background. If
 * `operation` fails after the app left the foreground, it runs again once the
 * app is active or `signal` is aborted. `operation` must reject when aborted.
 */
export async function retryAfterBackground<T>(
  operation: () => Promise<T>,
  signal?: AbortSignal,
): Promise<T> {
  let hasLeftForeground = AppState.currentState !== 'active';
  const subscription = AppState.addEventListener('change', () => {
    hasLeftForeground = true;
  });
  try {
    return await operation();
  } catch (error) {
    if (!hasLeftForeground || signal?.aborted) {
      throw error;
    }
  } finally {
    subscription.remove();
  }
  await waitUntilActive(signal);
  return retryAfterBackground(operation, signal);
}
