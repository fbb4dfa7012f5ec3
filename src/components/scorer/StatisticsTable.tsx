import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SummaryRow } from '../../scorer/summaryRows';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { MAX_GAME_FONT_SCALE } from './PadKey';
import { PlayerName } from './PlayerName';

interface TableRowProps {
  label: string;
  cells: ReactNode[];
  accessibilityText: string;
}

/** With three or four players, the label has a line of its own. */
function TableRow({
  label,
  cells,
  accessibilityText,
}: TableRowProps): ReactElement {
  const isStacked = cells.length > 2;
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
      <View style={[styles.cells, !isStacked && styles.inlineCells]}>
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

export function StatisticsTable({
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
            <AppText
              variant="numeral"
              maxFontSizeMultiplier={MAX_GAME_FONT_SCALE}
            >
              {value}
            </AppText>
          ))}
        />
      ))}
    </ListCard>
  );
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
  inlineCells: { flex: 1.05 },
  cell: { flex: 1, alignItems: 'flex-end' },
  centered: { alignItems: 'center' },
});
