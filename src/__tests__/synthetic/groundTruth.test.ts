import { getGroundTruth } from '../../../dev/synthetic/groundTruth';
import { createRandomScene } from '../../../dev/synthetic/randomScene';
import { createScene, createVisit } from '../../../dev/synthetic/scene';
import { computeDistance } from '../../analysis/geometry';

function measureDarts(variations, overrides = {}) {
  const truth = getGroundTruth(
    createScene({ ...overrides, actions: createVisit(variations) }),
  );
  return { darts: truth.visits[0], cmPerPixel: 100 * truth.metersPerPixel };
}

describe('getGroundTruth', () => {
  it('gives an arm length of 0.332 times the body height', () => {
    const truth = getGroundTruth(createScene({ player: { heightCm: 190 } }));

    const { shoulder, elbow, wrist } = truth.getJoints(2000);

    const armPx =
      computeDistance(shoulder, elbow) + computeDistance(elbow, wrist);
    expect(armPx * truth.metersPerPixel).toBeCloseTo(0.332 * 1.9, 6);
  });

  it('releases where the wrist is fastest in the whole video', () => {
    const truth = getGroundTruth(createScene({ actions: createVisit([{}]) }));

    const stepsPx = Array.from({ length: truth.durationMs }, (_, t) =>
      computeDistance(
        truth.getJoints(t - 0.5).wrist,
        truth.getJoints(t + 0.5).wrist,
      ),
    );

    const fastestMs = stepsPx.indexOf(Math.max(...stepsPx));
    expect(Math.abs(truth.visits[0][0].releaseMs - fastestMs)).toBeLessThan(1);
  });

  it('gives random players a realistic peak wrist speed', () => {
    const scenes = Array.from({ length: 20 }, (_, seed) =>
      createRandomScene(seed, {}),
    );

    const speeds = scenes.map(
      scene => getGroundTruth(scene).visits[0][0].peakSpeedMps,
    );

    expect(Math.min(...speeds)).toBeGreaterThan(2.4);
    expect(Math.max(...speeds)).toBeLessThan(4.6);
  });

  it('shifts the release by the frame phase', () => {
    const { darts } = measureDarts([{ framePhase: 0 }, { framePhase: 0.5 }], {
      camera: { fps: 50 },
    });

    expect((darts[1].releaseMs - darts[0].releaseMs) % 20).toBeCloseTo(10, 0);
  });

  it('lowers the release by releaseDropCm', () => {
    const { darts, cmPerPixel } = measureDarts([{}, { releaseDropCm: 3 }]);

    expect((darts[1].releaseY - darts[0].releaseY) * cmPerPixel).toBeCloseTo(
      3,
      0,
    );
  });

  it('reports a dropping elbow as a positive drift', () => {
    const { darts, cmPerPixel } = measureDarts([{}, { elbowDropCm: 3 }]);

    expect(
      (darts[1].elbowDriftPx - darts[0].elbowDriftPx) * cmPerPixel,
    ).toBeCloseTo(3, 0);
  });

  it('starts a new visit after a walk to the board', () => {
    const actions = [
      ...createVisit([{}, {}]),
      { type: 'collectDarts' },
      ...createVisit([{}, {}, {}]),
    ];

    const { visits } = getGroundTruth(createScene({ actions }));

    expect(visits.map(darts => darts.length)).toEqual([2, 3]);
  });

  it('has no keypoints in an empty room', () => {
    const truth = getGroundTruth(createScene({ isRoomEmpty: true }));

    expect(truth.getPoseFrame(1000).keypoints).toEqual([]);
  });
});
