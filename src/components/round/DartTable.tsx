import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatTrait, TRAIT_NAMES } from '../../coaching/dartTraits';
import type { Finding } from '../../coaching/finding';
import { useElementSize } from '../../hooks/useElementSize';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Round, Units } from '../../storage/schemas';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DartBadge } from '../DartBadge';
import { createDartRows, TRAIT_COLUMNS, type DartRow } from './dartRows';
import { DartValueGrid } from './DartValueGrid';

/** The width that six columns need at the default text size. Inches have one more decimal. */
const MIN_TABLE_WIDTHS: Record<Units, number> = { metric: 252, imperial: 292 };

function HeaderRow({ units }: { units: Units }): ReactElement {
  return (
    <View aria-hidden style={[styles.row, styles.headerRow]}>
      {TRAIT_NAMES.map(traitName => (
        <View key={traitName} style={styles.cell}>
          <AppText variant="caption">{TRAIT_COLUMNS[traitName].title}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatTrait(traitName, 0, units).unit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function ValueRow({ row }: { row: DartRow }): ReactElement {
  return (
    <View style={styles.row}>
      <DartBadge dartNumber={row.dartNumber} />
      {row.values.map(({ label, quantity, isHighlighted }) => (
        <View
          key={label}
          style={[styles.cell, isHighlighted && styles.highlighted]}
        >
          <AppText variant="label" color={isHighlighted ? 'warning' : 'text'}>
            {quantity?.amount ?? '–'}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface DartTableProps {
  round: Round;
  finding: Finding;
  units: Units;
}

/** One row for each dart. Where the columns do not fit, each dart becomes a grid of labelled values. */
export function DartTable({
  round,
  finding,
  units,
}: DartTableProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [{ width }, onLayout] = useElementSize();
  const isStacked = width > 0 && width < MIN_TABLE_WIDTHS[units] * fontScale;
  return (
    <Card>
      <AppText role="heading" variant="heading">
        Dart by dart
      </AppText>
      <View onLayout={onLayout}>
        {!isStacked && <HeaderRow units={units} />}
        {createDartRows(round, finding, units).map(row => (
          <View
            key={row.dartNumber}
            accessible
            role="group"
            aria-label={row.description}
            style={[styles.dart, isStacked && styles.stackedDart]}
          >
            {isStacked ? (
              <DartValueGrid
                dartNumber={row.dartNumber}
                values={row.values}
                columnCount={isLargeText ? 2 : 3}
              />
            ) : (
              <ValueRow row={row} />
            )}
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        Height and reach place each release against the middle of the three.
        Minus is lower, or further from the board.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // The padding is the width of a dart's badge and the gap after it.
  headerRow: { paddingLeft: 24 },
  dart: {
    paddingVertical: spacing.sm - 2,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceRaised,
  },
  stackedDart: { paddingVertical: spacing.md },
  cell: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs },
  highlighted: {
    borderRadius: spacing.sm - 2,
    backgroundColor: colors.warningSurface,
  },
});
