import type { Page } from '@playwright/test';
import type { StoreBehavior } from '../../dev/FakePurchaseService';
import { captureState } from '../support/captureState';
import {
  getButton,
  getVisibleText,
  openApp,
  openScreen,
  pressButton,
  test,
} from '../support/fixtures';

const TRIAL_BUTTON_LABEL = 'Start 14-day free trial';

function setStoreBehavior(page: Page, behavior: StoreBehavior) {
  return page.evaluate(value => {
    window.preview.services.purchases.behavior = value;
  }, behavior);
}

test('paywall offer', async ({ page }) => {
  await openApp(page, { seed: 'noRounds' });
  await openScreen(page, 'Paywall');
  await captureState(page, 'paywall-offer');

  await pressButton(page, 'Close');
  await openScreen(page, 'Paywall', { feature: 'frameByFrame' });
  await captureState(page, 'paywall-feature', { isTall: true });

  await pressButton(page, 'Restore purchases');
  await captureState(page, 'paywall-nothing-to-restore');

  for (const link of ['Terms', 'Privacy']) {
    await pressButton(page, link);
    await captureState(page, `legal-${link.toLowerCase()}`);
    await pressButton(page, 'Back');
  }
});

test('paywall without a trial', async ({ page }) => {
  await openApp(page, { seed: 'noRounds' });
  await page.evaluate(() => {
    window.preview.services.purchases.isTrialEligible = false;
  });
  await openScreen(page, 'Paywall');
  await captureState(page, 'paywall-no-trial');
});

test('paywall without prices', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { seed: 'noRounds', store: 'unresponsive' });
  await openScreen(page, 'Paywall');
  await captureState(page, 'paywall-loading');

  await page.clock.fastForward(10_000);
  await captureState(page, 'paywall-loading-slow');

  await pressButton(page, 'Cancel');
  await captureState(page, 'paywall-unreachable');
});

test('paywall purchase', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { seed: 'noRounds' });
  await openScreen(page, 'Paywall', { feature: 'compare' });
  for (const behavior of ['cancel', 'refuse', 'pending', 'timeout'] as const) {
    await setStoreBehavior(page, behavior);
    await pressButton(page, TRIAL_BUTTON_LABEL);
    await captureState(page, `paywall-purchase-${behavior}`);
  }

  await page.clock.fastForward(10_000);
  await getButton(page, 'Cancel').waitFor();
  await captureState(page, 'paywall-purchase-slow');

  await pressButton(page, 'Cancel');
  await captureState(page, 'paywall-purchase-abandoned');

  // The success state goes back by itself, which is impossible as the only route.
  await page.evaluate(() => {
    const { navigationRef, services } = window.preview;
    const { routes } = navigationRef.getRootState();
    navigationRef.reset({
      routes: routes
        .slice(-1)
        .map(({ key, name, params }) => ({ key, name, params })),
    });
    services.purchases.completePurchase();
  });
  await getVisibleText(page, 'PRO is unlocked').waitFor();
  await captureState(page, 'paywall-success');
});

test('paywall with PRO', async ({ page }) => {
  await openApp(page, { seed: 'noRounds', plan: 'monthly' });
  await openScreen(page, 'Paywall');
  await captureState(page, 'paywall-subscriber');

  await pressButton(page, 'Buy Lifetime for £59.99');
  await captureState(page, 'paywall-upgraded');

  await pressButton(page, 'Done');
  await openScreen(page, 'Paywall');
  await captureState(page, 'paywall-lifetime');
});
