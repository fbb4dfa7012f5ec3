import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { Settings } from '../../theme/icons';
import { Button } from '../Button';

export function OpenSettingsButton(): ReactElement {
  const { system } = useServices();
  return (
    <Button
      label="Open Settings"
      icon={Settings}
      onPress={() => system.openAppSettings()}
    />
  );
}
