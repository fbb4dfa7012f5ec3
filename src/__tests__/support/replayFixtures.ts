import {
  AlphaType,
  ColorType,
  Skia,
  type SkCanvas,
} from '@shopify/react-native-skia';
import { SAMPLE_VIDEO_PATH } from '../../../dev/node/NodeFileService';
import { computeCentroid } from '../../analysis/geometry';
import type { MeasuredRound, Point } from '../../analysis/types';
import type { Size } from '../../hooks/useElementSize';
import { createFootage } from '../../replay/footage';
import type { Playback, PlaybackState } from '../../replay/playback/Playback';
import { getSample } from '../../storage/sample';

export const SAMPLE_ROUND: MeasuredRound = {
  ...getSample().round,
  motions: getSample().motions,
};

export function createSampleFootage(
  videoPath: string | null = SAMPLE_VIDEO_PATH,
) {
  return createFootage(SAMPLE_ROUND, getSample().recording, videoPath);
}

/** Resolves once the playback's state satisfies `predicate`. */
export function waitForState(
  playback: Playback,
  predicate: (state: PlaybackState) => unknown,
) {
  return new Promise<void>(resolve => {
    const checkState = () => {
      if (predicate(playback.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = playback.subscribe(checkState);
    checkState();
  });
}

export type Rgb = [number, number, number];

export function parseColor(color: string): Rgb {
  const [red, green, blue] = Skia.Color(color).map(value =>
    Math.round(value * 255),
  );
  return [red, green, blue];
}

/** Draws with real Skia, and returns queries on the pixels. */
export function renderPixels(size: Size, draw: (canvas: SkCanvas) => void) {
  const surface = Skia.Surface.Make(size.width, size.height)!;
  draw(surface.getCanvas());
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  })!;
  snapshot.dispose();
  surface.dispose();

  const findPoints = ([red, green, blue]: Rgb, tolerance = 0) => {
    const points: Point[] = [];
    for (let index = 0; index < bytes.length / 4; index++) {
      const difference =
        Math.abs(bytes[4 * index] - red) +
        Math.abs(bytes[4 * index + 1] - green) +
        Math.abs(bytes[4 * index + 2] - blue);
      if (difference <= tolerance) {
        points.push({
          x: (index % size.width) + 0.5,
          y: Math.floor(index / size.width) + 0.5,
        });
      }
    }
    return points;
  };
  return {
    bytes,
    findPoints,
    findCentroid: (color: Rgb, tolerance?: number) =>
      computeCentroid(findPoints(color, tolerance)),
  };
}
