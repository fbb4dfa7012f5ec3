import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { drawExportFrame } from '../../replay/drawing/drawExportFrame';
import type { VideoProblem } from '../../replay/playback/FrameCache';
import type { Playback } from '../../replay/playback/Playback';
import type { PlaybackSpeed } from '../../replay/timeline';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { colors, radii } from '../../theme';
import { VideoOff } from '../../theme/icons';
import { AppText } from '../AppText';
import { ProPrompt } from '../ProPrompt';
import { PlaybackCanvas } from '../replay/PlaybackCanvas';
import { PROBLEM_TITLES } from '../replay/playbackText';
import { SpeedSelector } from '../replay/SpeedSelector';
import { StateMessage } from '../StateMessage';

interface VideoOptionsProps {
  playback: Playback;
  problem: VideoProblem | null;
  speed: PlaybackSpeed;
  hasWatermark: boolean;
}

/** A preview of the exported video, drawn as the file is, with its speed. */
export function VideoOptions({
  playback,
  problem,
  speed,
  hasWatermark,
}: VideoOptionsProps): ReactElement {
  const [footage] = playback.footages;
  const isLandscape = useIsPhoneLandscape();
  if (problem) {
    return (
      <StateMessage
        icon={VideoOff}
        title={PROBLEM_TITLES[problem]}
        message={
          problem === 'diskFull'
            ? 'Free some space on your phone, then open this again.'
            : 'This round can only be exported as a data package.'
        }
      />
    );
  }
  return (
    <>
      <View style={[styles.preview, isLandscape && styles.smallPreview]}>
        <PlaybackCanvas
          playback={playback}
          label={`Preview of the video, ${hasWatermark ? 'with' : 'without'} a watermark`}
          draw={(canvas, [frame], size) =>
            drawExportFrame(
              canvas,
              { footage, frame, speed, hasWatermark, showsAllDarts: false },
              size.width,
            )
          }
        />
      </View>
      <SpeedSelector playback={playback} />
      <AppText variant="detail" color="textMuted" align="center">
        Each dart in turn, then all three together.
      </AppText>
      {hasWatermark && <ProPrompt feature="cleanVideoExport" />}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  smallPreview: { maxWidth: 200 },
});
