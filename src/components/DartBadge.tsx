import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DART_COLORS, radii } from '../theme';
import { AppText } from './AppText';

/** A dart's number, from 1 to 3, on its colour. */
export function DartBadge({
  dartNumber,
}: {
  dartNumber: number;
}): ReactElement {
  return (
    <View
      style={[styles.badge, { backgroundColor: DART_COLORS[dartNumber - 1] }]}
    >
      <AppText variant="label" color="background" maxFontSizeMultiplier={1.1}>
        {dartNumber}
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
    borderRadius: radii.pill,
  },
});
