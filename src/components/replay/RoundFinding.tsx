import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeFinding } from '../../coaching/finding';
import { computeRoundCoaching } from '../../coaching/roundCoaching';
import { useAppSelector } from '../../hooks/useStore';
import type { Round, Units } from '../../storage/schemas';
import { selectRounds } from '../../store/recordingsSlice';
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
  const { finding } = computeRoundCoaching(round, useAppSelector(selectRounds));
  return (
    <Card style={stripStyles.strip}>
      <AppText variant="bodyStrong" style={styles.text}>
        {describeFinding(finding, units)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
