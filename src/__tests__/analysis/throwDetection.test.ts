import { getGroundTruth } from '../../../dev/synthetic/groundTruth';
import {
  createScene,
  createThrows,
  createVisit,
} from '../../../dev/synthetic/scene';
import { createSequence } from '../../analysis/statistics';
import {
  addNoise,
  analyzeScene,
  expectReleases,
  getTrueReleases,
  removeKeypoints,
} from './support/analyzeScene';
import { UNEVEN_SCENE } from './support/scenes';

const RELEASES_MS = getTrueReleases(UNEVEN_SCENE);

describe('throw detection', () => {
  it('finds each release at the peak of the wrist speed', async () => {
    const { throws } = await analyzeScene(UNEVEN_SCENE);

    expectReleases(throws, RELEASES_MS);
  });

  it('finds three darts thrown in 2.2 s', async () => {
    const scene = createScene({
      style: {
        raiseMs: 120,
        aimMs: 0,
        backswingMs: 150,
        strokeMs: 220,
        followThroughMs: 60,
        lowerMs: 180,
        lowerFraction: 0.1,
      },
    });

    const { rounds } = await analyzeScene(scene);

    expectReleases(rounds[0].darts, getTrueReleases(scene));
  });

  it('finds no throw in a player who stands still with 2 px of noise', async () => {
    const scene = createScene({
      actions: [{ type: 'wait', durationMs: 10_000 }],
    });

    const { throws } = await analyzeScene(scene, {
      editFrame: frame => addNoise(frame, 2),
    });

    expect(throws).toEqual([]);
  });

  it.each([
    [
      'aiming pumps and a lowered arm',
      { type: 'gesture', gesture: 'aimAndLower' },
    ],
    [
      'a straight arm raised toward the board',
      { type: 'gesture', gesture: 'pointAtBoard' },
    ],
    ['a hand raised to the head', { type: 'gesture', gesture: 'scratchHead' }],
    ['taking the next dart', { type: 'wait', durationMs: 1000 }],
    ['pulling the darts from the board', { type: 'collectDarts' }],
  ])('finds no throw in %s', async (_, action) => {
    const scene = createScene({
      style: { pumpCount: 2 },
      actions: [...createVisit([{}, {}]), action],
    });

    const { throws } = await analyzeScene(scene, {
      editFrame: frame => addNoise(frame, 2),
    });

    expectReleases(throws, getTrueReleases(scene));
  });

  it('finds no throw in a stroke slower than 1.5 m/s', async () => {
    const { throws } = await analyzeScene(
      createScene({ style: { strokeMs: 750 } }),
    );

    expect(throws).toEqual([]);
  });

  it('finds a gentle throw just above 1.5 m/s', async () => {
    const { throws } = await analyzeScene(
      createScene({ style: { strokeMs: 480 } }),
    );

    expect(throws).toHaveLength(3);
  });

  it('ignores a throw when the video starts in its follow-through', async () => {
    const startMs = RELEASES_MS[0] + 50;
    const frameTimesMs = createSequence(
      startMs,
      RELEASES_MS[2] + 1000,
      1000 / 30,
    );

    const { throws } = await analyzeScene(UNEVEN_SCENE, { frameTimesMs });

    expectReleases(
      throws,
      RELEASES_MS.slice(1).map(timeMs => timeMs - startMs),
    );
  });

  it('ignores a throw when the video ends in its backswing', async () => {
    const frameTimesMs = createSequence(0, RELEASES_MS[2] - 200, 1000 / 30);

    const { throws } = await analyzeScene(UNEVEN_SCENE, { frameTimesMs });

    expectReleases(throws, RELEASES_MS.slice(0, 2));
  });

  it.each([-2600, -1800, -1400])(
    'finds a throw after the player was hidden for a second from %d ms',
    async offsetMs => {
      const startMs = RELEASES_MS[2] + offsetMs;

      const { throws } = await analyzeScene(UNEVEN_SCENE, {
        editFrame: frame =>
          frame.t > startMs && frame.t < startMs + 1000
            ? removeKeypoints(frame, /./)
            : frame,
      });

      expectReleases(throws, RELEASES_MS);
    },
  );

  it('finds a throw whose aim the model missed', async () => {
    const isAim = t => t > RELEASES_MS[1] - 1200 && t < RELEASES_MS[1] - 130;

    const { throws } = await analyzeScene(UNEVEN_SCENE, {
      editFrame: frame =>
        isAim(frame.t) ? removeKeypoints(frame, /rightWrist/) : frame,
    });

    expectReleases(throws, RELEASES_MS);
  });

  it('prefers the player to a bystander who stood in the picture first', async () => {
    const scene = createScene({
      actions: [
        { type: 'wait', durationMs: 1500 },
        ...createThrows([{}, {}, {}]),
      ],
    });
    const bystander = getGroundTruth(scene)
      .getPoseFrame(0)
      .keypoints.map(point => ({
        ...point,
        x: 0.6 * point.x + 900,
        y: 0.6 * point.y,
      }));

    const { throws } = await analyzeScene(scene, {
      editFrame: (frame, region) => {
        const isPlayerVisible = frame.t > 1500 && region.x < 200;
        return isPlayerVisible ? frame : { ...frame, keypoints: bystander };
      },
    });

    expectReleases(throws, getTrueReleases(scene));
  });

  it('reports the hand that threw when the profile names the other', async () => {
    const scene = createScene({ player: { hand: 'L' } });

    const result = await analyzeScene(scene, { hand: 'R' });

    expect(result).toMatchObject({ detectedHand: 'L', quality: 'good' });
  });

  it('reports no hand without a throw', async () => {
    const { detectedHand } = await analyzeScene(
      createScene({ actions: createVisit([]) }),
    );

    expect(detectedHand).toBeNull();
  });
});
