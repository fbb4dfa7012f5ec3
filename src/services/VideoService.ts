/** A rectangle in upright video pixels, with the origin at the top left. */
export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface VideoMetadata {
  /** Upright size in pixels, after the file's rotation tag is applied. */
  width: number;
  height: number;
  durationMs: number;
  /** Average rate of the frames in the file, which can differ from the rate requested from the camera. */
  fps: number;
}

export interface ExtractFramesRequest {
  videoPath: string;
  /** Distinct, ascending timestamps from `getFrameTimes`. */
  timesMs: number[];
  /** Integer coordinates. The part outside the picture is black. */
  crop: Rect;
  outputWidth: number;
  outputHeight: number;
  /** From 1 to 100. */
  jpegQuality: number;
  /** An existing directory that no other request uses. The caller removes it. */
  outputDirectory: string;
}

export interface EncodeVideoRequest {
  /** JPEG files of one size, with even width and height, in display order. */
  framePaths: string[];
  fps: number;
  outputPath: string;
}

export type VideoErrorCode =
  'missing' | 'unreadable' | 'diskFull' | 'cancelled';

export class VideoError extends Error {
  constructor(
    readonly code: VideoErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'VideoError';
  }
}

/**
 * Reads and writes video files. Paths are absolute. Times are fractional
 * milliseconds from the first frame. Every method rejects with `VideoError`,
 * and calls may run concurrently.
 */
export interface VideoService {
  getMetadata(videoPath: string): Promise<VideoMetadata>;
  /** Returns the ascending timestamps of the frames from `startMs` to `endMs`, inclusive. */
  getFrameTimes(
    videoPath: string,
    startMs: number,
    endMs: number,
  ): Promise<number[]>;
  /**
   * Writes one upright, cropped and scaled baseline JPEG for each timestamp, and
   * returns the paths in order. `onFrameReady` receives the leading paths in
   * order, each once its file is final. It may receive only some, or none.
   */
  extractFrames(
    request: ExtractFramesRequest,
    signal?: AbortSignal,
    onFrameReady?: (path: string) => void,
  ): Promise<string[]>;
  /** Writes an H.264 MP4. */
  encodeVideo(request: EncodeVideoRequest, signal?: AbortSignal): Promise<void>;
}
