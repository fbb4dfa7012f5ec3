import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../coaching/metricFormat';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { openSubscriptionSettings } from '../../store/systemThunks';
import { describePlan } from '../../subscription/plans';
import { getRemainingAutoTrimCount } from '../../subscription/proFeatures';
import { colors, spacing } from '../../theme';
import { ChevronRight, ExternalLink } from '../../theme/icons';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { ProBadge } from '../ProBadge';
import { Touchable } from '../Touchable';

/** The player's plan, which opens the paywall, and the way to the store's subscription page. */
export function PlanCard(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const subscription = useAppSelector(state => state.subscription);
  const { isPro, source, autoTrimsUsed } = subscription;
  const title = isPro ? 'Throwprint' : 'Get Throwprint';
  const planText = describePlan(subscription, Date.now());
  const remainingCount = getRemainingAutoTrimCount(autoTrimsUsed);
  const detail = isPro
    ? planText
    : `${planText} · ${formatCount(remainingCount, 'auto-trim')} left`;

  return (
    <ListCard>
      <Touchable
        label={`${title} PRO, ${detail}`}
        onPress={() => navigation.navigate('Paywall')}
        style={styles.plan}
      >
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="numeralLarge">{title}</AppText>
            <ProBadge />
          </View>
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        </View>
        <ChevronRight size={18} color={colors.textMuted} />
      </Touchable>
      {/* Shown on the free plan too: a subscription with a failed payment is fixed there. */}
      <ListRow
        title="Manage subscription"
        detail={
          source === 'lifetime'
            ? 'If you subscribed before, cancel it here'
            : undefined
        }
        accessory={<ExternalLink size={18} color={colors.textMuted} />}
        onPress={() => dispatch(openSubscriptionSettings())}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
