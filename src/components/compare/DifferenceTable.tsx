import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatCount,
  joinQuantity,
  METRIC_LABELS,
} from '../../coaching/metricFormat';
import {
  compareMetrics,
  ROUND_LETTERS,
  type MetricDifference,
} from '../../replay/comparison';
import type { Round, Units } from '../../storage/schemas';
import { spacing } from '../../theme';
import { ROUND_COLORS } from '../../theme/roundColors';
import { AppText } from '../AppText';
import { QuantityText } from '../QuantityText';
import { ListCard } from '../ListCard';
import { RoundLetter } from './RoundLetter';

interface Row {
  title: string;
  verdict: string;
  /** One for each round. */
  cells: { amount: string; unit: string }[];
  betterIndex: number | null;
}

function createIndexRow([first, second]: Round[]): Row {
  const difference = first.consistencyIndex - second.consistencyIndex;
  const betterIndex = difference === 0 ? null : Number(difference < 0);
  return {
    title: 'Consistency',
    verdict:
      betterIndex === null
        ? 'The same'
        : `${ROUND_LETTERS[betterIndex]} by ${formatCount(Math.abs(difference), 'point')}`,
    cells: [first, second].map(round => ({
      amount: String(round.consistencyIndex),
      unit: '',
    })),
    betterIndex,
  };
}

function getVerdict({ gap, steadierIndex }: MetricDifference): string {
  if (!gap) {
    return 'Not measured in both';
  }
  return steadierIndex === null
    ? 'The same'
    : `${ROUND_LETTERS[steadierIndex]} steadier by ${joinQuantity(gap)}`;
}

function createMetricRow(difference: MetricDifference): Row {
  return {
    title: METRIC_LABELS[difference.metricName],
    verdict: getVerdict(difference),
    cells: difference.spreads.map(spread =>
      spread
        ? { ...spread, amount: `±${spread.amount}` }
        : { amount: '–', unit: '' },
    ),
    betterIndex: difference.steadierIndex,
  };
}

function DifferenceRow({
  title,
  verdict,
  cells,
  betterIndex,
}: Row): ReactElement {
  const values = cells.map(
    (cell, index) =>
      `round ${ROUND_LETTERS[index]} ${joinQuantity(cell).trim()}`,
  );
  return (
    <View
      accessible
      role="group"
      aria-label={[title, ...values, verdict].join(', ')}
      style={styles.row}
    >
      <View style={styles.title}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textMuted">
          {verdict}
        </AppText>
      </View>
      {cells.map((quantity, index) => (
        <QuantityText
          key={index}
          quantity={quantity}
          variant="numeral"
          style={[
            styles.cell,
            styles.quantity,
            index === betterIndex && { color: ROUND_COLORS[index] },
          ]}
        />
      ))}
    </View>
  );
}

/** Lists the index and each metric's spread for both rounds, with the difference. */
export function DifferenceTable({
  rounds,
  units,
}: {
  rounds: Round[];
  units: Units;
}): ReactElement {
  const rows = [
    createIndexRow(rounds),
    ...compareMetrics(rounds, units).map(createMetricRow),
  ];
  return (
    <ListCard>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="overline"
          color="textMuted"
          style={styles.title}
        >
          Differences
        </AppText>
        {rounds.map((_, index) => (
          <View key={index} style={[styles.cell, styles.letter]}>
            <RoundLetter roundIndex={index} />
          </View>
        ))}
      </View>
      {rows.map(row => (
        <DifferenceRow key={row.title} {...row} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md - 2,
  },
  title: { flex: 2 },
  quantity: { textAlign: 'right' },
  cell: { flex: 1 },
  letter: { alignItems: 'flex-end' },
});
