import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { GAME_NAMES } from '../../scorer/gameText';
import { GAME_TYPES, type GameType } from '../../scorer/types';
import { colors, radii, spacing } from '../../theme';
import { CircleCheck } from '../../theme/icons';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const DESCRIPTIONS: Record<GameType, string> = {
  501: 'Match length, double out',
  301: 'A shorter leg, double out',
  cricket: 'Close 15 to 20 and the bull',
  atc: '1 to 20 in order, then the bull',
};

interface GameTypePickerProps {
  value: GameType;
  onChange(type: GameType): void;
}

export function GameTypePicker({
  value,
  onChange,
}: GameTypePickerProps): ReactElement {
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <View role="radiogroup" aria-label="Game" style={styles.grid}>
      {GAME_TYPES.map(type => (
        <Touchable
          key={type}
          role="radio"
          aria-checked={type === value}
          label={`${GAME_NAMES[type]}, ${DESCRIPTIONS[type]}`}
          onPress={() => onChange(type)}
          style={[
            styles.tile,
            { flexBasis },
            type === value && styles.selected,
          ]}
        >
          <AppText variant="numeral">{GAME_NAMES[type]}</AppText>
          <AppText variant="detail" color="textMuted" style={styles.detail}>
            {DESCRIPTIONS[type]}
          </AppText>
          {type === value && (
            <View style={styles.check}>
              <CircleCheck size={18} color={colors.accentLight} />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    padding: spacing.md - 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accentLight,
    backgroundColor: colors.accentSurface,
  },
  detail: { paddingRight: spacing.lg },
  check: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
