import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { SegmentRing } from './SegmentRing';

const MIN_SIZE_WITH_LEVEL = 96;

interface IndexRingProps {
  consistencyIndex: number;
  level: number;
  size: number;
  /** Fills the ring when it appears, for a new result. */
  isAnimated?: boolean;
}

/** The consistency gauge. A small ring leaves out the level. */
export function IndexRing({
  consistencyIndex,
  level,
  size,
  isAnimated,
}: IndexRingProps): ReactElement {
  const fontSize = Math.round(size * 0.42);
  return (
    <View
      accessible
      role="img"
      aria-label={`Consistency ${consistencyIndex} out of 100, level ${level}`}
    >
      <SegmentRing
        size={size}
        fraction={consistencyIndex / 100}
        isAnimated={isAnimated}
      >
        <AppText
          variant="display"
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.1) }}
        >
          {consistencyIndex}
        </AppText>
        {size >= MIN_SIZE_WITH_LEVEL && (
          <AppText
            variant="overline"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
          >
            Level {level}
          </AppText>
        )}
      </SegmentRing>
    </View>
  );
}
