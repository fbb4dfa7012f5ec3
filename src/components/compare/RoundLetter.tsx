import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROUND_LETTERS } from '../../replay/comparison';
import { spacing } from '../../theme';
import { ROUND_COLORS } from '../../theme/roundColors';
import { AppText } from '../AppText';

/** The letter A or B on its round's colour. */
export function RoundLetter({
  roundIndex,
}: {
  roundIndex: number;
}): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: ROUND_COLORS[roundIndex] }]}>
      <AppText variant="label" color="background" maxFontSizeMultiplier={1.1}>
        {ROUND_LETTERS[roundIndex]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm - 2,
  },
});
