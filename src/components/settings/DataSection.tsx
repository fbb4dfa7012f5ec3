import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatCount } from '../../coaching/metricFormat';
import {
  useStorageUsage,
  type StorageUsageState,
} from '../../hooks/settings/useStorageUsage';
import { formatBytes } from '../../storage/formatBytes';
import { colors } from '../../theme';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { DeleteAllSheet } from './DeleteAllSheet';
import { RemoveVideosForm } from './RemoveVideosForm';

interface UsageRowProps {
  usage: StorageUsageState;
  onRetry(): void;
}

function UsageRow({ usage, onRetry }: UsageRowProps): ReactElement {
  const title = 'Storage used';
  switch (usage.status) {
    case 'loading':
      return (
        <ListRow
          title={title}
          detail="Measuring…"
          accessory={<ActivityIndicator aria-hidden color={colors.textMuted} />}
        />
      );
    case 'failed':
      return (
        <ListRow
          title={title}
          detail="Could not be measured. Tap to try again."
          onPress={onRetry}
        />
      );
    case 'loaded':
      return (
        <ListRow
          title={title}
          detail={`${formatCount(usage.videos.length, 'video')} · ${formatBytes(usage.freeBytes)} free`}
          accessory={
            <AppText variant="numeral">{formatBytes(usage.usedBytes)}</AppText>
          }
        />
      );
  }
}

export function DataSection(): ReactElement {
  const [usage, refreshUsage] = useStorageUsage();
  const [openSheet, setOpenSheet] = useState<'videos' | 'deleteAll' | null>(
    null,
  );
  const videos = usage.status === 'loaded' ? usage.videos : [];
  const closeVideoSheet = (): void => {
    setOpenSheet(null);
    refreshUsage();
  };

  return (
    <Section title="Your data">
      <ListCard>
        <UsageRow usage={usage} onRetry={refreshUsage} />
        {videos.length > 0 && (
          <ListRow
            title="Remove old videos"
            detail="Your rounds keep their numbers"
            onPress={() => setOpenSheet('videos')}
          />
        )}
        <ListRow
          title="Delete all data"
          variant="danger"
          onPress={() => setOpenSheet('deleteAll')}
        />
      </ListCard>
      <Sheet
        isVisible={openSheet === 'videos'}
        title="Remove old videos"
        onClose={closeVideoSheet}
      >
        <RemoveVideosForm videos={videos} onClose={closeVideoSheet} />
      </Sheet>
      <DeleteAllSheet
        isVisible={openSheet === 'deleteAll'}
        onClose={() => setOpenSheet(null)}
      />
    </Section>
  );
}
