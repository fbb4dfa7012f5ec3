import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, DART_COLORS } from '../theme';

const ARCS = [
  { path: 'M8 96C50 34 98 12 140 12S232 34 272 80', x: 137, y: 12 },
  { path: 'M8 99C50 40 98 19 141 19S230 41 272 87', x: 143, y: 19 },
  { path: 'M8 102C52 54 100 34 144 34S230 58 272 104', x: 146, y: 34 },
];

/** The brand picture: three overlaid hand paths with their release points. */
export function HandPathsArt({ height }: { height: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 280 112" fill="none">
        {ARCS.map(({ path }, index) => (
          <Path
            key={path}
            d={path}
            stroke={DART_COLORS[index]}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
        {ARCS.map(({ path, x, y }, index) => (
          <Circle
            key={path}
            cx={x}
            cy={y}
            r={7}
            fill={DART_COLORS[index]}
            stroke={colors.background}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
    </View>
  );
}
