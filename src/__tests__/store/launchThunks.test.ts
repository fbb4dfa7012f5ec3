import fs from 'node:fs';
import { NewerSchemaError } from '../../storage/schemaVersion';
import { beginRecording } from '../../store/captureThunks';
import { removeOrphanFiles } from '../../store/launchThunks';
import { savePreferences } from '../../store/profileSlice';
import { deleteAllData } from '../../store/storageThunks';
import { launchStore } from '../support/createTestStore';
import {
  createFixtureServices,
  listRecordingFileNames,
  writeFile,
} from '../support/storedData';

const DAMAGED_JSON = '{"id":"tru';

let services;

function listDamagedValues() {
  return [...services.storage.entries]
    .filter(([key]) => key.startsWith('damaged:'))
    .map(([, value]) => value);
}

/** Makes every write fail, and returns the function that undoes it. */
function simulateFullDisk() {
  const spies = ['setMany', 'removeMany'].map(method =>
    jest.spyOn(services.storage, method).mockRejectedValue(new Error('Full')),
  );
  return () => spies.forEach(spy => spy.mockRestore());
}

async function launchAndRemoveOrphans() {
  const store = await launchStore(services);
  await store.dispatch(removeOrphanFiles());
}

beforeEach(() => {
  services = createFixtureServices();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('a damaged record', () => {
  it.each([DAMAGED_JSON, '', 'null', '{"id":"multi-1"}'])(
    'with the value %j is set aside while the rest opens',
    async value => {
      services.storage.entries.set('round:multi-1', value);

      const store = await launchStore(services);

      expect(store.getState().recordings.rounds).toHaveLength(3);
      expect(listDamagedValues()).toEqual([value]);
    },
  );

  it('is reported at the first launch only', async () => {
    services.storage.entries.set('round:multi-1', DAMAGED_JSON);

    const firstStore = await launchStore(services);
    const secondStore = await launchStore(services);

    expect(firstStore.getState().notice.title).toMatch(/^1 saved item/);
    expect(secondStore.getState().notice).toBeNull();
  });

  it.each([
    [['round:single-1']],
    [['recording:single']],
    [['recording:single', 'round:single-1']],
    [['pendingRecording:unsaved']],
  ])('keeps its files over two launches: %j', async keys => {
    const fileNames = listRecordingFileNames(services);
    keys.forEach(key => services.storage.entries.set(key, DAMAGED_JSON));

    await launchAndRemoveOrphans();
    await launchAndRemoveOrphans();

    expect(listRecordingFileNames(services)).toEqual(fileNames);
  });
});

describe('a damaged record on a full disk', () => {
  let store;

  beforeEach(async () => {
    services.storage.entries.set('profile:current', DAMAGED_JSON);
    const restoreDisk = simulateFullDisk();
    store = await launchStore(services);
    restoreDisk();
  });

  it('does not stop the rest from opening', () => {
    expect(store.getState().recordings.rounds).toHaveLength(4);
  });

  it('is not overwritten once there is space', async () => {
    await store.dispatch(savePreferences({ hand: 'L' }));

    expect(listDamagedValues()).toEqual([DAMAGED_JSON]);
  });

  it('does not return after all data is deleted', async () => {
    await store.dispatch(deleteAllData());
    await store.dispatch(savePreferences({ hand: 'L' }));

    expect(listDamagedValues()).toEqual([]);
  });
});

describe('a newer schema version', () => {
  it('rejects the launch and leaves every record untouched', async () => {
    services.storage.entries.set('schemaVersion', '2');
    services.storage.entries.set('round:multi-1', '{"format":2}');
    const entries = new Map(services.storage.entries);

    await expect(launchStore(services)).rejects.toThrow(NewerSchemaError);

    expect(services.storage.entries).toEqual(entries);
  });
});

describe('a pending recording', () => {
  async function listPendingIds() {
    const { recordings } = (await launchStore(services)).getState();
    return recordings.pendingRecordings.map(({ id }) => id);
  }

  it('is dropped when its video is absent', async () => {
    fs.rmSync(`${services.files.dataDirectory}/recordings/unsaved.mp4`);

    expect(await listPendingIds()).toEqual([]);
    expect(services.storage.entries.has('pendingRecording:unsaved')).toBe(
      false,
    );
  });

  it('is not offered when it is already saved, even on a full disk', async () => {
    const json = services.storage.entries.get('pendingRecording:unsaved');
    services.storage.entries.set(
      'pendingRecording:single',
      json.replace('unsaved', 'single'),
    );
    simulateFullDisk();

    expect(await listPendingIds()).toEqual(['unsaved']);
  });
});

describe('file cleanup', () => {
  it('empties the cache directory', async () => {
    writeFile(services.files.cacheDirectory, 'replay/session/0.jpg');

    await launchStore(services);

    expect(fs.readdirSync(services.files.cacheDirectory)).toEqual([]);
  });

  it('does not fail the launch', async () => {
    jest
      .spyOn(services.files, 'listDirectory')
      .mockRejectedValue(new Error('I/O error'));

    await expect(launchAndRemoveOrphans()).resolves.toBeUndefined();
  });

  it('removes exactly the files that no record uses', async () => {
    const fileNames = listRecordingFileNames(services);
    for (const name of ['orphan.mp4', 'orphan.json', 'noVideo.mp4']) {
      writeFile(services.files.dataDirectory, `recordings/${name}`);
    }

    await launchAndRemoveOrphans();

    expect(listRecordingFileNames(services)).toEqual(fileNames);
  });

  it('keeps a recording that starts during the cleanup', async () => {
    const store = await launchStore(services);
    const { files } = services;
    jest.spyOn(files, 'listDirectory').mockImplementationOnce(async path => {
      await store.dispatch(beginRecording('new'));
      writeFile(path, 'new.mp4');
      return files.listDirectory(path);
    });

    await store.dispatch(removeOrphanFiles());

    expect(listRecordingFileNames(services)).toContain('new.mp4');
  });
});
