import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import { AboutSection } from '../components/settings/AboutSection';
import { DataSection } from '../components/settings/DataSection';
import { PlanCard } from '../components/settings/PlanCard';
import { PracticeSection } from '../components/settings/PracticeSection';
import { ReminderSection } from '../components/settings/ReminderSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen
      title="Settings"
      aside={
        <>
          <ReminderSection />
          <DataSection />
          <AboutSection />
        </>
      }
    >
      <PlanCard />
      <PracticeSection />
    </Screen>
  );
}
