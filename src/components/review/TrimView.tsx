import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import type { TimeRange } from '../../analysis/types';
import { formatClock } from '../../capture/formatClock';
import { moveRangeEdge, type RangeEdge } from '../../capture/trimRange';
import { useTrimMedia } from '../../hooks/review/useTrimMedia';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProPrompt } from '../ProPrompt';
import { Screen } from '../Screen';
import { AnalysisFailureView } from './AnalysisFailureView';
import { Filmstrip } from './Filmstrip';

interface TrimViewProps {
  videoPath: string;
  /** Without it, the handles start at the clip's ends. */
  initialRange: TimeRange | undefined;
  onConfirm(range: TimeRange): void;
  onReload(): void;
  onRecordAgain(): void;
}

/** The manual trim step, where the player marks the window that holds three darts. */
export function TrimView({
  videoPath,
  initialRange,
  onConfirm,
  onReload,
  onRecordAgain,
}: TrimViewProps): ReactElement {
  const [markedRange, setMarkedRange] = useState(initialRange);
  const [previewTimeMs, setPreviewTimeMs] = useState(
    initialRange?.startMs ?? 0,
  );
  const { metadata, thumbnailUris, previewUri, failure } = useTrimMedia(
    videoPath,
    previewTimeMs,
  );
  if (failure) {
    return (
      <AnalysisFailureView
        failure={failure}
        onRetryAnalysis={onReload}
        onRecordAgain={onRecordAgain}
      />
    );
  }

  const durationMs = metadata?.durationMs ?? 0;
  const range = markedRange ?? { startMs: 0, endMs: durationMs };
  const moveEdge = (edge: RangeEdge, timeMs: number): void => {
    const nextRange = moveRangeEdge(range, edge, timeMs, durationMs);
    setMarkedRange(nextRange);
    setPreviewTimeMs(nextRange[edge]);
  };

  return (
    <Screen
      title="Mark your three darts"
      footer={
        <Button
          label="Analyse"
          disabled={!metadata}
          onPress={() => onConfirm(range)}
        />
      }
    >
      <View style={styles.preview}>
        {previewUri ? (
          <Image
            accessible
            aria-label={`The video at ${formatClock(previewTimeMs, 'tenths')}`}
            source={{ uri: previewUri }}
            resizeMode="contain"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <ActivityIndicator
            aria-label="Loading the video"
            color={colors.accentLight}
          />
        )}
      </View>
      {metadata && (
        <Filmstrip
          thumbnailUris={thumbnailUris}
          durationMs={durationMs}
          range={range}
          onMoveEdge={moveEdge}
        />
      )}
      <View style={styles.times}>
        <AppText variant="numeral">
          {formatClock(range.startMs, 'tenths')}
        </AppText>
        <AppText variant="numeral">
          {formatClock(range.endMs, 'tenths')}
        </AppText>
      </View>
      <AppText variant="detail" color="textMuted">
        Keep all three throws between the handles. If the clip holds only one
        round, just tap Analyse.
      </AppText>
      <ProPrompt feature="unlimitedAutoTrim" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: 150,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
  },
});
