import { Skia } from '@shopify/react-native-skia';
import fs from 'node:fs';
import type { Footage } from '../../replay/footage';
import { Playback } from '../../replay/playback/Playback';
import { VideoError } from '../../services/VideoService';
import { createTestServices } from '../support/createTestServices';
import { createSampleFootage, waitForState } from '../support/replayFixtures';

const playbacks: Playback[] = [];

function createPlayback(footages: Footage[], services = createTestServices()) {
  const playback = new Playback(services, footages, { isPlaying: false });
  playbacks.push(playback);
  return playback;
}

async function openSample(services = createTestServices()) {
  const playback = createPlayback([createSampleFootage()], services);
  await waitForState(
    playback,
    state => !state.isLoading && state.frames[0].image,
  );
  return playback;
}

/** Steps, and returns the offset of the frame that appears. */
async function stepToFrame(playback: Playback, frameCount: number) {
  const [previousFrame] = playback.getState().frames;
  playback.step(frameCount);
  await waitForState(playback, state => state.frames[0] !== previousFrame);
  return playback.getState().frames[0].offsetMs;
}

afterEach(async () => {
  await Promise.all(playbacks.splice(0).map(playback => playback.dispose()));
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the clock', () => {
  function startPlaying() {
    jest.useFakeTimers();
    const playback = createPlayback([createSampleFootage(null)]);
    playback.play();
    jest.runOnlyPendingTimers();
    return playback;
  }

  it.each([1, 0.5, 0.25] as const)('advances at speed %d', speed => {
    const playback = startPlaying();
    playback.setSpeed(speed);

    jest.advanceTimersByTime(160);

    expect(playback.getState().offsetMs).toBeCloseTo(160 * speed);
  });

  it('skips the waiting and continues with the next dart', () => {
    const playback = startPlaying();

    jest.advanceTimersByTime(1600);

    expect(playback.getState().selection).toBe(1);
  });

  it('repeats a dart that the player picked', () => {
    const playback = startPlaying();
    playback.select(2);

    jest.advanceTimersByTime(3200);

    expect(playback.getState()).toMatchObject({
      selection: 2,
      isPlaying: true,
    });
  });

  it('stands still while paused', () => {
    const playback = startPlaying();
    playback.pause();

    jest.advanceTimersByTime(500);

    expect(playback.getState().offsetMs).toBe(0);
  });

  it('waits while frames load', () => {
    jest.useFakeTimers();
    const services = createTestServices();
    jest.spyOn(services.video, 'getFrameTimes').mockResolvedValue([0]);
    const playback = createPlayback([createSampleFootage()], services);
    playback.play();

    jest.advanceTimersByTime(500);

    expect(playback.getState()).toMatchObject({ isLoading: true, offsetMs: 0 });
  });

  it('keeps the moment when a paused player picks another dart', () => {
    const playback = startPlaying();
    playback.seek(-200);

    playback.select(1);

    expect(playback.getState().offsetMs).toBe(-200);
  });
});

describe('stepping', () => {
  it.each([1, -1])('moves by %d real frame', async frameCount => {
    const playback = await openSample();
    const releaseFrameOffsetMs = playback.getState().frames[0].offsetMs;

    const offsetMs = await stepToFrame(playback, frameCount);

    expect(offsetMs - releaseFrameOffsetMs).toBeCloseTo(
      (frameCount * 1000) / 60,
    );
  });

  it('counts the frames of the faster of two videos', () => {
    const footage = createSampleFootage(null);
    const playback = createPlayback([
      { ...footage, fps: 30 },
      { ...footage, fps: 240 },
    ]);

    playback.step(1);

    expect(playback.getState().offsetMs).toBeCloseTo(1000 / 240);
  });
});

describe('resources', () => {
  it('holds one decoded frame, however many it has shown', async () => {
    const decode = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');
    const playback = await openSample();

    for (let step = 0; step < 5; step++) {
      await stepToFrame(playback, 1);
    }

    expect(
      decode.mock.results.filter(({ value }) => !value.ref.isDeleted()),
    ).toHaveLength(1);
  });

  it('releases its last frame when disposed', async () => {
    const playback = await openSample();
    const disposeImage = jest.spyOn(
      playback.getState().frames[0].image!,
      'dispose',
    );

    await playback.dispose();

    expect(disposeImage).toHaveBeenCalledTimes(1);
  });

  it('removes its cached frames when disposed', async () => {
    const services = createTestServices();
    const playback = await openSample(services);

    await playback.dispose();

    expect(fs.readdirSync(`${services.files.cacheDirectory}/replay`)).toEqual(
      [],
    );
  });
});

describe('video problems', () => {
  async function waitForProblem(playback: Playback) {
    await waitForState(playback, state => state.problems[0]);
    return playback.getState().problems[0];
  }

  it('reports a missing file', async () => {
    const services = createTestServices();

    const playback = createPlayback(
      [createSampleFootage(`${services.files.dataDirectory}/absent.mp4`)],
      services,
    );

    expect(await waitForProblem(playback)).toBe('missing');
  });

  it('reports a file that is not a video', async () => {
    const services = createTestServices();
    const videoPath = `${services.files.dataDirectory}/damaged.mp4`;
    fs.writeFileSync(videoPath, 'not a video');

    const playback = createPlayback([createSampleFootage(videoPath)], services);

    expect(await waitForProblem(playback)).toBe('unreadable');
  });

  it('reports a full disk', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.video, 'extractFrames')
      .mockRejectedValue(new VideoError('diskFull', 'No space.'));

    const playback = createPlayback([createSampleFootage()], services);

    expect(await waitForProblem(playback)).toBe('diskFull');
  });
});
