import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BADGE_TEXT } from '../../coaching/badges';
import { useBadgeCelebration } from '../../hooks/progress/useBadgeCelebration';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { navigationRef } from '../../navigation/navigationRef';
import {
  colors,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../theme';
import { AppText } from '../AppText';
import { BadgeMedal } from './BadgeMedal';

const ANIMATION_DURATION_MS = 250;

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

function isTabScreenOpen(): boolean {
  return navigationRef.isReady() && navigationRef.getRootState()?.index === 0;
}

/** Announces a new badge in place of the header's title, between its buttons. It takes no touches. */
export function BadgeCelebration(): ReactElement | null {
  const badgeId = useBadgeCelebration();
  const { top, left, right } = useSafeAreaInsets();
  const isOnTab = useSyncExternalStore(subscribeToNavigation, isTabScreenOpen);
  const isLandscape = useIsPhoneLandscape();
  const isLargeText = useIsLargeText();
  if (!badgeId) {
    return null;
  }
  return (
    <View style={[styles.overlay, { top, left, right }]}>
      <View
        style={[
          !isLandscape && styles.header,
          isOnTab ? styles.tabHeader : styles.stackHeader,
          isLargeText && styles.largeTextHeader,
        ]}
      >
        <Animated.View
          key={badgeId}
          entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
          style={styles.pill}
        >
          <Animated.View entering={ZoomIn.delay(ANIMATION_DURATION_MS)}>
            <BadgeMedal badgeId={badgeId} isEarned size={38} />
          </Animated.View>
          <View style={styles.text}>
            <AppText variant="overline" color="warning">
              New badge
            </AppText>
            <AppText variant="bodyStrong">{BADGE_TEXT[badgeId].title}</AppText>
          </View>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
  header: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  tabHeader: {
    paddingTop: 6,
    paddingLeft: spacing.sm,
    paddingRight: 3 * MIN_TOUCH_SIZE,
  },
  stackHeader: {
    paddingTop: 2,
    paddingLeft: MIN_TOUCH_SIZE + spacing.xs,
    paddingRight: 2 * MIN_TOUCH_SIZE + spacing.sm,
  },
  largeTextHeader: { paddingRight: MIN_TOUCH_SIZE + spacing.sm },
  pill: {
    maxWidth: 360,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.warning,
    borderRadius: spacing.xl,
    backgroundColor: colors.warningSurface,
  },
  text: { flex: 1 },
});
