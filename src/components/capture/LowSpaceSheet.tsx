import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { getDiskSpaceLevel } from '../../capture/diskSpace';
import { formatBytes } from '../../storage/formatBytes';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

interface LowSpaceSheetProps {
  /** Null hides the sheet. */
  freeBytes: number | null;
  onClose(shouldRecord: boolean): void;
}

export function LowSpaceSheet({
  freeBytes,
  onClose,
}: LowSpaceSheetProps): ReactElement {
  const navigation = useNavigation();
  // The text must not change while the sheet slides away.
  const [shownBytes, setShownBytes] = useState(0);
  if (freeBytes !== null && freeBytes !== shownBytes) {
    setShownBytes(freeBytes);
  }
  const canRecord = getDiskSpaceLevel(shownBytes) !== 'full';
  const openSettings = (): void => {
    onClose(false);
    navigation.navigate('Settings');
  };
  return (
    <Sheet
      isVisible={freeBytes !== null}
      title={
        canRecord ? 'Storage is running low' : 'Not enough space to record'
      }
      onClose={() => onClose(false)}
    >
      <AppText color="textMuted">
        Your phone has {formatBytes(shownBytes)} free.
        {canRecord && ' Recording will stop before it fills up.'} You can remove
        old videos in Settings and keep their numbers.
      </AppText>
      {canRecord ? (
        <Button label="Record anyway" onPress={() => onClose(true)} />
      ) : (
        <Button label="Go to Settings" onPress={openSettings} />
      )}
      <Button
        label="Cancel"
        variant="secondary"
        onPress={() => onClose(false)}
      />
    </Sheet>
  );
}
