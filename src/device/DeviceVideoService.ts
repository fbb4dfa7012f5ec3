import type { FileService } from '../services/FileService';
import {
  VideoError,
  type EncodeVideoRequest,
  type ExtractFramesRequest,
  type VideoMetadata,
  type VideoService,
} from '../services/VideoService';
import { convertToError, findErrorCode } from './nativeError';
import { runInForeground } from './runInForeground';
import type { Spec } from './specs/NativeThrowprintVideo';

const ERROR_CODES = ['missing', 'unreadable', 'diskFull', 'cancelled'] as const;

function rethrowAsVideoError(error: unknown): never {
  const code = findErrorCode(error, ERROR_CODES) ?? 'unreadable';
  throw new VideoError(code, convertToError(error).message);
}

export class DeviceVideoService implements VideoService {
  private requestCount = 0;

  constructor(
    private readonly nativeVideo: Spec,
    private readonly files: FileService,
  ) {}

  getMetadata(videoPath: string): Promise<VideoMetadata> {
    return this.nativeVideo.getMetadata(videoPath).catch(rethrowAsVideoError);
  }

  getFrameTimes(
    videoPath: string,
    startMs: number,
    endMs: number,
  ): Promise<number[]> {
    return this.nativeVideo
      .getFrameTimes(videoPath, startMs, endMs)
      .catch(rethrowAsVideoError);
  }

  async extractFrames(
    request: ExtractFramesRequest,
    signal?: AbortSignal,
    onFrameReady?: (path: string) => void,
  ): Promise<string[]> {
    const outputPaths = request.timesMs.map(
      (_, index) => `${request.outputDirectory}/${index}.jpg`,
    );
    let readyCount = 0;
    const runAttempt = async (isInterrupted: () => boolean): Promise<void> => {
      // The caller may be reading the ready files, so a later attempt does not rewrite them.
      const firstIndex = readyCount;
      const timesMs = request.timesMs.slice(firstIndex);
      const paths = outputPaths.slice(firstIndex);
      await this.writeFrames({ ...request, timesMs }, paths, signal, index => {
        // After one frame is withheld, no later index of this attempt matches.
        if (firstIndex + index === readyCount && !isInterrupted()) {
          readyCount++;
          onFrameReady?.(paths[index]);
        }
      });
    };
    await runInForeground(runAttempt, signal).catch(rethrowAsVideoError);
    return outputPaths;
  }

  async encodeVideo(
    { framePaths, fps, outputPath }: EncodeVideoRequest,
    signal?: AbortSignal,
  ): Promise<void> {
    const runAttempt = async (): Promise<void> => {
      await this.files.remove(outputPath);
      await this.runRequest(
        requestId =>
          this.nativeVideo.encodeVideo(requestId, framePaths, fps, outputPath),
        signal,
      ).catch(async error => {
        await this.files.remove(outputPath);
        throw error;
      });
    };
    await runInForeground(runAttempt, signal).catch(rethrowAsVideoError);
  }

  private async writeFrames(
    request: ExtractFramesRequest,
    outputPaths: string[],
    signal: AbortSignal | undefined,
    onFrameWritten: (index: number) => void,
  ): Promise<void> {
    if (outputPaths.length === 0) {
      return;
    }
    await this.runRequest(async requestId => {
      const subscription = this.nativeVideo.onFrameWritten(event => {
        if (event.requestId === requestId) {
          onFrameWritten(event.index);
        }
      });
      try {
        await this.nativeVideo.extractFrames(
          requestId,
          request.videoPath,
          request.timesMs,
          outputPaths,
          request.crop,
          request.outputWidth,
          request.outputHeight,
          request.jpegQuality,
        );
      } finally {
        subscription.remove();
      }
    }, signal);
  }

  /** Settles only after the native code has stopped writing, so the caller can remove the files. */
  private async runRequest(
    startRequest: (requestId: string) => Promise<void>,
    signal?: AbortSignal,
  ): Promise<void> {
    const requestId = String(++this.requestCount);
    if (signal?.aborted) {
      throw new VideoError('cancelled', `Request ${requestId} was cancelled`);
    }
    const cancel = (): void => this.nativeVideo.cancelRequest(requestId);
    signal?.addEventListener('abort', cancel);
    try {
      await startRequest(requestId);
    } finally {
      signal?.removeEventListener('abort', cancel);
    }
  }
}
