import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { ChevronRight, type LucideIcon } from '../theme/icons';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  variant?: 'default' | 'danger';
  /** Shown at the end of the row. A pressable row shows a chevron without it. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  icon: Icon,
  variant = 'default',
  accessory,
  onPress,
}: ListRowProps): ReactElement {
  const isDanger = variant === 'danger';
  const content = (
    <>
      {Icon && (
        <Icon size={20} color={isDanger ? colors.error : colors.textMuted} />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDanger ? 'error' : 'text'}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {accessory ??
        (onPress && <ChevronRight size={18} color={colors.textMuted} />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={detail === undefined ? title : `${title}, ${detail}`}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
