import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle as ProgressCircle } from 'react-native-progress';
import { formatCount } from '../../coaching/metricFormat';
import { colors, spacing } from '../../theme';
import { Check } from '../../theme/icons';
import { AppText } from '../AppText';
import { QuantityText } from '../QuantityText';
import { Tile } from './Tile';

interface WeeklyGoalCardProps {
  roundCount: number;
  goal: number;
}

/** It opens Settings, where the goal is set. */
export function WeeklyGoalCard({
  roundCount,
  goal,
}: WeeklyGoalCardProps): ReactElement {
  const navigation = useNavigation();
  const isMet = roundCount >= goal;
  const goalNoun = goal === 1 ? 'round' : 'rounds';
  return (
    <Tile
      heading="Weekly goal"
      summary={`${roundCount} of ${formatCount(goal, 'round')}`}
      onPress={() => navigation.navigate('Settings')}
    >
      <View style={styles.row}>
        <View aria-hidden style={styles.ring}>
          <ProgressCircle
            animated={false}
            size={48}
            thickness={6}
            borderWidth={0}
            strokeCap={roundCount > 0 ? 'round' : 'butt'}
            fill="none"
            progress={Math.min(1, roundCount / goal)}
            color={colors.success}
            unfilledColor={colors.surfaceRaised}
          />
          {isMet && (
            <View style={styles.check}>
              <Check size={20} strokeWidth={3} color={colors.success} />
            </View>
          )}
        </View>
        <View style={styles.text}>
          <QuantityText
            quantity={{ amount: String(roundCount), unit: `of ${goal}` }}
            variant="numeralLarge"
          />
          <AppText variant="detail" color={isMet ? 'success' : 'textMuted'}>
            {isMet ? 'Goal met' : goalNoun}
          </AppText>
        </View>
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  ring: { alignItems: 'center', justifyContent: 'center' },
  check: { position: 'absolute' },
  text: { flex: 1 },
});
