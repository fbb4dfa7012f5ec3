import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Point } from '../../../analysis/types';
import { colors } from '../../../theme';
import { BOARD_ORDER, formatBedPath } from '../../boardGeometry';

/** Inner and outer radius, as fractions of the board's. The narrow beds are widened to be legible. */
const BEDS = {
  sector: [0, 1],
  single: [0.64, 0.91],
  treble: [0.55, 0.64],
  double: [0.91, 1],
} as const;
type Bed = keyof typeof BEDS;

interface BoardProps extends Point {
  radius: number;
  highlights?: [bed: Bed, number: number][];
}

/** A dartboard from the front, centred on `x`, `y`. */
export function Board({
  x,
  y,
  radius,
  highlights = [],
}: BoardProps): ReactElement {
  const formatBed = (bed: Bed, position: number): string =>
    formatBedPath(position, BEDS[bed][0] * radius, BEDS[bed][1] * radius);
  const formatAlternateBeds = (bed: Bed, parity: number): string =>
    BOARD_ORDER.map((_, index) =>
      index % 2 === parity ? formatBed(bed, index) : '',
    ).join('');
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={radius * 1.07} fill={colors.background} />
      <Path d={formatAlternateBeds('sector', 1)} fill={colors.border} />
      {[0.42, 0.2].map((opacity, parity) => (
        <Path
          key={parity}
          d={
            formatAlternateBeds('treble', parity) +
            formatAlternateBeds('double', parity)
          }
          fill={colors.textMuted}
          opacity={opacity}
        />
      ))}
      {highlights.map(([bed, number]) => (
        <Path
          key={`${bed}-${number}`}
          d={formatBed(bed, BOARD_ORDER.indexOf(number))}
          fill={colors.accentLight}
        />
      ))}
      <Circle r={radius * 0.11} fill={colors.border} />
      <Circle r={radius * 0.05} fill={colors.textMuted} />
    </G>
  );
}
