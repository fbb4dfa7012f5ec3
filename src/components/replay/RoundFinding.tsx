import type { ReactElement } from 'react';
import { describeFinding } from '../../coaching/finding';
import { useRoundCoaching } from '../../hooks/round/useRoundCoaching';
import type { Round, Units } from '../../storage/schemas';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { stripStyles } from './DartMetrics';

/** Repeats Round detail's finding, which tells the player what to look for among the three darts. */
export function RoundFinding({
  round,
  units,
}: {
  round: Round;
  units: Units;
}): ReactElement {
  const { finding } = useRoundCoaching(round);
  return (
    <Card style={stripStyles.strip}>
      <AppText variant="bodyStrong">{describeFinding(finding, units)}</AppText>
    </Card>
  );
}
