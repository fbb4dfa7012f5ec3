import type { ReactElement } from 'react';
import { QUALITY_REASON_TEXT } from '../../coaching/qualityText';
import { useAppSelector } from '../../hooks/useStore';
import { selectRecordingById } from '../../store/roundSelectors';
import { TriangleAlert } from '../../theme/icons';
import { Banner } from '../Banner';

/** Explains why a Usable round stays out of the baseline, and what to change. */
export function UsableBanner({
  recordingId,
}: {
  recordingId: string;
}): ReactElement {
  const recording = useAppSelector(state =>
    selectRecordingById(state, recordingId),
  );
  const reasons = (recording?.qualityReasons ?? []).map(
    reason => QUALITY_REASON_TEXT[reason],
  );
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={['Usable', ...reasons.map(reason => reason.title)].join(' · ')}
      message={[
        'These numbers are less certain, so they stay out of your baseline.',
        ...reasons.map(reason => reason.advice),
      ].join(' ')}
    />
  );
}
