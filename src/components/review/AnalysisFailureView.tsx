import type { ReactElement } from 'react';
import type { AnalysisFailure } from '../../hooks/review/useAnalysis';
import { VideoOff } from '../../theme/icons';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Screen } from '../Screen';
import { StateMessage } from '../StateMessage';

const FAILURE_TEXT: Record<
  AnalysisFailure,
  { title: string; message: string }
> = {
  unreadable: {
    title: 'This video could not be read',
    message: 'The recording may have been cut off. Nothing was saved.',
  },
  tooLong: {
    title: 'This video is too long',
    message: 'Throwprint measures recordings of up to 10 minutes.',
  },
  diskFull: {
    title: 'Your phone is full',
    message: 'Free up some space, then try again. Your recording is kept.',
  },
  unknown: {
    title: 'The analysis stopped',
    message: 'Your recording is kept. Close other apps and try again.',
  },
};

interface AnalysisFailureViewProps {
  failure: AnalysisFailure;
  onRetryAnalysis(): void;
  onRecordAgain(): void;
}

export function AnalysisFailureView({
  failure,
  onRetryAnalysis,
  onRecordAgain,
}: AnalysisFailureViewProps): ReactElement {
  const canRetry = failure !== 'tooLong';
  return (
    <Screen
      title="Your recording"
      layout="singleColumn"
      footer={
        <ButtonRow minCellWidth={200}>
          {canRetry && <Button label="Try again" onPress={onRetryAnalysis} />}
          <Button
            label="Record again"
            variant={canRetry ? 'secondary' : 'primary'}
            onPress={onRecordAgain}
          />
        </ButtonRow>
      }
    >
      <StateMessage
        icon={VideoOff}
        iconColor="error"
        {...FAILURE_TEXT[failure]}
      />
    </Screen>
  );
}
