import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import type { SeriesReport } from '../../coaching/overview';
import type { Trend } from '../../coaching/trend';
import { colors } from '../../theme';
import { createScale, formatPoints, getExtent } from './chartGeometry';

const DEFAULT_HEIGHT = 28;
const STROKE_WIDTH = 2;

const LINE_COLORS: Record<Trend['status'], string> = {
  better: colors.success,
  worse: colors.warning,
  steady: colors.accentLight,
  pending: colors.textMuted,
};

interface SparklineProps {
  report: SeriesReport;
  width: number;
  height?: number;
}

/** The chart's line in miniature. Its scale is as tall as the largest value, so that noise looks flat. */
export function Sparkline({
  report: { chart, trend },
  width,
  height = DEFAULT_HEIGHT,
}: SparklineProps): ReactElement | null {
  if (chart.line.length < 2) {
    return null;
  }
  const scaleX = createScale(getExtent(chart.line.map(({ x }) => x)), [
    STROKE_WIDTH,
    width - STROKE_WIDTH,
  ]);
  const [minY, maxY] = getExtent(chart.line.map(({ y }) => y));
  const scaleY = createScale(
    [minY / 2, maxY + minY / 2],
    [height - STROKE_WIDTH, STROKE_WIDTH],
  );
  return (
    <View aria-hidden>
      <Svg width={width} height={height} fill="none">
        <Polyline
          points={formatPoints(
            chart.line.map(({ x, y }) => ({ x: scaleX(x), y: scaleY(y) })),
          )}
          stroke={LINE_COLORS[trend.status]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
