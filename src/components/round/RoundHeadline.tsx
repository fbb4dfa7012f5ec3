import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AREA_LABELS, METRIC_AREAS } from '../../coaching/areas';
import { describeFinding, type Finding } from '../../coaching/finding';
import {
  describeIndexDeltas,
  type SubjectDeltas,
} from '../../coaching/roundDeltas';
import { useProFeature } from '../../hooks/useProFeature';
import type { Round, Units } from '../../storage/schemas';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IndexRing } from '../IndexRing';

/** At the default text size. Larger text that does not fit moves under the ring. */
const MIN_TEXT_WIDTH = 160;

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
  const { fontScale } = useWindowDimensions();
  const isWeakPoint = finding.kind === 'weakPoint';
  return (
    <View style={styles.headline}>
      <IndexRing
        consistencyIndex={round.consistencyIndex}
        level={round.level}
        size={108}
      />
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="overline" color={isWeakPoint ? 'warning' : 'success'}>
          {isWeakPoint
            ? `Work on: ${AREA_LABELS[METRIC_AREAS[finding.metricName]]}`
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
              ? 'An illustration, not a real player'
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
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
