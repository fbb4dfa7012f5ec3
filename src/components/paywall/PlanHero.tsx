import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { Check } from '../../theme/icons';
import { AppText } from '../AppText';
import { SegmentRing } from '../SegmentRing';

interface PlanHeroProps {
  title: string;
  planText: string;
  children?: ReactNode;
}

/** Confirms an active plan, centred in the free space. */
export function PlanHero({
  title,
  planText,
  children,
}: PlanHeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      <SegmentRing size={104} fraction={1} color={colors.success} isAnimated>
        <Check size={44} color={colors.success} />
      </SegmentRing>
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {planText}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: spacing.lg },
});
