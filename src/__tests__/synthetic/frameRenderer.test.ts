import { NodeInferenceService } from '../../../dev/node/NodeInferenceService';
import { createFrameRenderer } from '../../../dev/synthetic/drawing/frameRenderer';
import { getGroundTruth } from '../../../dev/synthetic/groundTruth';
import { createScene } from '../../../dev/synthetic/scene';
import { computeDistance } from '../../analysis/geometry';
import { estimatePose } from '../../analysis/pose/estimatePose';
import { computeMean } from '../../analysis/statistics';

const THUNDER_INPUT = { width: 256, height: 256 };

it.each([
  ['back', 1],
  ['chest', -1],
])(
  'draws a %s view whose arm Thunder finds within 2 cm of the true joints',
  async (_, direction) => {
    const scene = createScene({
      camera: { ...THUNDER_INPUT, distanceM: 1.35, direction },
    });
    const truth = getGroundTruth(scene);
    const { renderFrame } = await createFrameRenderer(scene);
    const inference = new NodeInferenceService();
    const errorsCm = [];

    for (const offsetMs of [-500, -150, 0, 150]) {
      const timeMs = truth.visits[0][0].releaseMs + offsetMs;
      const image = {
        ...THUNDER_INPUT,
        data: new Uint8Array(renderFrame(timeMs)),
        channelCount: 4,
      };
      const keypoints = await estimatePose(
        inference,
        'movenet_thunder',
        image,
        { x: 0, y: 0, ...THUNDER_INPUT },
      );
      const { wrist, elbow } = truth.getJoints(timeMs);
      for (const [name, joint] of [
        ['rightWrist', wrist],
        ['rightElbow', elbow],
      ]) {
        const keypoint = keypoints.find(candidate => candidate.name === name);
        errorsCm.push(
          100 * truth.metersPerPixel * computeDistance(keypoint, joint),
        );
      }
    }

    expect(computeMean(errorsCm)).toBeLessThan(2);
  },
);
