import { useEffect, useEffectEvent, useState } from 'react';
import type { Hand, TimeRange } from '../../analysis/types';
import type { RootStackParamList } from '../../navigation/routes';
import { getVideoPath } from '../../storage/recordingFiles';
import {
  consumeAutoTrim,
  selectPendingRecording,
} from '../../store/captureThunks';
import { savePreferences, selectPreferences } from '../../store/profileSlice';
import { getRemainingAutoTrimCount } from '../../subscription/proFeatures';
import { useProFeature } from '../useProFeature';
import { useServices } from '../useServices';
import { useAppDispatch, useAppSelector } from '../useStore';
import {
  useAnalysis,
  type AnalysisRequest,
  type AnalysisState,
} from './useAnalysis';

export interface Review {
  videoPath: string;
  /** Null during the manual trim step. */
  analysis: AnalysisState | null;
  /** The window that the player last marked, or undefined with auto-trim. */
  manualRange: TimeRange | undefined;
  analyzeRange(range: TimeRange): void;
  returnToTrim(): void;
  retryAnalysis(): void;
  /** Stores the throwing hand and analyses the video again. */
  switchHand(hand: Hand): Promise<void>;
}

/** Chooses between auto-trim and the manual trim step, and runs the analysis. */
export function useReview({
  recordingId,
  hintTimesMs,
  hasOneRound,
}: RootStackParamList['Review']): Review {
  const dispatch = useAppDispatch();
  const videoPath = getVideoPath(useServices().files, recordingId);
  const { hand, bodyHeightCm } = useAppSelector(selectPreferences);
  const hasFreeAutoTrim = useAppSelector(
    state =>
      getRemainingAutoTrimCount(state.subscription.autoTrimsUsed) > 0 ||
      selectPendingRecording(state, recordingId)?.hasUsedAutoTrim === true,
  );
  const hasUnlimitedAutoTrim = useProFeature('unlimitedAutoTrim').isUnlocked;
  const canSaveSeveral = useProFeature('multipleRounds').isUnlocked;

  const createRequest = (range?: TimeRange): AnalysisRequest => ({
    videoPath,
    hand,
    bodyHeightCm,
    hintTimesMs,
    range,
    maxRoundCount: canSaveSeveral && !hasOneRound ? undefined : 1,
  });
  const [request, setRequest] = useState(() =>
    hasUnlimitedAutoTrim || hasFreeAutoTrim ? createRequest() : null,
  );
  const [lastRange, setLastRange] = useState<TimeRange>();
  const analysis = useAnalysis(request);

  // The player can buy PRO from the manual trim step.
  const startAutoTrim = useEffectEvent(() =>
    setRequest(current => current ?? createRequest()),
  );
  useEffect(() => {
    if (hasUnlimitedAutoTrim) {
      startAutoTrim();
    }
  }, [hasUnlimitedAutoTrim]);

  const hasAutoTrimSucceeded =
    analysis.status === 'done' &&
    analysis.result.quality !== 'failed' &&
    request?.range === undefined;
  useEffect(() => {
    if (hasAutoTrimSucceeded) {
      dispatch(consumeAutoTrim(recordingId));
    }
  }, [dispatch, hasAutoTrimSucceeded, recordingId]);

  return {
    videoPath,
    analysis: request && analysis,
    manualRange: request ? request.range : lastRange,
    analyzeRange(range) {
      setLastRange(range);
      setRequest(createRequest(range));
    },
    returnToTrim: () => setRequest(null),
    retryAnalysis: () => setRequest(createRequest(request?.range)),
    async switchHand(nextHand) {
      if (await dispatch(savePreferences({ hand: nextHand }))) {
        setRequest({ ...createRequest(request?.range), hand: nextHand });
      }
    },
  };
}
