import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeVideoMetadata = {
  width: number;
  height: number;
  durationMs: number;
  fps: number;
};

export type NativeRect = {
  x: number;
  y: number;
  width: number;
  height: number;
};

export type NativeFrameEvent = {
  requestId: string;
  /** An index into the request's `outputPaths`. */
  index: number;
};

/**
 * Units and coordinates are those of `VideoService`. Promises reject with a
 * `VideoErrorCode` as the error's `code`.
 */
export interface Spec extends TurboModule {
  getMetadata(videoPath: string): Promise<NativeVideoMetadata>;
  getFrameTimes(
    videoPath: string,
    startMs: number,
    endMs: number,
  ): Promise<number[]>;
  /** Writes the frame at each of `timesMs` to the path at the same index of `outputPaths`. */
  extractFrames(
    requestId: string,
    videoPath: string,
    timesMs: number[],
    outputPaths: string[],
    crop: NativeRect,
    outputWidth: number,
    outputHeight: number,
    jpegQuality: number,
  ): Promise<void>;
  /** Emitted by `extractFrames` after it has closed each file, in order. */
  readonly onFrameWritten: CodegenTypes.EventEmitter<NativeFrameEvent>;
  /** `outputPath` must not exist. A failure can leave a partial file there. */
  encodeVideo(
    requestId: string,
    framePaths: string[],
    fps: number,
    outputPath: string,
  ): Promise<void>;
  /** Stops a request before its next frame. An unknown `requestId` is ignored. */
  cancelRequest(requestId: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ThrowprintVideo');
