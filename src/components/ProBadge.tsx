import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';

export function ProBadge(): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="overline" color="background">
        PRO
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm - 2,
    paddingVertical: 1,
    borderRadius: spacing.xs,
    backgroundColor: colors.warning,
  },
});
