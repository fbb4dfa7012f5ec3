import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useElementSize } from '../../hooks/useElementSize';
import { typography } from '../../theme';
import { AppText } from '../AppText';

/** The width of the widest digit, in font sizes. */
const DIGIT_WIDTH_EM = 0.52;
const MIN_DIGIT_COUNT = 3;
/** How far the font's digits sit below the middle of their line, in font sizes. */
const DIGIT_OFFSET_EM = 0.05;

interface FittedScoreProps {
  score: string;
  isActive: boolean;
}

/** Fills the free space. Scores of up to three digits have one size, so nothing jumps as they change. */
export function FittedScore({
  score,
  isActive,
}: FittedScoreProps): ReactElement {
  const [{ width, height }, onLayout] = useElementSize();
  const widthEm = Math.max(score.length, MIN_DIGIT_COUNT) * DIGIT_WIDTH_EM;
  const fontSize = Math.floor(
    Math.min(width / widthEm, height, typography.counter.fontSize),
  );
  return (
    <View onLayout={onLayout} style={styles.box}>
      {fontSize > 0 && (
        <View style={styles.layer}>
          <AppText
            variant="counter"
            color={isActive ? 'text' : 'textMuted'}
            style={{
              fontSize,
              lineHeight: fontSize,
              top: -DIGIT_OFFSET_EM * fontSize,
            }}
          >
            {score}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, alignSelf: 'stretch', minHeight: 32 },
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
