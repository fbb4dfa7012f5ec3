import {
  getPictureRect,
  type FrameBatch,
  type FrameSource,
} from '../frames/FrameSource';
import { computeMeanLuma } from '../frames/image';
import {
  computeMedianStance,
  findPlayerBody,
  scorePlayer,
  getSearchTiles,
  isSameStance,
  type Body,
  type Stance,
} from '../pose/body';
import { createSequence, findMinimum } from '../statistics';
import { SEARCH_INTERVAL_MS } from '../thresholds';
import type { PoseFrame, TimeRange } from '../types';

const SEARCH_RESOLUTION = 192;

/** The first batch is short because the player is usually there already. */
const FIRST_BATCH_SIZE = 2;
const BATCH_SIZE = 6;

/** What one whole picture shows. */
export interface Survey {
  /** The most likely player. It has no keypoints in an empty room. */
  frame: PoseFrame;
  body: Body | null;
  luma: number;
}

function openSurveyBatch(source: FrameSource, timesMs: number[]): FrameBatch {
  return source.openBatch({
    timesMs,
    crop: getPictureRect(source),
    resolution: SEARCH_RESOLUTION,
  });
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
  const people = frames.map(frame => ({
    frame,
    body: findPlayerBody(frame, source.metadata),
  }));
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

export async function surveyPicture(
  source: FrameSource,
  timeMs: number,
): Promise<Survey> {
  const batch = openSurveyBatch(source, [timeMs]);
  try {
    return await readSurvey(source, batch, timeMs);
  } finally {
    batch.close();
  }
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
    const batch = openSurveyBatch(source, timesMs);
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
