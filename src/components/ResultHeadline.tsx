import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type ColorName } from '../theme';
import type { LucideIcon } from '../theme/icons';
import { AppText } from './AppText';
import { SegmentRing } from './SegmentRing';

interface ResultHeadlineProps {
  icon: LucideIcon;
  color: ColorName;
  /** The filled share of the ring, from 0 to 1. */
  fraction?: number;
  title: string;
  detail: string;
}

/** Announces a win or a purchase under a ring that fills, centred in the free space. */
export function ResultHeadline({
  icon: Icon,
  color,
  fraction = 1,
  title,
  detail,
}: ResultHeadlineProps): ReactElement {
  return (
    <View style={styles.container}>
      <SegmentRing
        isAnimated
        size={88}
        fraction={fraction}
        color={colors[color]}
      >
        <Icon size={36} color={colors[color]} />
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
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  text: { alignSelf: 'stretch' },
});
