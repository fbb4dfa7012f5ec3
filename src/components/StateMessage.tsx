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
    <View style={[styles.container, isLandscape && styles.compactContainer]}>
      <View style={[styles.message, isLandscape && styles.row]}>
        <SegmentRing size={isLandscape ? 104 : 120} fraction={0}>
          <Icon size={40} strokeWidth={1.75} color={colors[iconColor]} />
        </SegmentRing>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="headline"
            align={isLandscape ? 'left' : 'center'}
          >
            {title}
          </AppText>
          <AppText color="textMuted" align={isLandscape ? 'left' : 'center'}>
            {message}
          </AppText>
        </View>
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
  compactContainer: { gap: spacing.sm, paddingVertical: spacing.sm },
  message: { maxWidth: '100%', alignItems: 'center', gap: spacing.xl },
  row: { flexDirection: 'row' },
  text: { flexShrink: 1, maxWidth: 320, gap: spacing.sm },
});
