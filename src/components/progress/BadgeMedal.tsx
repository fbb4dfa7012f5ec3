import type { ReactElement } from 'react';
import type { BadgeId } from '../../storage/coachingRecords';
import { colors } from '../../theme';
import {
  Award,
  Crown,
  Flag,
  Flame,
  GraduationCap,
  Layers,
  Medal,
  type LucideIcon,
} from '../../theme/icons';
import { SegmentRing } from '../SegmentRing';

const BADGE_ICONS: Record<BadgeId, LucideIcon> = {
  firstRound: Flag,
  rounds10: Layers,
  rounds50: Medal,
  rounds100: Crown,
  streak7: Flame,
  index80: Award,
  programComplete: GraduationCap,
};

interface BadgeMedalProps {
  badgeId: BadgeId;
  isEarned: boolean;
  size: number;
}

export function BadgeMedal({
  badgeId,
  isEarned,
  size,
}: BadgeMedalProps): ReactElement {
  const Icon = BADGE_ICONS[badgeId];
  return (
    <SegmentRing size={size} fraction={isEarned ? 1 : 0} color={colors.warning}>
      <Icon
        size={Math.round(size * 0.42)}
        color={isEarned ? colors.warning : colors.textMuted}
      />
    </SegmentRing>
  );
}
