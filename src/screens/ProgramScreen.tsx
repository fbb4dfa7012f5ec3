import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Focus } from '../coaching/focus';
import { PROGRAM_WEEKS } from '../coaching/program';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { GoalCard } from '../components/program/GoalCard';
import { GoalSheet } from '../components/program/GoalSheet';
import { LockedWeek } from '../components/program/LockedWeek';
import { ProgramAction } from '../components/program/ProgramAction';
import { SessionCard } from '../components/program/SessionCard';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { useProgram } from '../hooks/program/useProgram';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape';
import { spacing } from '../theme';
import { Pencil } from '../theme/icons';

const FIRST_WEEK = 1;

export function ProgramScreen(): ReactElement {
  const {
    program,
    startingLevel,
    doneCount,
    nextSession,
    isWeekLocked,
    getTarget,
    toggleSession,
    changeGoal,
  } = useProgram();
  const [week, setWeek] = useState(nextSession?.programWeek ?? FIRST_WEEK);
  const [isChoosingGoal, setIsChoosingGoal] = useState(false);
  const isLargeText = useIsLargeText();
  const isLandscape = useIsPhoneLandscape();
  const { title, description } = PROGRAM_WEEKS[week - 1];
  const sessions = program.sessions.filter(
    ({ programWeek }) => programWeek === week,
  );
  const openGoalSheet = (): void => setIsChoosingGoal(true);

  const chooseGoal = async (goal: Focus): Promise<void> => {
    setIsChoosingGoal(false);
    if (await changeGoal(goal)) {
      setWeek(FIRST_WEEK);
    }
  };

  const goalCard = (
    <GoalCard
      program={program}
      doneCount={doneCount}
      startingLevel={startingLevel}
    />
  );
  return (
    <Screen
      variant="tab"
      title="Program"
      actions={
        isLargeText ? (
          <IconButton
            icon={Pencil}
            label="Change goal"
            onPress={openGoalSheet}
          />
        ) : (
          <Button variant="link" label="Change goal" onPress={openGoalSheet} />
        )
      }
      aside={isLandscape && goalCard}
      footer={
        <ProgramAction
          nextSession={nextSession}
          isLocked={isWeekLocked(Math.max(week, nextSession?.programWeek ?? 0))}
          onStart={session => setWeek(session.programWeek)}
          onRestart={openGoalSheet}
        />
      }
    >
      {!isLandscape && goalCard}
      <SegmentedControl<number>
        label="Week"
        segments={PROGRAM_WEEKS.map((_, index) => ({
          value: index + 1,
          label: `Week ${index + 1}`,
          isLocked: isWeekLocked(index + 1),
        }))}
        value={week}
        onChange={setWeek}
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
            target={getTarget(session)}
            isNext={session === nextSession}
            onToggle={() => toggleSession(session)}
          />
        ))
      )}
      <GoalSheet
        isVisible={isChoosingGoal}
        currentGoal={nextSession ? program.goal : null}
        doneCount={doneCount}
        onChoose={chooseGoal}
        onClose={() => setIsChoosingGoal(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  weekText: { gap: 2, marginTop: spacing.xs },
});
