import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProFeature } from '../hooks/useProFeature';
import { PRO_FEATURES, type ProFeature } from '../subscription/proFeatures';
import { colors, spacing } from '../theme';
import { ChevronRight, Lock } from '../theme/icons';
import { AppText } from './AppText';
import { cardStyles } from './Card';
import { ProBadge } from './ProBadge';
import { Touchable } from './Touchable';

interface ProPromptProps {
  feature: ProFeature;
  /** A picture of what the feature shows. */
  children?: ReactNode;
}

/** A card that stands in for a locked feature and opens the paywall. */
export function ProPrompt({ feature, children }: ProPromptProps): ReactElement {
  const { openPaywall } = useProFeature(feature);
  const { title, description } = PRO_FEATURES[feature];
  return (
    <Touchable
      label={`${title}. ${description} Unlock with PRO`}
      onPress={openPaywall}
      style={[cardStyles.card, styles.card]}
    >
      {children && <View aria-hidden>{children}</View>}
      <View style={styles.row}>
        <Lock size={20} color={colors.warning} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            <ProBadge />
          </View>
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
        </View>
        <ChevronRight size={18} color={colors.textMuted} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
