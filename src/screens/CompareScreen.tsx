import { useState, type ReactElement } from 'react';
import { Comparison } from '../components/compare/Comparison';
import { LockedComparison } from '../components/compare/LockedComparison';
import { RoundPicker } from '../components/compare/RoundPicker';
import { DeletedRoundScreen } from '../components/DeletedRoundScreen';
import { RecordButton } from '../components/RecordButton';
import { Screen } from '../components/Screen';
import { StateMessage } from '../components/StateMessage';
import { useComparedRounds } from '../hooks/replay/useComparedRounds';
import { useProFeature } from '../hooks/useProFeature';
import type { RootScreenProps } from '../navigation/routes';
import { ROUND_LETTERS } from '../replay/comparison';
import { Columns2 } from '../theme/icons';

export function CompareScreen({
  route,
}: RootScreenProps<'Compare'>): ReactElement {
  const { isUnlocked, openPaywall } = useProFeature('compare');
  const { first, second, choices, replaceRound } = useComparedRounds(
    route.params.roundId,
  );
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);

  if (!isUnlocked) {
    return <LockedComparison onUnlock={openPaywall} />;
  }
  if (!first) {
    return <DeletedRoundScreen title="Compare" />;
  }
  if (!second) {
    return (
      <Screen title="Compare" layout="singleColumn" footer={<RecordButton />}>
        <StateMessage
          icon={Columns2}
          title="Compare needs two rounds"
          message="Record another to see them side by side."
        />
      </Screen>
    );
  }
  if (pickerIndex !== null) {
    return (
      <RoundPicker
        title={`Choose round ${ROUND_LETTERS[pickerIndex]}`}
        rounds={choices}
        excludedRoundId={pickerIndex === 0 ? second.id : first.id}
        onPick={round => {
          replaceRound(pickerIndex, round);
          setPickerIndex(null);
        }}
        onClose={() => setPickerIndex(null)}
      />
    );
  }
  return <Comparison rounds={[first, second]} onChangeRound={setPickerIndex} />;
}
