import type { ReactElement } from 'react';
import { NoticeToast } from '../components/NoticeToast';
import { BadgeCelebration } from '../components/progress/BadgeCelebration';
import { PendingRecordingPrompt } from '../components/review/PendingRecordingPrompt';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useReminderSync } from '../hooks/useReminderSync';
import { RootNavigator } from './RootNavigator';

/** The navigator, with the overlays and synchronisation that outlive any screen. */
export function AppShell(): ReactElement {
  useEntitlementSync();
  useReminderSync();
  return (
    <>
      <RootNavigator />
      <PendingRecordingPrompt />
      <BadgeCelebration />
      <NoticeToast />
    </>
  );
}
