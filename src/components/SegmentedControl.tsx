import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { colors, radii, spacing } from '../theme';
import { Lock } from '../theme/icons';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Shows a lock. The segment still reports presses. */
  isLocked?: boolean;
}

interface SegmentedControlProps<Value> {
  /** What a screen reader announces for the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isWrapped = useIsLargeText() && segments.length > 3;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isWrapped && styles.wrappedTrack]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            label={
              segment.isLocked ? `${segment.label}, locked` : segment.label
            }
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              isWrapped ? styles.halfSegment : styles.equalSegment,
            ]}
          >
            <View
              style={[
                styles.thumb,
                segment.isLocked && styles.lockedThumb,
                isSelected && styles.selected,
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                style={styles.label}
              >
                {segment.label}
              </AppText>
              {segment.isLocked && <Lock size={12} color={colors.textMuted} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  wrappedTrack: { flexWrap: 'wrap' },
  segment: { paddingVertical: spacing.xs },
  equalSegment: { flex: 1 },
  halfSegment: { flexGrow: 1, flexBasis: '50%' },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control - 2,
  },
  lockedThumb: { paddingHorizontal: 2 },
  selected: { backgroundColor: colors.border },
  label: { flexShrink: 1 },
});
