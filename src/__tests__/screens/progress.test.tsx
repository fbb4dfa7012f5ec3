import { act, screen } from '@testing-library/react-native';
import { getLocalDay } from '../../coaching/localDay';
import { navigationRef } from '../../navigation/navigationRef';
import { pressControl } from '../support/pressControl';
import {
  createMetrics,
  createRoundsDaysAgo,
  createRoundsOn,
} from '../support/progressFactories';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  renderApp,
} from '../support/renderApp';

async function openProgress(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await openScreen('Tabs', { screen: 'Progress' });
  return services;
}

function expectChartedRoundCount(count: number) {
  const label = new RegExp(`^Consistency chart of ${count} round`);
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

const rounds = createRoundsDaysAgo(400, 100, 30, 29, 0);

describe('fullHistory', () => {
  it('charts only today and the 29 days before for a free player', async () => {
    await openProgress({ rounds });

    expectChartedRoundCount(2);
  });

  it('opens the paywall when a free player picks a longer range', async () => {
    await openProgress({ rounds });

    await pressControl('radio', '90 days, locked');

    expect(getCurrentRouteName()).toBe('Paywall');
  });

  it('applies the picked range after a purchase', async () => {
    const { purchases } = await openProgress({ rounds });
    await pressControl('radio', 'All, locked');

    await act(async () => purchases.setPlan('monthly'));
    await act(async () => navigationRef.goBack());

    expectChartedRoundCount(5);
  });

  it.each([
    ['90 days', 3],
    ['1 year', 4],
    ['All', 5],
  ])('charts %s for a PRO player', async (range, roundCount) => {
    await openProgress({ rounds, plan: 'monthly' });

    await pressControl('radio', range);

    expectChartedRoundCount(roundCount);
  });

  it('returns to 30 days when PRO lapses with the screen open', async () => {
    const { purchases } = await openProgress({ rounds, plan: 'monthly' });
    await pressControl('radio', 'All');

    await act(async () => purchases.expirePlan());

    expectChartedRoundCount(2);
  });
});

describe('Progress', () => {
  it('has nothing to chart without rounds', async () => {
    await openProgress();

    expect(screen.getByText('Nothing to chart yet')).toBeOnTheScreen();
  });

  it('says so when every round is older than the range', async () => {
    await openProgress({ rounds: createRoundsDaysAgo(40) });

    expect(screen.getByText('No rounds in 30 days')).toBeOnTheScreen();
  });

  it('names the area that needs work', async () => {
    const metrics = createMetrics({ elbowAngle: 9 });

    await openProgress({
      rounds: createRoundsOn(getLocalDay(Date.now()), 5, { metrics }),
    });

    expect(screen.getByText('Elbow needs the most work')).toBeOnTheScreen();
  });

  it("expands a metric's row to its chart", async () => {
    await openProgress({ rounds });

    await pressButton(/^Elbow angle/);

    expect(screen.getByLabelText(/^Elbow angle chart/)).toBeOnTheScreen();
  });

  it('explains a metric that no round measured', async () => {
    const metrics = createMetrics({ headDrift: null });
    await openProgress({
      rounds: createRoundsOn(getLocalDay(Date.now()), 1, { metrics }),
    });

    await pressButton('Head movement, Not measured');

    expect(screen.getByText(/^No round in this period/)).toBeOnTheScreen();
  });

  it("opens a month's best round from its summary", async () => {
    await openProgress({ rounds: createRoundsOn('2024-05-10') });

    await pressButton(/^Best round of May 2024/);

    expect(navigationRef.getCurrentRoute()?.params).toEqual({
      roundId: '2024-05-10-1',
    });
  });
});

describe('badges', () => {
  it('lists those that an existing history has earned', async () => {
    await openProgress({ rounds });

    expect(
      screen.getByLabelText(/^First round badge.*Earned/),
    ).toBeOnTheScreen();
  });

  it('does not celebrate an existing history at launch', async () => {
    await openProgress({ rounds });

    expect(screen.queryByText('New badge')).toBeNull();
  });
});
