import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { FileService } from '../services/FileService';
import type { Services } from '../services/Services';
import { VideoError, type Rect } from '../services/VideoService';

const FRAME_JPEG_QUALITY = 82;

export type MediaServices = Pick<Services, 'files' | 'video'>;

interface FrameFilesRequest {
  videoPath: string;
  crop: Rect;
  /** The length of each file's longer side, in pixels. */
  outputSide: number;
  timesMs: number[];
  outputDirectory: string;
}

let directoryCount = 0;

/** Returns a name that no earlier call returned. Later names sort after earlier ones. */
export function createDirectoryName(): string {
  directoryCount += 1;
  return `${Date.now()}-${String(directoryCount).padStart(6, '0')}`;
}

/** Writes one JPEG file for each of the distinct, ascending `timesMs`, and returns the paths in order. */
export async function extractFrameFiles(
  { files, video }: MediaServices,
  { outputSide, ...request }: FrameFilesRequest,
  signal: AbortSignal,
): Promise<string[]> {
  const { width, height } = request.crop;
  const scale = outputSide / Math.max(width, height);
  await files.makeDirectory(request.outputDirectory);
  return video.extractFrames(
    {
      ...request,
      outputWidth: Math.round(width * scale),
      outputHeight: Math.round(height * scale),
      jpegQuality: FRAME_JPEG_QUALITY,
    },
    signal,
  );
}

/** The caller disposes the image. */
export async function decodeFrameFile(
  files: FileService,
  path: string,
): Promise<SkImage> {
  const data = Skia.Data.fromBase64(await files.readBase64(path));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new VideoError('unreadable', `${path} is not a valid JPEG file.`);
  }
  return image;
}
