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

/** Copies the integer rectangle `crop`, row by row. Bytes outside `image` are 0, which is black in RGBA. */
export function cropImage(image: Image, crop: Rect): Image {
  const { channelCount } = image;
  const data = new Uint8Array(crop.width * crop.height * channelCount);
  const left = Math.max(crop.x, 0);
  const right = Math.min(crop.x + crop.width, image.width);
  const bottom = Math.min(crop.y + crop.height, image.height);
  for (let y = Math.max(crop.y, 0); y < bottom && left < right; y++) {
    const start = (y * image.width + left) * channelCount;
    data.set(
      image.data.subarray(start, start + (right - left) * channelCount),
      ((y - crop.y) * crop.width + left - crop.x) * channelCount,
    );
  }
  return { data, width: crop.width, height: crop.height, channelCount };
}

/** A prime stride samples every column and row about equally. */
const LUMA_PIXEL_STRIDE = 31;

/** The mean luma of a YCbCr image, from 0 to 255. */
export function computeMeanLuma({ data, channelCount }: Image): number {
  let sum = 0;
  let count = 0;
  for (let i = 0; i < data.length; i += LUMA_PIXEL_STRIDE * channelCount) {
    sum += data[i];
    count++;
  }
  return sum / count;
}
