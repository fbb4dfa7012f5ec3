import { useSyncExternalStore } from 'react';
import { LIVE_FRAME_INTERVALS_MS } from '../../analysis/thresholds';
import type { LiveStatus } from '../../analysis/types';

const INITIAL_STATUS: LiveStatus = {
  joints: {},
  aspectRatio: null,
  isLowLight: false,
  frameIntervalMs: LIVE_FRAME_INTERVALS_MS.empty,
};

/** Holds the live status outside React, so that a camera frame re-renders only the views that read it. */
export interface LiveStatusStore {
  getStatus(): LiveStatus;
  setStatus(status: LiveStatus): void;
  subscribe(listener: () => void): () => void;
}

export function createLiveStatusStore(): LiveStatusStore {
  let currentStatus = INITIAL_STATUS;
  const listeners = new Set<() => void>();
  return {
    getStatus: () => currentStatus,
    setStatus(status) {
      currentStatus = status;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Re-renders when the selected value changes. */
export function useLiveStatus<Value>(
  store: LiveStatusStore,
  select: (status: LiveStatus) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.getStatus()));
}
