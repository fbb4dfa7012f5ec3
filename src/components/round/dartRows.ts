import {
  formatTrait,
  measureTraits,
  TRAIT_NAMES,
  type TraitName,
} from '../../coaching/dartTraits';
import type { Finding } from '../../coaching/finding';
import { joinQuantity, type Quantity } from '../../coaching/metricFormat';
import { addPlusSign } from '../../coaching/roundDeltas';
import type { Round, Units } from '../../storage/schemas';
import type { DartValue } from './DartValueGrid';

export const TRAIT_COLUMNS: Record<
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

export interface DartRow {
  dartNumber: number;
  /** In the order of `TRAIT_NAMES`. */
  values: DartValue[];
  /** What a screen reader announces for the row. */
  description: string;
}

function formatCell(
  traitName: TraitName,
  value: number | null,
  units: Units,
): Quantity | null {
  if (value === null) {
    return null;
  }
  const { amount, unit } = formatTrait(traitName, value, units);
  return {
    amount: TRAIT_COLUMNS[traitName].isSigned ? addPlusSign(amount) : amount,
    unit,
  };
}

function describeValues(values: DartValue[]): string {
  return values
    .map(({ quantity }, index) => {
      const { spokenName } = TRAIT_COLUMNS[TRAIT_NAMES[index]];
      return `${spokenName} ${quantity ? joinQuantity(quantity) : 'not measured'}`;
    })
    .join(', ');
}

/** Formats every trait of each dart, and highlights the value that `finding` names. */
export function createDartRows(
  round: Round,
  finding: Finding,
  units: Units,
): DartRow[] {
  return measureTraits(round).map((traits, index) => {
    const dartNumber = index + 1;
    const values = TRAIT_NAMES.map(traitName => ({
      label: TRAIT_COLUMNS[traitName].title,
      quantity: formatCell(traitName, traits[traitName], units),
      isHighlighted:
        finding.kind === 'weakPoint' &&
        finding.dartNumber === dartNumber &&
        finding.traitName === traitName,
    }));
    const description = `Dart ${dartNumber}, ${describeValues(values)}`;
    return { dartNumber, values, description };
  });
}
