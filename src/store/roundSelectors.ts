import { getSample, SAMPLE_ID } from '../storage/sample';
import type { Recording, Round } from '../storage/schemas';
import type { RootState } from './createStore';

/** Finds a saved round or the sample round. */
export function selectRoundById(
  state: RootState,
  roundId: string,
): Round | undefined {
  return roundId === SAMPLE_ID
    ? getSample().round
    : state.recordings.rounds.find(round => round.id === roundId);
}

/** Finds a saved recording or the sample's recording. */
export function selectRecordingById(
  state: RootState,
  recordingId: string,
): Recording | undefined {
  return recordingId === SAMPLE_ID
    ? getSample().recording
    : state.recordings.recordings.find(({ id }) => id === recordingId);
}
