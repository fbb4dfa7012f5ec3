import { Settings } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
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
