import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useProFeature } from '../../hooks/useProFeature';
import type { ProgramSession } from '../../storage/coachingRecords';
import { Play, RotateCcw } from '../../theme/icons';
import { Button } from '../Button';

interface ProgramActionProps {
  nextSession: ProgramSession | undefined;
  isLocked: boolean;
  onStart(session: ProgramSession): void;
  onRestart(): void;
}

/** The program's primary action: the next session, the paywall before it, or a new program. */
export function ProgramAction({
  nextSession,
  isLocked,
  onStart,
  onRestart,
}: ProgramActionProps): ReactElement {
  const navigation = useNavigation();
  const { openPaywall } = useProFeature('fullProgram');
  if (isLocked) {
    return <Button label="Unlock weeks 2 to 4" onPress={openPaywall} />;
  }
  if (!nextSession) {
    return (
      <Button
        label="Start a new program"
        icon={RotateCcw}
        onPress={onRestart}
      />
    );
  }
  return (
    <Button
      label={`Start week ${nextSession.programWeek}, session ${nextSession.session}`}
      icon={Play}
      onPress={() => {
        onStart(nextSession);
        navigation.navigate('Drill', {
          drillId: nextSession.drillId,
          sessionId: nextSession.id,
        });
      }}
    />
  );
}
