import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOCUS_TEXT, FOCUSES, type Focus } from '../../coaching/focus';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { OptionRow } from '../OptionRow';

const QUESTION = 'What are you working on?';

interface FocusStepProps {
  focus: Focus;
  onChange(focus: Focus): void;
}

export function FocusStep({ focus, onChange }: FocusStepProps): ReactElement {
  return (
    <>
      <AppText role="heading" variant="title">
        {QUESTION}
      </AppText>
      <AppText color="textMuted">
        Throwprint tracks it for you, round after round. You can change it at
        any time.
      </AppText>
      <View role="radiogroup" aria-label={QUESTION} style={styles.options}>
        {FOCUSES.map(option => (
          <OptionRow
            key={option}
            {...FOCUS_TEXT[option]}
            isSelected={option === focus}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, marginTop: spacing.xs },
});
