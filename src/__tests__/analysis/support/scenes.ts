import { createScene, createVisit } from '../../../../dev/synthetic/scene';

/** Three darts that differ in every metric. */
export const UNEVEN_SCENE = createScene({
  actions: createVisit([
    {},
    { releaseForwardCm: 3, durationScale: 1.2, elbowDropCm: 2, headDriftCm: 1 },
    {
      releaseDropCm: 3,
      durationScale: 0.9,
      elbowExtensionDeg: 6,
      headDriftCm: 2,
    },
  ]),
});

export const IDENTICAL_SCENE = createScene({
  actions: createVisit([0, 1 / 3, 2 / 3].map(framePhase => ({ framePhase }))),
});
