import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useElementSize } from '../../hooks/useElementSize';
import type { Game } from '../../scorer/types';
import { createWinnerSeries } from '../../scorer/winnerSeries';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 2;
/** Holds "180" or "Bull" at the default text size. */
const MIN_COLUMN_WIDTH = 26;

/** A bar for each of the winner's visits or targets. Bars that do not fit one row form rows of equal length. */
export function SummaryChart({ game }: { game: Game }): ReactElement {
  const [{ width }, onLayout] = useElementSize();
  const { fontScale } = useWindowDimensions();
  const { title, labelName, points } = createWinnerSeries(game);
  const heading = `${game.players[game.playerIndex]} · ${title}`;
  const summary = points
    .map(({ label, value }) => `${labelName} ${label}: ${value}`)
    .join(', ');
  const maxValue = Math.max(1, ...points.map(({ value }) => value));
  const maxColumnCount = Math.max(
    1,
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
  );
  const rowCount = Math.ceil(points.length / maxColumnCount);
  const columnWidth = Math.floor(width / Math.ceil(points.length / rowCount));
  return (
    <Card accessible role="img" aria-label={`${heading}. ${summary}`}>
      <AppText variant="overline" color="textMuted">
        {heading}
      </AppText>
      <View onLayout={onLayout} style={styles.bars}>
        {width > 0 &&
          points.map(({ label, value }) => {
            const height = (value / maxValue) * MAX_BAR_HEIGHT + MIN_BAR_HEIGHT;
            return (
              <View key={label} style={[styles.column, { width: columnWidth }]}>
                <AppText variant="caption">{value}</AppText>
                <View style={[styles.bar, { height }]} />
                <AppText variant="caption" color="textMuted">
                  {label}
                </AppText>
              </View>
            );
          })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: spacing.md,
  },
  column: { alignItems: 'center', gap: 2 },
  bar: {
    width: '70%',
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.accentLight,
  },
});
