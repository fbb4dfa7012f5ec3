import sampleJson from '../../assets/sample/sample_round.json';
import type { DartMotion, PoseFrame } from '../analysis/types';
import {
  motionsSchema,
  poseFramesSchema,
  roundMeasurementSchema,
  type Recording,
  type Round,
} from './schemas';

/** The id of both the sample round and its recording. */
export const SAMPLE_ID = 'sample';

/** The sample has no real date, and no screen shows this one. */
const SAMPLE_DAY = '1970-01-01';

interface Sample {
  round: Round;
  recording: Recording;
  motions: DartMotion[];
  poseFrames: PoseFrame[];
}

function parseSample(): Sample {
  const createdAt = new Date(SAMPLE_DAY).toISOString();
  return {
    round: {
      ...roundMeasurementSchema.parse(sampleJson.round),
      id: SAMPLE_ID,
      recordingId: SAMPLE_ID,
      name: 'Sample round',
      createdAt,
      localDay: SAMPLE_DAY,
      quality: 'good',
      isSample: true,
    },
    recording: {
      ...sampleJson.video,
      id: SAMPLE_ID,
      videoUri: null,
      createdAt,
      quality: 'good',
      qualityReasons: [],
      autoTrimmed: true,
    },
    motions: motionsSchema.parse(sampleJson.round.motions),
    poseFrames: poseFramesSchema.parse(sampleJson.poseFrames),
  };
}

let sample: Sample | undefined;

/** Returns the bundled, read-only round. It is parsed on first use, to keep launch fast. */
export function getSample(): Sample {
  sample ??= parseSample();
  return sample;
}
