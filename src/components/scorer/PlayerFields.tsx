import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NewGameForm } from '../../hooks/scorer/useNewGameForm';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import {
  getDefaultPlayerName,
  MAX_PLAYER_NAME_LENGTH,
} from '../../scorer/playerNames';
import { MAX_PLAYER_COUNT } from '../../scorer/types';
import { colors, radii, spacing } from '../../theme';
import { Plus } from '../../theme/icons';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';
import { PlayerName } from './PlayerName';

const PLAYER_COUNT_SEGMENTS = Array.from(
  { length: MAX_PLAYER_COUNT },
  (_, index) => ({
    value: index + 1,
    label: index === 0 ? 'Solo' : `${index + 1}`,
  }),
);

export function PlayerFields({ form }: { form: NewGameForm }): ReactElement {
  const { players } = form.setup;
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <>
      <SegmentedControl
        label="Number of players"
        segments={PLAYER_COUNT_SEGMENTS}
        value={players.length}
        onChange={form.setPlayerCount}
      />
      <View style={styles.wrap}>
        {players.map((name, index) => (
          <View key={index} style={[styles.field, { flexBasis }]}>
            <TextField
              label={getDefaultPlayerName(index)}
              placeholder="Name"
              value={name}
              maxLength={MAX_PLAYER_NAME_LENGTH}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="done"
              selectTextOnFocus
              onChangeText={text => form.setPlayerName(index, text)}
            />
          </View>
        ))}
      </View>
      {form.suggestedNames.length > 0 && (
        <View style={styles.wrap}>
          {form.suggestedNames.map(name => (
            <Touchable
              key={name}
              label={`Add ${name}`}
              onPress={() => form.addPlayer(name)}
              style={styles.chip}
            >
              <Plus size={16} color={colors.accentLight} />
              <PlayerName name={name} />
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
