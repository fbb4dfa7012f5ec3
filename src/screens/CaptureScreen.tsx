import { useEffect, type ReactElement } from 'react';
import { CaptureView } from '../components/capture/CaptureView';
import { OpenSettingsButton } from '../components/capture/OpenSettingsButton';
import { PermissionDeniedMessage } from '../components/capture/PermissionDeniedMessage';
import { Screen } from '../components/Screen';
import { useCameraPermission } from '../hooks/capture/useCameraPermission';

export function CaptureScreen(): ReactElement {
  const { permission, requestPermission } = useCameraPermission();

  useEffect(() => {
    if (permission === 'notDetermined') {
      requestPermission();
    }
  }, [permission, requestPermission]);

  switch (permission) {
    case 'granted':
      return <CaptureView />;
    case 'notDetermined':
      return <Screen title="Set up your phone" />;
    case 'denied':
      return (
        <Screen
          title="Set up your phone"
          layout="singleColumn"
          footer={<OpenSettingsButton />}
        >
          <PermissionDeniedMessage />
        </Screen>
      );
  }
}
