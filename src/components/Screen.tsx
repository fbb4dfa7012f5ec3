import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape';
import { colors, MAX_CONTENT_WIDTH, spacing } from '../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** `scroll` pads and scrolls the content. `fill` gives it the bare area, for a list. */
  layout?: 'scroll' | 'fill';
  /** Actions that stay at the bottom: under the content, or beside it in landscape. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen: safe areas, header, content and footer, clear of the keyboard. */
export function Screen({
  layout = 'scroll',
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsPhoneLandscape();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // On a tab screen the tab bar covers the bottom inset.
    paddingBottom: headerProps.variant === 'tab' ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, safeAreaPadding]}>
        <View style={isLandscape ? styles.fill : styles.column}>
          <ScreenHeader {...headerProps} />
          <View style={[styles.fill, isLandscape && styles.row]}>
            {layout === 'scroll' ? (
              <ScrollView
                tabIndex={0}
                style={styles.fill}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {footer && (
              <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                style={isLandscape ? styles.sideFooter : styles.bottomFooter}
                contentContainerStyle={[
                  styles.footer,
                  isLandscape && styles.sideFooterContent,
                ]}
              >
                {footer}
              </ScrollView>
            )}
          </View>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  bottomFooter: { flexGrow: 0, maxHeight: '50%' },
  sideFooter: { flexGrow: 0, width: '34%' },
  sideFooterContent: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingLeft: 0,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
