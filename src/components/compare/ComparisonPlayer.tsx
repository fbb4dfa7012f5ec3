import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import { ROUND_LETTERS } from '../../replay/comparison';
import {
  drawPathOverlay,
  drawSideBySide,
} from '../../replay/drawing/drawComparison';
import type { Playback } from '../../replay/playback/Playback';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DartSelector } from '../replay/DartSelector';
import { PlaybackCanvas } from '../replay/PlaybackCanvas';
import { StatusChip } from '../replay/StatusChip';
import { VideoProblemBanner } from '../replay/VideoProblemBanner';
import { RoundLetter } from './RoundLetter';

/** The two rounds side by side, and their hand paths overlaid. */
export function ComparisonPlayer({
  playback,
}: {
  playback: Playback;
}): ReactElement {
  const { footages } = playback;
  const problems = usePlaybackValue(playback, state => state.problems);
  const isMirrored = footages[0].direction !== footages[1].direction;

  return (
    <>
      <View style={styles.panes}>
        <PlaybackCanvas
          playback={playback}
          label="Rounds A and B side by side, in step at release"
          draw={(canvas, frames, size) =>
            drawSideBySide(canvas, { footages, frames, size })
          }
        />
      </View>
      <DartSelector playback={playback} selections={[0, 1, 2]} />
      {problems.map(
        (problem, index) =>
          problem && (
            <VideoProblemBanner
              key={index}
              problem={problem}
              roundLetter={ROUND_LETTERS[index]}
            />
          ),
      )}
      <Card style={styles.overlayCard}>
        <View style={styles.overlay}>
          <PlaybackCanvas
            playback={playback}
            label="The hand paths of rounds A and B, overlaid at the shoulder"
            draw={(canvas, frames, size) =>
              drawPathOverlay(canvas, {
                footages,
                size,
                dartIndexes: frames.map(frame => frame.dartIndex),
                offsetMs: frames[playback.fastestIndex].offsetMs,
              })
            }
          />
          <StatusChip playback={playback} />
          <View aria-hidden style={styles.legend}>
            <RoundLetter roundIndex={0} />
            <RoundLetter roundIndex={1} />
          </View>
        </View>
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.caption}
        >
          Dots mark the release. Faint lines are the other darts.
          {isMirrored && ' Round B is mirrored to face the same way.'}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { height: 180 },
  overlayCard: { gap: 0, padding: 0, paddingTop: spacing.sm },
  overlay: { height: 200 },
  caption: { paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
  legend: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    gap: spacing.xs,
  },
});
