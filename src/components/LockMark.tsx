import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { Lock } from '../theme/icons';

/** A small lock in the top corner of a control that needs PRO. */
export function LockMark(): ReactElement {
  return (
    <View style={styles.mark}>
      <Lock size={10} strokeWidth={2.75} color={colors.warning} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: 3, right: 3, pointerEvents: 'none' },
});
