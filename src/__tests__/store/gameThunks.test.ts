import { formatDart, parseDart } from '../../scorer/darts';
import { applyDart } from '../../scorer/game';
import type { Game } from '../../scorer/types';
import { decodeGame } from '../../storage/gameRecords';
import { createStore } from '../../store/createStore';
import { selectGames } from '../../store/gamesSlice';
import { deleteGame, saveNewGame, updateGame } from '../../store/gameThunks';
import { launchApp } from '../../store/launchThunks';
import { createTestServices } from '../support/createTestServices';
import { createGameAt, createTestGame } from '../support/scorerGames';

async function createStoreWithGame(game: Game) {
  const services = createTestServices();
  const store = createStore(services);
  await store.dispatch(saveNewGame(game));
  return {
    services,
    store,
    enterDart: (notation: string) =>
      store.dispatch(
        updateGame(game.id, latest => applyDart(latest, parseDart(notation))),
      ),
    async readStoredGames() {
      const restartedStore = createStore(services);
      await restartedStore.dispatch(launchApp());
      return selectGames(restartedStore.getState());
    },
  };
}

describe('updateGame', () => {
  it('stores rapid entries in order', async () => {
    const { enterDart, readStoredGames } = await createStoreWithGame(
      createTestGame('501'),
    );

    await Promise.all(['T20', '5', 'Miss', 'Bull'].map(enterDart));

    const [storedGame] = await readStoredGames();
    const darts = decodeGame(storedGame).visits.flatMap(visit => visit.darts);
    expect(darts.map(formatDart)).toEqual(['T20', '5', 'Miss', 'Bull']);
  });

  it('stores the result beside the entries', async () => {
    const { enterDart, readStoredGames } = await createStoreWithGame(
      createGameAt(40, 2),
    );

    await enterDart('D20');

    expect(await readStoredGames()).toMatchObject([
      { winner: 'Alex', legWinCounts: [1, 0] },
    ]);
  });

  it.each([
    ['1', 'tap'],
    ['T20', 'warning'],
    ['D20', 'success'],
  ])('on 40, plays the haptic for %s: %s', async (dart, expected) => {
    const { enterDart, services } = await createStoreWithGame(createGameAt(40));

    await enterDart(dart);

    expect(services.haptics.playHaptic.mock.calls).toEqual([[expected]]);
  });
});

describe('deleteGame', () => {
  it('removes the stored game', async () => {
    const game = createTestGame('501');
    const { store, readStoredGames } = await createStoreWithGame(game);

    await store.dispatch(deleteGame(game.id));

    expect(await readStoredGames()).toEqual([]);
  });
});
