import { render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { createTestServices } from '../support/createTestServices';
import {
  getCurrentRouteName,
  launchApp,
  pressButton,
  renderApp,
  waitForLaunch,
} from '../support/renderApp';

describe('launch', () => {
  it('opens onboarding on a fresh install', async () => {
    await launchApp(createTestServices());

    expect(getCurrentRouteName()).toBe('Onboarding');
  });

  it('opens Home for a returning player', async () => {
    await renderApp();

    expect(getCurrentRouteName()).toBe('Home');
  });

  it('asks for an update when a newer release wrote the data', async () => {
    const services = createTestServices();
    await services.storage.setMany({ schemaVersion: '2' });

    render(<App services={services} />);

    expect(await screen.findByText('Update Throwprint')).toBeOnTheScreen();
  });

  it('retries after a failed read', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.storage, 'getAllKeys')
      .mockRejectedValueOnce(new Error('I/O error'));
    render(<App services={services} />);

    await pressButton('Try again');
    await waitForLaunch();

    expect(getCurrentRouteName()).toBe('Onboarding');
  });
});
