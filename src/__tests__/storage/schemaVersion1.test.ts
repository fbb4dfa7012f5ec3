import fs from 'node:fs';
import * as coachingRecords from '../../storage/coachingRecords';
import * as gameRecords from '../../storage/gameRecords';
import * as recordTypes from '../../storage/recordTypes';
import { loadPoseFrames, loadRoundMedia } from '../../store/roundThunks';
import { launchStore } from '../support/createTestStore';
import { createFixtureServices } from '../support/storedData';
import fixture from './fixtures/schemaVersion1.json';

// Players' phones hold this format. If a test here fails, add a migration and keep the fixture.
describe('the schema version 1 fixture', () => {
  it('has a record of every type', () => {
    const typeNames = Object.entries({
      ...recordTypes,
      ...coachingRecords,
      ...gameRecords,
    })
      .filter(([exportName]) => exportName.endsWith('_RECORD'))
      .map(([, type]) => type.name);

    const keyPrefixes = Object.keys(fixture.records).map(
      key => key.split(':')[0],
    );

    expect(new Set(keyPrefixes)).toEqual(
      new Set(['schemaVersion', ...typeNames]),
    );
  });

  it('opens with every record unchanged', async () => {
    const { records } = fixture;

    const state = (await launchStore(createFixtureServices())).getState();

    expect(state).toMatchObject({
      notice: null,
      profile: records['profile:current'],
      subscription: records['subscription:current'],
      coaching: {
        program: records['program:current'],
        badges: [records['badge:firstRound']],
      },
      games: [records['game:active'], records['game:finished']],
      recordings: {
        pendingRecordings: [records['pendingRecording:unsaved']],
        recordings: ['noVideo', 'multi', 'single'].map(
          id => records[`recording:${id}`],
        ),
        rounds: ['noVideo-1', 'multi-1', 'multi-2', 'single-1'].map(
          id => records[`round:${id}`],
        ),
      },
    });
  });

  it("reads a round's motions", async () => {
    const store = await launchStore(createFixtureServices());
    const round = fixture.records['round:single-1'];

    const { motions } = await store.dispatch(loadRoundMedia(round));

    expect(motions).toEqual(fixture.records['motions:single-1']);
  });

  it("reads a round's pose frames", async () => {
    const store = await launchStore(createFixtureServices());
    const round = fixture.records['round:single-1'];

    const poseFrames = await store.dispatch(loadPoseFrames(round));

    expect(poseFrames).toEqual(fixture.files['recordings/single.json']);
  });

  it("replays a game's entries", () => {
    const game = gameRecords.decodeGame(fixture.records['game:finished']);

    expect(game.winner).toBe('Alex');
  });

  it('finds its videos after the container path changes', async () => {
    const services = createFixtureServices();
    await launchStore(services);
    const movedDirectory = `${services.files.dataDirectory}-moved`;
    fs.renameSync(services.files.dataDirectory, movedDirectory);
    services.files.dataDirectory = movedDirectory;

    const store = await launchStore(services);
    const { videoPath } = await store.dispatch(
      loadRoundMedia(fixture.records['round:single-1']),
    );

    expect(fs.existsSync(videoPath)).toBe(true);
  });
});
