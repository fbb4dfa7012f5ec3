import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeVisit,
  formatScore,
  formatVisitDarts,
  formatVisitResult,
} from '../../scorer/gameText';
import type { Game, GameType, Visit } from '../../scorer/types';
import { colors, spacing } from '../../theme';
import { List } from '../../theme/icons';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { PlayerName } from './PlayerName';

const ROW_HEIGHT = 56;
/** The half row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 6.5;

const RESULT_COLORS = {
  open: 'text',
  complete: 'text',
  bust: 'error',
  win: 'success',
} as const;

function formatScoreAfter(type: GameType, visit: Visit): string {
  if (visit.status === 'win') {
    return 'Leg won';
  }
  const score = formatScore(type, visit.endScore);
  if (type === 'atc') {
    return `On ${score}`;
  }
  return type === 'cricket' ? `${score} points` : `${score} left`;
}

function VisitRow({ game, visit }: { game: Game; visit: Visit }): ReactElement {
  const legPrefix = game.legCount > 1 ? `Leg ${visit.legIndex + 1} · ` : '';
  return (
    <View
      accessible
      role="group"
      aria-label={legPrefix + describeVisit(game.type, visit)}
      style={styles.row}
    >
      <View style={styles.darts}>
        <PlayerName name={visit.player} variant="bodyStrong" />
        <AppText variant="detail" color="textMuted">
          {formatVisitDarts(visit)}
        </AppText>
      </View>
      <View style={styles.result}>
        <AppText variant="numeral" color={RESULT_COLORS[visit.status]}>
          {formatVisitResult(game.type, visit)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {legPrefix + formatScoreAfter(game.type, visit)}
        </AppText>
      </View>
    </View>
  );
}

function VisitList({ game }: { game: Game }): ReactElement {
  if (game.visits.length === 0) {
    return (
      <AppText color="textMuted">
        Each visit will show here as you play.
      </AppText>
    );
  }
  const rowCount = Math.min(game.visits.length, MAX_VISIBLE_ROW_COUNT);
  return (
    <View style={{ height: rowCount * ROW_HEIGHT }}>
      <FlashList
        tabIndex={0}
        nestedScrollEnabled
        data={[...game.visits].reverse()}
        renderItem={({ item }) => <VisitRow game={game} visit={item} />}
      />
    </View>
  );
}

/** A header button that opens every visit of the game, the latest first. */
export function VisitHistoryButton({ game }: { game: Game }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={List}
        label="Visit history"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title="Visit history" onClose={closeSheet}>
        <VisitList game={game} />
        <Button label="Close" variant="secondary" onPress={closeSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: ROW_HEIGHT,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceRaised,
  },
  darts: { flex: 1 },
  result: { alignItems: 'flex-end' },
});
