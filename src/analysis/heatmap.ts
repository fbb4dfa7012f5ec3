import type { Rect } from '../services/VideoService';
import { computePointSpread } from './geometry';
import { interpolateMotion } from './motion';
import { computeMean } from './statistics';
import { HEATMAP_GRID_SIZE } from './thresholds';
import type { MeasuredRound, Point } from './types';

/** Short enough that a wrist at peak speed skips no cell. */
const TIME_STEP_MS = 2;

/** The side of the bounds, as a multiple of the longer side of the paths. */
const BOUNDS_SCALE = 1.2;

export interface HeatmapCell {
  column: number;
  row: number;
  /** The mean distance of the darts' hands from their centroid while one of them is in the cell. */
  spreadCm: number;
}

/** Positions are video pixels. */
export interface Heatmap {
  /** The square that the grid divides into `HEATMAP_GRID_SIZE` columns and rows. */
  bounds: Rect;
  /** Only the cells that a hand path crosses. */
  cells: HeatmapCell[];
  /** Each dart's hand path. Points with equal indexes are equally long before or after release. */
  paths: Point[][];
  releases: Point[];
}

/** Samples every hand path over the release-relative times that all the motions cover. */
function alignPaths({ darts, motions }: MeasuredRound): Point[][] {
  const firstOffsetMs = Math.max(
    ...motions.map((motion, index) => motion[0].t - darts[index].releaseMs),
  );
  const lastOffsetMs = Math.min(
    ...motions.map(
      (motion, index) => motion[motion.length - 1].t - darts[index].releaseMs,
    ),
  );
  const length = Math.floor((lastOffsetMs - firstOffsetMs) / TIME_STEP_MS) + 1;
  return motions.map((motion, index) => {
    const startMs = darts[index].releaseMs + firstOffsetMs;
    return Array.from(
      { length },
      (_, step) =>
        interpolateMotion(motion, startMs + step * TIME_STEP_MS).wrist,
    );
  });
}

function computeSquareBounds(points: Point[]): Rect {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const side = Math.max(right - left, bottom - top, 1) * BOUNDS_SCALE;
  return {
    x: (left + right - side) / 2,
    y: (top + bottom - side) / 2,
    width: side,
    height: side,
  };
}

export function computeHeatmap(round: MeasuredRound): Heatmap {
  const paths = alignPaths(round);
  const bounds = computeSquareBounds(paths.flat());
  const cellSize = bounds.width / HEATMAP_GRID_SIZE;
  const spreadsByCell = new Map<number, number[]>();
  paths[0].forEach((_, step) => {
    const points = paths.map(path => path[step]);
    const spreadCm = computePointSpread(points) * round.metersPerPixel * 100;
    for (const { x, y } of points) {
      const column = Math.floor((x - bounds.x) / cellSize);
      const row = Math.floor((y - bounds.y) / cellSize);
      const cellIndex = row * HEATMAP_GRID_SIZE + column;
      const spreads = spreadsByCell.get(cellIndex) ?? [];
      spreads.push(spreadCm);
      spreadsByCell.set(cellIndex, spreads);
    }
  });
  return {
    bounds,
    cells: Array.from(spreadsByCell, ([cellIndex, spreads]) => ({
      column: cellIndex % HEATMAP_GRID_SIZE,
      row: Math.floor(cellIndex / HEATMAP_GRID_SIZE),
      spreadCm: computeMean(spreads),
    })),
    paths,
    releases: round.darts.map(dart => ({ x: dart.releaseX, y: dart.releaseY })),
  };
}
