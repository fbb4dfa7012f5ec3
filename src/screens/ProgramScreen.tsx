import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Focus } from '../coaching/focus';
import { PROGRAM_WEEKS } from '../coaching/program';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { GoalCard } from '../components/program/GoalCard';
import { GoalSheet } from '../components/program/GoalSheet';
import { LockedWeek } from '../components/program/LockedWeek';
import { ProgramAction } from '../components/program/ProgramAction';
import { SessionCard } from '../components/program/SessionCard';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { useProgram } from '../hooks/program/useProgram';
import { spacing } from '../theme';

export function ProgramScreen(): ReactElement {
  const state = useProgram();
  const { program, week, nextSession, isWeekLocked } = state;
  const [isChoosingGoal, setIsChoosingGoal] = useState(false);
  const { title, description } = PROGRAM_WEEKS[week - 1];
  const sessions = program.sessions.filter(
    ({ programWeek }) => programWeek === week,
  );

  const chooseGoal = (goal: Focus): void => {
    setIsChoosingGoal(false);
    state.changeGoal(goal);
  };

  return (
    <Screen
      variant="tab"
      title="Program"
      actions={
        <Button
          variant="link"
          label="Change goal"
          onPress={() => setIsChoosingGoal(true)}
        />
      }
      footer={
        <ProgramAction
          nextSession={nextSession}
          isLocked={isWeekLocked(Math.max(week, nextSession?.programWeek ?? 0))}
          onStart={session => state.selectWeek(session.programWeek)}
          onRestart={() => setIsChoosingGoal(true)}
        />
      }
    >
      <GoalCard
        program={program}
        doneCount={state.doneCount}
        startingLevel={state.startingLevel}
      />
      <SegmentedControl
        label="Week"
        segments={PROGRAM_WEEKS.map((_, index) => ({
          value: index + 1,
          label: `Week ${index + 1}`,
          isLocked: isWeekLocked(index + 1),
        }))}
        value={week}
        onChange={state.selectWeek}
      />
      <View style={styles.weekText}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {description}
        </AppText>
      </View>
      {isWeekLocked(week) ? (
        <LockedWeek sessions={sessions} />
      ) : (
        sessions.map(session => (
          <SessionCard
            key={session.id}
            session={session}
            target={state.getTarget(session)}
            isNext={session === nextSession}
            onToggle={() => state.toggleSession(session)}
          />
        ))
      )}
      <GoalSheet
        isVisible={isChoosingGoal}
        currentGoal={nextSession ? program.goal : null}
        doneCount={state.doneCount}
        onChoose={chooseGoal}
        onClose={() => setIsChoosingGoal(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  weekText: { gap: 2, marginTop: spacing.xs },
});
