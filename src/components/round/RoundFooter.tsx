import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useProFeature } from '../../hooks/useProFeature';
import type { RootScreenProps } from '../../navigation/routes';
import type { Round } from '../../storage/schemas';
import { colors, radii, spacing } from '../../theme';
import { Columns2, Play, type LucideIcon } from '../../theme/icons';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { LockMark } from '../LockMark';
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
      {isLocked && <LockMark />}
    </Touchable>
  );
}

export function RoundFooter({ round }: { round: Round }): ReactElement {
  const navigation =
    useNavigation<RootScreenProps<'RoundDetail'>['navigation']>();
  const { isUnlocked, runWhenUnlocked } = useProFeature('compare');
  const isStacked = useIsLargeText();
  const params = { roundId: round.id };
  return (
    <View style={[styles.footer, isStacked && styles.stackedFooter]}>
      <CompactButton
        icon={Play}
        label="Replay"
        onPress={() => navigation.navigate('Replay', params)}
      />
      <CompactButton
        icon={Columns2}
        label="Compare"
        isLocked={!isUnlocked}
        onPress={() =>
          runWhenUnlocked(() => navigation.navigate('Compare', params))
        }
      />
      <Button
        label={round.isSample ? 'Record your own' : 'Record next round'}
        onPress={() => navigation.replace('Capture')}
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
  record: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  stackedRecord: { width: '100%' },
});
