import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Video } from '../theme/icons';
import { Button } from './Button';

export function RecordButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Record a round"
      icon={Video}
      onPress={() => navigation.navigate('Capture')}
    />
  );
}
