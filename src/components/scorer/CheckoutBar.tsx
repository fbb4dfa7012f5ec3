import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../coaching/metricFormat';
import { suggestCheckout } from '../../scorer/checkout';
import { formatDart } from '../../scorer/darts';
import { getCurrentScore, getRemainingDartCount } from '../../scorer/game';
import type { Game } from '../../scorer/types';
import { colors, radii, spacing } from '../../theme';
import { ChevronRight } from '../../theme/icons';
import { AppText } from '../AppText';
import { MAX_GAME_FONT_SCALE } from './PadKey';

export function CheckoutBar({ game }: { game: Game }): ReactElement {
  const dartCount = getRemainingDartCount(game);
  const route = suggestCheckout(getCurrentScore(game), dartCount);
  const notations = route?.map(formatDart) ?? [];
  const noFinishText = `No finish with ${formatCount(dartCount, 'dart')}`;
  return (
    <View
      accessible
      role="status"
      aria-label={route ? `Checkout: ${notations.join(', ')}` : noFinishText}
      style={[styles.bar, route && styles.available]}
    >
      <AppText
        variant="overline"
        color={route ? 'success' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_GAME_FONT_SCALE}
        style={styles.title}
      >
        Checkout
      </AppText>
      {!route && (
        <AppText color="textMuted" maxFontSizeMultiplier={MAX_GAME_FONT_SCALE}>
          {noFinishText}
        </AppText>
      )}
      {notations.map((notation, index) => (
        <Fragment key={index}>
          {index > 0 && <ChevronRight size={16} color={colors.success} />}
          <AppText variant="title" maxFontSizeMultiplier={1}>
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
    gap: spacing.xs,
    minHeight: 44,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  available: { backgroundColor: colors.successSurface },
  title: { flex: 1 },
});
