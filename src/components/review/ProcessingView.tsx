import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunningAnalysis } from '../../hooks/review/useAnalysis';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { HandPathsArt } from '../HandPathsArt';
import { ListCard } from '../ListCard';
import { ProgressCard } from '../ProgressCard';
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
      layout="centered"
      aside={
        <>
          <ProgressCard
            label="Analysis"
            title={percent === 0 ? 'Opening the video' : 'Finding your throws'}
            percent={percent}
          />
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
        </>
      }
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <View style={styles.hero}>
        <HandPathsArt height={112} />
        <AppText role="heading" variant="title" align="center">
          Measuring your throws
        </AppText>
        <AppText color="textMuted" align="center">
          Time to fetch your darts.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
