import { toByteArray } from 'base64-js';
import { decode } from 'jpeg-js';
import type { Rect } from '../../services/VideoService';
import type { RgbaImage } from '../types';

/** Interleaved 8-bit pixels in one of the two formats that the pose models accept. */
export interface Image extends RgbaImage {
  /** 3 is JPEG's YCbCr, and 4 is RGBA. */
  channelCount: 3 | 4;
}

/** Decodes to YCbCr, since the model converts colours much faster than JavaScript does. */
export function decodeJpeg(base64: string): Image {
  const { data, width, height } = decode(toByteArray(base64), {
    useTArray: true,
    formatAsRGBA: false,
    colorTransform: false,
  });
  return { data, width, height, channelCount: 3 };
}

/** Copies the integer rectangle `crop`, row by row. The part outside `image` is black. */
export function cropRgbaImage(image: RgbaImage, crop: Rect): Image {
  const data = new Uint8Array(crop.width * crop.height * 4);
  const left = Math.max(crop.x, 0);
  const right = Math.min(crop.x + crop.width, image.width);
  const bottom = Math.min(crop.y + crop.height, image.height);
  for (let y = Math.max(crop.y, 0); y < bottom && left < right; y++) {
    const rowStart = y * image.width;
    data.set(
      image.data.subarray((rowStart + left) * 4, (rowStart + right) * 4),
      ((y - crop.y) * crop.width + left - crop.x) * 4,
    );
  }
  return { data, width: crop.width, height: crop.height, channelCount: 4 };
}
