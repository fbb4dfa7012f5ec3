import { fireEvent, screen } from '@testing-library/react-native';
import { loadState } from '../../storage/loadState';
import { createTestServices } from '../support/createTestServices';
import {
  getCurrentRouteName,
  launchApp,
  pressButton,
} from '../support/renderApp';

async function openCameraStepWithoutPermission() {
  const services = createTestServices();
  services.camera.permission = 'denied';
  await launchApp(services);
  await pressButton('Continue');
  await pressButton('Continue');
  return services;
}

describe('onboarding', () => {
  it('stores the chosen hand and focus', async () => {
    const services = createTestServices();
    await launchApp(services);

    fireEvent.press(screen.getByRole('radio', { name: 'Left' }));
    await pressButton('Continue');
    fireEvent.press(screen.getByRole('radio', { name: /^Rushing/ }));
    await pressButton('Continue');
    await pressButton('Continue');

    const { profile } = await loadState(services.storage);
    expect(profile).toMatchObject({ hand: 'L', focus: 'rushing' });
  });

  it('keeps the hand when the player goes back a step', async () => {
    await launchApp(createTestServices());
    fireEvent.press(screen.getByRole('radio', { name: 'Left' }));
    await pressButton('Continue');

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Left' })).toBeChecked();
  });

  it('opens the system settings when the camera is denied', async () => {
    const services = await openCameraStepWithoutPermission();

    await pressButton('Open Settings');

    expect(services.system.openAppSettings).toHaveBeenCalled();
  });

  it('reaches Home without the camera', async () => {
    await openCameraStepWithoutPermission();

    await pressButton('Continue without the camera');

    expect(getCurrentRouteName()).toBe('Home');
  });
});
