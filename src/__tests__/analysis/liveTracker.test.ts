import { NodeInferenceService } from '../../../dev/node/NodeInferenceService';
import { SAMPLE_VIDEO_PATH } from '../../../dev/node/NodeFileService';
import { getGroundTruth } from '../../../dev/synthetic/groundTruth';
import { SAMPLE_SCENE } from '../../../dev/synthetic/sampleScene';
import { createScene } from '../../../dev/synthetic/scene';
import { createLiveTracker } from '../../analysis/live/createLiveTracker';
import { DartCounter } from '../../analysis/live/DartCounter';
import { createSequence } from '../../analysis/statistics';
import { expectReleases, getTrueReleases } from './support/analyzeScene';
import { flushPromises, replayLive } from './support/replayLive';

const IMAGE = { data: new Uint8Array(64 * 36 * 4), width: 64, height: 36 };

function createTracker(runModel = async () => new Float32Array(51)) {
  const statuses = [];
  const onError = jest.fn();
  const tracker = createLiveTracker(
    { runModel },
    {
      hand: 'R',
      onStatus: status => statuses.push(status),
      onThrow() {},
      onError,
    },
  );
  return { tracker, statuses, onError };
}

function getLowLightStates(getLuma) {
  const { tracker, statuses } = createTracker();
  createSequence(0, 10_000, 100).forEach(timeMs =>
    tracker.pushFrame({ timeMs, luma: getLuma(timeMs), image: null }),
  );
  return statuses
    .map(status => status.isLowLight)
    .filter((state, index, states) => state !== states[index - 1]);
}

describe('low light', () => {
  it('is reported in a dim room, also without images', () => {
    expect(getLowLightStates(() => 40)).toEqual([false, true]);
  });

  it('ends when the light is switched on', () => {
    expect(getLowLightStates(timeMs => (timeMs < 5000 ? 40 : 120))).toEqual([
      false,
      true,
      false,
    ]);
  });

  it.each([200, 330, 700, 1500, 3000])(
    'changes at most once when luma swings from 50 to 80 every %d ms',
    periodMs => {
      const states = getLowLightStates(
        timeMs => 65 - 15 * Math.cos((2 * Math.PI * timeMs) / periodMs),
      );

      expect(states.length).toBeLessThanOrEqual(2);
    },
  );
});

describe('live tracker', () => {
  it('shows no joints and asks for fewer frames in an empty room', async () => {
    const { tracker, statuses } = createTracker();

    tracker.pushFrame({ timeMs: 0, luma: 120, image: IMAGE });
    await flushPromises();

    expect(statuses).toEqual([
      {
        joints: {},
        aspectRatio: 64 / 36,
        isLowLight: false,
        frameIntervalMs: 300,
      },
    ]);
  });

  it('reports a failed inference and continues with the next frame', async () => {
    const runModel = jest.fn().mockRejectedValue(new Error('out of memory'));
    const { tracker, onError } = createTracker(runModel);

    tracker.pushFrame({ timeMs: 0, luma: 120, image: IMAGE });
    tracker.pushFrame({ timeMs: 300, luma: 120, image: IMAGE });
    await flushPromises();

    expect(onError).toHaveBeenCalledTimes(2);
  });

  it('skips all but the newest frame while the model is busy', async () => {
    const runModel = jest.fn(async () => new Float32Array(51));
    const { tracker } = createTracker(runModel);

    [0, 50, 100, 150].forEach(timeMs =>
      tracker.pushFrame({ timeMs, luma: 120, image: IMAGE }),
    );
    await flushPromises();

    expect(runModel).toHaveBeenCalledTimes(2);
  });

  it('reports nothing after it is disposed', async () => {
    const { tracker, statuses } = createTracker();

    tracker.pushFrame({ timeMs: 0, luma: 120, image: IMAGE });
    tracker.dispose();
    await flushPromises();

    expect(statuses).toEqual([]);
  });

  it('counts the three darts of the sample video with slow models', async () => {
    const throws = await replayLive({
      videoPath: SAMPLE_VIDEO_PATH,
      hand: SAMPLE_SCENE.player.hand,
      inference: new NodeInferenceService(),
      latenciesMs: { movenet_lightning: 60, movenet_thunder: 250 },
    });

    expectReleases(throws, getTrueReleases(SAMPLE_SCENE), 70);
  });
});

describe('DartCounter', () => {
  /** The fast model sees `fastScene`, and the accurate model sees `accurateScene`. */
  async function countThrows(fastScene, accurateScene) {
    const fast = getGroundTruth(fastScene);
    const accurate = getGroundTruth(accurateScene);
    const onThrow = jest.fn();
    const counter = new DartCounter({
      estimateAccuratePose: async ({ timeMs }) => accurate.getPoseFrame(timeMs),
      onThrow,
    });
    for (const timeMs of createSequence(0, fast.durationMs, 1000 / 15)) {
      counter.pushImage({ timeMs, image: IMAGE });
      counter.pushPose(fast.getPoseFrame(timeMs));
      await flushPromises();
    }
    return onThrow.mock.calls.length;
  }

  it('counts each confirmed throw once', async () => {
    expect(await countThrows(createScene(), createScene())).toBe(3);
  });

  it('does not count a throw that only the fast model sees', async () => {
    expect(
      await countThrows(
        createScene(),
        createScene({ style: { aimMs: 20_000 } }),
      ),
    ).toBe(0);
  });

  it('does not count a slow practice stroke', async () => {
    const scene = createScene({ style: { strokeMs: 750 } });

    expect(await countThrows(scene, scene)).toBe(0);
  });
});
