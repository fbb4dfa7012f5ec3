import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayers } from '../../hooks/replay/useLayers';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import { useElementSize } from '../../hooks/useElementSize';
import { useProFeature } from '../../hooks/useProFeature';
import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import type { Playback } from '../../replay/playback/Playback';
import { NO_ZOOM } from '../../replay/zoom';
import { SAMPLE_ID } from '../../storage/sample';
import type { Round, Units } from '../../storage/schemas';
import { colors, DART_COLORS, spacing } from '../../theme';
import { Button } from '../Button';
import { DartMetrics } from './DartMetrics';
import { DartSelector } from './DartSelector';
import { LayerToggles } from './LayerToggles';
import { ReplayStage } from './ReplayStage';
import { RoundFinding } from './RoundFinding';
import { Scrubber } from './Scrubber';
import { TransportBar } from './TransportBar';
import { VideoProblemBanner } from './VideoProblemBanner';

/** Above this ratio of width to height, the controls go beside the picture. */
const WIDE_ASPECT_RATIO = 1.3;

interface ReplayPlayerProps {
  round: Round;
  playback: Playback;
  units: Units;
}

export function ReplayPlayer({
  round,
  playback,
  units,
}: ReplayPlayerProps): ReactElement {
  const navigation = useNavigation();
  const [size, onLayout] = useElementSize();
  const frameByFrame = useProFeature('frameByFrame', round.isSample);
  const layerControls = useLayers(frameByFrame);
  const selection = usePlaybackValue(playback, state => state.selection);
  const problem = usePlaybackValue(playback, state => state.problems[0]);
  const [isOverflowing, measuringProps] = useScrollOverflow();
  // The stage remounts when the phone rotates, so it cannot hold the zoom.
  const [zoom, setZoom] = useState(NO_ZOOM);
  const isWide = size.width > size.height * WIDE_ASPECT_RATIO;

  const stage = (
    <ReplayStage
      playback={playback}
      layers={layerControls.layers}
      units={units}
      zoom={zoom}
      setZoom={setZoom}
    />
  );

  return (
    <View onLayout={onLayout} style={styles.player}>
      {isWide && <View style={styles.widePicture}>{stage}</View>}
      <View style={styles.column}>
        <ScrollView
          {...measuringProps}
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          <DartSelector playback={playback} selections={[0, 1, 2, 'all']} />
          {problem && <VideoProblemBanner problem={problem} />}
          {!isWide && stage}
          <LayerToggles {...layerControls} />
          {selection === 'all' ? (
            <RoundFinding round={round} units={units} />
          ) : (
            <DartMetrics round={round} dartIndex={selection} units={units} />
          )}
          {!frameByFrame.isUnlocked && (
            <Button
              variant="link"
              label="Try frame-by-frame on the sample"
              onPress={() =>
                navigation.dispatch(
                  StackActions.push('Replay', { roundId: SAMPLE_ID }),
                )
              }
            />
          )}
        </ScrollView>
        <View style={[styles.controls, isOverflowing && styles.divider]}>
          <Scrubber
            playback={playback}
            color={
              selection === 'all' ? colors.accentLight : DART_COLORS[selection]
            }
            frameByFrame={frameByFrame}
          />
          <TransportBar playback={playback} frameByFrame={frameByFrame} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  widePicture: { flex: 1 },
  column: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.sm },
  controls: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  divider: { borderTopColor: colors.surfaceRaised },
});
