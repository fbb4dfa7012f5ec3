import { usePreventRemove } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Round } from '../../storage/schemas';
import { spacing } from '../../theme';
import { RoundRow } from '../round/RoundRow';
import { Screen } from '../Screen';

interface RoundPickerProps {
  title: string;
  /** Oldest first. */
  rounds: Round[];
  /** The round on the other side of the comparison. */
  excludedRoundId: string;
  onPick(round: Round): void;
  onClose(): void;
}

export function RoundPicker({
  title,
  rounds,
  excludedRoundId,
  onPick,
  onClose,
}: RoundPickerProps): ReactElement {
  const choices = useMemo(
    () => rounds.filter(({ id }) => id !== excludedRoundId).reverse(),
    [excludedRoundId, rounds],
  );
  // Android's back button closes the picker and not the whole screen.
  usePreventRemove(true, onClose);

  return (
    <Screen title={title} layout="fill" onBack={onClose}>
      <FlashList
        data={choices}
        keyExtractor={round => round.id}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <RoundRow round={item} onPress={() => onPick(item)} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  item: { paddingBottom: spacing.sm },
});
