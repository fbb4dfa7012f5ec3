import {
  type Canvas,
  createCanvas,
  type Image,
  loadImage,
} from '@napi-rs/canvas';
import { computeDistance } from '../../../src/analysis/geometry';
import { createAnimation, getPasserByPosture } from '../animation';
import { createDartTracker, type DartState } from '../dartFlight';
import { getPixelsPerMeter, getProjection, getShiftPx } from '../projection';
import { isChestVisible, type Scene } from '../scene';
import {
  createSkeleton,
  getGripPoint,
  type Skeleton,
  toWorldPoint,
} from '../skeleton';
import { drawDart } from './drawDart';
import { drawPerson } from './drawPerson';
import { drawRoom } from './drawRoom';
import {
  type Context,
  createShading,
  drawTransformed,
  fillRectangle,
} from './shapes';

/** Motion blur averages one sample for each step of this length. */
const BLUR_STEP_PX = 4;
const MAX_BLUR_SAMPLE_COUNT = 12;
/** The passer-by is further from the camera than the player. */
const PASSER_BY_TRANSFORM = { x: 0, y: 0.2, scaleX: 0.84 };

export interface FrameRenderer {
  durationMs: number;
  /** Returns the RGBA pixels of an exposure that is centred on `timeMs`. */
  renderFrame(timeMs: number): Buffer;
}

function drawInWorld(
  context: Context,
  scene: Scene,
  timeMs: number,
  draw: () => void,
): void {
  const { origin, scale } = getProjection(scene.camera, timeMs);
  drawTransformed(
    context,
    { ...origin, scaleX: scale.x, scaleY: scale.y },
    draw,
  );
}

/** The margin is the part of the room that a camera shift reveals. */
function renderBackground(scene: Scene, marginPx: number): Promise<Image> {
  const { width, height } = scene.camera;
  const canvas = createCanvas(width + 2 * marginPx, height + 2 * marginPx);
  const context = canvas.getContext('2d');
  context.translate(marginPx, marginPx);
  drawInWorld(context, scene, -Infinity, () => drawRoom(context, scene.room));
  return loadImage(canvas.toBuffer('image/png'));
}

function drawPlayer(
  context: Context,
  scene: Scene,
  skeleton: Skeleton,
  { poses, spareCount }: DartState,
): void {
  poses.forEach(pose => drawDart(context, pose, pose.dartIndex));
  drawPerson(context, skeleton, scene.player, isChestVisible(scene), () => {
    const grip = getGripPoint(skeleton.otherArm);
    for (let index = 0; index < spareCount; index++) {
      drawDart(context, { ...grip, angleDeg: -125 + 17 * index }, 2 - index);
    }
  });
}

function drawPasserBy(
  context: Context,
  { passerBy }: Scene,
  timeMs: number,
): void {
  if (passerBy !== null && timeMs >= passerBy.startMs) {
    const posture = getPasserByPosture(timeMs - passerBy.startMs);
    const skeleton = createSkeleton(posture, passerBy.player);
    drawTransformed(context, PASSER_BY_TRANSFORM, () =>
      drawPerson(context, skeleton, passerBy.player, false),
    );
  }
}

function drawOccluder(context: Context, { occluder }: Scene): void {
  if (occluder !== null) {
    const { leftM, rightM } = occluder;
    fillRectangle(
      context,
      [leftM, -2, rightM - leftM, 6],
      createShading(
        context,
        { x: leftM, y: 0 },
        { x: rightM, y: 0 },
        '#8b8f94',
      ),
    );
  }
}

export async function createFrameRenderer(
  scene: Scene,
): Promise<FrameRenderer> {
  const { camera } = scene;
  const animation = createAnimation(scene);
  const getDartState = createDartTracker(animation);
  const finalShift = getShiftPx(camera, Infinity);
  const marginPx = Math.ceil(Math.hypot(finalShift.x, finalShift.y));
  const background = await renderBackground(scene, marginPx);
  const exposureMs = Math.min(camera.exposureMs, 1000 / camera.fps);
  const canvas = createCanvas(camera.width, camera.height);

  function drawInstant(target: Canvas, timeMs: number): void {
    const context = target.getContext('2d');
    const shift = getShiftPx(camera, timeMs);
    context.clearRect(0, 0, camera.width, camera.height);
    context.drawImage(background, shift.x - marginPx, shift.y - marginPx);
    drawInWorld(context, scene, timeMs, () => {
      drawPasserBy(context, scene, timeMs);
      if (!scene.isRoomEmpty) {
        drawPlayer(
          context,
          scene,
          animation.getSkeleton(timeMs),
          getDartState(timeMs),
        );
      }
      drawOccluder(context, scene);
    });
  }

  function getBlurSampleCount(timeMs: number): number {
    const [opening, closing] = [-0.5, 0.5].map(offset => {
      const instantMs = timeMs + offset * exposureMs;
      const skeleton = animation.getSkeleton(instantMs);
      const grip = toWorldPoint(skeleton, getGripPoint(skeleton.throwingArm));
      return [grip, getDartState(instantMs).poses.at(-1) ?? grip];
    });
    const distanceM = Math.max(
      ...opening.map((point, index) => computeDistance(point, closing[index])),
    );
    const stepCount = (distanceM * getPixelsPerMeter(camera)) / BLUR_STEP_PX;
    return Math.max(1, Math.min(MAX_BLUR_SAMPLE_COUNT, Math.round(stepCount)));
  }

  const sampleCanvas = createCanvas(camera.width, camera.height);
  return {
    durationMs: animation.durationMs,
    renderFrame(timeMs) {
      const context = canvas.getContext('2d');
      const sampleCount = getBlurSampleCount(timeMs);
      const getSampleMs = (index: number): number =>
        timeMs + ((index + 0.5) / sampleCount - 0.5) * exposureMs;
      drawInstant(canvas, getSampleMs(0));
      for (let index = 1; index < sampleCount; index++) {
        drawInstant(sampleCanvas, getSampleMs(index));
        // This opacity keeps the canvas at the mean of the samples so far.
        context.globalAlpha = 1 / (index + 1);
        context.drawImage(sampleCanvas, 0, 0);
      }
      context.globalAlpha = 1;
      return canvas.data();
    },
  };
}
