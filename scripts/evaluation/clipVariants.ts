import { readFile, writeFile } from 'node:fs/promises';
import { runFfmpeg } from '../../dev/node/runFfmpeg';
import { getCachedVideo } from '../../dev/synthetic/videoCache';

export const CLIP_VARIANTS = ['mirrored', '540p', 'rotated', 'hevc'] as const;
export type ClipVariant = (typeof CLIP_VARIANTS)[number];

const COMMON_OPTIONS =
  '-an -pix_fmt yuv420p -preset veryfast -crf 20 -g 30 -fps_mode passthrough -enc_time_base 1/90000 -movflags +faststart';

const VARIANT_OPTIONS: Record<ClipVariant, string> = {
  mirrored: '-c:v libx264 -vf hflip',
  '540p':
    '-c:v libx264 -vf scale=540:540:force_original_aspect_ratio=increase:force_divisible_by=2',
  rotated: '-c:v libx264 -vf transpose=cclock',
  hevc: '-c:v libx265 -tag:v hvc1 -x265-params log-level=error',
};

/** From the type field of a version 0 `tkhd` box to its display matrix. */
const MATRIX_OFFSET_BYTES = 44;
/** The matrix entries are in 16.16 fixed point. */
const FIXED_POINT_ONE = 0x10000;

/** Edits the track header, since ffmpeg's option for the tag differs between versions. */
export async function writeRotationTag(
  videoPath: string,
  clockwiseDeg: 90 | 180 | 270,
): Promise<void> {
  const bytes = await readFile(videoPath);
  const matrixOffset = bytes.indexOf('tkhd') + MATRIX_OFFSET_BYTES;
  const radians = (clockwiseDeg * Math.PI) / 180;
  const cosine = Math.round(Math.cos(radians)) * FIXED_POINT_ONE;
  const sine = Math.round(Math.sin(radians)) * FIXED_POINT_ONE;
  const leadingEntries = [cosine, sine, 0, -sine, cosine];
  leadingEntries.forEach((value, index) =>
    bytes.writeInt32BE(value, matrixOffset + 4 * index),
  );
  await writeFile(videoPath, bytes);
}

/** Returns the path of a re-encoded copy that keeps the original's frame timestamps. */
export async function createClipVariant(
  videoPath: string,
  variant: ClipVariant,
): Promise<string> {
  const options = `${VARIANT_OPTIONS[variant]} ${COMMON_OPTIONS}`;
  return getCachedVideo(
    [options, await readFile(videoPath)],
    async outputPath => {
      await runFfmpeg('ffmpeg', [
        '-i',
        videoPath,
        ...options.split(' '),
        outputPath,
      ]);
      if (variant === 'rotated') {
        await writeRotationTag(outputPath, 90);
      }
    },
  );
}
