import {
  getPictureRect,
  type FrameBatch,
  type FrameSource,
} from '../frames/FrameSource';
import { computeMeanLuma } from '../frames/image';
import {
  computeMedianStance,
  findBody,
  getSearchTiles,
  isSameStance,
  type Body,
  type Stance,
} from '../pose/body';
import { computeSum, createSequence, findMinimum } from '../statistics';
import { MIN_ARM_TO_PICTURE_RATIO, SEARCH_INTERVAL_MS } from '../thresholds';
import type { PoseFrame, TimeRange } from '../types';

const SEARCH_RESOLUTION = 192;

/** The first batch is short because the player is usually there already. */
const FIRST_BATCH_SIZE = 2;
const BATCH_SIZE = 6;

/** How much more likely than a bystander of equal size an aiming person is to be the player. */
const AIMING_WEIGHT = 1.5;

/** What one whole picture shows. */
export interface Survey {
  /** The most likely player. It has no keypoints in an empty room. */
  frame: PoseFrame;
  body: Body | null;
  luma: number;
}

/** The player is nearer to the camera than bystanders are, and so larger and clearer. */
function scorePlayer(frame: PoseFrame, body: Body | null): number {
  const clarity = Math.sqrt(
    computeSum(frame.keypoints.map(({ conf }) => conf)),
  );
  return body
    ? body.armLength * clarity * (body.isAiming ? AIMING_WEIGHT : 1)
    : 0;
}

async function readSurvey(
  source: FrameSource,
  batch: FrameBatch,
  timeMs: number,
): Promise<Survey> {
  const tiles = getSearchTiles(source.metadata.width, source.metadata.height);
  const frames = await Promise.all(
    tiles.map(tile => batch.estimatePose(timeMs, tile)),
  );
  const minArmLength = MIN_ARM_TO_PICTURE_RATIO * tiles[0].width;
  const people = frames.map(frame => {
    const body = findBody(frame);
    return {
      frame,
      body: body && body.armLength >= minArmLength ? body : null,
    };
  });
  const { frame, body } = findMinimum(
    people,
    person => -scorePlayer(person.frame, person.body),
  );
  return {
    frame: body ? frame : { t: frame.t, keypoints: [] },
    body,
    luma: computeMeanLuma(await batch.readImage(timeMs)),
  };
}

/**
 * Searches whole pictures, from the start of `range`, for somebody who stands
 * still in two consecutive ones. Returns the stance and the earlier time.
 */
export async function findPlayer(
  source: FrameSource,
  range: TimeRange,
  onSurvey: (survey: Survey) => void,
): Promise<{ stance: Stance; timeMs: number } | null> {
  const remainingTimesMs = createSequence(
    range.startMs,
    range.endMs,
    SEARCH_INTERVAL_MS,
  );
  let previous: Survey | null = null;
  while (remainingTimesMs.length > 0) {
    const timesMs = remainingTimesMs.splice(
      0,
      previous ? BATCH_SIZE : FIRST_BATCH_SIZE,
    );
    const batch = source.openBatch({
      timesMs,
      crop: getPictureRect(source),
      resolution: SEARCH_RESOLUTION,
    });
    try {
      for (const timeMs of timesMs) {
        const survey = await readSurvey(source, batch, timeMs);
        onSurvey(survey);
        if (
          previous?.body &&
          survey.body &&
          isSameStance(previous.body, survey.body)
        ) {
          return {
            stance: computeMedianStance([previous.body, survey.body]),
            timeMs: previous.frame.t,
          };
        }
        previous = survey;
      }
    } finally {
      batch.close();
    }
  }
  return null;
}
