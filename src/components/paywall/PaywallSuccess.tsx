import { useNavigation } from '@react-navigation/native';
import { Check, TriangleAlert } from 'lucide-react-native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../hooks/useStore';
import { openSubscriptionSettings } from '../../store/systemThunks';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { SegmentRing } from '../SegmentRing';
import { CloseButton } from './CloseButton';

interface PaywallSuccessProps {
  planText: string;
  /** Whether a subscriber bought lifetime, and so still has a subscription to cancel. */
  isUpgrade: boolean;
}

export function PaywallSuccess({
  planText,
  isUpgrade,
}: PaywallSuccessProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const title = isUpgrade ? 'PRO is yours for good' : 'PRO is unlocked';
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const cancellationActions = (
    <>
      <Button
        label="Manage subscription"
        onPress={() => dispatch(openSubscriptionSettings())}
      />
      <Button
        label="Done"
        variant="secondary"
        onPress={() => navigation.goBack()}
      />
    </>
  );
  return (
    <Screen
      variant="plain"
      actions={<CloseButton />}
      footer={isUpgrade && cancellationActions}
    >
      <View style={styles.content}>
        <SegmentRing size={132} fraction={1} color={colors.success}>
          <Check size={52} color={colors.success} />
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
      </View>
      {isUpgrade && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title="Now cancel your subscription"
          message="The store keeps billing you for it until you do."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xl,
  },
  title: { marginTop: spacing.xl },
});
