import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../../../App';
import { createEntitlement } from '../../../dev/FakePurchaseService';
import { seedStorage, type SeedData } from '../../../dev/scenarios/seedStorage';
import { navigationRef } from '../../navigation/navigationRef';
import type { RootStackParamList } from '../../navigation/routes';
import type { Entitlement } from '../../services/PurchaseService';
import { createTestServices, type TestServices } from './createTestServices';

export async function waitForLaunch() {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => {});
}

/** Renders the whole app over whatever `services` already store. */
export async function launchApp(services: TestServices) {
  render(<App services={services} />);
  await waitForLaunch();
}

/** Closes the app and launches it again over the same storage. */
export async function restartApp(services: TestServices) {
  screen.unmount();
  await launchApp(services);
}

interface RenderOptions extends SeedData {
  plan?: Entitlement['source'];
  services?: TestServices;
}

/** Renders the whole app for a player who has finished onboarding. */
export async function renderApp({
  plan = null,
  services = createTestServices(),
  ...seedData
}: RenderOptions = {}) {
  services.purchases.setPlan(plan);
  await seedStorage(services, {
    ...seedData,
    subscription: { ...createEntitlement(plan), ...seedData.subscription },
  });
  await launchApp(services);
  return services;
}

export async function openScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
) {
  await act(async () => navigationRef.navigate(name, params));
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Unlike `pressButton`, it does not await the promise that the handler returns. */
export async function pressButtonWithoutWaiting(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

/** Returns the names of the stack's screens, from the bottom. */
export function getStackRouteNames() {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}

export function getCurrentRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}
