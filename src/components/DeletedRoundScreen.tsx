import type { ReactElement } from 'react';
import { SearchX } from '../theme/icons';
import { GoBackButton } from './GoBackButton';
import { Screen } from './Screen';
import { StateMessage } from './StateMessage';

export function DeletedRoundScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title} layout="singleColumn" footer={<GoBackButton />}>
      <StateMessage
        icon={SearchX}
        title="This round is gone"
        message="It has been deleted from this phone."
      />
    </Screen>
  );
}
