import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import {
  discardRecording,
  saveRecording,
  type SaveRecordingRequest,
} from '../../store/captureThunks';
import { getRoundId } from '../../store/createRounds';
import { useAppDispatch } from '../useStore';

export interface ReviewExit {
  isSaving: boolean;
  isConfirmingDiscard: boolean;
  /** Saves, and opens the round or the list of rounds. */
  saveRounds(request: Omit<SaveRecordingRequest, 'recordingId'>): Promise<void>;
  /** Removes the recording and opens the Setup guide. */
  retryRecording(): void;
  requestDiscard(): void;
  cancelDiscard(): void;
}

/**
 * The ways out of the Review screen. Each either saves or removes the pending
 * recording. While `shouldConfirmDiscard`, going back asks first. During a
 * save, it does nothing.
 */
export function useReviewExit(
  recordingId: string,
  shouldConfirmDiscard: boolean,
): ReviewExit {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootScreenProps<'Review'>['navigation']>();
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // A second tap can arrive before `isSaving` updates.
  const phase = useRef<'open' | 'saving' | 'leaving'>('open');

  usePreventRemove(true, ({ data }) => {
    if (phase.current === 'saving') {
      return;
    }
    if (phase.current === 'leaving') {
      navigation.dispatch(data.action);
    } else if (shouldConfirmDiscard) {
      setIsConfirmingDiscard(true);
    } else {
      dispatch(discardRecording(recordingId));
      navigation.dispatch(data.action);
    }
  });

  return {
    isSaving,
    isConfirmingDiscard,
    async saveRounds(request) {
      if (phase.current !== 'open') {
        return;
      }
      phase.current = 'saving';
      setIsSaving(true);
      const isSaved = await dispatch(
        saveRecording({ ...request, recordingId }),
      );
      phase.current = isSaved ? 'leaving' : 'open';
      if (!isSaved) {
        setIsSaving(false);
      } else if (request.result.rounds.length === 1) {
        navigation.replace('RoundDetail', {
          roundId: getRoundId(recordingId, 0),
        });
      } else {
        navigation.popTo('Tabs', { screen: 'Rounds' });
      }
    },
    retryRecording() {
      if (phase.current !== 'open') {
        return;
      }
      phase.current = 'leaving';
      setIsConfirmingDiscard(false);
      dispatch(discardRecording(recordingId));
      navigation.replace('Capture');
    },
    requestDiscard: () => setIsConfirmingDiscard(true),
    cancelDiscard: () => setIsConfirmingDiscard(false),
  };
}
