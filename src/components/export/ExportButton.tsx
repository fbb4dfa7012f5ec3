import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Share } from '../../theme/icons';
import { IconButton } from '../IconButton';

export function ExportButton({ roundId }: { roundId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Share}
      label="Export"
      onPress={() => navigation.navigate('Export', { roundId })}
    />
  );
}
