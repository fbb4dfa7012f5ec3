import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { FfmpegVideoService } from '../../../dev/node/FfmpegVideoService';
import { createNativeError } from './support';

function rethrowAsNativeError(error) {
  throw createNativeError(error.code);
}

/** The ThrowprintVideo TurboModule's interface, over ffmpeg. */
export function createFakeNativeVideo() {
  const ffmpeg = new FfmpegVideoService(1);
  const controllers = new Map();
  const createSignal = requestId =>
    controllers.set(requestId, new AbortController()).get(requestId).signal;

  const events = new EventEmitter();

  return {
    onFrameWritten(listener) {
      events.on('frame', listener);
      return { remove: () => events.off('frame', listener) };
    },
    getMetadata: videoPath =>
      ffmpeg.getMetadata(videoPath).catch(rethrowAsNativeError),
    getFrameTimes: (...args) =>
      ffmpeg.getFrameTimes(...args).catch(rethrowAsNativeError),
    async extractFrames(
      requestId,
      videoPath,
      timesMs,
      outputPaths,
      crop,
      outputWidth,
      outputHeight,
      jpegQuality,
    ) {
      const outputDirectory = fs.mkdtempSync(path.dirname(outputPaths[0]));
      const request = {
        videoPath,
        timesMs,
        crop,
        outputWidth,
        outputHeight,
        jpegQuality,
        outputDirectory,
      };
      const framePaths = await ffmpeg
        .extractFrames(request, createSignal(requestId))
        .catch(rethrowAsNativeError);
      framePaths.forEach((framePath, index) => {
        fs.renameSync(framePath, outputPaths[index]);
        events.emit('frame', { requestId, index });
      });
    },
    async encodeVideo(requestId, framePaths, fps, outputPath) {
      // AVAssetWriter refuses to replace a file.
      if (fs.existsSync(outputPath)) {
        throw createNativeError('unreadable');
      }
      await ffmpeg
        .encodeVideo({ framePaths, fps, outputPath }, createSignal(requestId))
        .catch(rethrowAsNativeError);
    },
    cancelRequest: requestId => controllers.get(requestId)?.abort(),
  };
}
