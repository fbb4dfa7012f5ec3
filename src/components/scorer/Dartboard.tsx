import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import type { Point } from '../../analysis/types';
import { BULL_SEGMENT } from '../../scorer/darts';
import { formatSegment } from '../../scorer/gameText';
import { colors, fonts } from '../../theme';

/** Clockwise from the top. */
const BOARD_ORDER = [
  20, 1, 18, 4, 13, 6, 10, 15, 2, 17, 3, 19, 7, 16, 8, 11, 14, 9, 12, 5,
];

/** In a view box from -100 to 100. The bull and the rings are wider than on a real board, to be legible. */
const RADII = {
  innerBull: 5,
  outerBull: 11,
  trebleInner: 44,
  trebleOuter: 51,
  doubleInner: 73,
  doubleOuter: 80,
  numbers: 90,
};

/** `position` counts segments clockwise from the middle of the 20. */
function getBoardPoint(position: number, radius: number): Point {
  const angleRadians = (position / BOARD_ORDER.length) * 2 * Math.PI;
  return {
    x: radius * Math.sin(angleRadians),
    y: -radius * Math.cos(angleRadians),
  };
}

function createBedPath(position: number, inner: number, outer: number): string {
  const formatPoint = (offset: number, radius: number): string => {
    const { x, y } = getBoardPoint(position + offset, radius);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  return (
    `M${formatPoint(-0.5, outer)}A${outer} ${outer} 0 0 1 ${formatPoint(0.5, outer)}` +
    `L${formatPoint(0.5, inner)}A${inner} ${inner} 0 0 0 ${formatPoint(-0.5, inner)}Z`
  );
}

const SECTORS = BOARD_ORDER.map((seg, position) => ({
  seg,
  singlePath: createBedPath(position, RADII.outerBull, RADII.doubleInner),
  ringsPath:
    createBedPath(position, RADII.trebleInner, RADII.trebleOuter) +
    createBedPath(position, RADII.doubleInner, RADII.doubleOuter),
  singleColor: position % 2 === 0 ? colors.surface : colors.border,
  ringsColor: position % 2 === 0 ? colors.border : colors.surface,
  labelPoint: getBoardPoint(position, RADII.numbers),
}));

/** A board that fills the free space, with the segment `target` lit. */
export function Dartboard({ target }: { target: number }): ReactElement {
  const isBull = target === BULL_SEGMENT;
  return (
    <View
      accessible
      role="img"
      aria-label={`Dartboard. The target is ${formatSegment(target)}.`}
      style={styles.container}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="-100 -100 200 200"
        style={StyleSheet.absoluteFill}
      >
        {SECTORS.map(sector => {
          const isTarget = sector.seg === target;
          const fontSize = isTarget ? 17 : 11;
          return (
            <G key={sector.seg}>
              <Path
                d={sector.singlePath}
                fill={isTarget ? colors.accentLight : sector.singleColor}
              />
              <Path
                d={sector.ringsPath}
                fill={isTarget ? colors.accent : sector.ringsColor}
              />
              <Text
                x={sector.labelPoint.x}
                y={sector.labelPoint.y + fontSize * 0.35}
                fill={isTarget ? colors.accentLight : colors.textMuted}
                fontFamily={fonts.condensed}
                fontSize={fontSize}
                textAnchor="middle"
              >
                {sector.seg}
              </Text>
            </G>
          );
        })}
        <Circle
          r={RADII.outerBull}
          fill={isBull ? colors.accentLight : colors.surfaceRaised}
        />
        <Circle
          r={RADII.innerBull}
          fill={isBull ? colors.accent : colors.background}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 4, minHeight: 160 },
});
