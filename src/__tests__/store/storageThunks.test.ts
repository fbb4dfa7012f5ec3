import fs from 'node:fs';
import {
  deleteAllData,
  measureStorageUsage,
  removeVideos,
} from '../../store/storageThunks';
import { createTestStore, launchStore } from '../support/createTestStore';
import { createRounds } from '../support/factories';
import {
  createFixtureServices,
  listRecordingFileNames,
  writeFile,
} from '../support/storedData';

let services;
let store;

beforeEach(async () => {
  services = createFixtureServices();
  store = await launchStore(services);
});

describe('measureStorageUsage', () => {
  it('counts the bytes of every recording file', async () => {
    for (const name of listRecordingFileNames(services)) {
      writeFile(services.files.dataDirectory, `recordings/${name}`, '12345');
    }

    const { usedBytes } = await store.dispatch(measureStorageUsage());

    expect(usedBytes).toBe(6 * 5);
  });

  it('lists only the videos of saved recordings', async () => {
    const { videos } = await store.dispatch(measureStorageUsage());

    expect(videos.map(video => video.recordingId)).toEqual(['multi', 'single']);
  });
});

describe('removeVideos', () => {
  it('removes the given video and no other file', async () => {
    const fileNames = listRecordingFileNames(services);

    await store.dispatch(removeVideos(['multi']));

    expect(listRecordingFileNames(services)).toEqual(
      fileNames.filter(name => name !== 'multi.mp4'),
    );
  });

  it('keeps the rounds and their motions', async () => {
    const keys = await services.storage.getAllKeys();

    await store.dispatch(removeVideos(['multi']));

    expect(await services.storage.getAllKeys()).toEqual(keys);
  });

  it('updates every recording when there are several batches', async () => {
    const rounds = createRounds(120);
    const seeded = await createTestStore({ rounds, videoCount: 1 });

    await seeded.store.dispatch(
      removeVideos(rounds.map(round => round.recordingId)),
    );

    expect(listRecordingFileNames(seeded.services)).toEqual([
      'recording-120.json',
    ]);
  });
});

describe('deleteAllData', () => {
  it('keeps only the schema version and the subscription', async () => {
    services.storage.entries.set('damaged:round:old-1:1', '{');

    await store.dispatch(deleteAllData());

    expect(await services.storage.getAllKeys()).toEqual([
      'schemaVersion',
      'subscription:current',
    ]);
  });

  it('keeps the entitlement and the auto-trim count in the state', async () => {
    await store.dispatch(deleteAllData());

    expect(store.getState().subscription).toMatchObject({
      source: 'yearly',
      autoTrimsUsed: 3,
    });
  });

  it('removes every file, exports included', async () => {
    const { dataDirectory, cacheDirectory } = services.files;
    writeFile(cacheDirectory, 'export/round.mp4');

    await store.dispatch(deleteAllData());

    expect(fs.readdirSync(dataDirectory)).toEqual([]);
    expect(fs.readdirSync(cacheDirectory)).toEqual([]);
  });

  it('reports no failure after the system removed the cache directory', async () => {
    fs.rmSync(services.files.cacheDirectory, { recursive: true });

    await store.dispatch(deleteAllData());

    expect(store.getState().notice).toBeNull();
  });

  it('tells the player when files are left behind', async () => {
    jest.spyOn(services.files, 'remove').mockRejectedValue(new Error('Busy'));

    await store.dispatch(deleteAllData());

    expect(store.getState().notice.title).toMatch(/still on your phone/);
  });
});
