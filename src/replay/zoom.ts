import { clamp } from '../analysis/statistics';
import type { Point } from '../analysis/types';
import type { Size } from '../hooks/useElementSize';
import type { Transform } from './transform';

const MAX_ZOOM_SCALE = 5;

/** `x` and `y` are fractions of the view's size, so a zoom survives a change of orientation. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Moves the picture by a fraction of the view, and stops at its edges. */
export function panZoom({ scale, x, y }: Zoom, change: Point): Zoom {
  return {
    scale,
    x: clamp(x + change.x, 1 - scale, 0),
    y: clamp(y + change.y, 1 - scale, 0),
  };
}

/** Multiplies the scale by `factor` and keeps `focalPoint`, a fraction of the view, still. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  return panZoom(
    { ...zoom, scale },
    {
      x: (zoom.x - focalPoint.x) * growth,
      y: (zoom.y - focalPoint.y) * growth,
    },
  );
}

export function getZoomTransform({ scale, x, y }: Zoom, size: Size): Transform {
  return {
    scaleX: scale,
    scaleY: scale,
    x: x * size.width,
    y: y * size.height,
  };
}
