import { useEffect, useRef, useState } from 'react';
import type { ExportTask } from '../../replay/export/exportFile';
import { exportVideo } from '../../replay/export/exportVideo';
import type { Footage } from '../../replay/footage';
import type { PlaybackSpeed } from '../../replay/timeline';
import { VideoError } from '../../services/VideoService';
import type { Round } from '../../storage/schemas';
import { exportRoundData } from '../../store/exportThunks';
import { useServices } from '../useServices';
import { useAppDispatch } from '../useStore';

export type ExportFormat = 'video' | 'data';

export interface ExportOptions {
  format: ExportFormat;
  speed: PlaybackSpeed;
  hasWatermark: boolean;
}

export type ExportOutcome =
  'shared' | 'dismissed' | 'diskFull' | 'videoUnreadable' | 'failed';

export type ExportState =
  | { status: 'idle' | 'sharing' | ExportOutcome }
  | { status: 'creating'; percent: number };

export interface ExportControls {
  state: ExportState;
  /** Creates the file, unless it exists already, and opens the share sheet. */
  shareExport(): Promise<void>;
  cancelExport(): void;
}

const MIME_TYPES = { video: 'video/mp4', data: 'application/zip' } as const;

function classifyError(error: unknown): ExportOutcome {
  if (!(error instanceof VideoError) || error.code === 'cancelled') {
    return 'failed';
  }
  return error.code === 'diskFull' ? 'diskFull' : 'videoUnreadable';
}

/** A change of options, as when PRO lapses, cancels a running export and forgets a finished one. */
export function useExport(
  round: Round,
  footage: Footage,
  { format, speed, hasWatermark }: ExportOptions,
): ExportControls {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const abortController = useRef<AbortController | null>(null);
  const finishedPath = useRef<string | null>(null);

  useEffect(
    () => () => {
      abortController.current?.abort();
      finishedPath.current = null;
      setState({ status: 'idle' });
    },
    [format, speed, hasWatermark],
  );

  const createFile = (task: ExportTask): Promise<string> =>
    format === 'video'
      ? exportVideo(services, {
          ...task,
          footage,
          roundName: round.name,
          speed,
          hasWatermark,
        })
      : dispatch(exportRoundData(round, footage, task));

  const getFilePath = async (task: ExportTask): Promise<string> => {
    const path = finishedPath.current;
    return path !== null && (await services.files.exists(path))
      ? path
      : createFile(task);
  };

  const shareExport = async (): Promise<void> => {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const reportState = (nextState: ExportState): void => {
      if (!signal.aborted) {
        setState(nextState);
      }
    };
    let reportedPercent = 0;
    const onProgress = (fraction: number): void => {
      const percent = Math.floor(fraction * 100);
      if (percent > reportedPercent) {
        reportedPercent = percent;
        reportState({ status: 'creating', percent });
      }
    };

    reportState({ status: 'creating', percent: 0 });
    try {
      const path = await getFilePath({ signal, onProgress });
      if (!signal.aborted) {
        finishedPath.current = path;
        reportState({ status: 'sharing' });
        reportState({
          status: await services.share.shareFile({
            path,
            mimeType: MIME_TYPES[format],
          }),
        });
      }
    } catch (error) {
      reportState({ status: classifyError(error) });
    }
  };

  const cancelExport = (): void => {
    abortController.current?.abort();
    setState({ status: 'idle' });
  };

  return { state, shareExport, cancelExport };
}
