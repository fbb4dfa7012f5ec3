import type { Rect } from '../../services/VideoService';
import type { Image } from '../frames/image';
import { computeMean, computeMedian, createSequence } from '../statistics';
import {
  MAX_SHIFTED_MISMATCH_RATIO,
  MIN_REMAINING_EDGE_SHARE,
} from '../thresholds';

/** One edge point is taken from each square cell of this many pixels. */
const CELL_SIZE = 10;
const MAX_SHIFT = 2;

/** The luma difference across an edge. Sensor noise stays below it. */
const MIN_EDGE_CONTRAST = 16;
const MIN_EDGE_COUNT = 12;

/** An edge is still there while it keeps this share of its contrast. */
const MIN_REMAINING_CONTRAST = 0.4;

interface Edge {
  /** The index of the pixel's luma in the image data. */
  offset: number;
  /** The index distance to the next pixel across the edge. */
  stride: number;
  contrast: number;
}

function getGradient({ data }: Image, offset: number, stride: number): number {
  return data[offset + stride] - data[offset - stride];
}

/** Finds the strongest edge along a cell's diagonal, which crosses both horizontal and vertical edges. */
function findEdge(image: Image, left: number, top: number): Edge {
  const strides = [image.channelCount, image.width * image.channelCount];
  let edge = { offset: 0, stride: 0, contrast: 0 };
  for (let step = 0; step < CELL_SIZE; step++) {
    const offset = (left + step) * strides[0] + (top + step) * strides[1];
    for (const stride of strides) {
      const contrast = Math.abs(getGradient(image, offset, stride));
      if (contrast > edge.contrast) {
        edge = { offset, stride, contrast };
      }
    }
  }
  return edge;
}

function findBackgroundEdges(image: Image, player: Rect): Edge[] {
  const getCellOrigins = (size: number): number[] =>
    createSequence(MAX_SHIFT, size - CELL_SIZE - MAX_SHIFT, CELL_SIZE);
  const isInPlayerColumn = (x: number): boolean =>
    x + CELL_SIZE > player.x && x < player.x + player.width;
  return getCellOrigins(image.height)
    .flatMap(y =>
      getCellOrigins(image.width)
        // The legs are below the player's crop.
        .filter(x => !isInPlayerColumn(x) || y + CELL_SIZE < player.y)
        .map(x => findEdge(image, x, y)),
    )
    .filter(({ contrast }) => contrast >= MIN_EDGE_CONTRAST);
}

/** Detects a small movement: one shift of the whole picture explains most of the difference. */
function isShifted(first: Image, second: Image, edges: Edge[]): boolean {
  // Automatic exposure and mains flicker scale the whole picture.
  const gain = computeMedian(
    edges.map(
      ({ offset }) => (first.data[offset] + 1) / (second.data[offset] + 1),
    ),
  );
  const computeMismatch = (shift: number): number =>
    computeMean(
      edges.map(({ offset, contrast }) =>
        Math.min(
          1,
          Math.abs(first.data[offset] - gain * second.data[offset + shift]) /
            contrast,
        ),
      ),
    );
  const steps = createSequence(-MAX_SHIFT, MAX_SHIFT, 1);
  const mismatches = steps.flatMap(y =>
    steps.map(x => computeMismatch((y * first.width + x) * first.channelCount)),
  );
  return (
    Math.min(...mismatches) < MAX_SHIFTED_MISMATCH_RATIO * computeMismatch(0)
  );
}

/** Detects a large movement. A pan keeps horizontal edges in place, so each orientation is tested alone. */
function areEdgesGone(first: Image, second: Image, edges: Edge[]): boolean {
  return [first.channelCount, first.width * first.channelCount].some(stride => {
    const parallelEdges = edges.filter(edge => edge.stride === stride);
    const remainingEdges = parallelEdges.filter(
      ({ offset }) =>
        getGradient(second, offset, stride) /
          getGradient(first, offset, stride) >
        MIN_REMAINING_CONTRAST,
    );
    return (
      parallelEdges.length >= MIN_EDGE_COUNT &&
      remainingEdges.length < MIN_REMAINING_EDGE_SHARE * parallelEdges.length
    );
  });
}

/**
 * Compares the backgrounds of two YCbCr pictures. `player` is the area to
 * ignore, in their pixels. A passer-by changes a minority of the edges, and no
 * shift explains the change.
 */
export function hasCameraMoved(
  first: Image,
  second: Image,
  player: Rect,
): boolean {
  const edges = findBackgroundEdges(first, player);
  return (
    edges.length >= MIN_EDGE_COUNT &&
    (isShifted(first, second, edges) || areEdgesGone(first, second, edges))
  );
}
