import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from './Button';

export function GoBackButton(): ReactElement {
  const navigation = useNavigation();
  return <Button label="Go back" onPress={() => navigation.goBack()} />;
}
