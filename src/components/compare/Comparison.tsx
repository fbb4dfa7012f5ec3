import { useMemo, type ReactElement } from 'react';
import { useFootage } from '../../hooks/replay/useFootage';
import { usePlayback } from '../../hooks/replay/usePlayback';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { useProFeature } from '../../hooks/useProFeature';
import { useAppSelector } from '../../hooks/useStore';
import { describeComparison } from '../../replay/comparison';
import type { Round } from '../../storage/schemas';
import { selectPreferences } from '../../store/profileSlice';
import { colors } from '../../theme';
import { FileWarning } from '../../theme/icons';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { RoundSpinner } from '../replay/RoundSpinner';
import { Scrubber } from '../replay/Scrubber';
import { TransportBar } from '../replay/TransportBar';
import { Screen } from '../Screen';
import { ComparisonPlayer } from './ComparisonPlayer';
import { DifferenceTable } from './DifferenceTable';
import { RoundSlots } from './RoundSlots';

interface ComparisonProps {
  rounds: [Round, Round];
  onChangeRound(roundIndex: number): void;
}

export function Comparison({
  rounds,
  onChangeRound,
}: ComparisonProps): ReactElement {
  const { units } = useAppSelector(selectPreferences);
  const frameByFrame = useProFeature('frameByFrame');
  const first = useFootage(rounds[0]);
  const second = useFootage(rounds[1]);
  const footages = useMemo(
    () => first.footage && second.footage && [first.footage, second.footage],
    [first.footage, second.footage],
  );
  const playback = usePlayback(footages, { autoplay: true });
  const isUnavailable = !footages && !first.isLoading && !second.isLoading;
  const isLandscape = useIsPhoneLandscape();

  const summary = (
    <>
      <AppText variant="heading">{describeComparison(rounds)}</AppText>
      <RoundSlots rounds={rounds} onChange={onChangeRound} />
    </>
  );

  return (
    <Screen
      title="Compare"
      aside={isLandscape && summary}
      footer={
        playback && (
          <>
            <Scrubber
              playback={playback}
              color={colors.accentLight}
              frameByFrame={frameByFrame}
            />
            <TransportBar playback={playback} frameByFrame={frameByFrame} />
          </>
        )
      }
    >
      {!isLandscape && summary}
      {playback && <ComparisonPlayer playback={playback} />}
      {!playback && !isUnavailable && <RoundSpinner />}
      {isUnavailable && (
        <Banner
          tone="warning"
          icon={FileWarning}
          title={`Round ${first.footage ? 'B' : 'A'} can’t be replayed`}
          message="Its movement data can’t be read. The numbers still compare."
        />
      )}
      <DifferenceTable rounds={rounds} units={units} />
    </Screen>
  );
}
