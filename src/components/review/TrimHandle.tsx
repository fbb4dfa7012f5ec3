import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { formatClock } from '../../capture/formatClock';
import { colors, MIN_TOUCH_SIZE, radii } from '../../theme';

export const HANDLE_WIDTH = 18;

/** How far a screen reader's swipe moves the handle. */
const ACCESSIBILITY_STEP_MS = 500;

interface TrimHandleProps {
  label: string;
  timeMs: number;
  durationMs: number;
  pixelsPerMs: number;
  /** The x position of the handle's centre. */
  centerX: number;
  onMove(timeMs: number): void;
}

export function TrimHandle({
  label,
  timeMs,
  durationMs,
  pixelsPerMs,
  centerX,
  onMove,
}: TrimHandleProps): ReactElement {
  const dragStartMs = useRef(0);
  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: () => {
      dragStartMs.current = timeMs;
    },
    onUpdate: event =>
      onMove(dragStartMs.current + event.translationX / pixelsPerMs),
  });
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // iOS does not make a view with role="slider" adjustable.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs)}
        aria-valuenow={Math.round(timeMs)}
        aria-valuetext={formatClock(timeMs, 'tenths')}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(
            timeMs +
              (nativeEvent.actionName === 'increment' ? 1 : -1) *
                ACCESSIBILITY_STEP_MS,
          )
        }
        style={[styles.target, { left: centerX - MIN_TOUCH_SIZE / 2 }]}
      >
        <View style={styles.handle}>
          <View style={styles.grip} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
  },
  handle: {
    flex: 1,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    backgroundColor: colors.accentLight,
  },
  grip: {
    width: 3,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
