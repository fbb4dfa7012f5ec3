import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

interface CricketMarksProps {
  markCount: number;
  size: number;
  color: string;
}

/** A slash for one mark, a cross for two, and a circled cross for a closed number. */
export function CricketMarks({
  markCount,
  size,
  color,
}: CricketMarksProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 36 36"
      fill="none"
      stroke={color}
      strokeWidth={3}
      strokeLinecap="round"
    >
      {markCount >= 1 && <Line x1={8} y1={28} x2={28} y2={8} />}
      {markCount >= 2 && <Line x1={8} y1={8} x2={28} y2={28} />}
      {markCount >= 3 && <Circle cx={18} cy={18} r={15} />}
    </Svg>
  );
}
