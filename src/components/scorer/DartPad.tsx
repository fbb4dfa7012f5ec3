import type { ReactElement } from 'react';
import { useDartInput } from '../../hooks/scorer/useDartInput';
import { suggestCheckout } from '../../scorer/checkout';
import {
  INNER_BULL,
  MISS,
  NUMBERED_SEGMENTS,
  OUTER_BULL,
} from '../../scorer/darts';
import { getCurrentScore, getRemainingDartCount } from '../../scorer/game';
import type { Game } from '../../scorer/types';
import { DartKey, MultiplierKeys } from './DartKeys';
import { KeyRow } from './PadKey';

const SEGMENT_ROWS = [0, 5, 10, 15].map(startIndex =>
  NUMBERED_SEGMENTS.slice(startIndex, startIndex + 5),
);

interface DartPadProps {
  game: Game;
  /** Puts the multipliers, the bulls and Miss in one row. */
  isCompact: boolean;
}

export function DartPad({ game, isCompact }: DartPadProps): ReactElement {
  const input = useDartInput(game);
  const route = suggestCheckout(
    getCurrentScore(game),
    getRemainingDartCount(game),
  );
  const textVariant = isCompact ? 'label' : 'heading';
  const multiplierKeys = (
    <MultiplierKeys input={input} textVariant={textVariant} />
  );
  return (
    <>
      {!isCompact && <KeyRow>{multiplierKeys}</KeyRow>}
      {SEGMENT_ROWS.map(segments => (
        <KeyRow key={segments[0]}>
          {segments.map(seg => (
            <DartKey
              key={seg}
              input={input}
              dart={{ seg, mult: 1 }}
              tone={seg === route?.[0].seg ? 'suggested' : 'number'}
            />
          ))}
        </KeyRow>
      ))}
      <KeyRow>
        {isCompact && multiplierKeys}
        {[OUTER_BULL, INNER_BULL, MISS].map((dart, index) => (
          <DartKey
            key={index}
            input={input}
            dart={dart}
            tone={dart === route?.[0] ? 'suggested' : 'action'}
            textVariant={textVariant}
          />
        ))}
      </KeyRow>
    </>
  );
}
