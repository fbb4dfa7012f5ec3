import { computeHeatmap } from '../../../analysis/heatmap';
import { layOutHeatmap } from '../../../components/round/heatmapLayout';
import { getSample } from '../../../storage/sample';

const { round, motions } = getSample();

describe('layOutHeatmap', () => {
  it('puts every path point in a coloured cell', () => {
    const { paths, cells, cellSize } = layOutHeatmap(
      computeHeatmap({ ...round, motions }),
      300,
    );

    const uncoveredPoints = paths
      .flat()
      .filter(
        ({ x, y }) =>
          !cells.some(
            cell =>
              x >= cell.x &&
              x <= cell.x + cellSize &&
              y >= cell.y &&
              y <= cell.y + cellSize,
          ),
      );

    expect(uncoveredPoints).toEqual([]);
  });

  it('keeps identical paths unlit', () => {
    const heatmap = computeHeatmap({
      ...round,
      darts: round.darts.map(() => round.darts[0]),
      motions: motions.map(() => motions[0]),
    });

    const intensities = layOutHeatmap(heatmap, 300).cells.map(
      cell => cell.intensity,
    );

    expect(Math.max(...intensities)).toBeCloseTo(0);
  });
});
