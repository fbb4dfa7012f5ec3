import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';

const SEGMENT_COUNT = 20;
const GAP_RADIANS = 0.045;
const RADIUS = 46;
const STROKE_WIDTH = 8;

function formatRingPoint(angleRadians: number): string {
  const x = 50 + RADIUS * Math.sin(angleRadians);
  const y = 50 - RADIUS * Math.cos(angleRadians);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

const SEGMENT_PATHS = Array.from({ length: SEGMENT_COUNT }, (_, index) => {
  const step = (2 * Math.PI) / SEGMENT_COUNT;
  const start = formatRingPoint(index * step + GAP_RADIANS / 2);
  const end = formatRingPoint((index + 1) * step - GAP_RADIANS / 2);
  return `M${start}A${RADIUS} ${RADIUS} 0 0 1 ${end}`;
});

interface SegmentRingProps {
  size: number;
  /** The filled share of the ring, from 0 to 1, clockwise from the top. */
  fraction: number;
  color?: string;
  children?: ReactNode;
}

/** A ring of 20 segments, like a dartboard's, around centred content. */
export function SegmentRing({
  size,
  fraction,
  color = colors.accentLight,
  children,
}: SegmentRingProps): ReactElement {
  const filledCount = Math.round(fraction * SEGMENT_COUNT);
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
          <Path
            d={SEGMENT_PATHS.slice(0, filledCount).join('')}
            stroke={color}
            strokeWidth={STROKE_WIDTH}
          />
          <Path
            d={SEGMENT_PATHS.slice(filledCount).join('')}
            stroke={colors.surfaceRaised}
            strokeWidth={STROKE_WIDTH}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
