import type { Services } from '../../services/Services';
import {
  VideoError,
  type Rect,
  type VideoMetadata,
} from '../../services/VideoService';
import { estimatePose } from '../pose/estimatePose';
import { mirrorPose } from '../pose/mirrorPose';
import { findMinimum } from '../statistics';
import { TaskQueue } from '../TaskQueue';
import type { PoseFrame } from '../types';
import {
  startExtraction,
  type ExtractedFrame,
  type Extraction,
} from './extraction';
import type {
  BatchRequest,
  FrameBatch,
  FrameImage,
  FrameSource,
} from './FrameSource';
import { cropImage, decodeJpeg, type Image } from './image';

export type AnalysisServices = Pick<Services, 'video' | 'inference' | 'files'>;

/** For work whose failure is reported to its own caller, or is no longer of interest. */
function ignoreOutcome(promise: Promise<unknown>): Promise<void> {
  return promise.then(
    () => {},
    () => {},
  );
}

/** Cuts `region` out of an image that shows `crop`. */
function cropRegion(image: Image, crop: Rect, region: Rect): Image {
  const scale = image.width / crop.width;
  const side = Math.min(
    Math.round(region.width * scale),
    image.width,
    image.height,
  );
  return cropImage(image, {
    x: Math.min(Math.round((region.x - crop.x) * scale), image.width - side),
    y: Math.min(Math.round((region.y - crop.y) * scale), image.height - side),
    width: side,
    height: side,
  });
}

function getOrCreate<Value>(
  cache: Map<string, Value>,
  key: string,
  createValue: () => Value,
): Value {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

/** Extracts JPEG crops with the video service, and runs MoveNet Thunder on them one at a time. */
export class VideoFrameSource implements FrameSource {
  inferenceCount = 0;

  private readonly directory: string;
  private readonly openControllers = new Set<AbortController>();
  private batchCount = 0;
  private isCancelled = false;
  private readonly inferenceQueue = new TaskQueue();
  private readonly cleanupQueue = new TaskQueue();

  constructor(
    private readonly services: AnalysisServices,
    private readonly videoPath: string,
    readonly metadata: VideoMetadata,
  ) {
    const uniqueSuffix = Math.random().toString(36).slice(2);
    this.directory = `${services.files.cacheDirectory}/analysis-${uniqueSuffix}`;
  }

  openBatch(request: BatchRequest): FrameBatch {
    this.throwIfCancelled();
    const directory = `${this.directory}/${this.batchCount++}`;
    const controller = new AbortController();
    const extraction = startExtraction(
      this.services,
      { ...request, videoPath: this.videoPath, outputDirectory: directory },
      controller.signal,
    );
    const extractionEnd = ignoreOutcome(extraction.then(({ end }) => end));
    this.openControllers.add(controller);
    controller.signal.addEventListener('abort', () => {
      this.openControllers.delete(controller);
      // If this removal fails, `dispose` repeats it and reports the error.
      ignoreOutcome(
        this.cleanupQueue.runTask(async () => {
          await extractionEnd;
          await this.services.files.remove(directory);
        }),
      );
    });
    return this.createBatch(request.crop, extraction, controller);
  }

  async estimateMirroredPose(
    { t, image }: FrameImage,
    crop: Rect,
  ): Promise<PoseFrame> {
    const pose = await this.runInference(t, image, crop, { isMirrored: true });
    return mirrorPose(pose, crop.x + crop.width / 2);
  }

  /** Makes every pending and future read reject. */
  cancel(): void {
    this.isCancelled = true;
    [...this.openControllers].forEach(controller => controller.abort());
  }

  /** Resolves once no work is running and every temporary file is deleted. */
  async dispose(): Promise<void> {
    this.cancel();
    await Promise.all([
      this.cleanupQueue.waitUntilIdle(),
      this.inferenceQueue.waitUntilIdle(),
    ]);
    await this.services.files.remove(this.directory);
  }

  private createBatch(
    crop: Rect,
    extraction: Promise<Extraction>,
    controller: AbortController,
  ): FrameBatch {
    const images = new Map<string, Promise<Image>>();
    const poses = new Map<string, Promise<PoseFrame>>();
    const findFrame = async (timeMs: number): Promise<ExtractedFrame> =>
      findMinimum((await extraction).frames, frame =>
        Math.abs(frame.timeMs - timeMs),
      );
    const loadImage = (frame: ExtractedFrame): Promise<Image> =>
      getOrCreate(images, `${frame.timeMs}`, async () =>
        this.decodeFile(await frame.waitForFile()),
      );
    return {
      readImage: async timeMs => loadImage(await findFrame(timeMs)),
      estimatePose: async (timeMs, region = crop) => {
        const frame = await findFrame(timeMs);
        return getOrCreate(
          poses,
          `${frame.timeMs} ${region.x} ${region.y}`,
          async () => {
            const image = await loadImage(frame);
            const input =
              region === crop ? image : cropRegion(image, crop, region);
            return this.runInference(frame.timeMs, input, region);
          },
        );
      },
      close: () => controller.abort(),
    };
  }

  private async decodeFile(path: string): Promise<Image> {
    this.throwIfCancelled();
    return decodeJpeg(await this.services.files.readBase64(path));
  }

  private runInference(
    t: number,
    image: Image,
    region: Rect,
    { isMirrored = false } = {},
  ): Promise<PoseFrame> {
    return this.inferenceQueue.runTask(async () => {
      this.throwIfCancelled();
      this.inferenceCount++;
      const { inference } = this.services;
      return {
        t,
        keypoints: await estimatePose(
          inference,
          'movenet_thunder',
          image,
          region,
          isMirrored,
        ),
      };
    });
  }

  private throwIfCancelled(): void {
    if (this.isCancelled) {
      throw new VideoError(
        'cancelled',
        `The analysis of ${this.videoPath} was cancelled`,
      );
    }
  }
}
