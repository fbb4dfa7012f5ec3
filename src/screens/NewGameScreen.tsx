import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { GameTypePicker } from '../components/scorer/GameTypePicker';
import { PlayerFields } from '../components/scorer/PlayerFields';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { useNewGameForm } from '../hooks/scorer/useNewGameForm';
import { useStartGame } from '../hooks/scorer/useStartGame';
import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape';
import { formatMatchLength } from '../scorer/gameText';

const LEG_COUNTS = [1, 3, 5, 7];

export function NewGameScreen(): ReactElement {
  const form = useNewGameForm();
  const { setup, changeSetup } = form;
  const startGame = useStartGame();
  const isLandscape = useIsPhoneLandscape();
  const legsSection = (
    <Section title="Legs">
      <SegmentedControl
        label="Legs"
        segments={LEG_COUNTS.map(legCount => ({
          value: legCount,
          label: formatMatchLength({ ...setup, legCount }),
        }))}
        value={setup.legCount}
        onChange={legCount => changeSetup({ legCount })}
      />
    </Section>
  );
  return (
    <Screen
      title="New game"
      aside={
        <>
          <Section title="Players">
            <PlayerFields form={form} />
          </Section>
          {!isLandscape && legsSection}
        </>
      }
      footer={<Button label="Start game" onPress={() => startGame(setup)} />}
    >
      <Section title="Game">
        <GameTypePicker
          value={setup.type}
          onChange={type => changeSetup({ type })}
        />
      </Section>
      {isLandscape && legsSection}
    </Screen>
  );
}
