import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { RecordButton } from '../components/RecordButton';
import { DayHeader } from '../components/round/DayHeader';
import { RoundRow } from '../components/round/RoundRow';
import { Screen } from '../components/Screen';
import { StateMessage } from '../components/StateMessage';
import {
  useRoundListItems,
  type RoundListItem,
} from '../hooks/round/useRoundListItems';
import { useToday } from '../hooks/useToday';
import { SAMPLE_ID } from '../storage/sample';
import { spacing } from '../theme';
import { ListVideo, Video } from '../theme/icons';

/** FlashList would otherwise hold its position and hide a new round above the top. */
const SCROLL_ANCHORING = { disabled: true };

export function RoundsScreen(): ReactElement {
  const navigation = useNavigation();
  const items = useRoundListItems();
  const today = useToday();

  const openCapture = (): void => navigation.navigate('Capture');
  const openRound = (roundId: string): void =>
    navigation.navigate('RoundDetail', { roundId });

  const sampleLink = (
    <Button
      label="Open the sample round"
      variant="link"
      onPress={() => openRound(SAMPLE_ID)}
    />
  );

  const renderItem = ({ item }: { item: RoundListItem }): ReactElement => (
    <View style={styles.item}>
      {item.type === 'day' ? (
        <DayHeader practiceDay={item.practiceDay} today={today} />
      ) : (
        <RoundRow round={item.round} onPress={() => openRound(item.round.id)} />
      )}
    </View>
  );

  if (items.length === 0) {
    return (
      <Screen
        variant="tab"
        title="Rounds"
        layout="singleColumn"
        footer={<RecordButton />}
      >
        <StateMessage
          icon={ListVideo}
          title="Your rounds will be here"
          message="Every round you save is kept, with a summary of each day’s practice."
        >
          {sampleLink}
        </StateMessage>
      </Screen>
    );
  }
  return (
    <Screen
      variant="tab"
      title="Rounds"
      layout="fill"
      actions={
        <IconButton icon={Video} label="Record a round" onPress={openCapture} />
      }
    >
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListFooterComponent={<View style={styles.item}>{sampleLink}</View>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
