import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeFinding, type Finding } from '../../coaching/finding';
import { METRIC_LABELS } from '../../coaching/metricFormat';
import {
  describeIndexDeltas,
  type SubjectDeltas,
} from '../../coaching/roundDeltas';
import { useProFeature } from '../../hooks/useProFeature';
import type { Round, Units } from '../../storage/schemas';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IndexRing } from '../IndexRing';

interface RoundHeadlineProps {
  round: Round;
  finding: Finding;
  indexDeltas: SubjectDeltas | undefined;
  units: Units;
}

export function RoundHeadline({
  round,
  finding,
  indexDeltas,
  units,
}: RoundHeadlineProps): ReactElement {
  const { isUnlocked } = useProFeature('baselineDeltas');
  const isWeakPoint = finding.kind === 'weakPoint';
  return (
    <View style={styles.headline}>
      <IndexRing
        consistencyIndex={round.consistencyIndex}
        level={round.level}
        size={108}
      />
      <View style={styles.text}>
        <AppText variant="overline" color={isWeakPoint ? 'warning' : 'success'}>
          {isWeakPoint
            ? `Work on: ${METRIC_LABELS[finding.metricName]}`
            : 'No real weak point'}
        </AppText>
        <AppText role="heading" variant="headline">
          {describeFinding(finding, units)}
        </AppText>
        <View>
          {isUnlocked && indexDeltas && (
            <AppText variant="detail" color="textMuted">
              {describeIndexDeltas(indexDeltas)}
            </AppText>
          )}
          <AppText variant="detail" color="textMuted">
            {round.isSample
              ? 'An illustration, measured like a real throw'
              : moment(round.createdAt).format('D MMM YYYY, HH:mm')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xs },
});
