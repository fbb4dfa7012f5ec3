import { seedStorage, type SeedData } from '../../../dev/scenarios/seedStorage';
import type { Services } from '../../services/Services';
import { createStore } from '../../store/createStore';
import { launchApp } from '../../store/launchThunks';
import { createTestServices } from './createTestServices';

/** Creates a store over whatever `services` already hold, as a launch does. */
export async function launchStore(services: Services) {
  const store = createStore(services);
  await store.dispatch(launchApp());
  return store;
}

/** Creates the store of a player who has finished onboarding. */
export async function createTestStore(seedData: SeedData = {}) {
  const services = createTestServices();
  await seedStorage(services, seedData);
  return { services, store: await launchStore(services) };
}
