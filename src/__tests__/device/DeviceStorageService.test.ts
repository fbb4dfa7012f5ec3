import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DeviceStorageService } from '../../device/DeviceStorageService';
import { removeVideos } from '../../store/storageThunks';
import { createTestStore, launchStore } from '../support/createTestStore';
import { createRounds } from '../support/factories';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

const KEYS = Array.from({ length: 5000 }, (_, index) => `round/${index}`);

/** Refuses more than 999 keys in one call, as SQLite does up to Android 11. */
function createDatabase(keys, getValue = key => `value of ${key}`) {
  const values = new Map(keys.map(key => [key, getValue(key)]));
  const checkKeys = batch => {
    if (batch.length > 999) {
      throw new Error('too many SQL variables');
    }
    return batch;
  };
  const database = {
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    getMany: async batch =>
      Object.fromEntries(
        checkKeys(batch).map(key => [key, values.get(key) ?? null]),
      ),
    setMany: jest.fn(async entries =>
      checkKeys(Object.keys(entries)).forEach(key =>
        values.set(key, entries[key]),
      ),
    ),
    removeMany: jest.fn(async batch =>
      checkKeys(batch).forEach(key => values.delete(key)),
    ),
  };
  createAsyncStorage.mockReturnValue(database);
  return database;
}

function failSecondRemoval(database) {
  database.removeMany
    .mockImplementationOnce(database.removeMany.getMockImplementation())
    .mockRejectedValueOnce(new Error('disk I/O error'));
}

describe('DeviceStorageService', () => {
  it('reads more keys than SQLite takes in one statement', async () => {
    createDatabase(KEYS);

    const values = await new DeviceStorageService().getMany(KEYS);

    expect(Object.values(values)).toEqual(KEYS.map(key => `value of ${key}`));
  });

  it('removes more keys than SQLite takes in one statement', async () => {
    createDatabase([...KEYS, 'entitlement']);
    const storage = new DeviceStorageService();

    await storage.removeMany(KEYS);

    expect(await storage.getAllKeys()).toEqual(['entitlement']);
  });

  it('lets the app remove more videos than SQLite takes keys in one statement', async () => {
    const rounds = createRounds(1000);
    const { services } = await createTestStore({ rounds });
    const { entries } = services.storage;
    createDatabase([...entries.keys()], key => entries.get(key));
    const store = await launchStore({
      ...services,
      storage: new DeviceStorageService(),
    });

    const isSaved = await store.dispatch(
      removeVideos(rounds.map(round => round.recordingId)),
    );

    expect(isSaved).toBe(true);
  });

  it('removes nothing when a large removal fails at its first write', async () => {
    createDatabase(KEYS).setMany.mockRejectedValueOnce(
      new Error('disk is full'),
    );

    await expect(new DeviceStorageService().removeMany(KEYS)).rejects.toThrow(
      'disk is full',
    );

    expect(await new DeviceStorageService().getAllKeys()).toEqual(KEYS);
  });

  it('completes an interrupted removal at the next launch', async () => {
    failSecondRemoval(createDatabase(KEYS));

    await expect(new DeviceStorageService().removeMany(KEYS)).rejects.toThrow(
      'disk I/O',
    );

    expect(await new DeviceStorageService().getAllKeys()).toEqual([]);
  });

  it('keeps a value written after an interrupted removal of its key', async () => {
    failSecondRemoval(createDatabase(KEYS));
    const storage = new DeviceStorageService();
    await expect(storage.removeMany(KEYS)).rejects.toThrow('disk I/O');

    await storage.setMany({ 'round/4999': 'new value' });

    expect(await new DeviceStorageService().getAllKeys()).toEqual([
      'round/4999',
    ]);
  });
});
