import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import type { SeriesReport } from '../../coaching/overview';
import { useElementSize } from '../../hooks/useElementSize';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { useAppSelector } from '../../hooks/useStore';
import { selectPreferences } from '../../store/profileSlice';
import { colors, typography } from '../../theme';
import { formatPoints } from './chartGeometry';
import { findDotAt, layOutChart } from './chartLayout';

const AXIS_TEXT = {
  fill: colors.textMuted,
  fontFamily: typography.caption.fontFamily,
};

const MAX_FONT_SCALE = 2;
const PLOT_HEIGHTS = { portrait: 144, landscape: 116 };

const SPARSE_DOTS = { radius: 5, opacity: 1 };
const DENSE_DOTS = { radius: 3, opacity: 0.45 };

interface LineChartProps {
  /** Its chart must have at least one dot. */
  report: SeriesReport;
  /** What a screen reader announces in place of the picture. */
  summary: string;
}

/** A dot for each round and a line through their pooled means. A tap on a dot opens its round. */
export function LineChart({
  report: { chart, series },
  summary,
}: LineChartProps): ReactElement {
  const navigation = useNavigation();
  const { units } = useAppSelector(selectPreferences);
  const [{ width }, onLayout] = useElementSize();
  const plotHeight =
    PLOT_HEIGHTS[useIsPhoneLandscape() ? 'landscape' : 'portrait'];
  // SVG text ignores the system text size.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fontSize = typography.caption.fontSize * fontScale;
  const { height, plotLeft, dots, line, ticks, dateLabels } = layOutChart(
    chart,
    series,
    units,
    { width, plotHeight, fontScale },
  );
  const dotStyle = dots.length > line.length ? DENSE_DOTS : SPARSE_DOTS;

  const openTappedRound = ({ nativeEvent }: GestureResponderEvent): void => {
    const dot = findDotAt(dots, {
      x: nativeEvent.locationX,
      y: nativeEvent.locationY,
    });
    if (dot) {
      navigation.navigate('RoundDetail', { roundId: dot.roundId });
    }
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderRelease={openTappedRound}
      style={[styles.chart, { height }]}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {ticks.map(({ text, y }) => (
            <Fragment key={text}>
              <Line
                x1={plotLeft}
                x2={width}
                y1={y}
                y2={y}
                stroke={colors.surfaceRaised}
              />
              <Text
                {...AXIS_TEXT}
                fontSize={fontSize}
                x={0}
                y={y + fontSize / 3}
              >
                {text}
              </Text>
            </Fragment>
          ))}
          {dateLabels.map(({ text, x, anchor }) => (
            <Text
              {...AXIS_TEXT}
              fontSize={fontSize}
              key={anchor}
              x={x}
              y={height - fontSize / 2}
              textAnchor={anchor}
            >
              {text}
            </Text>
          ))}
          <G fill={colors.accentLight} fillOpacity={dotStyle.opacity}>
            {dots.map(({ roundId, x, y }) => (
              <Circle key={roundId} cx={x} cy={y} r={dotStyle.radius} />
            ))}
          </G>
          <Polyline
            points={formatPoints(line)}
            fill="none"
            stroke={colors.accentLight}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The drawing takes no touches, so that their locations are relative to this view.
  chart: { pointerEvents: 'box-only' },
});
