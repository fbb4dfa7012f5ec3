import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { joinQuantity } from '../../coaching/metricFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { ROUND_LETTERS } from '../../replay/comparison';
import type { Round, Units } from '../../storage/schemas';
import { ROUND_COLORS, spacing } from '../../theme';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { QuantityText } from '../QuantityText';
import { listDifferences, type Difference } from './differences';
import { RoundLetter } from './RoundLetter';

/** With large text, the title takes a line of its own above the two values. */
function RowLayout({
  title,
  cells,
  ...viewProps
}: ViewProps & { title: ReactNode; cells: ReactNode[] }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View {...viewProps} style={isLargeText ? styles.stackedRow : styles.row}>
      <View style={!isLargeText && styles.title}>{title}</View>
      <View style={[styles.cells, !isLargeText && styles.inlineCells]}>
        {cells.map((cell, index) => (
          <View key={index} style={styles.cell}>
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

function DifferenceRow({
  title,
  verdict,
  cells,
  betterIndex,
}: Difference): ReactElement {
  const values = cells.map(
    (cell, index) =>
      `round ${ROUND_LETTERS[index]} ${cell ? joinQuantity(cell) : 'not measured'}`,
  );
  return (
    <RowLayout
      accessible
      role="group"
      aria-label={[title, ...values, verdict].join(', ')}
      title={
        <>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="textMuted">
            {verdict}
          </AppText>
        </>
      }
      cells={cells.map((quantity, index) => (
        <QuantityText
          quantity={quantity}
          variant="numeral"
          style={index === betterIndex && { color: ROUND_COLORS[index] }}
        />
      ))}
    />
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
  return (
    <ListCard>
      <RowLayout
        title={
          <AppText role="heading" variant="overline" color="textMuted">
            Differences
          </AppText>
        }
        cells={rounds.map((_, index) => (
          <RoundLetter roundIndex={index} />
        ))}
      />
      {listDifferences(rounds, units).map(difference => (
        <DifferenceRow key={difference.title} {...difference} />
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
  stackedRow: { paddingVertical: spacing.md - 2 },
  title: { flex: 1 },
  cells: { flexDirection: 'row' },
  inlineCells: { width: '54%' },
  cell: { flex: 1, alignItems: 'flex-end' },
});
