import type { ComponentProps, ReactElement } from 'react';
import type { ExportOutcome, ExportState } from '../../hooks/replay/useExport';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import {
  CircleAlert,
  CircleCheck,
  HardDrive,
  Info,
  VideoOff,
} from '../../theme/icons';
import { Banner } from '../Banner';
import { ProgressCard } from '../ProgressCard';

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
  return <ProgressCard title="Preparing your export" percent={percent} />;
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
