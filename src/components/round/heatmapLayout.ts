import type { Heatmap } from '../../analysis/heatmap';
import { HEATMAP_GRID_SIZE } from '../../analysis/thresholds';
import type { Point } from '../../analysis/types';

const MIN_ROW_COUNT = 8;
const MAX_HEIGHT = 260;

/** The lowest top of the colour scale, so that near-identical paths stay dim. */
const MIN_SCALE_CM = 3;

/** Positions are canvas points. */
export interface HeatmapLayout {
  width: number;
  height: number;
  cellSize: number;
  rowCount: number;
  /** The spread at which a cell has an `intensity` of 1. */
  scaleCm: number;
  cells: (Point & { intensity: number })[];
  paths: Point[][];
  releases: Point[];
}

/** Fits the grid into `maxWidth` with square cells, leaving out empty rows above and below the paths. */
export function layOutHeatmap(
  { bounds, cells, paths, releases }: Heatmap,
  maxWidth: number,
): HeatmapLayout {
  const rows = cells.map(cell => cell.row);
  const topRow = Math.min(...rows);
  const usedRowCount = Math.max(...rows) - topRow + 1;
  const rowCount = Math.max(MIN_ROW_COUNT, usedRowCount + 2);
  const firstRow = topRow - Math.floor((rowCount - usedRowCount) / 2);
  const cellSize = Math.min(
    maxWidth / HEATMAP_GRID_SIZE,
    MAX_HEIGHT / rowCount,
  );
  const width = cellSize * HEATMAP_GRID_SIZE;
  const scale = width / bounds.width;
  const projectPoint = ({ x, y }: Point): Point => ({
    x: (x - bounds.x) * scale,
    y: (y - bounds.y) * scale - firstRow * cellSize,
  });
  const scaleCm = Math.max(MIN_SCALE_CM, ...cells.map(cell => cell.spreadCm));
  return {
    width,
    height: cellSize * rowCount,
    cellSize,
    rowCount,
    scaleCm,
    cells: cells.map(({ column, row, spreadCm }) => ({
      x: column * cellSize,
      y: (row - firstRow) * cellSize,
      intensity: spreadCm / scaleCm,
    })),
    paths: paths.map(path => path.map(projectPoint)),
    releases: releases.map(projectPoint),
  };
}
