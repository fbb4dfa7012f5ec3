import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { DrillDiagram } from '../components/drills/DrillDiagram';
import { DrillSteps } from '../components/drills/DrillSteps';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { RecordButton } from '../components/RecordButton';
import { Screen } from '../components/Screen';
import { AREA_LABELS } from '../coaching/areas';
import { getDrill, getDrillsForArea } from '../coaching/drills';
import type { RootScreenProps } from '../navigation/routes';
import { colors, spacing } from '../theme';
import { Flag } from '../theme/icons';

export function DrillScreen({
  navigation,
  route,
}: RootScreenProps<'Drill'>): ReactElement {
  const drill = getDrill(route.params.drillId);
  const areaLabel = AREA_LABELS[drill.area];
  const otherDrills = getDrillsForArea(drill.area).filter(
    ({ id }) => id !== drill.id,
  );
  return (
    <Screen
      title={`${areaLabel} drill · ${drill.durationMinutes} min`}
      footer={<RecordButton />}
    >
      <View>
        <AppText role="heading" variant="title">
          {drill.title}
        </AppText>
        <AppText color="textMuted">{drill.summary}</AppText>
      </View>
      <DrillDiagram drillId={drill.id} />
      <DrillSteps steps={drill.steps} />
      <Card style={styles.target}>
        <Flag size={22} color={colors.accentLight} />
        <View style={styles.targetText}>
          <AppText variant="overline" color="accentLight">
            Your target
          </AppText>
          <AppText variant="bodyStrong">{drill.target}</AppText>
        </View>
      </Card>
      <AppText
        role="heading"
        variant="overline"
        color="textMuted"
        style={styles.sectionTitle}
      >
        More {areaLabel.toLowerCase()} drills
      </AppText>
      <ListCard>
        {otherDrills.map(({ id, title, summary }) => (
          <ListRow
            key={id}
            title={title}
            detail={summary}
            onPress={() => navigation.push('Drill', { drillId: id })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: colors.accentSurface,
  },
  targetText: { flex: 1, gap: 2 },
  sectionTitle: { marginTop: spacing.md },
});
