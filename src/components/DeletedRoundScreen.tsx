import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SearchX } from '../theme/icons';
import { Button } from './Button';
import { Screen } from './Screen';
import { StateMessage } from './StateMessage';

export function DeletedRoundScreen({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      layout="singleColumn"
      footer={<Button label="Go back" onPress={() => navigation.goBack()} />}
    >
      <StateMessage
        icon={SearchX}
        title="This round is gone"
        message="It has been deleted from this phone."
      />
    </Screen>
  );
}
