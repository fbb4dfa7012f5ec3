import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QUALITY_LABELS } from '../../coaching/qualityText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Round } from '../../storage/schemas';
import { colors, spacing } from '../../theme';
import { ChevronRight } from '../../theme/icons';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { IndexRing } from '../IndexRing';
import { Touchable } from '../Touchable';
import { formatRoundTime } from './formatRoundTime';

interface RoundRowProps {
  round: Round;
  onPress(): void;
}

export function RoundRow({ round, onPress }: RoundRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const details = [
    formatRoundTime(round),
    round.quality === 'usable' ? QUALITY_LABELS.usable : `Level ${round.level}`,
  ];
  return (
    <Touchable
      label={[
        round.name,
        `consistency ${round.consistencyIndex}`,
        ...details,
      ].join(', ')}
      onPress={onPress}
      style={[cardStyles.card, styles.row]}
    >
      <View aria-hidden>
        <IndexRing
          consistencyIndex={round.consistencyIndex}
          level={round.level}
          size={48}
        />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {round.name}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {details.join(isLargeText ? '\n' : ' · ')}
        </AppText>
      </View>
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
