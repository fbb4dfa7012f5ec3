import { useState, type ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { MAX_ROUND_NAME_LENGTH, type Round } from '../../storage/schemas';
import { renameRound } from '../../store/roundThunks';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface RenameSheetProps {
  round: Round;
  isVisible: boolean;
  onClose(): void;
}

/** Only Cancel discards the draft; dismissing the sheet keeps it. */
export function RenameSheet({
  round,
  isVisible,
  onClose,
}: RenameSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(round.name);
  const [error, setError] = useState<string>();

  const changeDraft = (text: string): void => {
    setDraft(text);
    setError(undefined);
  };

  const cancelRename = (): void => {
    changeDraft(round.name);
    onClose();
  };

  const saveName = async (): Promise<void> => {
    const name = draft.trim();
    if (name === '') {
      setError('Enter a name.');
    } else if (await dispatch(renameRound(round.id, name))) {
      changeDraft(name);
      onClose();
    } else {
      // The sheet covers the app's failure notice.
      setError('The name was not saved. Check your free space and try again.');
    }
  };

  return (
    <Sheet isVisible={isVisible} title="Rename round" onClose={onClose}>
      <TextField
        label="Name"
        value={draft}
        error={error}
        maxLength={MAX_ROUND_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={changeDraft}
        onSubmitEditing={saveName}
      />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={cancelRename} />
        <Button label="Save" onPress={saveName} />
      </ButtonRow>
    </Sheet>
  );
}
