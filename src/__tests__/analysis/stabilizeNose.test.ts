import { stabilizeNose } from '../../analysis/fit/stabilizeNose';

/** Each row holds the x of the nose and of the two eyes. An undefined keypoint is not detected. */
function getStabilizedNoseXs(rows) {
  const frames = rows.map((xs, t) => ({
    t,
    keypoints: ['nose', 'leftEye', 'rightEye']
      .map((name, index) => ({ name, x: xs[index], y: 0, conf: 1 }))
      .filter(({ x }) => x !== undefined),
  }));
  return stabilizeNose(frames).map(
    ({ keypoints }) => keypoints.find(({ name }) => name === 'nose')?.x,
  );
}

describe('stabilizeNose', () => {
  it('keeps a movement of the whole face', () => {
    expect(
      getStabilizedNoseXs([
        [10, 6, 4],
        [16, 12, 10],
        [22, 18, 16],
      ]),
    ).toEqual([10, 16, 22]);
  });

  it('reduces a jump of the nose alone to a third', () => {
    expect(
      getStabilizedNoseXs([
        [10, 6, 4],
        [16, 6, 4],
        [10, 6, 4],
      ]),
    ).toEqual([10, 12, 10]);
  });

  it('does not move the nose when an eye disappears', () => {
    expect(
      getStabilizedNoseXs([
        [10, 6, 4],
        [10, 6],
        [10, 6, 4],
      ]),
    ).toEqual([10, 10, 10]);
  });

  it('does not invent a hidden nose', () => {
    expect(
      getStabilizedNoseXs([
        [10, 6, 4],
        [undefined, 6, 4],
        [10, 6, 4],
      ]),
    ).toEqual([10, undefined, 10]);
  });
});
