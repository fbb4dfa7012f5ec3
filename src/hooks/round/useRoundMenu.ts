import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { Round } from '../../storage/schemas';
import type { WriteThunk } from '../../store/createWriteThunk';
import { selectRounds } from '../../store/recordingsSlice';
import { deleteRecording, deleteRound } from '../../store/roundThunks';
import { useAppDispatch, useAppSelector } from '../useStore';

type SheetName = 'menu' | 'rename' | 'deleteRound' | 'deleteRecording';

interface RoundMenuState {
  visibleSheet: SheetName | null;
  /** The number of rounds in the round's recording, itself included. */
  recordingRoundCount: number;
  openMenu(): void;
  closeSheet(): void;
  /** Closes the menu. `showQueuedSheet` opens `sheetName` once it is hidden. */
  queueSheet(sheetName: SheetName): void;
  showQueuedSheet(): void;
  confirmDeleteRound(): void;
  confirmDeleteRecording(): void;
}

export function useRoundMenu(round: Round): RoundMenuState {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const queuedSheet = useRef<SheetName | null>(null);
  const recordingRoundCount = useAppSelector(
    state =>
      selectRounds(state).filter(
        ({ recordingId }) => recordingId === round.recordingId,
      ).length,
  );

  // Leaving first keeps the missing-round state out of the transition.
  const leaveAndDelete = (deletion: WriteThunk): void => {
    setVisibleSheet(null);
    navigation.goBack();
    dispatch(deletion);
  };

  return {
    visibleSheet,
    recordingRoundCount,
    openMenu: () => setVisibleSheet('menu'),
    closeSheet: () => setVisibleSheet(null),
    queueSheet: sheetName => {
      queuedSheet.current = sheetName;
      setVisibleSheet(null);
    },
    showQueuedSheet: () => {
      setVisibleSheet(queuedSheet.current);
      queuedSheet.current = null;
    },
    confirmDeleteRound: () => leaveAndDelete(deleteRound(round.id)),
    confirmDeleteRecording: () =>
      leaveAndDelete(deleteRecording(round.recordingId)),
  };
}
