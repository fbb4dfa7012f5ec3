import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import packageJson from '../../../package.json';
import { LICENSE_NOTICES } from '../../components/settings/licenseNotices';
import { loadState } from '../../storage/loadState';
import { createTestServices } from '../support/createTestServices';
import { createRounds } from '../support/factories';
import { pressControl } from '../support/pressControl';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { setAppState } from '../support/setAppState';

async function openSettings(options = {}) {
  const services = await renderApp(options);
  await openScreen('Settings');
  await screen.findByText(/ free$/);
  return services;
}

async function readProfile({ storage }) {
  return (await loadState(storage)).profile;
}

describe('preferences', () => {
  it.each([
    ['radio', 'Left', { hand: 'L' }],
    ['radio', 'inches', { units: 'imperial' }],
    ['button', 'Raise weekly goal', { weeklyGoal: 8 }],
    ['button', 'Lower weekly goal', { weeklyGoal: 6 }],
  ])('stores a press of the %s "%s"', async (role, name, expected) => {
    const services = await openSettings();

    await pressControl(role, name);

    expect(await readProfile(services)).toMatchObject(expected);
  });

  it.each([
    [1, 'Lower weekly goal'],
    [14, 'Raise weekly goal'],
  ])('stops the weekly goal at %i', async (weeklyGoal, name) => {
    await openSettings({ preferences: { weeklyGoal } });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('stores the focus', async () => {
    const services = await openSettings();
    await pressButton('Focus, None');

    await pressControl('radio', /^Rushing/);

    expect((await readProfile(services)).focus).toBe('rushing');
  });

  it('stores a height typed in feet and inches as centimeters', async () => {
    const services = await openSettings({ preferences: { units: 'imperial' } });
    await pressButton(/^Height/);
    fireEvent.changeText(screen.getByLabelText('Feet'), '6');
    fireEvent.changeText(screen.getByLabelText('Inches'), '1');

    await pressButton('Save');

    expect((await readProfile(services)).bodyHeightCm).toBeCloseTo(185.42);
  });

  it('shows the range beside a height outside it', async () => {
    await openSettings();
    await pressButton(/^Height/);
    fireEvent.changeText(screen.getByLabelText('Centimetres'), '18');

    await pressButton('Save');

    expect(screen.getByText(/from 100 cm to 230 cm/)).toBeOnTheScreen();
  });
});

describe('plan', () => {
  it('opens the paywall', async () => {
    await openSettings();

    await pressButton(/^Get Throwprint PRO/);

    expect(getCurrentRouteName()).toBe('Paywall');
  });

  it("opens the store's subscription page", async () => {
    const { system } = await openSettings({ plan: 'monthly' });

    await pressButton('Manage subscription');

    expect(system.openSubscriptionSettings).toHaveBeenCalled();
  });
});

describe('reminders', () => {
  const preferences = { hasWeeklyGoalReminder: true };

  function createDeniedServices() {
    const services = createTestServices();
    services.notifications.isAllowed = false;
    return services;
  }

  it('schedules none by default', async () => {
    const { notifications } = await openSettings({ rounds: createRounds(1) });

    expect(notifications.reminders).toEqual([]);
  });

  it('schedules a reminder that is switched on', async () => {
    const { notifications } = await openSettings({ rounds: createRounds(1) });

    await pressControl('switch', /^Monthly summary/);

    expect(notifications.reminders.at(-1).title).toMatch(/summary is ready/);
  });

  it('cancels a reminder that is switched off', async () => {
    const { notifications } = await openSettings({ preferences });
    expect(notifications.reminders).not.toEqual([]);

    await pressControl('switch', /^Weekly goal/);

    expect(notifications.reminders).toEqual([]);
  });

  it('stays off when the permission is denied', async () => {
    await openSettings({ services: createDeniedServices() });

    await pressControl('switch', /^Weekly goal/);

    expect(screen.getByRole('switch', { name: /^Weekly/ })).not.toBeChecked();
  });

  it('explains a denied permission', async () => {
    await openSettings({ services: createDeniedServices() });

    await pressControl('switch', /^Weekly goal/);

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('schedules on return from the system settings with the permission', async () => {
    const services = createDeniedServices();
    await openSettings({ services, preferences });
    await setAppState('background');

    services.notifications.isAllowed = true;
    await setAppState('active');

    expect(services.notifications.reminders).not.toEqual([]);
  });

  it('explains when the permission was revoked later', async () => {
    await openSettings({ services: createDeniedServices(), preferences });

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('data', () => {
  it('removes only the videos older than the chosen age', async () => {
    await openSettings({ rounds: createRounds(6, 40), videoCount: 6 });
    await pressButton(/^Remove old videos/);

    await pressButton('Remove 3 videos');

    expect(await screen.findByText(/^3 videos · /)).toBeOnTheScreen();
  });

  it('measures the storage again after a failure', async () => {
    const { files } = await renderApp();
    jest
      .spyOn(files, 'getFreeBytes')
      .mockRejectedValueOnce(new Error('I/O error'));
    await openScreen('Settings');

    await pressButton(/Could not be measured/);

    expect(await screen.findByText(/^0 videos · /)).toBeOnTheScreen();
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const { storage } = await openSettings({ rounds: createRounds(2) });
    await pressButton('Delete all data');

    await pressButton('Cancel');

    expect((await loadState(storage)).rounds).toHaveLength(2);
  });

  it('returns to onboarding after deleting all data', async () => {
    await openSettings({ rounds: createRounds(2) });
    await pressButton('Delete all data');

    await pressButton('Delete everything');

    await waitFor(() => expect(getCurrentRouteName()).toBe('Onboarding'));
  });
});

describe('licenses', () => {
  it('has a current notice for every dependency (npm run licenses)', () => {
    const versions = Object.fromEntries(
      LICENSE_NOTICES.map(({ name, version }) => [name, version]),
    );

    expect(versions).toMatchObject(packageJson.dependencies);
  });

  it('shows the text of a notice', async () => {
    await openSettings();
    await pressButton('Licences');

    await pressButton(/^Barlow fonts/);

    expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
  });
});
