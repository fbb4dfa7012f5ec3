import type { ReactElement } from 'react';
import { ChartNoAxesColumn, PersonStanding, Spline } from '../../theme/icons';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { HandPathsArt } from '../HandPathsArt';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { ProPrompt } from '../ProPrompt';

/** Lists what the data package holds. */
export function DataContents({
  isUnlocked,
}: {
  isUnlocked: boolean;
}): ReactElement {
  const picture = <HandPathsArt height={112} />;
  return (
    <>
      {isUnlocked ? (
        <Card>
          {picture}
          <AppText variant="detail" color="textMuted" align="center">
            A ZIP of three JSON files, for you or your coach. It holds no video.
          </AppText>
        </Card>
      ) : (
        <ProPrompt feature="dataExport">{picture}</ProPrompt>
      )}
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
