import type { ReactElement } from 'react';
import { ChartNoAxesColumn, PersonStanding, Spline } from '../../theme/icons';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { ProPrompt } from '../ProPrompt';

/** Lists what the data package holds. */
export function DataContents({
  isUnlocked,
}: {
  isUnlocked: boolean;
}): ReactElement {
  return (
    <>
      {!isUnlocked && <ProPrompt feature="dataExport" />}
      <ListCard>
        <ListRow
          icon={ChartNoAxesColumn}
          title="The round"
          detail="Consistency, level and the five metrics"
        />
        <ListRow
          icon={Spline}
          title="Each dart"
          detail="Timing, release point and hand path"
        />
        <ListRow
          icon={PersonStanding}
          title="Pose frames"
          detail="Your joints in every measured frame"
        />
      </ListCard>
    </>
  );
}
