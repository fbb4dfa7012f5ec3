import {
  Canvas,
  Circle,
  Group,
  Path,
  RoundedRect,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { interpolate } from '../../analysis/statistics';
import { HEATMAP_GRID_SIZE } from '../../analysis/thresholds';
import type { Point } from '../../analysis/types';
import { colors, DART_COLORS } from '../../theme';
import type { HeatmapLayout } from './heatmapLayout';

const CELL_INSET = 1;

export function getCellOpacity(intensity: number): number {
  return interpolate(0.06, 0.7, intensity ** 1.5);
}

function formatGridPath({ cellSize, rowCount }: HeatmapLayout): string {
  const side = cellSize - 2 * CELL_INSET;
  return Array.from({ length: rowCount * HEATMAP_GRID_SIZE }, (_, index) => {
    const x = (index % HEATMAP_GRID_SIZE) * cellSize + CELL_INSET;
    const y = Math.floor(index / HEATMAP_GRID_SIZE) * cellSize + CELL_INSET;
    return `M${x} ${y}h${side}v${side}h${-side}z`;
  }).join('');
}

function formatPolyline(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function HeatmapCanvas({
  layout,
}: {
  layout: HeatmapLayout;
}): ReactElement {
  const { width, height, cellSize, cells, paths, releases } = layout;
  const side = cellSize - 2 * CELL_INSET;
  const polylines = paths.map(formatPolyline);
  return (
    <Canvas style={{ width, height }}>
      <Path
        path={formatGridPath(layout)}
        color={colors.surfaceRaised}
        opacity={0.5}
      />
      {cells.map(({ x, y, intensity }, index) => (
        <RoundedRect
          key={index}
          x={x + CELL_INSET}
          y={y + CELL_INSET}
          width={side}
          height={side}
          r={2}
          color={colors.heat}
          opacity={getCellOpacity(intensity)}
        />
      ))}
      <Group strokeCap="round" strokeJoin="round">
        {polylines.map((path, index) => (
          <Path
            key={`outline-${index}`}
            path={path}
            style="stroke"
            strokeWidth={4.5}
            color={colors.background}
            opacity={0.7}
          />
        ))}
        {polylines.map((path, index) => (
          <Path
            key={index}
            path={path}
            style="stroke"
            strokeWidth={2.25}
            color={DART_COLORS[index]}
          />
        ))}
      </Group>
      {releases.map(({ x, y }, index) => (
        <Group key={index}>
          <Circle cx={x} cy={y} r={7.5} color={colors.background} />
          <Circle cx={x} cy={y} r={5.5} color={DART_COLORS[index]} />
        </Group>
      ))}
    </Canvas>
  );
}
