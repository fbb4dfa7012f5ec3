import { createScene, createThrows } from './scene';

/** The bundled sample round: a steady player whose third dart is released about 3 cm lower. */
export const SAMPLE_SCENE = createScene({
  camera: { fps: 60, exposureMs: 6, noiseStrength: 0 },
  room: { seed: 2 },
  player: { swayCm: 0.15 },
  actions: [
    { type: 'wait', durationMs: 1500 },
    ...createThrows([
      { elbowDropCm: 0.6, headDriftCm: 0.4 },
      {
        releaseForwardCm: 0.8,
        releaseDropCm: -0.3,
        durationScale: 1.04,
        elbowDropCm: 0.8,
        elbowExtensionDeg: -1,
        headDriftCm: 0.7,
      },
      {
        releaseForwardCm: -0.4,
        releaseDropCm: 3,
        durationScale: 0.95,
        elbowDropCm: 3,
        elbowExtensionDeg: 2,
        headDriftCm: 0.9,
      },
    ]),
    { type: 'wait', durationMs: 1300 },
  ],
});
