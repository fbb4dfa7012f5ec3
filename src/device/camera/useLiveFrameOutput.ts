import { useEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import {
  useFrameOutput,
  type CameraFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import { useResizer } from 'react-native-vision-camera-resizer';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { LIVE_FRAME_LONG_SIDE, type LiveFrame } from '../../analysis/types';
import type { CameraViewProps } from '../../services/CameraService';
import { readLiveFrame } from './readLiveFrame';

/** The long side of the recorded picture divided by its short side. */
export const PICTURE_ASPECT_RATIO = 16 / 9;

const LIVE_FRAME_SHORT_SIDE = LIVE_FRAME_LONG_SIDE / PICTURE_ASPECT_RATIO;

/** `cover` crops a 4:3 stream, which Android can select, to what the file shows. */
const RESIZER_OPTIONS = {
  channelOrder: 'rgb',
  dataType: 'uint8',
  pixelLayout: 'interleaved',
  scaleMode: 'cover',
} as const;

/** Dropped frames are expected, and the library logs each one by default. */
function ignoreDroppedFrame(): void {}

/** Returns a camera output that passes at most one frame each `frameIntervalMs` to `onFrame`. */
export function useLiveFrameOutput(props: CameraViewProps): CameraFrameOutput {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  const { resizer: portraitResizer } = useResizer({
    ...RESIZER_OPTIONS,
    width: LIVE_FRAME_SHORT_SIDE,
    height: LIVE_FRAME_LONG_SIDE,
  });
  const { resizer: landscapeResizer } = useResizer({
    ...RESIZER_OPTIONS,
    width: LIVE_FRAME_LONG_SIDE,
    height: LIVE_FRAME_SHORT_SIDE,
  });

  const lastFrameTimeMs = useMemo(() => createSynchronizable(0), []);
  const minIntervalMs = useMemo(() => createSynchronizable(0), []);

  const handleFrame = useMemo(() => {
    // `Frame.timestamp` is in seconds on iOS and in nanoseconds on Android.
    const msPerTimestampUnit = Platform.OS === 'ios' ? 1000 : 1e-6;

    const deliverFrame = (liveFrame: LiveFrame): void => {
      const { frameIntervalMs, isActive, onFrame } = latestProps.current;
      minIntervalMs.setBlocking(frameIntervalMs);
      if (isActive) {
        onFrame(liveFrame);
      }
    };

    return (frame: Frame): void => {
      'worklet';
      try {
        const timeMs = frame.timestamp * msPerTimestampUnit;
        // Time can step back, because two cameras of one Android phone can have different clocks.
        const intervalMs = Math.abs(timeMs - lastFrameTimeMs.getBlocking());
        if (intervalMs >= minIntervalMs.getBlocking()) {
          const resizer =
            frame.width > frame.height ? landscapeResizer : portraitResizer;
          const liveFrame = readLiveFrame(frame, timeMs, resizer);
          lastFrameTimeMs.setBlocking(timeMs);
          // No frame follows until this one is delivered, so none queue up behind a busy JavaScript thread.
          minIntervalMs.setBlocking(Infinity);
          scheduleOnRN(deliverFrame, liveFrame);
        }
      } finally {
        frame.dispose();
      }
    };
  }, [landscapeResizer, lastFrameTimeMs, minIntervalMs, portraitResizer]);

  return useFrameOutput({
    pixelFormat: 'yuv',
    // The system turns the buffers upright. The resizer's own quarter turns run
    // opposite to the documented meaning of `Frame.orientation`.
    enablePhysicalBufferRotation: true,
    onFrame: handleFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
