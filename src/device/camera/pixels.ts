/** These functions run on the camera's worklet thread. */

/** Luma is sampled on a grid of this many rows and columns. */
const LUMA_GRID_SIZE = 24;

interface LumaPlane {
  data: Uint8Array;
  width: number;
  height: number;
  bytesPerRow: number;
  /** Black is 16 and white is 235, instead of 0 and 255. */
  isVideoRange: boolean;
}

/** Returns the mean luma from 0 to 255. */
export function getMeanLuma(plane: LumaPlane): number {
  'worklet';
  let sum = 0;
  for (let row = 0; row < LUMA_GRID_SIZE; row++) {
    const y = Math.floor(((row + 0.5) * plane.height) / LUMA_GRID_SIZE);
    for (let column = 0; column < LUMA_GRID_SIZE; column++) {
      const x = Math.floor(((column + 0.5) * plane.width) / LUMA_GRID_SIZE);
      sum += plane.data[y * plane.bytesPerRow + x];
    }
  }
  const mean = sum / (LUMA_GRID_SIZE * LUMA_GRID_SIZE);
  const fullRangeMean = plane.isVideoRange ? ((mean - 16) * 255) / 219 : mean;
  return Math.min(255, Math.max(0, fullRangeMean));
}

/**
 * Copies RGB into a new, opaque RGBA array. `pixelCount` is a multiple of 4.
 * Each step turns 3 little-endian words into 4, because Hermes interprets this
 * loop and a byte-wise copy would take several times as many operations.
 */
export function convertRgbToRgba(
  rgb: ArrayBuffer,
  pixelCount: number,
): Uint8Array {
  'worklet';
  const source = new Int32Array(rgb, 0, (pixelCount * 3) / 4);
  const target = new Int32Array(pixelCount);
  /* eslint-disable no-bitwise */
  const alpha = 0xff << 24;
  for (let from = 0, to = 0; to < pixelCount; from += 3, to += 4) {
    const first = source[from];
    const second = source[from + 1];
    const third = source[from + 2];
    target[to] = first | alpha;
    target[to + 1] = (first >>> 24) | (second << 8) | alpha;
    target[to + 2] = (second >>> 16) | (third << 16) | alpha;
    target[to + 3] = (third >>> 8) | alpha;
  }
  /* eslint-enable no-bitwise */
  return new Uint8Array(target.buffer);
}
