import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigationRef';
import { SAMPLE_ID } from '../../storage/sample';
import { createRound, createRounds } from '../support/factories';
import { createRoundsDaysAgo } from '../support/progressFactories';
import {
  getCurrentRouteName,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { createRoundWithDarts } from '../support/roundFactories';

describe('Home without rounds', () => {
  it('opens the sample round', async () => {
    await renderApp();

    await pressButton('Open the sample round');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'RoundDetail',
      params: { roundId: SAMPLE_ID },
    });
  });

  it('stays empty after a visit to the sample round', async () => {
    await renderApp();

    await pressButton('Open the sample round');
    await pressButton('Back');

    expect(screen.getByText('No rounds yet')).toBeOnTheScreen();
  });

  it.each([
    ['Record a round', 'Capture'],
    ['Settings', 'Settings'],
    [/^Today’s drill/, 'Drill'],
  ])('has a button "%s" that opens %s', async (label, routeName) => {
    await renderApp();

    await pressButton(label);

    expect(getCurrentRouteName()).toBe(routeName);
  });
});

describe('Home with rounds', () => {
  it('opens the latest round', async () => {
    await renderApp({ rounds: createRounds(2) });

    await pressButton(/^Last round/);

    expect(navigationRef.getCurrentRoute()?.params).toEqual({
      roundId: 'round-2',
    });
  });

  it('names the latest weak point until there is a trend', async () => {
    await renderApp({
      rounds: [createRoundWithDarts({ releaseY: [100, 100, 104] })],
    });

    expect(screen.getByText('Work on your release')).toBeOnTheScreen();
  });

  it('shows the streak', async () => {
    await renderApp({ rounds: createRoundsDaysAgo(3, 2, 1) });

    expect(screen.getByLabelText('Streak: 3 days')).toBeOnTheScreen();
  });

  it('shows a weekly goal that is met', async () => {
    await renderApp({
      rounds: createRoundsDaysAgo(0),
      preferences: { weeklyGoal: 1 },
    });

    expect(screen.getByText('Goal met')).toBeOnTheScreen();
  });

  it('shows the trend of the focus', async () => {
    await renderApp({
      rounds: createRounds(60, 19),
      preferences: { focus: 'droppingElbow' },
    });

    expect(screen.getByText('Dropping less')).toBeOnTheScreen();
  });

  it('shows the throw duration for the rushing focus', async () => {
    const round = createRound();
    const darts = round.darts.map(dart => ({ ...dart, rhythmMs: 420 }));

    await renderApp({
      rounds: [{ ...round, darts }],
      preferences: { focus: 'rushing' },
    });

    expect(screen.getByText('0.42 s a throw')).toBeOnTheScreen();
  });
});
