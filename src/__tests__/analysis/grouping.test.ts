import { getGroundTruth } from '../../../dev/synthetic/groundTruth';
import {
  createScene,
  createThrows,
  createVisit,
} from '../../../dev/synthetic/scene';
import {
  analyzeScene,
  expectReleases,
  expectSameMetrics,
  getTrueReleases,
} from './support/analyzeScene';
import { UNEVEN_SCENE } from './support/scenes';

function createSession(dartCounts) {
  const visits = dartCounts.flatMap(count => [
    ...createThrows(Array(count).fill({})),
    { type: 'collectDarts' },
  ]);
  return createScene({ actions: [{ type: 'walkIn' }, ...visits] });
}

describe('rounds', () => {
  it('skips a two-dart visit without shifting later rounds', async () => {
    const scene = createSession([3, 2, 3]);

    const { rounds, incompleteVisitCount } = await analyzeScene(scene);

    expectReleases(rounds[1].darts, getTrueReleases(scene).slice(5));
    expect(incompleteVisitCount).toBe(1);
  });

  it.each([0, 1000, 2000, 3000])(
    'finds the first dart after a walk back from the board that began after %d ms',
    async durationMs => {
      const scene = createScene({
        style: { raiseMs: 600, aimMs: 100 },
        actions: [
          ...createVisit([{}]),
          { type: 'wait', durationMs },
          { type: 'collectDarts' },
          ...createThrows([{}, {}, {}]),
        ],
      });

      const { throws } = await analyzeScene(scene);

      expectReleases(throws, getTrueReleases(scene));
    },
  );

  it('keeps a round together through a long pause at the line', async () => {
    const actions = [
      ...createVisit([{}, {}]),
      { type: 'wait', durationMs: 15_000 },
      ...createVisit([{}]),
    ];

    const { rounds } = await analyzeScene(createScene({ actions }));

    expect(rounds).toHaveLength(1);
  });

  it('makes two rounds of six darts without a walk', async () => {
    const { rounds } = await analyzeScene(createSession([6]));

    expect(rounds).toHaveLength(2);
  });

  it('returns no more than maxRoundCount', async () => {
    const { rounds } = await analyzeScene(createSession([3, 3]), {
      maxRoundCount: 1,
    });

    expect(rounds).toHaveLength(1);
  });

  it('finds only the throws in the marked range', async () => {
    const scene = createSession([3, 3]);
    const releasesMs = getTrueReleases(scene).slice(3);
    const range = { startMs: releasesMs[0] - 100, endMs: releasesMs[2] + 20 };

    const { throws } = await analyzeScene(scene, { range });

    expectReleases(throws, releasesMs);
  });

  it('reports each round before the rest of the video is scanned', async () => {
    let progress = 0;
    const progressAtRounds = [];

    await analyzeScene(createSession([3, 3]), {
      onProgress: fraction => (progress = fraction),
      onRound: () => progressAtRounds.push(progress),
    });

    expect(progressAtRounds[0]).toBeLessThan(0.5);
  });

  it('keeps progress in step through an empty room after an incomplete visit', async () => {
    const scene = createScene({
      actions: [...createVisit([{}, {}]), { type: 'wait', durationMs: 60_000 }],
    });
    const exitMs = getTrueReleases(scene)[1] + 1000;
    const fractions = [];

    await analyzeScene(scene, {
      editFrame: frame =>
        frame.t < exitMs ? frame : { ...frame, keypoints: [] },
      onProgress: fraction => fractions.push(fraction),
    });

    const steps = fractions
      .slice(1)
      .map((next, index) => next - fractions[index]);
    expect(Math.max(...steps)).toBeLessThan(0.1);
  });

  it.each([30, 240])(
    'stays within the inference budget at %d fps',
    async fps => {
      const scene = createScene({ camera: { fps } }, createSession([3, 3]));

      const { inferenceCount } = await analyzeScene(scene);

      expect(inferenceCount).toBeLessThanOrEqual(
        (8 * getGroundTruth(scene).durationMs) / 1000 + 40 * 6 + 20,
      );
    },
  );
});

describe('hints', () => {
  const releasesMs = getTrueReleases(UNEVEN_SCENE);
  const analyzeWithHints = (hintTimesMs, options) =>
    analyzeScene(UNEVEN_SCENE, { hintTimesMs, maxRoundCount: 1, ...options });

  it.each([-1000, 0, 1000])(
    'give the same round when they are %d ms off',
    async errorMs => {
      const unhinted = await analyzeScene(UNEVEN_SCENE);

      const { rounds } = await analyzeWithHints(
        releasesMs.map(timeMs => timeMs + errorMs),
      );

      expectSameMetrics(rounds[0], unhinted.rounds[0]);
    },
  );

  it('save inferences', async () => {
    const unhinted = await analyzeScene(UNEVEN_SCENE);

    const { inferenceCount } = await analyzeWithHints(releasesMs);

    expect(inferenceCount).toBeLessThan(unhinted.inferenceCount - 20);
  });

  it.each([
    ['one is missing', releasesMs.slice(1)],
    ['one is false', [100, ...releasesMs.slice(1)]],
    ['all are outside the video', [-5000, 90_000, 95_000]],
  ])('lose no dart when %s', async (_, hintTimesMs) => {
    const { rounds } = await analyzeWithHints(hintTimesMs);

    expectReleases(rounds[0].darts, releasesMs);
  });

  it('do not join throws across a walk to the board', async () => {
    const scene = createSession([3, 3]);
    const sessionReleasesMs = getTrueReleases(scene);

    const { rounds } = await analyzeScene(scene, {
      hintTimesMs: sessionReleasesMs.slice(1, 4),
      maxRoundCount: 1,
    });

    expectReleases(rounds[0].darts, sessionReleasesMs.slice(0, 3));
  });

  it('keep progress rising to 1 when the analysis falls back to a full scan', async () => {
    const fractions = [];

    await analyzeWithHints([100, ...releasesMs.slice(1)], {
      onProgress: fraction => fractions.push(fraction),
    });

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });
});
