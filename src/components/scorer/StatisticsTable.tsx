import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { SummaryRow } from '../../scorer/summaryRows';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { PlayerName } from './PlayerName';

/** A cell's width beside the label, whose flex is 1. */
const INLINE_CELL_FLEX = 0.52;

interface TableRowProps {
  label: string;
  cells: ReactNode[];
  accessibilityText: string;
}

/** Where the cells need the whole width, the label has a line of its own. */
function TableRow({
  label,
  cells,
  accessibilityText,
}: TableRowProps): ReactElement {
  const isStacked = cells.length > (useIsLargeText() ? 1 : 2);
  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityText}
      style={[styles.row, !isStacked && styles.inlineRow]}
    >
      {(label !== '' || !isStacked) && (
        <AppText
          variant={isStacked ? 'caption' : 'detail'}
          color="textMuted"
          align={isStacked ? 'center' : 'left'}
          style={!isStacked && styles.label}
        >
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.cells,
          !isStacked && { flex: cells.length * INLINE_CELL_FLEX },
        ]}
      >
        {cells.map((cell, index) => (
          <View key={index} style={[styles.cell, isStacked && styles.centered]}>
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

interface StatisticsTableProps {
  players: string[];
  winnerIndex: number;
  rows: SummaryRow[];
}

function Table({
  players,
  winnerIndex,
  rows,
}: StatisticsTableProps): ReactElement {
  return (
    <ListCard>
      <TableRow
        label=""
        accessibilityText={`Players: ${players.join(', ')}`}
        cells={players.map((name, index) => (
          <PlayerName
            name={name}
            color={index === winnerIndex ? 'accentLight' : 'text'}
          />
        ))}
      />
      {rows.map(({ label, values }) => (
        <TableRow
          key={label}
          label={label}
          accessibilityText={`${label}: ${values
            .map((value, index) => `${players[index]} ${value}`)
            .join(', ')}`}
          cells={values.map(value => (
            <AppText variant="numeral">{value}</AppText>
          ))}
        />
      ))}
    </ListCard>
  );
}

/** A column for each player. With large text only two fit, so more players have a table for each pair. */
export function StatisticsTable({
  players,
  winnerIndex,
  rows,
}: StatisticsTableProps): ReactElement[] {
  const columnCount = useIsLargeText() ? 2 : players.length;
  const startIndexes = [...players.keys()].filter(
    index => index % columnCount === 0,
  );
  return startIndexes.map(startIndex => {
    const endIndex = startIndex + columnCount;
    return (
      <Table
        key={startIndex}
        players={players.slice(startIndex, endIndex)}
        winnerIndex={winnerIndex - startIndex}
        rows={rows.map(({ label, values }) => ({
          label,
          values: values.slice(startIndex, endIndex),
        }))}
      />
    );
  });
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: 42,
    paddingVertical: spacing.xs + 2,
  },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, alignItems: 'flex-end' },
  centered: { alignItems: 'center' },
});
