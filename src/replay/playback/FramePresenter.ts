import type { FileService } from '../../services/FileService';
import type { Frame } from '../drawing/drawReplay';
import { decodeFrameFile } from '../frameFiles';
import type { FrameDemand } from './extractionPlan';
import type { FrameCache } from './FrameCache';

interface DecodedFrame extends Frame {
  path: string | null;
}

/**
 * Decodes the frame at the playhead from each cache. It holds one image for
 * each, and a second while that one is being replaced. When decoding is slower
 * than the playhead, frames are skipped and never queued.
 */
export class FramePresenter {
  private frames: DecodedFrame[] = [];
  private isDecoding = false;
  private isOutdated = false;
  private isDisposed = false;

  /** The images passed to `onFrames` stay valid until its next call. */
  constructor(
    private readonly files: FileService,
    private readonly caches: FrameCache[],
    private readonly getDemand: () => FrameDemand,
    private readonly onFrames: (frames: Frame[]) => void,
  ) {}

  async presentFrames(): Promise<void> {
    this.isOutdated = true;
    if (this.isDecoding) {
      return;
    }
    this.isDecoding = true;
    while (this.isOutdated && !this.isDisposed) {
      this.isOutdated = false;
      const frames = await Promise.all(
        this.caches.map((cache, index) =>
          this.decodeFrame(cache, this.frames[index]),
        ),
      );
      this.replaceFrames(frames);
    }
    this.isDecoding = false;
    if (this.isDisposed) {
      this.replaceFrames([]);
    }
  }

  dispose(): void {
    this.isDisposed = true;
    if (!this.isDecoding) {
      this.replaceFrames([]);
    }
  }

  private async decodeFrame(
    cache: FrameCache,
    current?: DecodedFrame,
  ): Promise<DecodedFrame> {
    const { dartIndex, offsetMs } = this.getDemand();
    const emptyFrame = { dartIndex, offsetMs, image: null, path: null };
    const file = cache.findFrame(dartIndex, offsetMs);
    if (!file) {
      return emptyFrame;
    }
    if (file.path === current?.path) {
      return current;
    }
    try {
      return {
        ...file,
        dartIndex,
        image: await decodeFrameFile(this.files, file.path),
      };
    } catch (error) {
      cache.reportError(error);
      return emptyFrame;
    }
  }

  private replaceFrames(frames: DecodedFrame[]): void {
    const staleFrames = this.frames.filter(frame => !frames.includes(frame));
    const hasNewFrame = frames.some(frame => !this.frames.includes(frame));
    this.frames = frames;
    if (hasNewFrame && !this.isDisposed) {
      this.onFrames(frames);
    }
    staleFrames.forEach(frame => frame.image?.dispose());
  }
}
