import type { ReactElement } from 'react';
import { ROUND_LETTERS } from '../../replay/comparison';
import { ROUND_COLORS } from '../../theme';
import { ColorBadge } from '../ColorBadge';

/** The letter A or B on its round's colour. */
export function RoundLetter({
  roundIndex,
}: {
  roundIndex: number;
}): ReactElement {
  return (
    <ColorBadge
      character={ROUND_LETTERS[roundIndex]}
      color={ROUND_COLORS[roundIndex]}
      shape="square"
    />
  );
}
