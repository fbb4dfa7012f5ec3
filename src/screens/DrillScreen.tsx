import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AREA_LABELS } from '../coaching/areas';
import { getDrill, getDrillsForArea } from '../coaching/drills';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { DrillDiagram } from '../components/drills/DrillDiagram';
import { DrillSteps } from '../components/drills/DrillSteps';
import { TargetCard } from '../components/drills/TargetCard';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { RecordButton } from '../components/RecordButton';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { useDrillSession } from '../hooks/program/useDrillSession';
import type { RootScreenProps } from '../navigation/routes';
import { Check } from '../theme/icons';

export function DrillScreen({
  navigation,
  route,
}: RootScreenProps<'Drill'>): ReactElement {
  const drill = getDrill(route.params.drillId);
  const session = useDrillSession(drill.id, route.params.sessionId);
  const areaLabel = AREA_LABELS[drill.area];
  const otherDrills = getDrillsForArea(drill.area).filter(
    ({ id }) => id !== drill.id,
  );
  return (
    <Screen
      title={`${areaLabel} drill · ${drill.durationMinutes} min`}
      aside={
        <>
          <DrillSteps steps={drill.steps} />
          <TargetCard heading="Drill target" target={drill.target} />
          {!session && (
            <Section title={`More ${areaLabel.toLowerCase()} drills`}>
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
            </Section>
          )}
        </>
      }
      footer={
        <ButtonRow minCellWidth={170}>
          {session?.isDone === false && (
            <Button
              label="Mark done"
              icon={Check}
              variant="secondary"
              onPress={session.finishSession}
            />
          )}
          <RecordButton />
        </ButtonRow>
      }
    >
      <View>
        <AppText role="heading" variant="title">
          {drill.title}
        </AppText>
        <AppText color="textMuted">{drill.summary}</AppText>
      </View>
      {session && (
        <TargetCard
          heading={session.isDone ? `${session.name} · Done` : session.name}
          target={session.target}
          status={session.isDone ? 'done' : 'open'}
        />
      )}
      <DrillDiagram drillId={drill.id} />
    </Screen>
  );
}
