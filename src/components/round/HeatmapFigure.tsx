import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { computePointSpread } from '../../analysis/geometry';
import { computeHeatmap, type Heatmap } from '../../analysis/heatmap';
import type { DartMotion, Point } from '../../analysis/types';
import { formatLength, joinQuantity } from '../../coaching/metricFormat';
import type { Round, Units } from '../../storage/schemas';
import { colors, spacing } from '../../theme';
import { ArrowLeft, ArrowRight } from '../../theme/icons';
import { AppText } from '../AppText';
import { getCellOpacity, HeatmapCanvas } from './HeatmapCanvas';
import { layOutHeatmap } from './heatmapLayout';

const LEGEND_INTENSITIES = [0, 0.25, 0.5, 0.75, 1];

interface HeatmapFigureProps {
  round: Round;
  motions: DartMotion[];
  width: number;
  units: Units;
}

function describeHeatmap(
  { paths, releases }: Heatmap,
  metersPerPixel: number,
  units: Units,
): string {
  const formatSpread = (points: Point[]): string =>
    joinQuantity(
      formatLength(computePointSpread(points) * metersPerPixel * 100, units),
    );
  const aim = formatSpread(paths.map(path => path[0]));
  const finish = formatSpread(paths.map(path => path[path.length - 1]));
  return `Your hand varied by ${aim} while aiming, ${formatSpread(releases)} at the release and ${finish} at the finish.`;
}

/** The heatmap with its legend and a summary in words. */
export function HeatmapFigure({
  round,
  motions,
  width,
  units,
}: HeatmapFigureProps): ReactElement {
  const heatmap = useMemo(
    () => computeHeatmap({ ...round, motions }),
    [round, motions],
  );
  const layout = useMemo(() => layOutHeatmap(heatmap, width), [heatmap, width]);
  const BoardArrow = round.direction === 1 ? ArrowRight : ArrowLeft;
  return (
    <View style={styles.figure}>
      <View
        accessible
        role="img"
        aria-label="Heatmap of the three hand paths, brightest where they differ most"
        style={styles.canvas}
      >
        {width > 0 && <HeatmapCanvas layout={layout} />}
      </View>
      <View aria-hidden style={styles.legend}>
        <View style={styles.legendItem}>
          <AppText variant="caption" color="textMuted">
            Alike
          </AppText>
          {LEGEND_INTENSITIES.map(intensity => (
            <View
              key={intensity}
              style={[styles.swatch, { opacity: getCellOpacity(intensity) }]}
            />
          ))}
          <AppText variant="caption" color="textMuted">
            ±{joinQuantity(formatLength(layout.scaleCm, units))}
          </AppText>
        </View>
        <View style={styles.legendItem}>
          <View style={styles.releaseDot} />
          <AppText variant="caption" color="textMuted">
            Release
          </AppText>
        </View>
        <View style={styles.legendItem}>
          <AppText variant="caption" color="textMuted">
            Board
          </AppText>
          <BoardArrow size={12} color={colors.textMuted} />
        </View>
      </View>
      <AppText variant="detail">
        {describeHeatmap(heatmap, round.metersPerPixel, units)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.sm },
  canvas: { alignItems: 'center' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: {
    width: 9,
    height: 9,
    borderRadius: 2,
    backgroundColor: colors.heat,
  },
  releaseDot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.textMuted,
  },
});
