import type { Dispatch, SetStateAction } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Point } from '../../analysis/types';
import { NO_ZOOM, panZoom, scaleZoom, type Zoom } from '../../replay/zoom';
import type { Size } from '../useElementSize';

const BUTTON_ZOOM_FACTOR = 2;

interface ZoomControls {
  /** Pinch to zoom, drag to pan and double-tap to reset. */
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** Zooms in on `focalPoint`, or resets the zoom. It serves players who cannot pinch. */
  toggleZoom(focalPoint: Point): void;
}

export function useZoom(
  size: Size,
  zoom: Zoom,
  setZoom: Dispatch<SetStateAction<Zoom>>,
): ZoomControls {
  const normalizePoint = (x: number, y: number): Point => ({
    x: x / size.width,
    y: y / size.height,
  });

  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      setZoom(current =>
        scaleZoom(current, scaleChange, normalizePoint(focalX, focalY)),
      ),
  });
  const pan = usePanGesture({
    disableReanimated: true,
    // Without a zoom, a drag scrolls the screen.
    enabled: zoom.scale > 1,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      setZoom(current => panZoom(current, normalizePoint(changeX, changeY))),
  });
  const doubleTap = useTapGesture({
    disableReanimated: true,
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: () => setZoom(NO_ZOOM),
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    toggleZoom: ({ x, y }) =>
      setZoom(
        zoom.scale > 1
          ? NO_ZOOM
          : scaleZoom(zoom, BUTTON_ZOOM_FACTOR, normalizePoint(x, y)),
      ),
  };
}
