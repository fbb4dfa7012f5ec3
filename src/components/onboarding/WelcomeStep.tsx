import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hand } from '../../analysis/types';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { HandPathsArt } from '../HandPathsArt';
import { OptionRow } from '../OptionRow';

const QUESTION = 'Which hand do you throw with?';

interface WelcomeStepProps {
  hand: Hand;
  onChange(hand: Hand): void;
}

export function WelcomeStep({
  hand,
  onChange,
}: WelcomeStepProps): ReactElement {
  const isLandscape = useIsPhoneLandscape();
  return (
    <>
      <View style={styles.hero}>
        {!isLandscape && <HandPathsArt height={112} />}
        <AppText role="heading" variant="display" align="center">
          Throwprint
        </AppText>
        <AppText color="textMuted" align="center" style={styles.tagline}>
          Prop up your phone and throw three darts. See how alike they were, and
          what to work on.
        </AppText>
      </View>
      <AppText variant="heading">{QUESTION}</AppText>
      <View role="radiogroup" aria-label={QUESTION}>
        <ButtonRow minCellWidth={84}>
          <OptionRow
            title="Left"
            isSelected={hand === 'L'}
            onPress={() => onChange('L')}
          />
          <OptionRow
            title="Right"
            isSelected={hand === 'R'}
            onPress={() => onChange('R')}
          />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
  },
  tagline: { maxWidth: 270, alignSelf: 'center' },
});
