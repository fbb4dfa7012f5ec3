import type { Rect, VideoMetadata } from '../../services/VideoService';
import type { PoseFrame } from '../types';
import type { Image } from './image';

export interface BatchRequest {
  /** Ascending. Each selects the frame nearest to it. */
  timesMs: number[];
  crop: Rect;
  /** The most pixels on the shorter side of the extracted images. */
  resolution: number;
}

/** The decoded crop of the frame at `t`. */
export interface FrameImage {
  t: number;
  image: Image;
}

/** Extracted frames. Each is decoded and analysed only on request. A time selects the nearest frame. */
export interface FrameBatch {
  /** `region` is a square inside the batch's crop, and defaults to the crop. Results are cached. */
  estimatePose(timeMs: number, region?: Rect): Promise<PoseFrame>;
  readImage(timeMs: number): Promise<Image>;
  /** Stops the extraction and deletes the files. */
  close(): void;
}

/** One video, as images and poses. */
export interface FrameSource {
  readonly metadata: VideoMetadata;
  /** Returns at once, and extracts the frames in the background. */
  openBatch(request: BatchRequest): FrameBatch;
  /** Runs the model on the mirror image of `frameImage`, which shows `crop`, and mirrors the pose back. */
  estimateMirroredPose(frameImage: FrameImage, crop: Rect): Promise<PoseFrame>;
}

export function getPictureRect({ metadata }: FrameSource): Rect {
  return { x: 0, y: 0, width: metadata.width, height: metadata.height };
}
