import { findMinimum } from '../../analysis/statistics';
import { SPREAD_LIMITS } from '../../analysis/thresholds';
import type { Point } from '../../analysis/types';
import {
  computeTicks,
  type ChartData,
  type RoundPoint,
} from '../../coaching/chartData';
import { addDays, formatDay, getDayNumber } from '../../coaching/localDay';
import { convertSeriesValue, type Series } from '../../coaching/series';
import type { Units } from '../../storage/schemas';
import { MIN_TOUCH_SIZE } from '../../theme';
import { createScale, getExtent } from './chartGeometry';

// These hold the axis labels, so they grow with the text.
const PLOT_INSETS = { left: 32, right: 6, top: 10, bottom: 30 };
const MIN_WIDTH_FOR_THREE_DATES = 190;

const MAX_INDEX = 100;

/** The value axis covers at least this share of the full scale, so that small differences look small. */
const MIN_AXIS_FRACTION = 0.2;

/** From this many days on, the date axis names months and years. */
const MIN_LONG_SPAN_DAYS = 180;

interface DateLabel {
  text: string;
  x: number;
  anchor: 'start' | 'middle' | 'end';
}

interface ChartDimensions {
  width: number;
  /** Without the date labels. */
  plotHeight: number;
  fontScale: number;
}

/** A chart's parts in pixels from its top left corner. */
interface ChartLayout {
  height: number;
  plotLeft: number;
  dots: RoundPoint[];
  line: Point[];
  ticks: { text: string; y: number }[];
  dateLabels: DateLabel[];
}

function computeValueDomain(
  { metricName }: Series,
  points: Point[],
): [number, number] {
  const fullScale = metricName ? SPREAD_LIMITS[metricName] : MAX_INDEX;
  const upperLimit = metricName ? Infinity : MAX_INDEX;
  const [min, max] = getExtent(points.map(({ y }) => y));
  const margin = Math.max(0, MIN_AXIS_FRACTION * fullScale - (max - min)) / 2;
  return [Math.max(0, min - margin), Math.min(upperLimit, max + margin)];
}

function layOutDateLabels(
  dots: RoundPoint[],
  [left, right]: [number, number],
  fontScale: number,
): DateLabel[] {
  const firstDay = dots[0].day;
  const lastDay = dots[dots.length - 1].day;
  const daySpan = getDayNumber(lastDay) - getDayNumber(firstDay);
  const pattern = daySpan < MIN_LONG_SPAN_DAYS ? 'D MMM' : 'MMM YYYY';
  const middleLabel: DateLabel = {
    text: formatDay(addDays(firstDay, Math.round(daySpan / 2)), pattern),
    x: (left + right) / 2,
    anchor: 'middle',
  };
  if (daySpan === 0) {
    return [middleLabel];
  }
  const hasMiddleLabel =
    daySpan > 1 && right - left >= MIN_WIDTH_FOR_THREE_DATES * fontScale;
  return [
    { text: formatDay(firstDay, pattern), x: left, anchor: 'start' },
    ...(hasMiddleLabel ? [middleLabel] : []),
    { text: formatDay(lastDay, pattern), x: right, anchor: 'end' },
  ];
}

/** `chart` must have at least one dot. */
export function layOutChart(
  { dots, line }: ChartData,
  series: Series,
  units: Units,
  { width, plotHeight, fontScale }: ChartDimensions,
): ChartLayout {
  const plotTop = PLOT_INSETS.top * fontScale;
  const plotLeft = PLOT_INSETS.left * fontScale;
  const convert = (value: number): number =>
    convertSeriesValue(series, value, units);
  const [minY, maxY] = computeValueDomain(series, [...dots, ...line]);
  const tickValues = computeTicks(convert(minY), convert(maxY));
  const horizontalRange: [number, number] = [
    plotLeft,
    width - PLOT_INSETS.right,
  ];
  const [minX, maxX] = getExtent(dots.map(({ x }) => x));
  const scaleX = createScale(
    [Math.floor(minX), Math.ceil(maxX)],
    horizontalRange,
  );
  const scaleY = createScale(getExtent(tickValues), [
    plotTop + plotHeight,
    plotTop,
  ]);
  const project = ({ x, y }: Point): Point => ({
    x: scaleX(x),
    y: scaleY(convert(y)),
  });
  return {
    height: plotTop + plotHeight + PLOT_INSETS.bottom * fontScale,
    plotLeft,
    dots: dots.map(dot => ({ ...dot, ...project(dot) })),
    line: line.map(project),
    ticks: tickValues.map(value => ({ text: String(value), y: scaleY(value) })),
    dateLabels: layOutDateLabels(dots, horizontalRange, fontScale),
  };
}

/** Returns the dot nearest to `position`, if it lies within a touch target. */
export function findDotAt(
  dots: RoundPoint[],
  position: Point,
): RoundPoint | undefined {
  const getDistance = ({ x, y }: Point): number =>
    Math.hypot(x - position.x, y - position.y);
  const nearestDot = findMinimum(dots, getDistance);
  return getDistance(nearestDot) <= MIN_TOUCH_SIZE / 2 ? nearestDot : undefined;
}
