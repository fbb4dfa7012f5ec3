import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
  const { fontScale } = useWindowDimensions();
  const width = CONTROL_WIDTH * Math.max(1, fontScale);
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
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control + 1,
  },
});
