import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { TimeRange } from '../../analysis/types';
import { formatClock } from '../../capture/formatClock';
import { moveRangeEdge, type RangeEdge } from '../../capture/trimRange';
import { useTrimMedia } from '../../hooks/review/useTrimMedia';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProPrompt } from '../ProPrompt';
import { Screen } from '../Screen';
import { Spinner } from '../Spinner';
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

function EdgeTime({
  label,
  timeMs,
}: {
  label: string;
  timeMs: number;
}): ReactElement {
  return (
    <View style={styles.edgeTime}>
      <AppText variant="overline" color="textMuted">
        {label}
      </AppText>
      <AppText variant="numeral">{formatClock(timeMs, 'tenths')}</AppText>
    </View>
  );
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
      aside={
        <>
          <AppText variant="detail" color="textMuted">
            Keep all three throws between the handles. If the clip holds only
            one round, just tap Analyse.
          </AppText>
          <ProPrompt feature="unlimitedAutoTrim" />
        </>
      }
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
          <Spinner label="Loading the video" />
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
      <View aria-hidden style={styles.times}>
        <EdgeTime label="Start" timeMs={range.startMs} />
        <EdgeTime label="End" timeMs={range.endMs} />
      </View>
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
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
  },
  edgeTime: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
