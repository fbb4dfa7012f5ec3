import {
  StackActions,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { DARTS_PER_ROUND } from '../../analysis/thresholds';
import { getDiskSpaceLevel } from '../../capture/diskSpace';
import type { RootStackParamList } from '../../navigation/routes';
import type { CameraRecorder } from '../../services/CameraService';
import { noticeShown } from '../../store/noticeSlice';
import { selectPreferences } from '../../store/profileSlice';
import { useIsForeground } from '../useIsForeground';
import { useProFeature } from '../useProFeature';
import { useServices } from '../useServices';
import { useAppDispatch, useAppSelector } from '../useStore';
import { useLiveTracker, type LiveTracking } from './useLiveTracker';
import { useRecorder, type RecorderState } from './useRecorder';

/** From the third release to the automatic stop. It includes the follow-through. */
const AUTO_STOP_DELAY_MS = 2000;

/** A slow phone confirms the third dart late; the player still sees the full counter for this long. */
const MIN_FULL_COUNTER_MS = 800;

export type CaptureMode = 'oneRound' | 'severalRounds';

export interface Capture {
  cameraRef: RefObject<CameraRecorder | null>;
  phase: RecorderState['phase'];
  tracking: LiveTracking;
  mode: CaptureMode;
  canRecordSeveral: boolean;
  /** The free space to warn about, or null when no warning is open. */
  lowSpaceBytes: number | null;
  selectMode(mode: CaptureMode): void;
  /** Starts recording, or opens the storage warning. */
  requestStart(): Promise<void>;
  closeSpaceWarning(shouldRecord: boolean): void;
  stopRecording(): void;
}

/** Takes the player from Start to the Review screen. */
export function useCapture(): Capture {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { files } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const hand = useAppSelector(state => selectPreferences(state).hand);
  const multipleRounds = useProFeature('multipleRounds');
  const [selectedMode, setSelectedMode] = useState<CaptureMode>('oneRound');
  const [lowSpaceBytes, setLowSpaceBytes] = useState<number | null>(null);
  const { cameraRef, state, startRecording, stopRecording } = useRecorder();
  const isRecording = state.phase === 'recording';
  const tracking = useLiveTracker(hand, isRecording);

  const mode = multipleRounds.isUnlocked ? selectedMode : 'oneRound';
  const finalThrow =
    mode === 'oneRound' ? tracking.throws.at(DARTS_PER_ROUND - 1) : undefined;

  useEffect(() => {
    if (!finalThrow) {
      return undefined;
    }
    const timer = setTimeout(
      stopRecording,
      Math.max(AUTO_STOP_DELAY_MS - finalThrow.latencyMs, MIN_FULL_COUNTER_MS),
    );
    return () => clearTimeout(timer);
  }, [finalThrow, stopRecording]);

  useEffect(() => {
    if (isRecording && !isForeground) {
      stopRecording();
    }
  }, [isForeground, isRecording, stopRecording]);

  // Android's back button stops the recording instead of losing it.
  usePreventRemove(isRecording || state.phase === 'starting', stopRecording);

  const openReview = useEffectEvent((recordingId: string) => {
    const params: RootStackParamList['Review'] = {
      recordingId,
      hintTimesMs: tracking.throws.map(({ releaseMs }) => releaseMs),
      hasOneRound: finalThrow !== undefined,
    };
    navigation.dispatch(StackActions.replace('Review', params));
  });

  useEffect(() => {
    // `replace` acts on the top screen, which can be the paywall.
    if (state.phase === 'finished' && isFocused) {
      openReview(state.recordingId);
    }
  }, [isFocused, state]);

  async function requestStart(): Promise<void> {
    try {
      const freeBytes = await files.getFreeBytes();
      if (getDiskSpaceLevel(freeBytes) === 'enough') {
        await startRecording(freeBytes);
      } else {
        setLowSpaceBytes(freeBytes);
      }
    } catch (error) {
      console.warn('Free space is unknown', error);
      dispatch(
        noticeShown({
          title: 'Recording did not start',
          message: 'Your phone’s storage did not answer. Try again.',
        }),
      );
    }
  }

  return {
    cameraRef,
    phase: state.phase,
    tracking,
    mode,
    canRecordSeveral: multipleRounds.isUnlocked,
    lowSpaceBytes,
    selectMode(nextMode) {
      if (nextMode === 'severalRounds') {
        multipleRounds.runWhenUnlocked(() => setSelectedMode(nextMode));
      } else {
        setSelectedMode(nextMode);
      }
    },
    requestStart,
    closeSpaceWarning(shouldRecord) {
      setLowSpaceBytes(null);
      if (shouldRecord && lowSpaceBytes !== null) {
        startRecording(lowSpaceBytes);
      }
    },
    stopRecording,
  };
}
