import type { Rect } from '../../services/VideoService';
import type { Image } from '../frames/image';
import {
  computeMean,
  computeMedian,
  createSequence,
  findMinimum,
} from '../statistics';
import {
  MAX_BACKGROUND_MISMATCH,
  MAX_SHIFTED_MISMATCH_RATIO,
} from '../thresholds';

/** One edge point is taken from each square cell of this many pixels. */
const CELL_SIZE = 10;
const MAX_SHIFT = 2;

/** The luma difference across an edge. Sensor noise stays below it. */
const MIN_EDGE_CONTRAST = 16;
const MIN_EDGE_COUNT = 12;

interface Edge {
  /** The index of the pixel's luma in the image data. */
  offset: number;
  contrast: number;
}

/** Finds the strongest edge along a cell's diagonal, which crosses both horizontal and vertical edges. */
function findEdge(
  { data, width, channelCount }: Image,
  left: number,
  top: number,
): Edge {
  const rowStride = width * channelCount;
  let edge = { offset: 0, contrast: 0 };
  for (let step = 0; step < CELL_SIZE; step++) {
    const offset = (top + step) * rowStride + (left + step) * channelCount;
    const contrast = Math.max(
      Math.abs(data[offset + channelCount] - data[offset - channelCount]),
      Math.abs(data[offset + rowStride] - data[offset - rowStride]),
    );
    if (contrast > edge.contrast) {
      edge = { offset, contrast };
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
  if (edges.length < MIN_EDGE_COUNT) {
    return false;
  }
  // Automatic exposure and mains flicker scale the whole picture.
  const gain = computeMedian(
    edges.map(
      ({ offset }) => (first.data[offset] + 1) / (second.data[offset] + 1),
    ),
  );
  const getMismatches = (shift: number): number[] =>
    edges.map(({ offset, contrast }) =>
      Math.min(
        1,
        Math.abs(first.data[offset] - gain * second.data[offset + shift]) /
          contrast,
      ),
    );
  const steps = createSequence(-MAX_SHIFT, MAX_SHIFT, 1);
  const shifts = steps.flatMap(y =>
    steps.map(x => (y * first.width + x) * first.channelCount),
  );
  const bestShift = findMinimum(shifts, shift =>
    computeMean(getMismatches(shift)),
  );
  const mismatches = getMismatches(0);
  return (
    computeMean(getMismatches(bestShift)) <
      MAX_SHIFTED_MISMATCH_RATIO * computeMean(mismatches) ||
    computeMedian(mismatches) > MAX_BACKGROUND_MISMATCH
  );
}
