import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOCUS_TEXT, FOCUSES, type Focus } from '../../coaching/focus';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { spacing } from '../../theme';
import { Target, type LucideIcon } from '../../theme/icons';
import { AppText } from '../AppText';
import { AREA_ICONS } from '../drills/areaIcons';
import { OptionRow } from '../OptionRow';
import { StepScreen, type StepProps } from './StepScreen';

const QUESTION = 'What are you working on?';

const FOCUS_ICONS: Record<Focus, LucideIcon> = {
  droppingElbow: AREA_ICONS.elbow,
  rushing: AREA_ICONS.rhythm,
  movingHead: AREA_ICONS.head,
  release: AREA_ICONS.release,
  none: Target,
};

export function FocusStep({ onboarding }: StepProps): ReactElement {
  const { preferences, changePreferences } = onboarding;
  const isLandscape = useIsPhoneLandscape();
  return (
    <StepScreen onboarding={onboarding} layout="singleColumn">
      <AppText role="heading" variant="title">
        {QUESTION}
      </AppText>
      <AppText color="textMuted">
        Throwprint tracks it for you, round after round. You can change it at
        any time.
      </AppText>
      <View
        role="radiogroup"
        aria-label={QUESTION}
        style={[styles.options, isLandscape && styles.grid]}
      >
        {FOCUSES.map(focus => (
          <View key={focus} style={isLandscape && styles.cell}>
            <OptionRow
              {...FOCUS_TEXT[focus]}
              icon={isLandscape ? undefined : FOCUS_ICONS[focus]}
              isSelected={focus === preferences.focus}
              onPress={() => changePreferences({ focus })}
            />
          </View>
        ))}
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, marginTop: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexBasis: 250 },
});
