import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import type { LucideIcon } from '../theme/icons';
import { AppText } from './AppText';

const TONES = {
  info: { background: colors.accentSurface, icon: colors.accentLight },
  success: { background: colors.successSurface, icon: colors.success },
  warning: { background: colors.warningSurface, icon: colors.warning },
  error: { background: colors.errorSurface, icon: colors.error },
};

export type BannerTone = keyof typeof TONES;

interface BannerProps {
  tone: BannerTone;
  icon: LucideIcon;
  title: string;
  message?: string;
}

export function Banner({
  tone,
  icon: Icon,
  title,
  message,
}: BannerProps): ReactElement {
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: TONES[tone].background }]}
    >
      <Icon size={22} color={TONES[tone].icon} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message !== undefined && (
          <AppText variant="detail" style={styles.message}>
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
  message: { opacity: 0.82 },
});
