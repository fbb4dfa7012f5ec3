import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CLOCK_TARGETS } from '../../scorer/aroundTheClock';
import {
  countDartsPerTarget,
  getPlayerVisits,
  getVisitPoints,
} from '../../scorer/gameStatistics';
import { formatSegment } from '../../scorer/gameText';
import type { Game } from '../../scorer/types';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;

/** A longer series is cut to its latest values, so that each bar has room for its number. */
const MAX_BAR_COUNT = { marks: 18, points: 12 };

interface Bar {
  label: string;
  value: number;
}

/** Describes the winner's game. */
function createChart(game: Game): { title: string; bars: Bar[] } {
  const visits = getPlayerVisits(game, game.playerIndex);
  if (game.type === 'atc') {
    const bars = countDartsPerTarget(visits).map((value, index) => ({
      label: formatSegment(CLOCK_TARGETS[index]),
      value,
    }));
    return { title: 'darts per target', bars };
  }
  const unit = game.type === 'cricket' ? 'marks' : 'points';
  const bars = visits
    .filter(visit => visit.legIndex === game.legIndex)
    .map((visit, index) => ({
      label: `Visit ${index + 1}`,
      value: unit === 'marks' ? visit.markCount : getVisitPoints(visit),
    }));
  return {
    title: `${unit} per visit${game.legCount > 1 ? ', last leg' : ''}`,
    bars: bars.slice(-MAX_BAR_COUNT[unit]),
  };
}

export function SummaryChart({ game }: { game: Game }): ReactElement {
  const { title, bars } = createChart(game);
  const heading = `${game.players[game.playerIndex]} · ${title}`;
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const summary = bars.map(bar => `${bar.label}: ${bar.value}`).join(', ');
  return (
    <Card accessible role="img" aria-label={`${heading}. ${summary}`}>
      <AppText variant="overline" color="textMuted">
        {heading}
      </AppText>
      <View style={styles.bars}>
        {bars.map(({ label, value }) => {
          const height = (value / maxValue) * MAX_BAR_HEIGHT + MIN_BAR_HEIGHT;
          return (
            <View key={label} style={styles.column}>
              <AppText
                variant="caption"
                align="center"
                maxFontSizeMultiplier={1}
                style={styles.value}
              >
                {value}
              </AppText>
              <View style={[styles.bar, { height }]} />
            </View>
          );
        })}
      </View>
      <View style={styles.axis}>
        {[bars[0], bars[bars.length - 1]].map(({ label }, index) => (
          <AppText key={index} variant="caption" color="textMuted">
            {label}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  // Wider than a narrow column, so that a number never wraps.
  value: { width: spacing.xxl },
  bar: {
    width: '70%',
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.accentLight,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
