import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { BULL_SEGMENT } from '../../scorer/darts';
import { formatSegment } from '../../scorer/gameText';
import { colors, fonts } from '../../theme';
import { BOARD_ORDER, formatBedPath, getBoardPoint } from '../boardGeometry';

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

const SECTORS = BOARD_ORDER.map((seg, position) => ({
  seg,
  singlePath: formatBedPath(position, RADII.outerBull, RADII.doubleInner),
  ringsPath:
    formatBedPath(position, RADII.trebleInner, RADII.trebleOuter) +
    formatBedPath(position, RADII.doubleInner, RADII.doubleOuter),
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
  container: { flexGrow: 4, minHeight: 128 },
});
