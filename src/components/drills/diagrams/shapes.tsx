import type { ReactElement } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';
import type { Point } from '../../../analysis/types';
import { colors, DART_COLORS, fonts, type ColorName } from '../../../theme';

interface LabelProps extends Point {
  text: string;
  color?: ColorName;
  anchor?: 'start' | 'middle' | 'end';
}

/** `y` is the baseline. */
export function Label({
  x,
  y,
  text,
  color = 'textMuted',
  anchor = 'middle',
}: LabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      fill={colors[color]}
      fontFamily={fonts.semiBold}
      fontSize={13}
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}

interface GuideProps {
  path: string;
  color?: string;
}

/** A dotted line: a flight, a line of sight or a leader to a label. */
export function Guide({
  path,
  color = colors.accentLight,
}: GuideProps): ReactElement {
  return <Path d={path} stroke={color} strokeWidth={2} strokeDasharray="1 5" />;
}

/** A ring that draws the eye to a point. */
export function Halo({
  x,
  y,
  radius,
}: Point & { radius: number }): ReactElement {
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={colors.accentLight}
      fillOpacity={0.14}
      stroke={colors.accentLight}
      strokeWidth={1.5}
    />
  );
}

/** A dart's number on its colour. */
export function DartMark({
  x,
  y,
  dartNumber,
}: Point & { dartNumber: number }): ReactElement {
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={9}
        fill={DART_COLORS[dartNumber - 1]}
        stroke={colors.background}
        strokeWidth={1.5}
      />
      <Label x={x} y={y + 4.5} text={String(dartNumber)} color="background" />
    </G>
  );
}

interface DartProps extends Point {
  /** Clockwise from pointing right. */
  angleDeg?: number;
  scale?: number;
  color?: string;
  opacity?: number;
}

/** A dart from the side, 40 units long, with its point at `x`, `y`. */
export function Dart({
  x,
  y,
  angleDeg = 0,
  scale = 1,
  color = colors.accentLight,
  opacity = 1,
}: DartProps): ReactElement {
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${angleDeg}) scale(${scale})`}
      opacity={opacity}
    >
      <Path d="M0 0H-30" stroke={colors.text} strokeWidth={1.2} />
      <Path d="M-9 0H-20" stroke={colors.text} strokeWidth={3.5} />
      <Path d="M-27 0l-6-5h-7l2 5-2 5h7z" fill={color} />
    </G>
  );
}
