import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../coaching/metricFormat';
import { useAppDispatch } from '../../hooks/useStore';
import { formatBytes } from '../../storage/formatBytes';
import {
  removeVideos,
  sumFileSizes,
  type StoredVideo,
} from '../../store/storageThunks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { OptionRow } from '../OptionRow';

const AGE_OPTIONS = [
  { title: 'Older than 30 days', minAgeDays: 30 },
  { title: 'Older than 7 days', minAgeDays: 7 },
  { title: 'All videos', minAgeDays: null },
];

function filterByAge(
  videos: StoredVideo[],
  minAgeDays: number | null,
): StoredVideo[] {
  if (minAgeDays === null) {
    return videos;
  }
  const cutoff = moment().subtract(minAgeDays, 'days').toISOString();
  return videos.filter(({ createdAt }) => createdAt < cutoff);
}

interface RemoveVideosFormProps {
  videos: StoredVideo[];
  onClose(): void;
}

export function RemoveVideosForm({
  videos,
  onClose,
}: RemoveVideosFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isRemoving, setIsRemoving] = useState(false);
  const videosByOption = AGE_OPTIONS.map(({ minAgeDays }) =>
    filterByAge(videos, minAgeDays),
  );
  const selectedVideos = videosByOption[selectedIndex];

  const removeSelectedVideos = async (): Promise<void> => {
    setIsRemoving(true);
    await dispatch(
      removeVideos(selectedVideos.map(video => video.recordingId)),
    );
    onClose();
  };

  return (
    <>
      <AppText color="textMuted">
        Your rounds keep their numbers, hand paths and charts. Removed videos
        cannot be brought back.
      </AppText>
      <View role="radiogroup" aria-label="Videos" style={styles.group}>
        {AGE_OPTIONS.map(({ title }, index) => (
          <OptionRow
            key={title}
            title={title}
            detail={formatCount(videosByOption[index].length, 'video')}
            value={formatBytes(sumFileSizes(videosByOption[index]))}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </View>
      <View style={styles.group}>
        <Button
          label={
            selectedVideos.length === 0
              ? 'No videos that old'
              : `Remove ${formatCount(selectedVideos.length, 'video')}`
          }
          variant="danger"
          disabled={selectedVideos.length === 0}
          isBusy={isRemoving}
          onPress={removeSelectedVideos}
        />
        <Button
          label="Cancel"
          variant="secondary"
          disabled={isRemoving}
          onPress={onClose}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
