import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../theme';

/** The shoulder is at (54, 100), and the player's eye at (66, 62). */
const ARM_POSES = {
  aim: { path: 'M54 100L100 104L104 62', handX: 104, handY: 60 },
  finish: { path: 'M54 100L98 88L140 70', handX: 142, handY: 69 },
};

interface SideViewProps {
  pose: keyof typeof ARM_POSES;
}

/** A player on the left, facing a board whose treble 20 is at (292, 58). */
export function SideView({ pose }: SideViewProps): ReactElement {
  const { path, handX, handY } = ARM_POSES[pose];
  return (
    <G>
      <Path d="M52 78V92" stroke={colors.border} strokeWidth={13} />
      <Path
        d="M20 174L30 104Q33 88 51 88T72 106L68 174z"
        fill={colors.border}
      />
      <Circle cx={55} cy={63} r={18} fill={colors.textMuted} />
      <Path d="M71 60l6 9-7 2z" fill={colors.textMuted} />
      <Path
        d="M70 53A18.5 18.5 0 1 0 42 76Q53 72 52 59Q62 58 70 53z"
        fill={colors.border}
      />
      <Circle cx={66} cy={62} r={1.8} fill={colors.background} />
      <Path d={path} stroke={colors.textMuted} strokeWidth={13} />
      <Circle cx={handX} cy={handY} r={8} fill={colors.textMuted} />
      <Rect
        x={292}
        y={30}
        width={12}
        height={104}
        rx={3}
        fill={colors.border}
      />
      <Rect
        x={291}
        y={53}
        width={14}
        height={10}
        rx={2}
        fill={colors.accentLight}
      />
    </G>
  );
}
