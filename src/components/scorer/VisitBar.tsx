import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGameEntry } from '../../hooks/scorer/useGameEntry';
import {
  MAX_READOUT_FONT_SCALE,
  useGameTextScale,
} from '../../hooks/scorer/useGameTextScale';
import { formatDart } from '../../scorer/darts';
import {
  describeVisit,
  formatVisitDarts,
  formatVisitResult,
} from '../../scorer/gameText';
import { DARTS_PER_VISIT, type Dart, type Game } from '../../scorer/types';
import { isValidVisitTotal } from '../../scorer/x01';
import { colors, radii, spacing, typography } from '../../theme';
import { Undo2 } from '../../theme/icons';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { KEY_GAP } from './PadKey';
import { PlayerName } from './PlayerName';

const BORDER_WIDTH = 2;
const TWO_LINE_HEIGHT =
  typography.caption.lineHeight + typography.label.lineHeight;

function DartSlots({ darts }: { darts: Dart[] }): ReactElement[] {
  return Array.from({ length: DARTS_PER_VISIT }, (_, index) => {
    const dart = darts.at(index);
    return (
      <View
        key={index}
        style={[styles.slot, index === darts.length && styles.active]}
      >
        {dart ? (
          <AppText
            variant="numeralLarge"
            maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}
          >
            {formatDart(dart)}
          </AppText>
        ) : (
          <AppText
            variant="detail"
            color="textMuted"
          >{`Dart ${index + 1}`}</AppText>
        )}
      </View>
    );
  });
}

interface WideSlotProps {
  player?: string;
  text: string;
  value: string;
  label?: string;
  tone: 'plain' | 'active' | 'error';
}

function WideSlot({
  player,
  text,
  value,
  label,
  tone,
}: WideSlotProps): ReactElement {
  const isError = tone === 'error';
  const textColor = isError ? 'error' : 'textMuted';
  return (
    <View
      accessible
      role="status"
      aria-label={label}
      style={[styles.slot, styles.wideSlot, styles[tone]]}
    >
      <View style={styles.text}>
        {player !== undefined && (
          <PlayerName name={player} variant="caption" color={textColor} />
        )}
        <AppText variant="label" color={textColor}>
          {text}
        </AppText>
      </View>
      <AppText
        variant="numeralLarge"
        color={isError ? 'error' : 'text'}
        maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}
      >
        {value}
      </AppText>
    </View>
  );
}

interface VisitBarProps {
  game: Game;
  /** Given while the visit total pad is in use. */
  draft?: { total: number | null; onClear(): void };
}

/** A finished visit stays in view until the next entry, so that its last dart can be checked. */
function VisitSlots({ game, draft }: VisitBarProps): ReactElement {
  if (draft && draft.total !== null) {
    const isValid = isValidVisitTotal(draft.total);
    return (
      <WideSlot
        text={isValid ? 'Visit total' : 'Not a possible score'}
        value={String(draft.total)}
        tone={isValid ? 'active' : 'error'}
      />
    );
  }
  const visit = game.visits.at(-1);
  if (visit?.legIndex !== game.legIndex) {
    return draft ? (
      <WideSlot text="Type the visit total" value="" tone="active" />
    ) : (
      <DartSlots darts={[]} />
    );
  }
  if (visit.status === 'open') {
    return <DartSlots darts={visit.darts} />;
  }
  return (
    <WideSlot
      player={visit.player}
      text={visit.total === null ? formatVisitDarts(visit) : 'Last visit'}
      value={formatVisitResult(game.type, visit)}
      label={`Last visit: ${describeVisit(game.type, visit)}`}
      tone={visit.status === 'bust' ? 'error' : 'plain'}
    />
  );
}

export function VisitBar({ game, draft }: VisitBarProps): ReactElement {
  const { undoLastEntry } = useGameEntry(game);
  const hasDraft = draft !== undefined && draft.total !== null;
  // The height of the tallest slot, so that the keys never move.
  const minHeight =
    TWO_LINE_HEIGHT * useGameTextScale().fontScale + 2 * BORDER_WIDTH;
  return (
    <View style={[styles.bar, { minHeight }]}>
      <VisitSlots game={game} draft={draft} />
      <IconButton
        icon={Undo2}
        label="Undo"
        variant="filled"
        disabled={!hasDraft && game.entries.length === 0}
        onPress={hasDraft ? draft.onClear : undoLastEntry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: KEY_GAP },
  slot: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.control,
  },
  wideSlot: { gap: spacing.sm, paddingHorizontal: spacing.md - 2 },
  plain: {},
  active: { borderColor: colors.accentLight },
  error: {
    borderColor: colors.errorSurface,
    backgroundColor: colors.errorSurface,
  },
  text: { flex: 1 },
});
