import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunningAnalysis } from '../../hooks/review/useAnalysis';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { HandPathsArt } from '../HandPathsArt';
import { ListCard } from '../ListCard';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { MeasuredRoundSummary } from './MeasuredRoundSummary';

interface ProcessingViewProps {
  analysis: RunningAnalysis;
  /** Whether to list rounds as they finish. */
  showsRounds: boolean;
  onCancel(): void;
}

export function ProcessingView({
  analysis: { percent, rounds },
  showsRounds,
  onCancel,
}: ProcessingViewProps): ReactElement {
  return (
    <Screen
      variant="plain"
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <View style={styles.content}>
        <HandPathsArt height={112} />
        <View style={styles.text}>
          <AppText role="heading" variant="title" align="center">
            Measuring your throws
          </AppText>
          <AppText color="textMuted" align="center">
            Time to fetch your darts.
          </AppText>
        </View>
        <View
          accessible
          role="progressbar"
          aria-label="Analysis"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.text}
        >
          <ProgressBar percent={percent} />
          <AppText variant="numeral" align="center">
            {percent}%
          </AppText>
        </View>
        {showsRounds && rounds.length > 0 && (
          <ListCard>
            {rounds
              .map((round, index) => (
                <MeasuredRoundSummary
                  key={round.startMs}
                  round={round}
                  roundNumber={index + 1}
                />
              ))
              .reverse()}
          </ListCard>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  text: { gap: spacing.sm },
});
