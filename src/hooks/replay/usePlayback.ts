import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Footage } from '../../replay/footage';
import { Playback, type PlaybackState } from '../../replay/playback/Playback';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';

export interface PlaybackOptions {
  /** It has no effect when the system asks for reduced motion. */
  autoplay: boolean;
}

/** Owns a `Playback` of `footages`, which must be memoised, and pauses it while the screen is hidden. */
export function usePlayback(
  footages: Footage[] | null,
  { autoplay }: PlaybackOptions,
): Playback | null {
  const services = useServices();
  const isPlaying = !useReducedMotion() && autoplay;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [playback, setPlayback] = useState<Playback | null>(null);

  useEffect(() => {
    if (!footages) {
      return undefined;
    }
    const newPlayback = new Playback(services, footages, { isPlaying });
    setPlayback(newPlayback);
    return () => {
      newPlayback.dispose();
    };
  }, [footages, isPlaying, services]);

  const currentPlayback = playback?.footages === footages ? playback : null;

  useEffect(() => {
    if (!isFocused || !isForeground) {
      currentPlayback?.pause();
    }
  }, [currentPlayback, isFocused, isForeground]);

  return currentPlayback;
}

/** Renders the caller again only when the selected value changes identity. */
export function usePlaybackValue<Value>(
  playback: Playback,
  select: (state: PlaybackState) => Value,
): Value {
  return useSyncExternalStore(playback.subscribe, () =>
    select(playback.getState()),
  );
}
