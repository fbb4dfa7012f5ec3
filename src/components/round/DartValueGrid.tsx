import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import type { Quantity } from '../../coaching/metricFormat';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { DartBadge } from '../DartBadge';
import { QuantityText } from '../QuantityText';

/** The rest of a line lets one long label exceed its column. */
const CELLS_WIDTH_PERCENT = 92;

export interface DartValue {
  label: string;
  /** Null when it was not measured. */
  quantity: Quantity | null;
  isHighlighted?: boolean;
}

interface DartValueGridProps {
  dartNumber: number;
  values: DartValue[];
  columnCount: number;
}

/** A dart's badge beside its labelled values. */
export function DartValueGrid({
  dartNumber,
  values,
  columnCount,
}: DartValueGridProps): ReactElement {
  const minWidth: DimensionValue = `${CELLS_WIDTH_PERCENT / columnCount}%`;
  return (
    <View style={styles.row}>
      <DartBadge dartNumber={dartNumber} />
      {/* Yoga wraps lines by a percentage `minWidth` of the grandparent, so the grid has a parent of its own width. */}
      <View style={styles.gridArea}>
        <View style={styles.grid}>
          {values.map(({ label, quantity, isHighlighted }) => (
            <View key={label} style={{ minWidth }}>
              <QuantityText
                variant="numeral"
                color={isHighlighted ? 'warning' : 'text'}
                quantity={quantity}
              />
              <AppText
                variant="caption"
                color={isHighlighted ? 'warning' : 'textMuted'}
              >
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  gridArea: { flex: 1 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
});
