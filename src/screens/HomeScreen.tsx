import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrillCard } from '../components/drills/DrillCard';
import { EmptyHome } from '../components/home/EmptyHome';
import { FocusCard } from '../components/home/FocusCard';
import { LatestRoundCard } from '../components/home/LatestRoundCard';
import { Shortcuts } from '../components/home/Shortcuts';
import { StreakChip } from '../components/home/StreakChip';
import { WeeklyGoalCard } from '../components/home/WeeklyGoalCard';
import { WeekStrip } from '../components/home/WeekStrip';
import { IconButton } from '../components/IconButton';
import { RecordButton } from '../components/RecordButton';
import { Screen } from '../components/Screen';
import { useHome } from '../hooks/home/useHome';
import { spacing } from '../theme';
import { Settings } from '../theme/icons';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const home = useHome();
  return (
    <Screen
      variant="tab"
      title="Today"
      actions={
        <>
          {home.latestRound && <StreakChip dayCount={home.streak} />}
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      aside={
        <>
          <DrillCard drill={home.drill} heading="Today’s drill" />
          <Shortcuts />
          {home.latestRound && (
            <WeekStrip days={home.weekDays} today={home.today} />
          )}
        </>
      }
      footer={<RecordButton />}
    >
      {home.latestRound ? (
        <>
          <LatestRoundCard
            round={home.latestRound}
            indexTrend={home.indexTrend}
            today={home.today}
          />
          <View style={styles.tiles}>
            <WeeklyGoalCard
              roundCount={home.weekRoundCount}
              goal={home.weeklyGoal}
            />
            <FocusCard report={home.focusReport} />
          </View>
        </>
      ) : (
        <EmptyHome />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
