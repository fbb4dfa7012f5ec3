import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape';
import { colors, MAX_CONTENT_WIDTH, spacing } from '../theme';
import { ScreenColumn } from './ScreenColumn';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /**
   * `scroll` pads and scrolls the content, and `fill` gives it the bare area,
   * for a list. The other two differ from `scroll` only in landscape:
   * `centered` centres the aside vertically, and `singleColumn` keeps the
   * footer under the content.
   */
  layout?: 'scroll' | 'centered' | 'singleColumn' | 'fill';
  /** Content that follows `children`, and in landscape stands beside them, above the footer. */
  aside?: ReactNode;
  /** Actions that stay at the bottom: under the content, or beside it in landscape. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen: safe areas, header, content and footer, clear of the keyboard. */
export function Screen({
  layout = 'scroll',
  aside,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsPhoneLandscape();
  const hasColumns =
    isLandscape && layout !== 'singleColumn' && Boolean(aside || footer);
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
        <View style={isLandscape ? styles.fill : styles.centeredColumn}>
          <ScreenHeader {...headerProps} />
          <View style={styles.columns}>
            <ScreenColumn
              isScrollable={layout !== 'fill'}
              footer={!hasColumns && footer}
            >
              {children}
              {!hasColumns && aside}
            </ScreenColumn>
            {hasColumns && (
              <ScreenColumn
                footer={footer}
                style={[styles.side, Boolean(aside) && styles.wideSide]}
              >
                {layout === 'centered' ? (
                  <View style={styles.centeredAside}>{aside}</View>
                ) : (
                  aside
                )}
              </ScreenColumn>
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
  centeredColumn: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  columns: { flex: 1, flexDirection: 'row' },
  // The columns share one margin.
  side: { flex: 0.55, marginLeft: -spacing.lg },
  wideSide: { flex: 1 },
  centeredAside: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
