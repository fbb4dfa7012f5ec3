import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOCUS_TEXT, FOCUSES, type Focus } from '../../coaching/focus';
import { formatCount } from '../../coaching/metricFormat';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { OptionRow } from '../OptionRow';
import { Sheet } from '../Sheet';
import { GOAL_TITLES } from './goalText';

interface GoalSheetProps {
  isVisible: boolean;
  /** Null when the program is complete, so that its goal can be chosen again. */
  currentGoal: Focus | null;
  doneCount: number;
  onChoose(goal: Focus): void;
  onClose(): void;
}

/** Lists the goals, and asks before a choice clears done sessions. */
export function GoalSheet({
  isVisible,
  currentGoal,
  doneCount,
  onChoose,
  onClose,
}: GoalSheetProps): ReactElement {
  const [pendingChange, setPendingChange] = useState<{
    goal: Focus;
    doneCount: number;
  }>();

  const selectGoal = (goal: Focus): void => {
    if (goal === currentGoal) {
      onClose();
    } else if (doneCount > 0) {
      setPendingChange({ goal, doneCount });
    } else {
      onChoose(goal);
    }
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={pendingChange ? 'Start again from week 1?' : 'Choose your goal'}
      onClose={onClose}
      onHidden={() => setPendingChange(undefined)}
    >
      {pendingChange ? (
        <>
          <AppText color="textMuted">
            Starting “{GOAL_TITLES[pendingChange.goal]}” clears your{' '}
            {formatCount(pendingChange.doneCount, 'finished session')}. Your
            rounds and badges stay.
          </AppText>
          <View style={styles.list}>
            <Button
              variant="danger"
              label="Clear and start again"
              onPress={() => onChoose(pendingChange.goal)}
            />
            <Button
              variant="secondary"
              label="Keep my program"
              onPress={onClose}
            />
          </View>
        </>
      ) : (
        <View role="radiogroup" aria-label="Goal" style={styles.list}>
          {FOCUSES.map(goal => (
            <OptionRow
              key={goal}
              title={GOAL_TITLES[goal]}
              detail={FOCUS_TEXT[goal].detail}
              isSelected={goal === currentGoal}
              onPress={() => selectGoal(goal)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
