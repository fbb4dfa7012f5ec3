import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { HandPathsArt } from '../HandPathsArt';
import { OptionRow } from '../OptionRow';
import { StepScreen, type StepProps } from './StepScreen';

const QUESTION = 'Which hand do you throw with?';

function HandQuestion({
  onboarding: { preferences, changePreferences },
}: StepProps): ReactElement {
  return (
    <View style={styles.question}>
      <AppText variant="heading">{QUESTION}</AppText>
      <View role="radiogroup" aria-label={QUESTION}>
        <ButtonRow minCellWidth={84}>
          <OptionRow
            title="Left"
            isSelected={preferences.hand === 'L'}
            onPress={() => changePreferences({ hand: 'L' })}
          />
          <OptionRow
            title="Right"
            isSelected={preferences.hand === 'R'}
            onPress={() => changePreferences({ hand: 'R' })}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

export function WelcomeStep({ onboarding }: StepProps): ReactElement {
  return (
    <StepScreen
      onboarding={onboarding}
      layout="centered"
      aside={<HandQuestion onboarding={onboarding} />}
    >
      <View style={styles.hero}>
        <HandPathsArt height={112} />
        <AppText role="heading" variant="display" align="center">
          Throwprint
        </AppText>
        <AppText color="textMuted" align="center" style={styles.tagline}>
          Prop up your phone and throw three darts. See how alike they were, and
          what to work on.
        </AppText>
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
  },
  tagline: { maxWidth: 340, alignSelf: 'center' },
  question: { gap: spacing.md },
});
