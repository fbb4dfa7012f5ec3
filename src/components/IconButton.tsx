import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../theme';
import type { LucideIcon } from '../theme/icons';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: 'plain' | 'filled';
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  variant = 'plain',
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, variant === 'filled' && styles.filled]}
    >
      <Icon size={24} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  filled: {
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
