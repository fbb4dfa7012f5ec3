import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';

const CONTROL_WIDTH = 136;

interface ControlRowProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

/** A list row with an inline control, which wraps below the title when the text is large. */
export function ControlRow({
  title,
  detail,
  children,
}: ControlRowProps): ReactElement {
  const width = useIsLargeText() ? '100%' : CONTROL_WIDTH;
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      <View style={[styles.control, { width }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.sm + 2,
  },
  text: { flexShrink: 1 },
  control: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control + 1,
  },
});
