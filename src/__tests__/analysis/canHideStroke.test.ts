import { getGroundTruth } from '../../../dev/synthetic/groundTruth';
import { createScene } from '../../../dev/synthetic/scene';
import { canHideStroke } from '../../analysis/scan/canHideStroke';
import { removeKeypoints } from './support/analyzeScene';

const { getPoseFrame, visits } = getGroundTruth(createScene());
const [{ startMs, releaseMs }] = visits[0];

const POSES = {
  hanging: getPoseFrame(0),
  aiming: getPoseFrame(startMs),
  cocked: getPoseFrame(releaseMs - 130),
  extended: getPoseFrame(releaseMs + 250),
  hidden: removeKeypoints(getPoseFrame(startMs), /Wrist|Elbow/),
  absent: { t: 0, keypoints: [] },
};

describe('canHideStroke', () => {
  it.each([
    ['hanging', 'hanging'],
    ['hanging', 'aiming'],
    ['aiming', 'aiming'],
  ])('is false when the arm is %s and then %s', (earlier, later) => {
    expect(canHideStroke(POSES[earlier], POSES[later])).toBe(false);
  });

  it.each([
    ['cocked', 'extended'],
    ['cocked', 'aiming'],
    ['hanging', 'extended'],
    ['extended', 'extended'],
    ['aiming', 'hidden'],
    ['hidden', 'hidden'],
    ['absent', 'hanging'],
  ])('is true when the arm is %s and then %s', (earlier, later) => {
    expect(canHideStroke(POSES[earlier], POSES[later])).toBe(true);
  });
});
