import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { HANDS, QUALITIES, QUALITY_REASONS } from '../../src/analysis/types';

const clipSchema = z.object({
  file: z.string(),
  hand: z.enum(HANDS),
  /** Null means that the throws are not checked. */
  expectedReleaseTimesMs: z.array(z.number()).nullable(),
  expectedQualities: z.array(z.enum(QUALITIES)).min(1),
  expectedQualityReason: z.enum(QUALITY_REASONS).optional(),
});

export type Clip = z.infer<typeof clipSchema> & { videoPath: string };

export function readManifest(directory: string): Clip[] {
  const manifestPath = path.resolve(directory, 'manifest.json');
  const result = z
    .array(clipSchema)
    .min(1)
    .safeParse(JSON.parse(readFileSync(manifestPath, 'utf8')));
  if (!result.success) {
    throw new Error(
      `${manifestPath} is invalid:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data.map(clip => ({
    ...clip,
    videoPath: path.resolve(directory, clip.file),
  }));
}
