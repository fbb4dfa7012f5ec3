import { useNavigation } from '@react-navigation/native';
import { Video } from 'lucide-react-native';
import type { ReactElement } from 'react';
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
