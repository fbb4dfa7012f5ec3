import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportOutcome, ExportState } from '../../hooks/replay/useExport';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { spacing } from '../../theme';
import {
  CircleAlert,
  CircleCheck,
  HardDrive,
  Info,
  VideoOff,
} from '../../theme/icons';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

const OUTCOME_BANNERS: Record<ExportOutcome, ComponentProps<typeof Banner>> = {
  shared: { tone: 'success', icon: CircleCheck, title: 'Export shared' },
  dismissed: {
    tone: 'info',
    icon: Info,
    title: 'Not shared',
    message: 'Your file is ready when you want it.',
  },
  diskFull: {
    tone: 'error',
    icon: HardDrive,
    title: 'Not enough space',
    message: 'Free some space on your phone, then try again.',
  },
  videoUnreadable: {
    tone: 'error',
    icon: VideoOff,
    title: 'The video could not be made',
    message: 'This round’s recording may be missing or damaged.',
  },
  failed: {
    tone: 'error',
    icon: CircleAlert,
    title: 'The export failed',
    message: 'Your round is unchanged. Try again.',
  },
};

function ExportProgress({ percent }: { percent: number }): ReactElement {
  useKeepAwake();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label="Preparing your export"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}
    >
      <View style={styles.row}>
        <AppText variant="bodyStrong" style={styles.title}>
          Preparing your export
        </AppText>
        <AppText variant="numeral">{percent}%</AppText>
      </View>
      <ProgressBar percent={percent} />
    </Card>
  );
}

/** The progress of a running export, or how the last one ended. */
export function ExportStatus({
  state,
}: {
  state: ExportState;
}): ReactElement | null {
  if (state.status === 'idle' || state.status === 'sharing') {
    return null;
  }
  if (state.status !== 'creating') {
    return <Banner {...OUTCOME_BANNERS[state.status]} />;
  }
  return <ExportProgress percent={state.percent} />;
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
