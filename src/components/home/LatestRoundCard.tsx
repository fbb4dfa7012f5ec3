import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../analysis/statistics';
import { METRIC_AREAS } from '../../coaching/areas';
import type { Finding } from '../../coaching/finding';
import { addDays, formatDate, type LocalDay } from '../../coaching/localDay';
import { INDEX_SERIES } from '../../coaching/series';
import type { Trend } from '../../coaching/trend';
import { describeTrend } from '../../coaching/trendText';
import { useRoundCoaching } from '../../hooks/round/useRoundCoaching';
import { useElementSize } from '../../hooks/useElementSize';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import type { Round } from '../../storage/schemas';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { IndexRing } from '../IndexRing';
import { Touchable } from '../Touchable';

const RING_WIDTH_FRACTION = 0.4;
const RING_SIZE_RANGE = { min: 104, max: 156 };

function describeRoundTime(round: Round, today: LocalDay): string {
  if (round.localDay === today) {
    return moment(round.createdAt).format('HH:mm');
  }
  return round.localDay === addDays(today, -1)
    ? 'yesterday'
    : formatDate(round.localDay, today);
}

/** Until there is a trend, the latest round's weak point is the news. */
function getHeadline(indexTrend: Trend, finding: Finding): string {
  if (indexTrend.status !== 'pending') {
    return describeTrend(INDEX_SERIES, indexTrend);
  }
  return finding.kind === 'weakPoint'
    ? `Work on your ${METRIC_AREAS[finding.metricName]}`
    : 'No real weak point';
}

interface LatestRoundCardProps {
  round: Round;
  indexTrend: Trend;
  today: LocalDay;
}

/** The latest round's index beside the 30-day trend. It opens that round. */
export function LatestRoundCard({
  round,
  indexTrend,
  today,
}: LatestRoundCardProps): ReactElement {
  const navigation = useNavigation();
  const [{ width }, onLayout] = useElementSize();
  const { id, consistencyIndex, level } = round;
  const headline = getHeadline(indexTrend, useRoundCoaching(round).finding);
  const ringSize = useIsPhoneLandscape()
    ? RING_SIZE_RANGE.min
    : clamp(
        Math.round(width * RING_WIDTH_FRACTION),
        RING_SIZE_RANGE.min,
        RING_SIZE_RANGE.max,
      );
  const time = `Last round, ${describeRoundTime(round, today)}`;
  return (
    <Touchable
      label={`${time}: consistency ${consistencyIndex}, level ${level}. ${headline}`}
      onPress={() => navigation.navigate('RoundDetail', { roundId: id })}
      onLayout={onLayout}
      style={[cardStyles.card, styles.card]}
    >
      <IndexRing
        consistencyIndex={consistencyIndex}
        level={level}
        isAnimated
        size={ringSize}
      />
      <View style={styles.text}>
        <AppText
          variant="overline"
          color="textMuted"
          maxFontSizeMultiplier={1.4}
        >
          Consistency
        </AppText>
        <AppText variant="headline" maxFontSizeMultiplier={1.4}>
          {headline}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {time}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xs },
});
