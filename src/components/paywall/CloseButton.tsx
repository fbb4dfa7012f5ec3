import { useNavigation } from '@react-navigation/native';
import { X } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { IconButton } from '../IconButton';

export function CloseButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
  );
}
