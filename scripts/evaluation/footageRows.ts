import { DARTS_PER_ROUND } from '../../src/analysis/thresholds';
import {
  checkAtMost,
  checkReleases,
  formatQuality,
  getReleaseTimes,
} from './checks';
import { CLIP_VARIANTS, type ClipVariant } from './clipVariants';
import { getIndex, MAX_INDEX_ERROR } from './comparison';
import { formatResult } from './details';
import type { Clip } from './manifest';
import type { Check, EvaluationContext, JobResult, RowReport } from './types';

function analyzeClip(
  context: EvaluationContext,
  { videoPath, hand }: Clip,
  variant?: ClipVariant,
): Promise<JobResult> {
  const oppositeHand = hand === 'R' ? 'L' : 'R';
  return context.runJob({
    videoPath,
    hand: variant === 'mirrored' ? oppositeHand : hand,
    variant,
  });
}

function mergeReports(reports: RowReport[]): RowReport {
  return {
    checks: reports.flatMap(({ checks }) => checks),
    details: reports.flatMap(({ details }) => details),
  };
}

function checkQuality(clip: Clip, result: JobResult): Check {
  const { expectedQualities, expectedQualityReason: reason } = clip;
  return {
    name: `${clip.file}: quality`,
    measured: formatQuality(result),
    target: expectedQualities.join(' or ') + (reason ? `, ${reason}` : ''),
    isPassed:
      expectedQualities.includes(result.quality) &&
      (reason === undefined || result.qualityReasons.includes(reason)),
  };
}

async function evaluateClip(
  context: EvaluationContext,
  clip: Clip,
): Promise<RowReport> {
  const result = await analyzeClip(context, clip);
  const checks = [checkQuality(clip, result)];
  if (clip.expectedReleaseTimesMs !== null) {
    checks.push(
      checkReleases(
        `${clip.file}: throws`,
        getReleaseTimes(result.throws),
        clip.expectedReleaseTimesMs,
      ),
    );
  }
  return { checks, details: [formatResult(clip.file, result)] };
}

export async function evaluateFootage(
  context: EvaluationContext,
): Promise<RowReport> {
  return mergeReports(
    await Promise.all(context.clips.map(clip => evaluateClip(context, clip))),
  );
}

async function evaluateClipVariants(
  context: EvaluationContext,
  clip: Clip,
): Promise<RowReport> {
  const [original, ...variants] = await Promise.all([
    analyzeClip(context, clip),
    ...CLIP_VARIANTS.map(variant => analyzeClip(context, clip, variant)),
  ]);
  const names = CLIP_VARIANTS.map(variant => `${clip.file}, ${variant}`);
  return {
    checks: variants.map((result, index) =>
      checkAtMost(
        `${names[index]}: index difference`,
        Math.abs(getIndex(result.rounds[0]) - getIndex(original.rounds[0])),
        MAX_INDEX_ERROR,
      ),
    ),
    details: [
      formatResult(clip.file, original),
      ...variants.map((result, index) => formatResult(names[index], result)),
    ],
  };
}

export async function evaluateVariants(
  context: EvaluationContext,
): Promise<RowReport> {
  const clips = context.clips
    .filter(
      ({ expectedReleaseTimesMs, expectedQualities }) =>
        (expectedReleaseTimesMs?.length ?? 0) >= DARTS_PER_ROUND &&
        !expectedQualities.includes('failed'),
    )
    .slice(0, context.isFullSet ? Infinity : 1);
  return mergeReports(
    await Promise.all(clips.map(clip => evaluateClipVariants(context, clip))),
  );
}
