import { useState, type ReactElement } from 'react';
import type { AnalysisResult } from '../../analysis/types';
import { formatCount } from '../../coaching/metricFormat';
import type { Review } from '../../hooks/review/useReview';
import type { ReviewExit } from '../../hooks/review/useReviewExit';
import { Info, RotateCcw, Scissors } from '../../theme/icons';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { AutoTrimCount } from '../capture/AutoTrimCount';
import { Screen } from '../Screen';
import { DartTimeList } from './DartTimeList';
import { HandMismatchCard } from './HandMismatchCard';
import { QualityReasonList } from './QualityReasonList';
import { QualityVerdict } from './QualityVerdict';
import { RoundChecklist } from './RoundChecklist';

interface QualityResultViewProps {
  result: AnalysisResult;
  review: Review;
  exit: ReviewExit;
}

export function QualityResultView({
  result,
  review,
  exit,
}: QualityResultViewProps): ReactElement {
  const [selectedRounds, setSelectedRounds] = useState(result.rounds);
  const isFailed = result.quality === 'failed';
  const isManual = review.manualRange !== undefined;
  const hasSeveralRounds = result.rounds.length > 1;

  const footer = (
    <>
      {isManual && isFailed && (
        <Button
          label="Trim again"
          icon={Scissors}
          onPress={review.returnToTrim}
        />
      )}
      <ButtonRow>
        <Button
          label="Retry"
          icon={RotateCcw}
          variant={isFailed && !isManual ? 'primary' : 'secondary'}
          onPress={hasSeveralRounds ? exit.requestDiscard : exit.retryRecording}
        />
        <Button
          label={
            hasSeveralRounds
              ? `Save ${formatCount(selectedRounds.length, 'round')}`
              : 'Save'
          }
          variant={isFailed ? 'secondary' : 'primary'}
          disabled={isFailed || selectedRounds.length === 0}
          isBusy={exit.isSaving}
          onPress={() =>
            exit.saveRounds({
              result: { ...result, rounds: selectedRounds },
              autoTrimmed: !isManual,
            })
          }
        />
      </ButtonRow>
    </>
  );

  const details = (
    <>
      <QualityReasonList reasons={result.qualityReasons} />
      {result.rounds.length === 1 && (
        <DartTimeList darts={result.rounds[0].darts} />
      )}
      <HandMismatchCard
        detectedHand={result.detectedHand}
        onSwitchHand={review.switchHand}
      />
      {!isFailed && result.incompleteVisitCount > 0 && (
        <Banner
          tone="info"
          icon={Info}
          title={`${formatCount(result.incompleteVisitCount, 'visit')} skipped`}
          message="A round needs three clear darts in a row."
        />
      )}
      {hasSeveralRounds && (
        <RoundChecklist
          rounds={result.rounds}
          selectedRounds={selectedRounds}
          onChange={setSelectedRounds}
        />
      )}
      {!isManual && <AutoTrimCount />}
    </>
  );

  return (
    <Screen
      title="Your recording"
      layout="centered"
      aside={details}
      footer={footer}
    >
      <QualityVerdict result={result} />
    </Screen>
  );
}
