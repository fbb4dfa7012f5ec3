import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SLOW_STORE_TIMEOUT_MS } from '../../hooks/paywall/useIsSlow';
import { createTestServices } from '../support/createTestServices';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { setAppState } from '../support/setAppState';

const TRIAL_BUTTON_LABEL = 'Start 14-day free trial';

async function openPaywall({ behavior = 'succeed', plan = null } = {}) {
  const services = await renderApp({ plan });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  services.purchases.behavior = behavior;
  await openScreen('Paywall');
  return services;
}

function advanceTime(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

afterEach(() => jest.useRealTimers());

describe('the offer', () => {
  it("shows the store's prices", async () => {
    await openPaywall();

    expect(
      screen.getAllByText(/^£/).map(({ children }) => children[0]),
    ).toEqual(['£24.99', '£3.99', '£59.99']);
  });

  it('starts with the yearly plan selected', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: /^Yearly/ })).toBeChecked();
  });

  it('leads with the feature that opened it', async () => {
    await renderApp();

    await openScreen('Paywall', { feature: 'dataExport' });

    expect(screen.getByText('Data package')).toBeOnTheScreen();
  });

  it('mentions no trial to a player who is not eligible', async () => {
    const services = createTestServices();
    services.purchases.isTrialEligible = false;
    await renderApp({ services });

    await openScreen('Paywall');

    expect(screen.getByText('Subscribe for £24.99 a year')).toBeOnTheScreen();
    expect(screen.queryByText(/free/i)).toBeNull();
  });

  it('loads the prices on a retry after an unreachable store', async () => {
    const { purchases } = await openPaywall({ behavior: 'unreachable' });
    purchases.behavior = 'succeed';

    await pressButton('Try again');

    expect(screen.getByText('£24.99')).toBeOnTheScreen();
  });

  it('offers a retry after slow prices are cancelled', async () => {
    await openPaywall({ behavior: 'unresponsive' });
    await advanceTime(SLOW_STORE_TIMEOUT_MS);

    await pressButton('Cancel');

    expect(screen.getByText('Try again')).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'Renewing and cancelling'],
    ['Privacy', 'What is stored'],
  ])('opens %s in the app', async (link, heading) => {
    await openPaywall();

    await pressButton(link);

    expect(screen.getByText(heading)).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('buys the selected product', async () => {
    await openPaywall();
    fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));

    await pressButton('Subscribe for £3.99 a month');

    expect(screen.getByText(/Monthly plan, active until/)).toBeOnTheScreen();
  });

  it('goes back after success', async () => {
    await openPaywall();

    await pressButton(TRIAL_BUTTON_LABEL);

    await waitFor(() => expect(getCurrentRouteName()).toBe('Home'));
  });

  it('reaches the store once for a double tap', async () => {
    const { purchases } = await openPaywall({ behavior: 'timeout' });
    const purchase = jest.spyOn(purchases, 'purchase');
    const button = screen.getByRole('button', { name: TRIAL_BUTTON_LABEL });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['cancel', 'Purchase cancelled'],
    ['refuse', 'The store refused the purchase'],
    ['pending', 'Waiting for approval'],
    ['unreachable', 'Can’t reach the store'],
  ])('stays on the offer with a message for %s', async (behavior, message) => {
    const { purchases } = await openPaywall();
    purchases.behavior = behavior;

    await pressButton(TRIAL_BUTTON_LABEL);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: TRIAL_BUTTON_LABEL }),
    ).toBeEnabled();
  });

  it('unlocks when a pending payment is approved', async () => {
    const { purchases } = await openPaywall({ behavior: 'pending' });
    await pressButton(TRIAL_BUTTON_LABEL);

    await act(async () => purchases.completePurchase());

    expect(screen.getByText('PRO is unlocked')).toBeOnTheScreen();
  });

  it('offers no Cancel before 10 s', async () => {
    await openPaywall({ behavior: 'timeout' });
    await pressButton(TRIAL_BUTTON_LABEL);

    await advanceTime(9_900);

    expect(screen.queryByText('Cancel')).toBeNull();
  });

  it('offers Cancel after 10 s', async () => {
    await openPaywall({ behavior: 'timeout' });
    await pressButton(TRIAL_BUTTON_LABEL);

    await advanceTime(10_000);

    expect(screen.getByText('Cancel')).toBeOnTheScreen();
  });

  it('unlocks when it completes after Cancel and Close', async () => {
    const { purchases } = await openPaywall({ behavior: 'timeout' });
    await pressButton(TRIAL_BUTTON_LABEL);
    await advanceTime(SLOW_STORE_TIMEOUT_MS);
    await pressButton('Cancel');
    await pressButton('Close');

    await act(async () => purchases.completePurchase());

    await openScreen('Paywall');
    expect(screen.getByText('You have PRO')).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  it('unlocks a plan that the store account owns', async () => {
    const { purchases } = await openPaywall();
    jest
      .spyOn(purchases, 'restore')
      .mockResolvedValue({ isPro: true, source: 'lifetime', expiresAt: null });

    await pressButton('Restore purchases');

    expect(screen.getByText('PRO is unlocked')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('a player with PRO', () => {
  it('is offered nothing on lifetime', async () => {
    await openPaywall({ plan: 'lifetime' });

    expect(screen.getByText('You have PRO')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('is told to cancel the subscription after buying lifetime', async () => {
    await openPaywall({ plan: 'monthly' });

    await pressButton('Buy Lifetime for £59.99');
    await advanceTime(5_000);

    expect(screen.getByText('Now cancel your subscription')).toBeOnTheScreen();
  });

  it('is told to cancel when lifetime completes away from the paywall', async () => {
    const { purchases } = await renderApp({ plan: 'monthly' });

    await act(async () => purchases.setPlan('lifetime'));

    expect(screen.getByText('Cancel your subscription')).toBeOnTheScreen();
  });

  it('sees the offer when the plan lapses', async () => {
    const { purchases } = await openPaywall({ plan: 'monthly' });

    await act(async () => purchases.expirePlan());

    expect(screen.getByText(TRIAL_BUTTON_LABEL)).toBeOnTheScreen();
  });

  it('keeps PRO at an offline launch past the cached expiry', async () => {
    const services = createTestServices();
    services.purchases.behavior = 'unreachable';
    const expiresAt = '2020-01-01T00:00:00.000Z';
    await renderApp({ services, plan: 'monthly', subscription: { expiresAt } });

    await openScreen('Paywall');

    expect(screen.getByText('You have PRO')).toBeOnTheScreen();
  });

  it('loses PRO on return to the foreground after a lapse', async () => {
    const services = await renderApp({ plan: 'monthly' });
    jest
      .spyOn(services.purchases, 'getEntitlement')
      .mockResolvedValue({ isPro: false, source: null, expiresAt: null });

    await setAppState('background');
    await setAppState('active');

    await openScreen('Paywall');
    expect(screen.getByText(TRIAL_BUTTON_LABEL)).toBeOnTheScreen();
  });
});
