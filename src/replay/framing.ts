import type { ThrowDirection } from '../analysis/types';
import type { Size } from '../hooks/useElementSize';
import type { Footage } from './footage';
import {
  composeTransforms,
  computeBounds,
  fitRect,
  getCorners,
  shiftToCover,
  transformPoint,
  type Transform,
} from './transform';
import { getZoomTransform, NO_ZOOM } from './zoom';

/** Maps video pixels to a view of `size` that is framed on the player. */
export function frameFootage(
  footage: Footage,
  size: Size,
  zoom = NO_ZOOM,
): Transform {
  const framing = shiftToCover(
    fitRect(footage.focus, size),
    footage.crop,
    size,
  );
  return composeTransforms(framing, getZoomTransform(zoom, size));
}

/** Returns `footage` with its focus and crop both set to what a square view shows. */
export function cropToSquareView(footage: Footage): Footage {
  const { x, y, scaleX } = frameFootage(footage, { width: 1, height: 1 });
  const side = Math.floor(1 / scaleX);
  const square = {
    x: Math.round(-x / scaleX),
    y: Math.round(-y / scaleX),
    width: side,
    height: side,
  };
  return { ...footage, focus: square, crop: square };
}

/** Maps video pixels to arm lengths from the shoulder, with the board toward `direction`. */
function getBodyTransform(
  footage: Footage,
  direction: ThrowDirection,
): Transform {
  const scaleY = 1 / footage.armLength;
  const scaleX = scaleY * footage.direction * direction;
  return {
    scaleX,
    scaleY,
    x: -footage.shoulder.x * scaleX,
    y: -footage.shoulder.y * scaleY,
  };
}

/**
 * Returns a transform for each footage that gives the players one size, one
 * shoulder position and the first one's direction. `inset`, in arm lengths,
 * tightens the framing.
 */
export function alignFootages(
  footages: Footage[],
  size: Size,
  inset = 0,
): Transform[] {
  const bodyTransforms = footages.map(footage =>
    getBodyTransform(footage, footages[0].direction),
  );
  const corners = footages.flatMap((footage, index) =>
    getCorners(footage.focus).map(corner =>
      transformPoint(bodyTransforms[index], corner),
    ),
  );
  const framing = fitRect(computeBounds(corners, -inset), size);
  return bodyTransforms.map(transform => composeTransforms(transform, framing));
}
