import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ActiveGameCard } from '../components/scorer/ActiveGameCard';
import { EmptyScorer } from '../components/scorer/EmptyScorer';
import { FinishedGameRow } from '../components/scorer/FinishedGameRow';
import { Screen } from '../components/Screen';
import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape';
import { useAppSelector } from '../hooks/useStore';
import type { StoredGame } from '../storage/gameRecords';
import { selectGames } from '../store/gamesSlice';
import { spacing } from '../theme';
import { Plus } from '../theme/icons';

/** A string is a section title. */
type ListItem = string | StoredGame;

function createListItems(games: StoredGame[]): ListItem[] {
  const sections = {
    'In progress': games.filter(game => game.winner === null),
    Finished: games.filter(game => game.winner !== null),
  };
  return Object.entries(sections).flatMap(([title, sectionGames]) =>
    sectionGames.length > 0 ? [title, ...sectionGames] : [],
  );
}

function getItemType(item: ListItem): string {
  if (typeof item === 'string') {
    return 'title';
  }
  return item.winner === null ? 'active' : 'finished';
}

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : item.id;
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (typeof item === 'string') {
    return (
      <AppText
        role="heading"
        variant="overline"
        color="textMuted"
        style={styles.sectionTitle}
      >
        {item}
      </AppText>
    );
  }
  return item.winner === null ? (
    <ActiveGameCard storedGame={item} />
  ) : (
    <FinishedGameRow storedGame={item} />
  );
}

export function ScorerScreen(): ReactElement {
  const navigation = useNavigation();
  const games = useAppSelector(selectGames);
  const items = useMemo(() => createListItems(games), [games]);
  const isEmpty = games.length === 0;
  // In landscape the list needs the whole width and height.
  const isButtonInHeader = useIsPhoneLandscape() && !isEmpty;
  const newGameButton = (
    <Button
      label="New game"
      icon={Plus}
      onPress={() => navigation.navigate('NewGame')}
    />
  );
  return (
    <Screen
      variant="tab"
      title="Scorer"
      layout={isEmpty ? 'singleColumn' : 'fill'}
      actions={
        isButtonInHeader && (
          <View style={styles.headerButton}>{newGameButton}</View>
        )
      }
      footer={!isButtonInHeader && newGameButton}
    >
      {isEmpty ? (
        <EmptyScorer />
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          getItemType={getItemType}
          keyExtractor={getItemKey}
          // A new game is inserted at the top, and must not be scrolled out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: {
    minWidth: 180,
    marginTop: spacing.sm,
    marginRight: spacing.sm + 2,
  },
  list: { paddingHorizontal: spacing.lg },
  sectionTitle: { paddingVertical: spacing.sm },
});
