import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProFeature } from '../../hooks/useProFeature';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { colors, radii, spacing } from '../../theme';
import { Columns2, Lock, Play, type LucideIcon } from '../../theme/icons';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Touchable } from '../Touchable';

interface CompactButtonProps {
  icon: LucideIcon;
  label: string;
  isLocked?: boolean;
  onPress(): void;
}

function CompactButton({
  icon: Icon,
  label,
  isLocked = false,
  onPress,
}: CompactButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      accessibilityHint={isLocked ? 'Needs PRO' : undefined}
      onPress={onPress}
      style={styles.compactButton}
    >
      <Icon size={20} color={colors.text} />
      <AppText variant="caption" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
      {isLocked && (
        <View style={styles.lock}>
          <Lock size={11} color={colors.warning} />
        </View>
      )}
    </Touchable>
  );
}

interface RoundFooterProps {
  recordLabel: string;
  onReplay(): void;
  /** Called only once Compare is unlocked. */
  onCompare(): void;
  onRecord(): void;
}

export function RoundFooter({
  recordLabel,
  onReplay,
  onCompare,
  onRecord,
}: RoundFooterProps): ReactElement {
  const { isUnlocked, runWhenUnlocked } = useProFeature('compare');
  const isStacked = useIsPhoneLandscape();
  return (
    <View style={[styles.footer, isStacked && styles.stackedFooter]}>
      <CompactButton icon={Play} label="Replay" onPress={onReplay} />
      <CompactButton
        icon={Columns2}
        label="Compare"
        isLocked={!isUnlocked}
        onPress={() => runWhenUnlocked(onCompare)}
      />
      <Button
        label={recordLabel}
        onPress={onRecord}
        style={[styles.record, isStacked && styles.stackedRecord]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  stackedFooter: { flexWrap: 'wrap' },
  compactButton: {
    flexGrow: 1,
    minWidth: 54,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  lock: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  record: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  stackedRecord: { width: '100%' },
});
