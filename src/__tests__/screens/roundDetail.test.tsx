import { act, screen } from '@testing-library/react-native';
import { SAMPLE_ID } from '../../storage/sample';
import { createRound, createRounds } from '../support/factories';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { createRoundWithDarts } from '../support/roundFactories';

async function openLatestRound(options: Parameters<typeof renderApp>[0] = {}) {
  const { rounds = [createRound()] } = options;
  const services = await renderApp({ ...options, rounds });
  await openScreen('RoundDetail', { roundId: rounds[rounds.length - 1].id });
  return services;
}

describe('Round detail', () => {
  it('leads with the finding', async () => {
    await openLatestRound({
      rounds: [createRoundWithDarts({ releaseY: [100, 100, 104] })],
    });

    expect(
      screen.getByRole('heading', { name: 'Dart 3 was released 4.0 cm lower' }),
    ).toBeOnTheScreen();
  });

  it('shows three dart rows without a press', async () => {
    await openLatestRound();

    expect(screen.getAllByLabelText(/^Dart [123], /)).toHaveLength(3);
  });

  it('explains a metric on a press', async () => {
    await openLatestRound();

    await pressButton(/^Rhythm, varied by/);

    expect(screen.getByText(/start of your draw back/)).toBeOnTheScreen();
  });

  it('shows an unmeasured metric without a number', async () => {
    await openLatestRound({
      rounds: [createRoundWithDarts({ headDriftPx: [1, null, 1] })],
    });

    expect(
      screen.getByRole('button', { name: 'Head movement, Not measured' }),
    ).not.toHaveTextContent(/\d/);
  });

  it('says which dart has an unmeasured value', async () => {
    await openLatestRound({
      rounds: [createRoundWithDarts({ headDriftPx: [1, null, 1] })],
    });

    expect(
      screen.getByLabelText(/^Dart 2, .*head movement not measured$/),
    ).toBeOnTheScreen();
  });

  it('summarises the heatmap in words', async () => {
    await openLatestRound();

    expect(await screen.findByText(/^Your hand varied by/)).toBeOnTheScreen();
  });

  it('says when the hand paths cannot be read', async () => {
    const services = await renderApp({ rounds: [createRound()] });
    await services.storage.setMany({ 'motions:round-1': '{' });

    await openScreen('RoundDetail', { roundId: 'round-1' });

    expect(await screen.findByText(/could not be read/)).toBeOnTheScreen();
  });

  it('says why a Usable round does not count', async () => {
    await openLatestRound({ rounds: [createRound({ quality: 'usable' })] });

    expect(screen.getByText(/stay out of your baseline/)).toBeOnTheScreen();
  });

  it('counts only Good rounds toward the baseline', async () => {
    const rounds = createRounds(4);
    rounds[0].quality = 'usable';

    await openLatestRound({ rounds });

    expect(screen.getByText('3 of 5 Good rounds')).toBeOnTheScreen();
  });

  it('says so when the round no longer exists', async () => {
    await renderApp();

    await openScreen('RoundDetail', { roundId: 'deleted' });

    expect(screen.getByText('This round is gone')).toBeOnTheScreen();
  });

  it.each([
    ['Replay', 'Replay'],
    ['Export', 'Export'],
    ['Record next round', 'Capture'],
    ['Compare', 'Paywall'],
    [/^(Drill|Keep sharp): /, 'Drill'],
  ])('leads a free player from %s to %s', async (label, routeName) => {
    await openLatestRound();

    await pressButton(label);

    expect(getCurrentRouteName()).toBe(routeName);
  });

  it('leads a PRO player to Compare', async () => {
    await openLatestRound({ plan: 'monthly' });

    await pressButton('Compare');

    expect(getCurrentRouteName()).toBe('Compare');
  });
});

describe('the baselineDeltas feature', () => {
  const rounds = createRounds(7);

  it('is hidden from a free player', async () => {
    await openLatestRound({ rounds });

    expect(screen.queryAllByLabelText(/Against usual/)).toEqual([]);
    expect(screen.queryByText(/(on|as) last round/)).toBeNull();
  });

  it('leads a free player to the paywall', async () => {
    await openLatestRound({ rounds });

    await pressButton(/^Your personal baseline/);

    expect(getCurrentRouteName()).toBe('Paywall');
  });

  it('shows a PRO player the deltas of the index and every metric', async () => {
    await openLatestRound({ rounds, plan: 'yearly' });

    expect(
      screen.getAllByLabelText(/Against usual: .*\d.*Against last round: .*\d/),
    ).toHaveLength(6);
  });

  it('locks again when PRO lapses with the round open', async () => {
    const services = await openLatestRound({ rounds, plan: 'yearly' });

    await act(async () => services.purchases.expirePlan());

    expect(screen.queryAllByLabelText(/Against usual/)).toEqual([]);
    expect(screen.getByText('Your personal baseline')).toBeOnTheScreen();
  });
});

describe('the sample round', () => {
  beforeEach(async () => {
    await renderApp();
    await openScreen('RoundDetail', { roundId: SAMPLE_ID });
  });

  it('cannot be renamed or deleted', () => {
    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });

  it('is called an illustration in place of a date', () => {
    expect(screen.getByText(/^An illustration/)).toBeOnTheScreen();
    expect(screen.queryByText(/19(69|70)/)).toBeNull();
  });
});
