import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Point } from '../../../analysis/types';
import { colors } from '../../../theme';

/** Clockwise from the top. */
const NUMBERS = [
  20, 1, 18, 4, 13, 6, 10, 15, 2, 17, 3, 19, 7, 16, 8, 11, 14, 9, 12, 5,
];
const SECTOR_RADIANS = (2 * Math.PI) / NUMBERS.length;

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

function formatBedPath(bed: Bed, sectorIndex: number, radius: number): string {
  const [inner, outer] = BEDS[bed].map(fraction => fraction * radius);
  const formatCorner = (distance: number, side: number): string => {
    const angle = (sectorIndex + side / 2) * SECTOR_RADIANS;
    return `${(distance * Math.sin(angle)).toFixed(2)} ${(-distance * Math.cos(angle)).toFixed(2)}`;
  };
  return (
    `M${formatCorner(outer, -1)}A${outer} ${outer} 0 0 1 ${formatCorner(outer, 1)}` +
    `L${formatCorner(inner, 1)}A${inner} ${inner} 0 0 0 ${formatCorner(inner, -1)}z`
  );
}

/** A dartboard from the front, centred on `x`, `y`. */
export function Board({
  x,
  y,
  radius,
  highlights = [],
}: BoardProps): ReactElement {
  const formatAlternateBeds = (bed: Bed, parity: number): string =>
    NUMBERS.map((_, index) =>
      index % 2 === parity ? formatBedPath(bed, index, radius) : '',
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
          d={formatBedPath(bed, NUMBERS.indexOf(number), radius)}
          fill={colors.accentLight}
        />
      ))}
      <Circle r={radius * 0.11} fill={colors.border} />
      <Circle r={radius * 0.05} fill={colors.textMuted} />
    </G>
  );
}
