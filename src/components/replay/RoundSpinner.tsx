import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';

export function RoundSpinner(): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label="Loading the round"
        size="large"
        color={colors.accentLight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
});
