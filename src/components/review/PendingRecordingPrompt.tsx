import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useStore } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { navigationRef } from '../../navigation/navigationRef';
import {
  discardRecording,
  selectLatestPendingRecording,
  selectPendingRecording,
} from '../../store/captureThunks';
import type { RootState } from '../../store/createStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

/** Offers the latest recording that an earlier launch left unsaved. Dismissing it keeps the video for the next launch. */
export function PendingRecordingPrompt(): ReactElement | null {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [recording] = useState(() =>
    selectLatestPendingRecording(store.getState()),
  );
  const [isAnswered, setIsAnswered] = useState(false);
  const canProcess = useAppSelector(
    state =>
      state.profile !== null &&
      recording !== undefined &&
      selectPendingRecording(state, recording.id) !== undefined,
  );
  if (!recording) {
    return null;
  }

  const processRecording = (): void => {
    setIsAnswered(true);
    navigationRef.navigate('Review', {
      recordingId: recording.id,
      hintTimesMs: [],
      hasOneRound: false,
    });
  };

  return (
    <Sheet
      isVisible={canProcess && !isAnswered}
      title="Finish your last recording?"
      onClose={() => setIsAnswered(true)}
    >
      <AppText color="textMuted">
        Throwprint closed before it saved your recording from{' '}
        {moment(recording.createdAt).format('dddd D MMMM [at] HH:mm')}.
      </AppText>
      <Button label="Analyse it" onPress={processRecording} />
      <Button
        label="Discard"
        variant="danger"
        onPress={() => dispatch(discardRecording(recording.id))}
      />
    </Sheet>
  );
}
