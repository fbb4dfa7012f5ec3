import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { ChevronLeft } from '../theme/icons';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  /** `tab` has a large title, `stack` a back button, and `plain` neither. */
  variant?: 'tab' | 'stack' | 'plain';
  title?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Replaces the back button's default of leaving the screen. */
  onBack?(): void;
}

export function ScreenHeader({
  variant = 'stack',
  title,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, styles[variant]]}>
      {variant === 'stack' && (
        <IconButton
          icon={ChevronLeft}
          label="Back"
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={variant === 'tab' ? 'title' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm - 2,
  },
  tab: { minHeight: 60, gap: spacing.xs },
  stack: { paddingLeft: spacing.xs },
  plain: {},
  title: { flex: 1 },
});
