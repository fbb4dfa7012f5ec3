import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';

interface ButtonRowProps {
  /** The width that a child needs at the default text size. */
  minCellWidth?: number;
  children: ReactNode;
}

/** Lays out its children side by side at equal widths, and stacks them where they do not fit. */
export function ButtonRow({
  minCellWidth = 136,
  children,
}: ButtonRowProps): ReactElement {
  const flexBasis = minCellWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});
