import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deleteAllData } from '../../store/storageThunks';
import { isRenewing } from '../../subscription/plans';
import { ConfirmSheet } from '../ConfirmSheet';

const MESSAGE =
  'Every round, video, game, badge and setting is removed from this phone. There is no backup, so this cannot be undone.';

interface DeleteAllSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function DeleteAllSheet({
  isVisible,
  onClose,
}: DeleteAllSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isPro, source } = useAppSelector(state => state.subscription);
  const planNote = isRenewing(source)
    ? 'You keep PRO, and your subscription is not cancelled.'
    : 'You keep PRO.';
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Delete all data?"
      message={isPro ? `${MESSAGE} ${planNote}` : MESSAGE}
      confirmLabel="Delete everything"
      onConfirm={() => {
        onClose();
        dispatch(deleteAllData());
      }}
      onCancel={onClose}
    />
  );
}
