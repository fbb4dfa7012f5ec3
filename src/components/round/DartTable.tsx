import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  formatTrait,
  measureTraits,
  TRAIT_NAMES,
  type DartTraits,
  type TraitName,
} from '../../coaching/dartTraits';
import type { Finding } from '../../coaching/finding';
import { joinQuantity, type Quantity } from '../../coaching/metricFormat';
import { addPlusSign } from '../../coaching/roundDeltas';
import type { Round, Units } from '../../storage/schemas';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DartBadge } from '../DartBadge';

const COLUMNS: Record<
  TraitName,
  { title: string; spokenName: string; isSigned: boolean }
> = {
  releaseHeight: {
    title: 'Height',
    spokenName: 'release height',
    isSigned: true,
  },
  releaseReach: { title: 'Reach', spokenName: 'release reach', isSigned: true },
  duration: { title: 'Time', spokenName: 'time', isSigned: false },
  elbowLift: { title: 'Elbow', spokenName: 'elbow movement', isSigned: true },
  elbowAngle: { title: 'Angle', spokenName: 'elbow angle', isSigned: false },
  headDrift: { title: 'Head', spokenName: 'head movement', isSigned: false },
};

/** At the default text size. The table scrolls sideways when larger text does not fit. */
const MIN_COLUMN_WIDTH = 36;

interface DartTableProps {
  round: Round;
  finding: Finding;
  units: Units;
}

function formatCell(
  traits: DartTraits,
  traitName: TraitName,
  units: Units,
): Quantity | null {
  const value = traits[traitName];
  if (value === null) {
    return null;
  }
  const { amount, unit } = formatTrait(traitName, value, units);
  return {
    amount: COLUMNS[traitName].isSigned ? addPlusSign(amount) : amount,
    unit,
  };
}

function describeDart(traits: DartTraits, units: Units): string {
  return TRAIT_NAMES.map(traitName => {
    const cell = formatCell(traits, traitName, units);
    return `${COLUMNS[traitName].spokenName} ${cell ? joinQuantity(cell) : 'not measured'}`;
  }).join(', ');
}

/** One row for each dart, with the value that the finding names highlighted. */
export function DartTable({
  round,
  finding,
  units,
}: DartTableProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { minWidth: MIN_COLUMN_WIDTH * fontScale }];
  const isHighlighted = (dartNumber: number, traitName: TraitName): boolean =>
    finding.kind === 'weakPoint' &&
    finding.dartNumber === dartNumber &&
    finding.traitName === traitName;
  return (
    <Card>
      <AppText role="heading" variant="heading">
        Dart by dart
      </AppText>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
        <View aria-hidden style={[styles.row, styles.headerRow]}>
          {TRAIT_NAMES.map(traitName => (
            <View key={traitName} style={cellStyle}>
              <AppText variant="caption">{COLUMNS[traitName].title}</AppText>
              <AppText variant="caption" color="textMuted">
                {formatTrait(traitName, 0, units).unit}
              </AppText>
            </View>
          ))}
        </View>
        {measureTraits(round).map((traits, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`Dart ${index + 1}, ${describeDart(traits, units)}`}
            style={[styles.row, styles.dartRow]}
          >
            <DartBadge dartNumber={index + 1} />
            {TRAIT_NAMES.map(traitName => {
              const isFinding = isHighlighted(index + 1, traitName);
              return (
                <View
                  key={traitName}
                  style={[cellStyle, isFinding && styles.highlighted]}
                >
                  <AppText
                    variant="label"
                    color={isFinding ? 'warning' : 'text'}
                  >
                    {formatCell(traits, traitName, units)?.amount ?? '–'}
                  </AppText>
                </View>
              );
            })}
          </View>
        ))}
      </ScrollView>
      <AppText variant="caption" color="textMuted">
        Height and reach place each release against the middle of the three.
        Minus is lower, or further from the board.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // The padding is the width of a dart's badge and the gap after it.
  headerRow: { paddingLeft: 24 },
  dartRow: {
    paddingVertical: spacing.sm - 2,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceRaised,
  },
  cell: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs },
  highlighted: {
    borderRadius: spacing.sm - 2,
    backgroundColor: colors.warningSurface,
  },
});
