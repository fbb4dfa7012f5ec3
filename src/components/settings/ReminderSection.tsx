import type { ReactElement } from 'react';
import { useReminderSettings } from '../../hooks/settings/useReminderSettings';
import { useServices } from '../../hooks/useServices';
import { BellOff } from '../../theme/icons';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { Section } from '../Section';
import { SwitchRow } from './SwitchRow';

export function ReminderSection(): ReactElement {
  const { system } = useServices();
  const { enabledReminders, isBlocked, toggleReminder } = useReminderSettings();
  return (
    <Section title="Reminders">
      <ListCard>
        <SwitchRow
          title="Weekly goal"
          detail="Friday evening, unless you have met it"
          isOn={enabledReminders.hasWeeklyGoalReminder}
          onToggle={() => toggleReminder('hasWeeklyGoalReminder')}
        />
        <SwitchRow
          title="Monthly summary"
          detail="On the morning of the 1st"
          isOn={enabledReminders.hasMonthlySummaryReminder}
          onToggle={() => toggleReminder('hasMonthlySummaryReminder')}
        />
      </ListCard>
      {isBlocked && (
        <>
          <Banner
            tone="warning"
            icon={BellOff}
            title="Notifications are off"
            message="Allow them for Throwprint in your phone’s settings to get reminders."
          />
          <Button
            label="Open phone settings"
            variant="secondary"
            onPress={() => system.openAppSettings()}
          />
        </>
      )}
    </Section>
  );
}
