import type { ReactElement } from 'react';
import type { QualityReason } from '../../analysis/types';
import { QUALITY_REASON_TEXT } from '../../coaching/qualityText';
import {
  EyeOff,
  Hash,
  Lightbulb,
  UserRoundX,
  Vibrate,
  type LucideIcon,
} from '../../theme/icons';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

const REASON_ICONS: Record<QualityReason, LucideIcon> = {
  personOutOfFrame: UserRoundX,
  tooDark: Lightbulb,
  tooFewDarts: Hash,
  occludedArm: EyeOff,
  cameraMoved: Vibrate,
};

export function QualityReasonList({
  reasons,
}: {
  reasons: QualityReason[];
}): ReactElement | null {
  if (reasons.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {reasons.map(reason => (
        <ListRow
          key={reason}
          icon={REASON_ICONS[reason]}
          title={QUALITY_REASON_TEXT[reason].title}
          detail={QUALITY_REASON_TEXT[reason].advice}
        />
      ))}
    </ListCard>
  );
}
