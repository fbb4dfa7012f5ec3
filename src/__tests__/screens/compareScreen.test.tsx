import { screen } from '@testing-library/react-native';
import { expirePlan } from '../support/expirePlan';
import { createRounds } from '../support/factories';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  renderApp,
} from '../support/renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

const SIDE_BY_SIDE = { name: /side by side, in step/ };

/** Opens the last of `roundCount` rounds, which are named "Visit 1" and up. */
async function openCompare(
  plan: 'yearly' | null,
  roundCount = 3,
  roundId = `round-${roundCount}`,
) {
  const rounds = createRounds(roundCount).map((round, index) => ({
    ...round,
    name: `Visit ${index + 1}`,
  }));
  const services = await renderApp({ plan, rounds });
  await openScreen('Compare', { roundId });
  return services;
}

describe('Compare', () => {
  it('shows a free player no comparison', async () => {
    await openCompare(null);

    expect(screen.queryByRole('img', SIDE_BY_SIDE)).toBeNull();
  });

  it('leads a free player to the paywall', async () => {
    await openCompare(null);

    await pressButton('Unlock with PRO');

    expect(getCurrentRouteName()).toBe('Paywall');
  });

  it('shows a PRO player the rounds side by side', async () => {
    await openCompare('yearly');

    expect(screen.getByRole('img', SIDE_BY_SIDE)).toBeOnTheScreen();
  });

  it('locks again when PRO lapses', async () => {
    const services = await openCompare('yearly');

    await expirePlan(services);

    expect(screen.queryByRole('img', SIDE_BY_SIDE)).toBeNull();
    expect(
      screen.getByRole('button', { name: 'Unlock with PRO' }),
    ).toBeOnTheScreen();
  });

  it('lists the difference in the index and in each of the five metrics', async () => {
    await openCompare('yearly');

    expect(screen.getAllByLabelText(/, round A .*, round B /)).toHaveLength(6);
  });

  it('replaces a round with the one that the player picks', async () => {
    await openCompare('yearly');
    await pressButton('Change round B, Visit 2');

    await pressButton(/^Visit 1,/);

    expect(
      screen.getByRole('button', { name: 'Change round B, Visit 1' }),
    ).toBeOnTheScreen();
  });

  it('does not offer the round on the other side', async () => {
    await openCompare('yearly');

    await pressButton('Change round B, Visit 2');

    expect(screen.queryByRole('button', { name: /^Visit 3,/ })).toBeNull();
  });

  it('asks for a second round when only one is saved', async () => {
    await openCompare('yearly', 1);

    expect(screen.getByText('Compare needs two rounds')).toBeOnTheScreen();
  });

  it('still lists the differences when a round’s motions are lost', async () => {
    await openCompare('yearly', 41, 'round-2');

    expect(screen.getByText('Round B can’t be replayed')).toBeOnTheScreen();
    expect(screen.getByText('Release point')).toBeOnTheScreen();
  });
});
