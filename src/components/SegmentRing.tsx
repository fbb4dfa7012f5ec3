import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';

const SEGMENT_COUNT = 20;
const GAP_RADIANS = 0.045;
const RADIUS = 46;
const STROKE_WIDTH = 8;
const FILL_DURATION_MS = 450;

const AnimatedPath = Animated.createAnimatedComponent(Path);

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

interface SegmentsProps {
  count: number;
  color: string;
}

function Segments({ count, color }: SegmentsProps): ReactElement {
  return <Path d={SEGMENT_PATHS.slice(0, count).join('')} stroke={color} />;
}

/** `withTiming` jumps to its end value when the system asks for reduced motion. */
function AnimatedSegments({ count, color }: SegmentsProps): ReactElement {
  const visibleCount = useSharedValue(0);
  useEffect(() => {
    visibleCount.set(
      withTiming(count, {
        duration: FILL_DURATION_MS,
        easing: Easing.out(Easing.quad),
      }),
    );
  }, [count, visibleCount]);
  const animatedProps = useAnimatedProps(() => ({
    d: SEGMENT_PATHS.slice(0, Math.round(visibleCount.get())).join(''),
  }));
  return <AnimatedPath animatedProps={animatedProps} stroke={color} />;
}

interface SegmentRingProps {
  size: number;
  /** The filled share of the ring, from 0 to 1, clockwise from the top. */
  fraction: number;
  color?: string;
  /** Fills the segments one by one. */
  isAnimated?: boolean;
  children?: ReactNode;
}

/** A ring of 20 segments, like a dartboard's, around centred content. */
export function SegmentRing({
  size,
  fraction,
  color = colors.accentLight,
  isAnimated = false,
  children,
}: SegmentRingProps): ReactElement {
  const filledCount = Math.round(fraction * SEGMENT_COUNT);
  const FilledSegments = isAnimated ? AnimatedSegments : Segments;
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width={size}
          height={size}
          viewBox="0 0 100 100"
          fill="none"
          strokeWidth={STROKE_WIDTH}
        >
          <Segments count={SEGMENT_COUNT} color={colors.surfaceRaised} />
          <FilledSegments count={filledCount} color={color} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
