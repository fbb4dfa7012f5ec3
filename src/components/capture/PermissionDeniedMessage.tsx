import type { ReactElement } from 'react';
import { CameraOff } from '../../theme/icons';
import { StateMessage } from '../StateMessage';

export function PermissionDeniedMessage(): ReactElement {
  return (
    <StateMessage
      icon={CameraOff}
      iconColor="warning"
      title="Camera access is off"
      message="Throwprint needs the camera to see your throw. Turn on Camera in Settings, then come back here."
    />
  );
}
