import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { colors, spacing } from '../theme';

const MAX_LANDSCAPE_FOOTER_WIDTH = 480;

interface ScreenColumnProps {
  isScrollable?: boolean;
  footer: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Content above a pinned footer. A line between them shows that the content scrolls on. */
export function ScreenColumn({
  isScrollable = true,
  footer,
  style,
  children,
}: ScreenColumnProps): ReactElement {
  const isLandscape = useIsPhoneLandscape();
  const [isOverflowing, measuringProps] = useScrollOverflow();
  return (
    <View style={[styles.fill, style]}>
      {isScrollable ? (
        <ScrollView
          {...measuringProps}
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
          style={[
            styles.footer,
            !isLandscape && styles.portraitFooter,
            isOverflowing && styles.divider,
          ]}
          contentContainerStyle={[
            styles.footerContent,
            isLandscape && styles.landscapeFooterContent,
          ]}
        >
          {footer}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { flexGrow: 0, borderTopWidth: 1, borderTopColor: 'transparent' },
  portraitFooter: { maxHeight: '50%' },
  divider: { borderTopColor: colors.surfaceRaised },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  landscapeFooterContent: {
    width: '100%',
    maxWidth: MAX_LANDSCAPE_FOOTER_WIDTH,
    alignSelf: 'center',
  },
});
