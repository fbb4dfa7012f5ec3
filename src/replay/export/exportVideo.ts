import { ImageFormat, Skia, type SkSurface } from '@shopify/react-native-skia';
import { VideoError } from '../../services/VideoService';
import { drawExportFrame, type ExportScene } from '../drawing/drawExportFrame';
import type { Footage } from '../footage';
import {
  decodeFrameFile,
  extractFrameFiles,
  type MediaServices,
} from '../frameFiles';
import {
  findNearestTime,
  loadFrameTimes,
  sampleFrameTimes,
} from '../frameTimes';
import { cropToSquareView } from '../framing';
import type { PlaybackSpeed } from '../timeline';
import {
  createExportFile,
  throwIfCancelled,
  type ExportTask,
} from './exportFile';
import { createExportFileName } from './fileName';

const OUTPUT_SIDE = 720;
const OUTPUT_FPS = 30;
const OUTPUT_JPEG_QUALITY = 88;

/** The closing picture of all three darts lasts 2 seconds. */
const CLOSING_FRAME_COUNT = 2 * OUTPUT_FPS;

/** Covers the drawn frames and the MP4 file of the longest export. */
const REQUIRED_BYTES = 150e6;

/** The part of the progress that drawing takes. Encoding takes the rest. */
const DRAWING_PROGRESS = 0.9;

export interface VideoExportRequest extends ExportTask {
  footage: Footage;
  roundName: string;
  speed: PlaybackSpeed;
  hasWatermark: boolean;
}

/** A run of output frames from one dart. A timestamp repeats for as long as its frame shows. */
interface Shot {
  dartIndex: number;
  timesMs: number[];
  showsAllDarts: boolean;
}

interface RenderContext extends VideoExportRequest {
  services: MediaServices;
  videoPath: string;
  surface: SkSurface;
}

async function planShots({
  services,
  videoPath,
  footage,
  speed,
}: RenderContext): Promise<Shot[]> {
  const shots = await Promise.all(
    footage.clips.map(async (clip, dartIndex) => ({
      dartIndex,
      showsAllDarts: false,
      timesMs: sampleFrameTimes(
        await loadFrameTimes(services.video, videoPath, clip),
        clip.dart.releaseMs,
        (1000 / OUTPUT_FPS) * speed,
      ),
    })),
  );
  const releaseFrameMs = findNearestTime(
    shots[0].timesMs,
    footage.clips[0].dart.releaseMs,
  );
  const timesMs = new Array<number>(CLOSING_FRAME_COUNT).fill(releaseFrameMs);
  return [...shots, { dartIndex: 0, showsAllDarts: true, timesMs }];
}

function renderJpegBase64(surface: SkSurface, scene: ExportScene): string {
  drawExportFrame(surface.getCanvas(), scene, OUTPUT_SIDE);
  const snapshot = surface.makeImageSnapshot();
  const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, OUTPUT_JPEG_QUALITY);
  snapshot.dispose();
  return base64;
}

/** Replaces each extracted file with its drawn frame, and returns a path for each output frame. */
async function renderShot(
  context: RenderContext,
  { dartIndex, timesMs, showsAllDarts }: Shot,
  outputDirectory: string,
  onShotProgress: (fraction: number) => void,
): Promise<string[]> {
  const { services, videoPath, footage, surface, signal } = context;
  const distinctTimesMs = [...new Set(timesMs)];
  const paths = await extractFrameFiles(
    services,
    {
      videoPath,
      crop: footage.crop,
      outputSide: OUTPUT_SIDE,
      timesMs: distinctTimesMs,
      outputDirectory,
    },
    signal,
  );
  for (const [index, path] of paths.entries()) {
    throwIfCancelled(signal);
    const image = await decodeFrameFile(services.files, path);
    const offsetMs =
      distinctTimesMs[index] - footage.clips[dartIndex].dart.releaseMs;
    const base64 = renderJpegBase64(surface, {
      ...context,
      showsAllDarts,
      frame: { dartIndex, offsetMs, image },
    });
    image.dispose();
    await services.files.writeBase64(path, base64);
    onShotProgress((index + 1) / paths.length);
  }
  return timesMs.map(timeMs => paths[distinctTimesMs.indexOf(timeMs)]);
}

async function renderFrames(
  context: RenderContext,
  workDirectory: string,
): Promise<string[]> {
  const dartCount = context.footage.clips.length;
  const framePaths: string[] = [];
  for (const [index, shot] of (await planShots(context)).entries()) {
    const shotPaths = await renderShot(
      context,
      shot,
      `${workDirectory}/${index}`,
      fraction =>
        context.onProgress(
          DRAWING_PROGRESS * Math.min(1, (index + fraction) / dartCount),
        ),
    );
    framePaths.push(...shotPaths);
  }
  return framePaths;
}

/** Writes the three darts and a closing picture of all three to an MP4 file, and returns its path. */
export async function exportVideo(
  services: MediaServices,
  request: VideoExportRequest,
): Promise<string> {
  const { roundName, signal } = request;
  // The decoder scales each frame to the output size, which is faster than scaling on a raster surface.
  const footage = cropToSquareView(request.footage);
  const { videoPath } = footage;
  if (videoPath === null) {
    throw new VideoError('missing', 'footage.videoPath is null.');
  }
  // A raster surface needs no GPU context, so it works on the JavaScript thread and in the background.
  const surface = Skia.Surface.Make(OUTPUT_SIDE, OUTPUT_SIDE);
  if (!surface) {
    throw new Error(`Skia could not allocate a ${OUTPUT_SIDE} px surface.`);
  }
  try {
    return await createExportFile(services.files, {
      fileName: createExportFileName(roundName, 'mp4'),
      requiredBytes: REQUIRED_BYTES,
      signal,
      async write({ outputPath, workDirectory }) {
        const context = { ...request, footage, services, videoPath, surface };
        const framePaths = await renderFrames(context, workDirectory);
        await services.video.encodeVideo(
          { framePaths, fps: OUTPUT_FPS, outputPath },
          signal,
        );
      },
    });
  } finally {
    surface.dispose();
  }
}
