import { seedStorage } from '../../../dev/scenarios/seedStorage';
import { awardBadges } from '../../store/coachingThunks';
import { createStore } from '../../store/createStore';
import { launchApp } from '../../store/launchThunks';
import { deleteRound } from '../../store/roundThunks';
import {
  createTestServices,
  type TestServices,
} from '../support/createTestServices';
import { createRoundsOn, FIRST_DAY } from '../support/progressFactories';

const [round] = createRoundsOn(FIRST_DAY);

async function launchStore(services: TestServices) {
  const store = createStore(services);
  await store.dispatch(launchApp());
  return store;
}

async function launchWithFirstBadge() {
  const services = createTestServices();
  await seedStorage(services, { rounds: [round] });
  const store = await launchStore(services);
  await store.dispatch(awardBadges({ shouldCelebrate: true }));
  return { services, store };
}

describe('awardBadges', () => {
  it('celebrates a badge only once', async () => {
    const { store } = await launchWithFirstBadge();

    await store.dispatch(awardBadges({ shouldCelebrate: true }));

    expect(store.getState().coaching.celebrationQueue).toEqual(['firstRound']);
  });

  it('keeps a badge after its round is deleted', async () => {
    const { services, store } = await launchWithFirstBadge();

    await store.dispatch(deleteRound(round.id));

    expect((await launchStore(services)).getState().coaching.badges).toEqual([
      { id: 'firstRound', earnedAt: round.createdAt },
    ]);
  });
});
