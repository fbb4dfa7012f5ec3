import {
  LIVE_FRAME_LONG_SIDE,
  type LiveFrame,
} from '../../../src/analysis/types';

/** A prime stride samples every column over the rows. */
const LUMA_PIXEL_STRIDE = 97;

const canvas = new OffscreenCanvas(1, 1);

function computeMeanLuma(rgba: Uint8Array): number {
  let sum = 0;
  let count = 0;
  for (let offset = 0; offset < rgba.length; offset += 4 * LUMA_PIXEL_STRIDE) {
    sum +=
      0.299 * rgba[offset] +
      0.587 * rgba[offset + 1] +
      0.114 * rgba[offset + 2];
    count += 1;
  }
  return sum / count;
}

function readLiveFrame(video: HTMLVideoElement, timeMs: number): LiveFrame {
  const scale =
    LIVE_FRAME_LONG_SIDE / Math.max(video.videoWidth, video.videoHeight);
  const width = Math.round(video.videoWidth * scale);
  const height = Math.round(video.videoHeight * scale);
  canvas.width = width;
  canvas.height = height;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error('The browser has no 2D canvas context.');
  }
  context.drawImage(video, 0, 0, width, height);
  const data = new Uint8Array(
    context.getImageData(0, 0, width, height).data.buffer,
  );
  return {
    timeMs,
    luma: computeMeanLuma(data),
    image: { data, width, height },
  };
}

/** Frames carry the video's own time, so a playback stall does not slow a throw down. It keeps rising when the video restarts. */
export function createLiveFrameReader(): (
  video: HTMLVideoElement,
) => LiveFrame {
  let originMs = 0;
  let lastPositionMs = 0;
  return video => {
    const positionMs = video.currentTime * 1000;
    if (positionMs < lastPositionMs) {
      originMs += lastPositionMs;
    }
    lastPositionMs = positionMs;
    return readLiveFrame(video, originMs + positionMs);
  };
}
