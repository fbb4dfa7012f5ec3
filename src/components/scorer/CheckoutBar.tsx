import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../coaching/metricFormat';
import {
  MAX_READOUT_FONT_SCALE,
  useGameTextScale,
} from '../../hooks/scorer/useGameTextScale';
import { suggestCheckout } from '../../scorer/checkout';
import { formatDart } from '../../scorer/darts';
import { getCurrentScore, getRemainingDartCount } from '../../scorer/game';
import type { Game } from '../../scorer/types';
import {
  colors,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
} from '../../theme';
import { ChevronRight } from '../../theme/icons';
import { AppText } from '../AppText';

export function CheckoutBar({ game }: { game: Game }): ReactElement {
  const { fontScale, isLargeText } = useGameTextScale();
  // The same with and without a route, so that the keys never move.
  const minHeight = Math.max(
    MIN_TOUCH_SIZE,
    typography.title.lineHeight * Math.min(fontScale, MAX_READOUT_FONT_SCALE),
  );
  const dartCount = getRemainingDartCount(game);
  const route = suggestCheckout(getCurrentScore(game), dartCount);
  const notations = route?.map(formatDart) ?? [];
  const noFinishText = `No finish with ${formatCount(dartCount, 'dart')}`;
  return (
    <View
      accessible
      role="status"
      aria-label={route ? `Checkout: ${notations.join(', ')}` : noFinishText}
      style={[styles.bar, route && styles.available, { minHeight }]}
    >
      {!isLargeText && (
        <AppText
          variant="overline"
          color={route ? 'success' : 'textMuted'}
          numberOfLines={1}
          style={styles.title}
        >
          Checkout
        </AppText>
      )}
      {!route && (
        <AppText variant="detail" color="textMuted">
          {noFinishText}
        </AppText>
      )}
      {notations.map((notation, index) => (
        <Fragment key={index}>
          {index > 0 && <ChevronRight size={16} color={colors.success} />}
          <AppText
            variant="title"
            maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}
          >
            {notation}
          </AppText>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  available: { backgroundColor: colors.successSurface },
  title: { flex: 1 },
});
