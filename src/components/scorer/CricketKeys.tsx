import type { ReactElement } from 'react';
import type { DartInput } from '../../hooks/scorer/useDartInput';
import { isClosedByAll } from '../../scorer/cricket';
import { BULL_SEGMENT, INNER_BULL, OUTER_BULL } from '../../scorer/darts';
import type { Game } from '../../scorer/types';
import { DartKey } from './DartKeys';

interface CricketKeysProps {
  game: Game;
  input: DartInput;
  segments: number[];
}

/** One key for each number in `segments`, and two for the bull. */
export function CricketKeys({
  game,
  input,
  segments,
}: CricketKeysProps): ReactElement[] {
  return segments
    .flatMap(seg =>
      seg === BULL_SEGMENT ? [OUTER_BULL, INNER_BULL] : [{ seg, mult: 1 }],
    )
    .map((dart, index) => (
      <DartKey
        key={index}
        input={input}
        dart={dart}
        tone={isClosedByAll(game.standings, dart.seg) ? 'number' : 'action'}
        textVariant={dart.seg === BULL_SEGMENT ? 'numeral' : 'numeralLarge'}
      />
    ));
}
