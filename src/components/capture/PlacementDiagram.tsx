import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, {
  Circle,
  Ellipse,
  G,
  Line,
  Path,
  Rect,
  Text,
} from 'react-native-svg';
import type { Hand } from '../../analysis/types';
import { colors, fonts } from '../../theme';

const WIDTH = 132;
const HEIGHT = 96;

interface PlacementDiagramProps {
  hand: Hand;
  /** Gives the size. The drawing is centred in it. */
  style: StyleProp<ViewStyle>;
}

/** The player, board and phone from above. The phone is on the throwing-arm side. */
export function PlacementDiagram({
  hand,
  style,
}: PlacementDiagramProps): ReactElement {
  const isRightHanded = hand === 'R';
  const mirrorX = (x: number): number => (isRightHanded ? x : WIDTH - x);
  return (
    <View
      accessible
      role="img"
      aria-label={`From above: the phone stands 2 to 3 metres to your ${isRightHanded ? 'right' : 'left'}, level with the throwing line.`}
      style={style}
    >
      <Svg
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        aria-hidden
      >
        <G
          transform={
            isRightHanded ? undefined : `translate(${WIDTH} 0) scale(-1 1)`
          }
        >
          <Path d="M34 84L2 8H66Z" fill={colors.accentLight} opacity={0.16} />
          <Ellipse cx={26} cy={20} rx={14} ry={7} fill={colors.textMuted} />
          <Line
            x1={36}
            y1={23}
            x2={50}
            y2={23}
            stroke={colors.textMuted}
            strokeWidth={4}
            strokeLinecap="round"
          />
          <Circle
            cx={26}
            cy={20}
            r={6.5}
            fill={colors.text}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
          <Line
            x1={56}
            y1={23}
            x2={119}
            y2={20}
            stroke={colors.textMuted}
            strokeWidth={1.25}
            strokeDasharray="3 4"
          />
          <Rect
            x={124}
            y={3}
            width={6}
            height={34}
            rx={3}
            fill={colors.error}
          />
          <Rect
            x={22}
            y={86}
            width={24}
            height={7}
            rx={3}
            fill={colors.accentLight}
          />
        </G>
        <G
          fontFamily={fonts.semiBold}
          textAnchor="middle"
          fill={colors.textMuted}
          fontSize={9.5}
        >
          <Text x={mirrorX(34)} y={62} fontSize={12} fill={colors.text}>
            2–3 m
          </Text>
          <Text x={mirrorX(66)} y={93}>
            Phone
          </Text>
          <Text x={mirrorX(117)} y={49}>
            Board
          </Text>
        </G>
      </Svg>
    </View>
  );
}
