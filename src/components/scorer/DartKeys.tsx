import type { ReactElement } from 'react';
import type { DartInput } from '../../hooks/scorer/useDartInput';
import { useGameTextScale } from '../../hooks/scorer/useGameTextScale';
import { formatDart } from '../../scorer/darts';
import type { Dart } from '../../scorer/types';
import type { TextVariant } from '../../theme';
import { PadKey, type KeyTone } from './PadKey';

const MULTIPLIERS = [
  { multiplier: 2, name: 'Double' },
  { multiplier: 3, name: 'Treble' },
];

interface KeysProps {
  input: DartInput;
  textVariant?: TextVariant;
}

interface DartKeyProps extends KeysProps {
  /** What the key enters with no multiplier. */
  dart: Dart;
  tone?: KeyTone;
}

export function DartKey({
  input,
  dart,
  ...keyProps
}: DartKeyProps): ReactElement {
  const { isLargeText } = useGameTextScale();
  const keyDart = input.getKeyDart(dart);
  const notation = formatDart(keyDart ?? dart);
  return (
    <PadKey
      {...keyProps}
      // Large text leaves no room for the D or T, which the lit multiplier key shows.
      text={isLargeText ? formatDart(dart) : notation}
      label={notation}
      disabled={keyDart === null}
      onPress={() => keyDart && input.enterDart(keyDart)}
    />
  );
}

export function MultiplierKeys({
  input,
  textVariant,
}: KeysProps): ReactElement[] {
  return MULTIPLIERS.map(({ multiplier, name }) => (
    <PadKey
      key={name}
      text={name}
      role="switch"
      aria-checked={input.multiplier === multiplier}
      tone={input.multiplier === multiplier ? 'primary' : 'action'}
      textVariant={textVariant}
      onPress={() => input.toggleMultiplier(multiplier)}
    />
  ));
}
