import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { Trophy } from '../../theme/icons';
import { AppText } from '../AppText';
import { SegmentRing } from '../SegmentRing';

interface WinnerHeroProps {
  title: string;
  detail: string;
  /** The share of the match that the winner has won, from 0 to 1. */
  fraction: number;
}

export function WinnerHero({
  title,
  detail,
  fraction,
}: WinnerHeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      <SegmentRing isAnimated size={88} fraction={fraction}>
        <Trophy size={34} strokeWidth={1.75} color={colors.accentLight} />
      </SegmentRing>
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  text: { alignSelf: 'stretch' },
});
