import type { ReactElement } from 'react';
import { useRoundMenu } from '../../hooks/round/useRoundMenu';
import type { Round } from '../../storage/schemas';
import { Ellipsis, Pencil, Trash2, VideoOff } from '../../theme/icons';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { RenameSheet } from './RenameSheet';

/** The button that offers Rename and Delete, with their sheets. */
export function RoundMenu({ round }: { round: Round }): ReactElement {
  const menu = useRoundMenu(round);
  const { visibleSheet, recordingRoundCount } = menu;
  const isRecordingShared = recordingRoundCount > 1;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        onPress={menu.openMenu}
      />
      <Sheet
        isVisible={visibleSheet === 'menu'}
        title={round.name}
        onClose={menu.closeSheet}
        onHidden={menu.showQueuedSheet}
      >
        <ListCard>
          <ListRow
            icon={Pencil}
            title="Rename"
            onPress={() => menu.queueSheet('rename')}
          />
          <ListRow
            icon={Trash2}
            variant="danger"
            title="Delete round"
            onPress={() => menu.queueSheet('deleteRound')}
          />
          {isRecordingShared && (
            <ListRow
              icon={VideoOff}
              variant="danger"
              title="Delete whole recording"
              detail={`${recordingRoundCount} rounds and their video`}
              onPress={() => menu.queueSheet('deleteRecording')}
            />
          )}
        </ListCard>
      </Sheet>
      <RenameSheet
        round={round}
        isVisible={visibleSheet === 'rename'}
        onClose={menu.closeSheet}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'deleteRound'}
        title="Delete this round?"
        message={
          isRecordingShared
            ? 'The video and the other rounds of this recording stay. You cannot undo this.'
            : 'Its video goes with it, and your progress is updated. You cannot undo this.'
        }
        confirmLabel="Delete"
        onConfirm={menu.confirmDeleteRound}
        onCancel={menu.closeSheet}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'deleteRecording'}
        title="Delete the whole recording?"
        message={`Its ${recordingRoundCount} rounds and their video go with it, and your progress is updated. You cannot undo this.`}
        confirmLabel={`Delete ${recordingRoundCount} rounds`}
        onConfirm={menu.confirmDeleteRecording}
        onCancel={menu.closeSheet}
      />
    </>
  );
}
