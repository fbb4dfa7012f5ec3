import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { TimeRange } from '../../analysis/types';
import type { RangeEdge } from '../../capture/trimRange';
import { THUMBNAIL_COUNT } from '../../hooks/review/useTrimMedia';
import { useElementSize } from '../../hooks/useElementSize';
import { colors, MIN_TOUCH_SIZE } from '../../theme';
import { HANDLE_WIDTH, TrimHandle } from './TrimHandle';

/** Keeps both handles' touch targets inside the view, where Android delivers touches. */
const TRACK_INSET = (MIN_TOUCH_SIZE + HANDLE_WIDTH) / 2;

interface FilmstripProps {
  thumbnailUris: string[];
  durationMs: number;
  range: TimeRange;
  onMoveEdge(edge: RangeEdge, timeMs: number): void;
}

/** Thumbnails of the whole video, with a handle on each side of the marked window. */
export function Filmstrip({
  thumbnailUris,
  durationMs,
  range,
  onMoveEdge,
}: FilmstripProps): ReactElement {
  const [size, onLayout] = useElementSize();
  const pixelsPerMs = Math.max(1, size.width - 2 * TRACK_INSET) / durationMs;
  const startX = range.startMs * pixelsPerMs;
  const endX = range.endMs * pixelsPerMs;
  const handleProps = { durationMs, pixelsPerMs };

  return (
    <View onLayout={onLayout} style={styles.filmstrip}>
      <View aria-hidden style={styles.track}>
        {thumbnailUris.map(uri => (
          <Image key={uri} source={{ uri }} style={styles.thumbnail} />
        ))}
        <View style={[styles.excluded, styles.before, { width: startX }]} />
        <View style={[styles.excluded, styles.after, { left: endX }]} />
        <View style={[styles.window, { left: startX, width: endX - startX }]} />
      </View>
      <TrimHandle
        {...handleProps}
        label="Start"
        timeMs={range.startMs}
        centerX={TRACK_INSET + startX - HANDLE_WIDTH / 2}
        onMove={timeMs => onMoveEdge('startMs', timeMs)}
      />
      <TrimHandle
        {...handleProps}
        label="End"
        timeMs={range.endMs}
        centerX={TRACK_INSET + endX + HANDLE_WIDTH / 2}
        onMove={timeMs => onMoveEdge('endMs', timeMs)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filmstrip: {
    height: 64,
    marginHorizontal: (HANDLE_WIDTH - MIN_TOUCH_SIZE) / 2,
  },
  track: {
    flex: 1,
    flexDirection: 'row',
    marginHorizontal: TRACK_INSET,
    backgroundColor: colors.surfaceRaised,
  },
  thumbnail: { width: `${100 / THUMBNAIL_COUNT}%`, height: '100%' },
  excluded: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colors.scrim,
  },
  before: { left: 0 },
  after: { right: 0 },
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: colors.accentLight,
  },
});
