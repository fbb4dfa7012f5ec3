import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  VideoError,
  type EncodeVideoRequest,
  type ExtractFramesRequest,
  type Rect,
  type VideoMetadata,
  type VideoService,
} from '../../src/services/VideoService';
import { probeVideo, type VideoIndex } from './probeVideo';
import { runFfmpeg } from './runFfmpeg';

/**
 * Builds an expression for the index of `variable` in the ascending `ptsValues`,
 * or -1. It is a binary search, because ffmpeg limits an expression's depth.
 */
function buildIndexExpression(
  variable: string,
  ptsValues: number[],
  firstIndex = 0,
): string {
  if (ptsValues.length === 1) {
    return `if(eq(${variable},${ptsValues[0]}),${firstIndex},-1)`;
  }
  const middleIndex = Math.floor(ptsValues.length / 2);
  const lower = buildIndexExpression(
    variable,
    ptsValues.slice(0, middleIndex),
    firstIndex,
  );
  const upper = buildIndexExpression(
    variable,
    ptsValues.slice(middleIndex),
    firstIndex + middleIndex,
  );
  return `if(lt(${variable},${ptsValues[middleIndex]}),${lower},${upper})`;
}

function buildCropFilters(crop: Rect, picture: VideoMetadata): string[] {
  // With subsampled chroma, pad accepts only even sizes.
  const getMargin = (overhang: number): number =>
    2 * Math.ceil(Math.max(0, overhang) / 2);
  const left = getMargin(-crop.x);
  const top = getMargin(-crop.y);
  const addedWidth = left + getMargin(crop.x + crop.width - picture.width);
  const addedHeight = top + getMargin(crop.y + crop.height - picture.height);
  const padFilter = `pad=iw+${addedWidth}:ih+${addedHeight}:${left}:${top}`;
  const cropFilter = `crop=${crop.width}:${crop.height}:${crop.x + left}:${crop.y + top}:exact=1`;
  return addedWidth + addedHeight > 0 ? [padFilter, cropFilter] : [cropFilter];
}

/** Maps libjpeg's quality (1 to 100) to the qscale (1 to 31) with about the same quantisation. */
function convertToQscale(jpegQuality: number): number {
  const percent = jpegQuality < 50 ? 5000 / jpegQuality : 200 - 2 * jpegQuality;
  return Math.min(31, Math.max(1, Math.round(percent / 8)));
}

function findFramePts({ frames }: VideoIndex, timeMs: number): number {
  const frame = frames.find(entry => entry.timeMs > timeMs - 0.01);
  if (!frame || frame.timeMs > timeMs + 0.01) {
    throw new VideoError('unreadable', `No frame has timeMs ${timeMs}`);
  }
  return frame.pts;
}

/**
 * Passes each of `filePaths`, which share a directory, to `onFile` in order as
 * it appears. Returns a function that checks once more and stops watching.
 */
function watchFiles(
  filePaths: string[],
  onFile: (filePath: string) => void,
): () => void {
  let index = 0;
  const reportFiles = (): void => {
    while (index < filePaths.length && fs.existsSync(filePaths[index])) {
      onFile(filePaths[index++]);
    }
  };
  const watcher = fs.watch(path.dirname(filePaths[0]), reportFiles);
  return () => {
    watcher.close();
    reportFiles();
  };
}

/** A `VideoService` that runs one ffmpeg process for each request. */
export class FfmpegVideoService implements VideoService {
  private readonly indexes = new Map<string, Promise<VideoIndex>>();

  /** A `threadCount` of 0 lets ffmpeg choose the number of decoder threads. */
  constructor(private readonly threadCount = 0) {}

  async getMetadata(videoPath: string): Promise<VideoMetadata> {
    return (await this.loadIndex(videoPath)).metadata;
  }

  async getFrameTimes(
    videoPath: string,
    startMs: number,
    endMs: number,
  ): Promise<number[]> {
    const { frames } = await this.loadIndex(videoPath);
    return frames
      .filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs)
      .map(({ timeMs }) => timeMs);
  }

  async extractFrames(
    request: ExtractFramesRequest,
    signal?: AbortSignal,
    onFrameReady?: (path: string) => void,
  ): Promise<string[]> {
    const { videoPath, timesMs, outputDirectory } = request;
    const index = await this.loadIndex(videoPath);
    if (timesMs.length === 0) {
      return [];
    }
    const ptsValues = timesMs.map(timeMs => findFramePts(index, timeMs));
    const seekPts = index.keyframePts.filter(pts => pts <= ptsValues[0]).at(-1);
    const seekSeconds = Math.max(0, (seekPts ?? 0) * index.secondsPerTick);
    const filters = [
      `select='gte(${buildIndexExpression('pts', ptsValues)},0)'`,
      // Files are named by timestamp, so an undecodable frame leaves a gap instead of shifting the rest.
      `setpts='${buildIndexExpression('PTS', ptsValues)}/TB'`,
      ...buildCropFilters(request.crop, index.metadata),
      `scale=${request.outputWidth}:${request.outputHeight}:flags=bicubic`,
      // JPEG's colour space, converted after scaling because that is faster.
      'scale=out_color_matrix=bt601:out_range=pc',
      'format=yuvj420p',
    ];
    const framePaths = timesMs.map((_, frameIndex) =>
      path.join(outputDirectory, `${frameIndex}.jpg`),
    );
    const stopWatching = onFrameReady && watchFiles(framePaths, onFrameReady);
    await runFfmpeg(
      'ffmpeg',
      [
        ...['-nostdin', '-copyts', '-filter_threads', '1'],
        ...['-threads', String(this.threadCount), '-noaccurate_seek'],
        // Rounding up keeps the seek from landing on the previous keyframe.
        ...['-seek_timestamp', '1', '-ss', (seekSeconds + 1e-4).toFixed(6)],
        ...['-i', `file:${videoPath}`, '-map', '0:V:0'],
        ...['-vf', filters.join(','), '-fps_mode', 'passthrough'],
        ...['-enc_time_base', '1', '-frames:v', String(timesMs.length)],
        ...['-qmin', '1', '-q:v', String(convertToQscale(request.jpegQuality))],
        ...['-threads', '1', '-frame_pts', '1', '-atomic_writing', '1'],
        path.join(outputDirectory.replaceAll('%', '%%'), '%d.jpg'),
      ],
      signal,
    ).finally(stopWatching);
    if (!framePaths.every(framePath => fs.existsSync(framePath))) {
      throw new VideoError('unreadable', `${videoPath} has undecodable frames`);
    }
    return framePaths;
  }

  async encodeVideo(
    { framePaths, fps, outputPath }: EncodeVideoRequest,
    signal?: AbortSignal,
  ): Promise<void> {
    const missingPath = framePaths.find(framePath => !fs.existsSync(framePath));
    if (missingPath) {
      throw new VideoError('missing', `${missingPath} does not exist`);
    }
    // ffmpeg reads an image sequence only from consecutively numbered files.
    const linkDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'encode-'));
    try {
      framePaths.forEach((framePath, frameIndex) =>
        fs.symlinkSync(
          framePath,
          path.join(linkDirectory, `${frameIndex}.jpg`),
        ),
      );
      await runFfmpeg(
        'ffmpeg',
        [
          ...['-nostdin', '-y', '-framerate', String(fps)],
          ...['-i', path.join(linkDirectory, '%d.jpg')],
          ...['-c:v', 'libx264', '-preset', 'veryfast', '-pix_fmt', 'yuv420p'],
          ...['-movflags', '+faststart', '-f', 'mp4', `file:${outputPath}`],
        ],
        signal,
      );
    } catch (error) {
      fs.rmSync(outputPath, { force: true });
      throw error;
    } finally {
      fs.rmSync(linkDirectory, { recursive: true });
    }
  }

  private async loadIndex(videoPath: string): Promise<VideoIndex> {
    const stats = fs.statSync(videoPath, { throwIfNoEntry: false });
    if (!stats) {
      throw new VideoError('missing', `${videoPath} does not exist`);
    }
    const key = `${videoPath}:${stats.size}:${stats.mtimeMs}`;
    const index = this.indexes.get(key) ?? probeVideo(videoPath);
    this.indexes.set(key, index);
    return index;
  }
}
