import fc from 'fast-check';
import { createRandom } from '../../../dev/synthetic/random';
import { addNoise, analyzeScene } from './support/analyzeScene';
import { UNEVEN_SCENE } from './support/scenes';

function listNumbers(value) {
  if (typeof value === 'number') {
    return [value];
  }
  return value && typeof value === 'object'
    ? Object.values(value).flatMap(listNumbers)
    : [];
}

it('gives only finite values for any noise, dropout and frame rate', async () => {
  const property = fc.asyncProperty(
    fc.integer({ min: 0, max: 40 }),
    fc.integer({ min: 0, max: 60 }),
    fc.constantFrom(5, 12, 30, 120),
    async (noisePx, dropoutPercent, fps) => {
      const editFrame = frame => {
        const random = createRandom(`${dropoutPercent} ${frame.t}`);
        const keypoints = frame.keypoints.filter(
          () => random.getNumber(0, 100) >= dropoutPercent,
        );
        return addNoise({ ...frame, keypoints }, noisePx);
      };
      const scene = {
        ...UNEVEN_SCENE,
        camera: { ...UNEVEN_SCENE.camera, fps },
      };

      const { rounds, throws } = await analyzeScene(scene, { editFrame });

      expect(
        listNumbers([rounds, throws]).filter(value => !Number.isFinite(value)),
      ).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 15 });
});
