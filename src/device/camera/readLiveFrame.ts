import type { Frame } from 'react-native-vision-camera';
import type { Resizer } from 'react-native-vision-camera-resizer';
import type { LiveFrame, RgbaImage } from '../../analysis/types';
import { convertRgbToRgba, getMeanLuma } from './pixels';

function resizeFrame(frame: Frame, resizer: Resizer): RgbaImage | null {
  'worklet';
  try {
    const resized = resizer.resize(frame);
    try {
      const { width, height } = resized;
      const data = convertRgbToRgba(resized.getPixelBuffer(), width * height);
      return { data, width, height };
    } finally {
      resized.dispose();
    }
  } catch {
    // Some Android GPUs create a resizer and then refuse the camera's buffers.
    return null;
  }
}

/** Copies what the app needs from an upright YUV `frame`, on the camera's worklet thread. */
export function readLiveFrame(
  frame: Frame,
  timeMs: number,
  resizer: Resizer | undefined,
): LiveFrame {
  'worklet';
  const [lumaPlane] = frame.getPlanes();
  const luma = getMeanLuma({
    data: new Uint8Array(lumaPlane.getPixelBuffer()),
    // On Android the plane's own width includes the row padding.
    width: frame.width,
    height: frame.height,
    bytesPerRow: lumaPlane.bytesPerRow,
    isVideoRange: frame.pixelFormat === 'yuv-420-8-bit-video',
  });
  return { timeMs, luma, image: resizer ? resizeFrame(frame, resizer) : null };
}
