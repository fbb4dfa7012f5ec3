import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { MetricName } from '../../analysis/types';
import { AREA_LABELS, METRIC_AREAS } from '../../coaching/areas';
import { METRIC_LABELS } from '../../coaching/metricFormat';
import { MIN_PRIORITY_ROUND_COUNT } from '../../coaching/priorityArea';
import { getDailyDrill } from '../../coaching/todaysDrill';
import { useToday } from '../../hooks/useToday';
import { colors } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { AREA_ICONS } from '../drills/areaIcons';
import { LinkCard } from '../LinkCard';

/** Names the area that still needs work, and opens a drill for it. */
export function PriorityCard({
  metricName,
}: {
  metricName: MetricName | null;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  if (!metricName) {
    return (
      <Card>
        <AppText variant="detail" color="textMuted">
          After {MIN_PRIORITY_ROUND_COUNT} rounds you will see what needs the
          most work: elbow, head, rhythm or release.
        </AppText>
      </Card>
    );
  }
  const area = METRIC_AREAS[metricName];
  const Icon = AREA_ICONS[area];
  const drill = getDailyDrill(area, today);
  const title = `${AREA_LABELS[area]} needs the most work`;
  const detail = `${METRIC_LABELS[metricName]} has cost you the most points lately. Try “${drill.title}”.`;
  return (
    <LinkCard
      label={`${title}. ${detail}`}
      onPress={() => navigation.navigate('Drill', { drillId: drill.id })}
      picture={<Icon size={24} color={colors.warning} />}
    >
      <AppText variant="heading">{title}</AppText>
      <AppText variant="detail" color="textMuted">
        {detail}
      </AppText>
    </LinkCard>
  );
}
