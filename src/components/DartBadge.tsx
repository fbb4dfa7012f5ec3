import type { ReactElement } from 'react';
import { DART_COLORS } from '../theme';
import { ColorBadge } from './ColorBadge';

/** A dart's number, from 1 to 3, on its colour. */
export function DartBadge({
  dartNumber,
}: {
  dartNumber: number;
}): ReactElement {
  return (
    <ColorBadge
      character={dartNumber}
      color={DART_COLORS[dartNumber - 1]}
      shape="circle"
    />
  );
}
