import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QUALITY_LABELS } from '../../coaching/qualityText';
import type { Round } from '../../storage/schemas';
import { colors, spacing } from '../../theme';
import { ChevronRight } from '../../theme/icons';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { IndexRing } from '../IndexRing';
import { Touchable } from '../Touchable';

interface RoundRowProps {
  round: Round;
  /** A row without it is not a control. */
  onPress?(): void;
}

function getDetails(round: Round): string[] {
  return [
    round.isSample
      ? 'Illustration'
      : moment(round.createdAt).format('D MMM, HH:mm'),
    round.quality === 'usable' ? QUALITY_LABELS.usable : `Level ${round.level}`,
  ];
}

export function RoundRow({ round, onPress }: RoundRowProps): ReactElement {
  const details = getDetails(round);
  const label = [round.name, `consistency ${round.consistencyIndex}`]
    .concat(details)
    .join(', ');
  const content = (
    <>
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
          {details.join(' · ')}
        </AppText>
      </View>
    </>
  );
  const style = [cardStyles.card, styles.row];
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} style={style}>
      {content}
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
