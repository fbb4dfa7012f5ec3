import { screen } from '@testing-library/react-native';
import { createRound, createRounds } from '../support/factories';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { createRoundWithDarts, repeatRound } from '../support/roundFactories';

async function openRounds(options?: Parameters<typeof renderApp>[0]) {
  await renderApp(options);
  await openScreen('Tabs', { screen: 'Rounds' });
}

describe('Rounds', () => {
  it('offers the sample round when there are no rounds', async () => {
    await openRounds();

    await pressButton('Open the sample round');

    expect(screen.getByRole('heading', { name: 'Sample round' })).toBeVisible();
  });

  it('lists the newest round first', async () => {
    await openRounds({ rounds: createRounds(2) });

    const [firstRow] = screen.getAllByRole('button', { name: /, consistency/ });

    expect(firstRow).toHaveAccessibleName(/round 2,/);
  });

  it('gives the year of an old round', async () => {
    await openRounds({ rounds: [createRound({ localDay: '2020-03-14' })] });

    expect(screen.getByText(/^14 Mar 2020, /)).toBeVisible();
  });

  it('opens a round', async () => {
    await openRounds({ rounds: createRounds(1) });

    await pressButton(/round 1, consistency/);

    expect(getCurrentRouteName()).toBe('RoundDetail');
  });

  it('heads a day with its pooled index', async () => {
    const rounds = createRounds(2).map((round, index) => ({
      ...round,
      localDay: '2026-03-14',
      consistencyIndex: [60, 80][index],
    }));

    await openRounds({ rounds });

    expect(screen.getByLabelText('Consistency for the day, 70')).toBeVisible();
  });

  it('heads a day with its recurring fault', async () => {
    const round = createRoundWithDarts({ rhythmMs: [500, 500, 400] });

    await openRounds({ rounds: repeatRound(round, 8) });

    expect(
      screen.getByText('Dart 3 was quickest in 8 of 8 rounds'),
    ).toBeVisible();
  });
});
