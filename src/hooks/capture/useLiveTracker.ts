import { useCallback, useEffect, useRef, useState } from 'react';
import { createLiveTracker } from '../../analysis/live/createLiveTracker';
import type { Hand, LiveFrame, LiveTracker } from '../../analysis/types';
import { warmUpModels } from '../../analysis/warmUpModels';
import { useServices } from '../useServices';
import { createLiveStatusStore, type LiveStatusStore } from './useLiveStatus';

export interface LiveThrow {
  /** From the start of the recording. */
  releaseMs: number;
  /** The time from the release to its confirmation. */
  latencyMs: number;
}

export interface LiveTracking {
  statusStore: LiveStatusStore;
  throws: LiveThrow[];
  pushFrame(frame: LiveFrame): void;
}

/** Follows the player in the live frames, and counts throws while `isCounting`. */
export function useLiveTracker(hand: Hand, isCounting: boolean): LiveTracking {
  const { inference, haptics } = useServices();
  const [statusStore] = useState(createLiveStatusStore);
  const [throws, setThrows] = useState<LiveThrow[]>([]);
  const trackerRef = useRef<LiveTracker>(null);
  const latestFrameTimeMs = useRef(0);
  const countingStartMs = useRef<number>(null);

  useEffect(() => {
    // The analysis loads the models again, and reports a failure to the player.
    warmUpModels(inference).catch(console.warn);
  }, [inference]);

  useEffect(() => {
    const tracker = createLiveTracker(inference, {
      hand,
      onStatus: statusStore.setStatus,
      // Recording works without live tracking, and the analysis reports a broken model.
      onError: console.warn,
      onThrow(releaseTimeMs) {
        const liveThrow = {
          releaseMs: releaseTimeMs - (countingStartMs.current ?? releaseTimeMs),
          latencyMs: latestFrameTimeMs.current - releaseTimeMs,
        };
        haptics.playHaptic('impact');
        setThrows(previous => [...previous, liveThrow]);
      },
    });
    trackerRef.current = tracker;
    return () => tracker.dispose();
  }, [hand, haptics, inference, statusStore]);

  useEffect(() => {
    countingStartMs.current = null;
    trackerRef.current?.setCounting(isCounting);
  }, [isCounting]);

  const pushFrame = useCallback((frame: LiveFrame) => {
    countingStartMs.current ??= frame.timeMs;
    latestFrameTimeMs.current = frame.timeMs;
    trackerRef.current?.pushFrame(frame);
  }, []);

  return { statusStore, throws, pushFrame };
}
