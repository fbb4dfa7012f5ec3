import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOCUS_TEXT, FOCUSES, type Focus } from '../../coaching/focus';
import { spacing } from '../../theme';
import { OptionRow } from '../OptionRow';
import { Sheet } from '../Sheet';

interface FocusSheetProps {
  isVisible: boolean;
  focus: Focus;
  onSelect(focus: Focus): void;
  onClose(): void;
}

export function FocusSheet({
  isVisible,
  focus,
  onSelect,
  onClose,
}: FocusSheetProps): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      title="What are you working on?"
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Focus" style={styles.options}>
        {FOCUSES.map(option => (
          <OptionRow
            key={option}
            {...FOCUS_TEXT[option]}
            isSelected={option === focus}
            onPress={() => {
              onSelect(option);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
