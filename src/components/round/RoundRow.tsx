import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QUALITY_LABELS } from '../../coaching/qualityText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Round } from '../../storage/schemas';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IndexRing } from '../IndexRing';
import { LinkCard } from '../LinkCard';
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
    <LinkCard
      label={[
        round.name,
        `consistency ${round.consistencyIndex}`,
        ...details,
      ].join(', ')}
      onPress={onPress}
      picture={
        <View aria-hidden>
          <IndexRing
            consistencyIndex={round.consistencyIndex}
            level={round.level}
            size={48}
          />
        </View>
      }
      style={styles.row}
    >
      <AppText variant="bodyStrong" numberOfLines={2}>
        {round.name}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {details.join(isLargeText ? '\n' : ' · ')}
      </AppText>
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
});
