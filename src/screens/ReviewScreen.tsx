import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { AnalysisFailureView } from '../components/review/AnalysisFailureView';
import { ProcessingView } from '../components/review/ProcessingView';
import { QualityResultView } from '../components/review/QualityResultView';
import { TrimView } from '../components/review/TrimView';
import { useReview } from '../hooks/review/useReview';
import { useReviewExit } from '../hooks/review/useReviewExit';
import { useKeepAwake } from '../hooks/useKeepAwake';
import type { RootScreenProps } from '../navigation/routes';

export function ReviewScreen({
  route: { params },
}: RootScreenProps<'Review'>): ReactElement {
  useKeepAwake();
  const review = useReview(params);
  const { analysis, manualRange } = review;
  const isRejected =
    analysis?.status === 'done' &&
    analysis.result.quality === 'failed' &&
    !manualRange;
  const exit = useReviewExit(params.recordingId, !isRejected);
  const [trimAttemptIndex, setTrimAttemptIndex] = useState(0);

  return (
    <>
      {analysis === null && (
        <TrimView
          key={trimAttemptIndex}
          videoPath={review.videoPath}
          initialRange={manualRange}
          onConfirm={review.analyzeRange}
          onReload={() => setTrimAttemptIndex(trimAttemptIndex + 1)}
          onRecordAgain={exit.requestDiscard}
        />
      )}
      {analysis?.status === 'running' && (
        <ProcessingView
          analysis={analysis}
          showsRounds={!params.hasOneRound}
          onCancel={manualRange ? review.returnToTrim : exit.requestDiscard}
        />
      )}
      {analysis?.status === 'failed' && (
        <AnalysisFailureView
          failure={analysis.failure}
          onRetryAnalysis={review.retryAnalysis}
          onRecordAgain={exit.requestDiscard}
        />
      )}
      {analysis?.status === 'done' && (
        <QualityResultView
          result={analysis.result}
          review={review}
          exit={exit}
        />
      )}
      <ConfirmSheet
        isVisible={exit.isConfirmingDiscard}
        title="Discard this recording?"
        message="It has not been saved, and its video will be deleted."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        onConfirm={exit.retryRecording}
        onCancel={exit.cancelDiscard}
      />
    </>
  );
}
