import { computeCentroid, computeDistance } from '../analysis/geometry';
import { clamp, computeMedian } from '../analysis/statistics';
import type { MeasuredRound, Point, ThrowDirection } from '../analysis/types';
import type { Size } from '../hooks/useElementSize';
import type { Rect } from '../services/VideoService';
import { createClip, getPose, type Clip } from './clip';
import { computeBounds, getCorners } from './transform';

/** In arm lengths: room around the joints, such as for the hand beyond the wrist. */
const FOCUS_PADDING = 0.4;

/** In arm lengths: from the nose to the middle of the head. */
const HEAD_DEPTH = 0.15;

/** The crop's side as a multiple of the focus's longer side, so that it fills tall and wide views. */
const CROP_SCALE = 1.6;

/** A round prepared for drawing. Positions are upright video pixels. */
export interface Footage {
  clips: Clip[];
  /** Null when the player removed the video. */
  videoPath: string | null;
  fps: number;
  direction: ThrowDirection;
  metersPerPixel: number;
  /** The mean position of the throwing shoulder at release. */
  shoulder: Point;
  armLength: number;
  /** The area that every view shows before the player zooms. */
  focus: Rect;
  /** The part of the picture that is extracted. */
  crop: Rect;
}

function computeCrop(focus: Rect, picture: Size): Rect {
  const side = Math.round(Math.max(focus.width, focus.height) * CROP_SCALE);
  const width = Math.min(side, picture.width);
  const height = Math.min(side, picture.height);
  return {
    x: clamp(
      Math.round(focus.x + (focus.width - width) / 2),
      0,
      picture.width - width,
    ),
    y: clamp(
      Math.round(focus.y + (focus.height - height) / 2),
      0,
      picture.height - height,
    ),
    width,
    height,
  };
}

/** Removes the part of `rect` that is outside the picture. */
function limitToPicture(rect: Rect, picture: Size): Rect {
  return computeBounds(
    getCorners(rect).map(({ x, y }) => ({
      x: clamp(x, 0, picture.width),
      y: clamp(y, 0, picture.height),
    })),
  );
}

export function createFootage(
  round: MeasuredRound,
  video: Size & { fps: number },
  videoPath: string | null,
): Footage {
  const { darts, motions, direction, metersPerPixel } = round;
  const clips = darts.map((dart, index) =>
    createClip(dart, motions[index], direction),
  );
  const samples = motions.flat();
  const armLength = computeMedian(
    samples.map(
      ({ shoulder, elbow, wrist }) =>
        computeDistance(shoulder, elbow) + computeDistance(elbow, wrist),
    ),
  );
  const joints = samples.flatMap(({ shoulder, elbow, wrist, nose }) => [
    shoulder,
    elbow,
    wrist,
    nose
      ? { x: nose.x - direction * armLength * HEAD_DEPTH, y: nose.y }
      : shoulder,
  ]);
  const focus = limitToPicture(
    computeBounds(joints, armLength * FOCUS_PADDING),
    video,
  );
  return {
    clips,
    videoPath,
    fps: video.fps,
    direction,
    metersPerPixel,
    shoulder: computeCentroid(clips.map(clip => getPose(clip, 0).shoulder)),
    armLength,
    focus,
    crop: computeCrop(focus, video),
  };
}
