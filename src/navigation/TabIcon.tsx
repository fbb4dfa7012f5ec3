import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import type { LucideIcon } from '../theme/icons';

export const TAB_ICON_SIZE = { width: 52, height: 28 };

interface TabIconProps {
  icon: LucideIcon;
  color: string;
  isSelected: boolean;
}

/** The selected tab has a pill behind its icon, so that colour is not the only signal. */
export function TabIcon({
  icon: Icon,
  color,
  isSelected,
}: TabIconProps): ReactElement {
  return (
    <View style={[styles.pill, isSelected && styles.selected]}>
      <Icon size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...TAB_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.accentSurface },
});
