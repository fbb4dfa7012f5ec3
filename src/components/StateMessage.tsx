import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape';
import { colors, spacing, type ColorName } from '../theme';
import type { LucideIcon } from '../theme/icons';
import { AppText } from './AppText';
import { SegmentRing } from './SegmentRing';

interface StateMessageProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An empty, error or locked state: a picture, a title and one sentence, centred in the free space. */
export function StateMessage({
  icon: Icon,
  iconColor = 'accentLight',
  title,
  message,
  children,
}: StateMessageProps): ReactElement {
  const isLandscape = useIsPhoneLandscape();
  return (
    <View style={[styles.container, isLandscape && styles.compact]}>
      <SegmentRing size={isLandscape ? 88 : 120} fraction={0}>
        <Icon size={40} strokeWidth={1.75} color={colors[iconColor]} />
      </SegmentRing>
      <View style={styles.text}>
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
  },
  compact: { gap: spacing.md, paddingVertical: spacing.sm },
  text: { maxWidth: 320, gap: spacing.sm },
});
