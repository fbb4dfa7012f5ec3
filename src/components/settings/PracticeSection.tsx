import { useState, type ReactElement } from 'react';
import { formatBodyHeight } from '../../coaching/bodyHeight';
import { FOCUS_TEXT } from '../../coaching/focus';
import { usePreferences } from '../../hooks/settings/usePreferences';
import { WEEKLY_GOAL_RANGE } from '../../storage/schemas';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { ControlRow } from './ControlRow';
import { FocusSheet } from './FocusSheet';
import { HeightForm } from './HeightForm';
import { Stepper } from './Stepper';

const HAND_SEGMENTS = [
  { value: 'L', label: 'Left' },
  { value: 'R', label: 'Right' },
] as const;

const UNIT_SEGMENTS = [
  { value: 'metric', label: 'cm' },
  { value: 'imperial', label: 'inches' },
] as const;

export function PracticeSection(): ReactElement {
  const [preferences, saveChanges] = usePreferences();
  const [openSheet, setOpenSheet] = useState<'focus' | 'height' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { bodyHeightCm } = preferences;

  return (
    <Section title="Your practice">
      <ListCard>
        <ControlRow title="Throwing hand">
          <SegmentedControl
            label="Throwing hand"
            segments={HAND_SEGMENTS}
            value={preferences.hand}
            onChange={hand => saveChanges({ hand })}
          />
        </ControlRow>
        <ControlRow title="Weekly goal" detail="Rounds a week">
          <Stepper
            label="weekly goal"
            value={preferences.weeklyGoal}
            range={WEEKLY_GOAL_RANGE}
            onChange={weeklyGoal => saveChanges({ weeklyGoal })}
          />
        </ControlRow>
        <ControlRow title="Units">
          <SegmentedControl
            label="Units"
            segments={UNIT_SEGMENTS}
            value={preferences.units}
            onChange={units => saveChanges({ units })}
          />
        </ControlRow>
        <ListRow
          title="Focus"
          detail={FOCUS_TEXT[preferences.focus].title}
          onPress={() => setOpenSheet('focus')}
        />
        <ListRow
          title="Height"
          detail={
            bodyHeightCm === null
              ? 'Optional, improves accuracy'
              : formatBodyHeight(bodyHeightCm, preferences.units)
          }
          onPress={() => setOpenSheet('height')}
        />
      </ListCard>
      <FocusSheet
        isVisible={openSheet === 'focus'}
        focus={preferences.focus}
        onSelect={focus => saveChanges({ focus })}
        onClose={closeSheet}
      />
      <Sheet
        isVisible={openSheet === 'height'}
        title="Your height"
        onClose={closeSheet}
      >
        <HeightForm onClose={closeSheet} />
      </Sheet>
    </Section>
  );
}
