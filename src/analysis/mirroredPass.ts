import { fitBackswing, hasBackswing } from './fit/backswing';
import { measureWristNoise } from './fit/sharedPath';
import { fitStroke, getStrokeOnsetMs } from './fit/stroke';
import { mergeTracks, trackArm } from './fit/trackArm';
import type { FrameImage, FrameSource } from './frames/FrameSource';
import { MAX_SINGLE_PASS_NOISE_ARMS } from './thresholds';
import type { SampledThrow } from './ThrowSampler';
import type { PoseFrame } from './types';

/** The pass covers the throw from this long before its start to this long after its release. */
const LEAD_IN_MS = 250;
const FOLLOW_THROUGH_MS = 300;

/** Keeps a dart's inferences independent of the frame rate. */
const MAX_FRAME_COUNT = 20;

function selectImages({
  images,
  stroke,
  backswing,
}: SampledThrow): FrameImage[] {
  const startMs = backswing?.startMs ?? getStrokeOnsetMs(stroke);
  const throwImages = images.filter(
    ({ t }) =>
      t >= startMs - LEAD_IN_MS && t <= stroke.centerMs + FOLLOW_THROUGH_MS,
  );
  const count = Math.min(throwImages.length, MAX_FRAME_COUNT);
  return Array.from(
    { length: count },
    (_, index) => throwImages[Math.floor((index * throwImages.length) / count)],
  );
}

/**
 * Runs the model again on the throw's frames, mirrored, and fits the throw to
 * both sets of poses. The model errs differently on a mirror image, so this
 * averages out noise and recovers joints that the first pass missed.
 * Resolves to null when the poses together show no stroke.
 */
export async function addMirroredPass(
  source: FrameSource,
  sampledThrow: SampledThrow,
): Promise<SampledThrow | null> {
  const { candidate, crop } = sampledThrow;
  const frames: PoseFrame[] = [];
  for (const image of selectImages(sampledThrow)) {
    frames.push(await source.estimateMirroredPose(image, crop));
  }
  const track = mergeTracks(sampledThrow.track, trackArm(frames, candidate));
  const stroke = fitStroke(track, candidate);
  return (
    stroke && {
      ...sampledThrow,
      track,
      stroke,
      backswing: fitBackswing(stroke),
    }
  );
}

/**
 * Adds the mirrored pass to a round that one pass measures too coarsely: its
 * poses are noisy, or its throws have no backswing and so span few frames. The
 * passes have different biases, so either every dart gets both or none does.
 */
export async function reduceNoise(
  source: FrameSource,
  throws: SampledThrow[],
): Promise<SampledThrow[]> {
  const isPrecise =
    hasBackswing(throws) &&
    measureWristNoise(throws) <= MAX_SINGLE_PASS_NOISE_ARMS;
  if (isPrecise) {
    return throws;
  }
  const refinedThrows = await Promise.all(
    throws.map(sampledThrow => addMirroredPass(source, sampledThrow)),
  );
  return refinedThrows.every(refinedThrow => refinedThrow !== null)
    ? refinedThrows
    : throws;
}
