import { parseDart } from '../../scorer/darts';
import { applyDart } from '../../scorer/game';
import { getSample } from '../../storage/sample';
import { discardRecording, saveRecording } from '../../store/captureThunks';
import { createStore } from '../../store/createStore';
import { updateGame } from '../../store/gameThunks';
import { launchApp, removeOrphanFiles } from '../../store/launchThunks';
import {
  deleteRecording,
  deleteRound,
  renameRound,
} from '../../store/roundThunks';
import { deleteAllData, removeVideos } from '../../store/storageThunks';
import { launchStore } from '../support/createTestStore';
import { createFaultInjector, FAULT_MODES } from '../support/faultInjection';
import {
  createFixtureServices,
  listRecordingFileNames,
  writeFile,
} from '../support/storedData';

function saveTwoRounds() {
  const { round, recording, motions } = getSample();
  const measuredRound = { ...round, motions: motions.map(([pose]) => [pose]) };
  const result = {
    video: recording,
    quality: 'good',
    qualityReasons: [],
    rounds: [measuredRound, { ...measuredRound, startMs: round.endMs }],
    poseFrames: [],
  };
  return saveRecording({ recordingId: 'unsaved', result, autoTrimmed: true });
}

const OPERATIONS = {
  save: saveTwoRounds,
  discard: () => discardRecording('unsaved'),
  rename: () => renameRound('single-1', 'New name'),
  'delete one of two rounds': () => deleteRound('multi-1'),
  'delete the last round': () => deleteRound('single-1'),
  'delete a recording': () => deleteRecording('multi'),
  'remove videos': () => removeVideos(['multi', 'single']),
  'delete all': deleteAllData,
  'scorer entry': () =>
    updateGame('active', game => applyDart(game, parseDart('T20'))),
};

/** Restarts without faults, and returns every record and the name of every file. */
async function restartAndReadData(services) {
  const store = await launchStore(services);
  await store.dispatch(removeOrphanFiles());
  const pendingPoseFiles = store
    .getState()
    .recordings.pendingRecordings.map(({ id }) => `${id}.json`);
  return {
    records: Object.fromEntries(services.storage.entries),
    // Nothing reads a pending recording's pose file, and saving replaces it.
    fileNames: listRecordingFileNames(services).filter(
      name => !pendingPoseFiles.includes(name),
    ),
  };
}

async function runOperation(createThunk, fault) {
  const services = createFixtureServices();
  const injector = createFaultInjector(services);
  const store = await launchStore(injector.services);
  const stateBefore = store.getState();
  injector.setFault(fault);
  const isSuccess = await store.dispatch(createThunk());
  return {
    isSuccess,
    stateBefore,
    state: store.getState(),
    callCount: injector.getCallNames().length,
    data: await restartAndReadData(services),
  };
}

/** Runs the operation once for a fault at each of its storage and file calls. */
async function runWithEveryFault(createThunk, mode) {
  const { callCount } = await runOperation(createThunk, null);
  const runs = [];
  for (let callIndex = 0; callIndex < callCount; callIndex++) {
    runs.push(await runOperation(createThunk, { mode, callIndex }));
  }
  return runs;
}

beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  // A game stores the time of its last entry, which must be equal in every run.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

describe.each(Object.entries(OPERATIONS))('%s', (_name, createThunk) => {
  let oldData;
  let newData;

  beforeAll(async () => {
    oldData = await restartAndReadData(createFixtureServices());
    newData = (await runOperation(createThunk, null)).data;
  });

  it('changes the stored data without a fault', () => {
    expect(newData).not.toEqual(oldData);
  });

  it.each(FAULT_MODES)(
    'leaves the old or the new data after %s at any call',
    async mode => {
      for (const { data } of await runWithEveryFault(createThunk, mode)) {
        expect([oldData, newData]).toContainEqual(data);
      }
    },
  );

  it('reports success exactly when the new data is stored', async () => {
    for (const run of await runWithEveryFault(createThunk, 'error')) {
      expect(run.data).toEqual(run.isSuccess ? newData : oldData);
    }
  });

  it('shows a notice and no other change after a failed write', async () => {
    const runs = await runWithEveryFault(createThunk, 'error');

    const failedRuns = runs.filter(run => !run.isSuccess);
    expect(failedRuns).not.toEqual([]);
    for (const { state, stateBefore } of failedRuns) {
      expect(state).toEqual({ ...stateBefore, notice: expect.any(Object) });
      expect(state.notice).not.toBeNull();
    }
  });
});

describe('a launch with recovery work', () => {
  async function runLaunch(fault) {
    const services = createFixtureServices();
    services.storage.entries.set('recording:single', '{"id":');
    writeFile(services.files.dataDirectory, 'recordings/orphan.mp4');
    const injector = createFaultInjector(services);
    injector.setFault(fault);
    const store = createStore(injector.services);
    await store.dispatch(launchApp()).then(
      () => store.dispatch(removeOrphanFiles()),
      () => {},
    );
    return {
      callCount: injector.getCallNames().length,
      data: await restartAndReadData(services),
    };
  }

  it.each(FAULT_MODES)('loses nothing after %s at any call', async mode => {
    const { callCount, data: expectedData } = await runLaunch(null);

    for (let callIndex = 0; callIndex < callCount; callIndex++) {
      expect((await runLaunch({ mode, callIndex })).data).toEqual(expectedData);
    }
  });
});
