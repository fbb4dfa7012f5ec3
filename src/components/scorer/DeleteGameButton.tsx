import { useState, type ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteGame } from '../../store/gameThunks';
import { Trash2 } from '../../theme/icons';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';

interface DeleteGameButtonProps {
  gameId: string;
  onDeleted?(): void;
}

export function DeleteGameButton({
  gameId,
  onDeleted,
}: DeleteGameButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    if (await dispatch(deleteGame(gameId))) {
      onDeleted?.();
    }
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        label="Delete game"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete this game?"
        message="Its scores and statistics will be gone for good."
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
