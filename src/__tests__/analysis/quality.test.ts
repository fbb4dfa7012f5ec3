import { getGroundTruth } from '../../../dev/synthetic/groundTruth';
import {
  createScene,
  createThrows,
  createVisit,
} from '../../../dev/synthetic/scene';
import {
  addNoise,
  analyzeScene,
  createBackground,
  getTrueReleases,
  removeKeypoints,
} from './support/analyzeScene';

const SCENE = createScene();
const RELEASES_MS = getTrueReleases(SCENE);
const METERS_PER_PIXEL = getGroundTruth(SCENE).metersPerPixel;
const GOOD = { quality: 'good', qualityReasons: [] };

/** Hides keypoints between two times relative to the second release. */
function hideKeypoints(namePattern, fromMs, toMs) {
  return frame => {
    const offsetMs = frame.t - RELEASES_MS[1];
    return offsetMs > fromMs && offsetMs < toMs
      ? removeKeypoints(frame, namePattern)
      : frame;
  };
}

/** Replaces the background after the first dart. */
function changeBackground(image) {
  return timeMs => (timeMs > RELEASES_MS[0] + 1000 ? image : undefined);
}

describe('personOutOfFrame', () => {
  it('fails an empty room, with no skeleton', async () => {
    const result = await analyzeScene(createScene({ isRoomEmpty: true }));

    expect(result).toMatchObject({
      quality: 'failed',
      qualityReasons: ['personOutOfFrame'],
    });
    expect(result.poseFrames.flatMap(frame => frame.keypoints)).toEqual([]);
  });

  it('is raised when the player walks out without throwing', async () => {
    const scene = createScene({
      actions: [{ type: 'walkOut' }, { type: 'wait', durationMs: 5000 }],
    });

    const { qualityReasons } = await analyzeScene(scene);

    expect(qualityReasons).toEqual(['personOutOfFrame']);
  });

  it('is raised when the head is above the picture', async () => {
    const scene = createScene({
      camera: { shift: { startMs: -1000, xPx: 0, yPx: -270 } },
    });

    const { qualityReasons } = await analyzeScene(scene);

    expect(qualityReasons).toContain('personOutOfFrame');
  });

  it('is not raised by walking in before the darts and out after them', async () => {
    const actions = [
      { type: 'walkIn' },
      ...createThrows([{}, {}, {}]),
      { type: 'walkOut' },
      { type: 'wait', durationMs: 20_000 },
    ];

    expect(await analyzeScene(createScene({ actions }))).toMatchObject(GOOD);
  });
});

describe('tooDark', () => {
  it('makes a round usable at luma 55', async () => {
    const result = await analyzeScene(SCENE, {
      getImage: () => createBackground({ luma: 55 }),
    });

    expect(result).toMatchObject({
      quality: 'usable',
      qualityReasons: ['tooDark'],
    });
  });

  it('explains a dark recording without a round', async () => {
    const { qualityReasons } = await analyzeScene(
      createScene({ isRoomEmpty: true }),
      {
        getImage: () => createBackground({ luma: 20 }),
      },
    );

    expect(qualityReasons).toContain('tooDark');
  });

  it('is not raised at luma 65', async () => {
    expect(
      await analyzeScene(SCENE, {
        getImage: () => createBackground({ luma: 65 }),
      }),
    ).toMatchObject(GOOD);
  });
});

describe('tooFewDarts', () => {
  it('fails two darts', async () => {
    const result = await analyzeScene(
      createScene({ actions: createVisit([{}, {}]) }),
    );

    expect(result).toMatchObject({
      quality: 'failed',
      qualityReasons: ['tooFewDarts'],
      rounds: [],
    });
  });

  it('is not raised by a spare dart after a round', async () => {
    expect(
      await analyzeScene(
        createScene({ actions: createVisit([{}, {}, {}, {}]) }),
      ),
    ).toMatchObject(GOOD);
  });
});

describe('occludedArm', () => {
  it('makes a round usable when the elbow is hidden for a third of a throw', async () => {
    const result = await analyzeScene(SCENE, {
      editFrame: hideKeypoints(/rightElbow/, -450, -230),
    });

    expect(result).toMatchObject({
      quality: 'usable',
      qualityReasons: ['occludedArm'],
    });
    expect(result.throws.map(({ isOccluded }) => isOccluded)).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('makes a round usable when one backswing is hidden', async () => {
    const result = await analyzeScene(SCENE, {
      editFrame: hideKeypoints(/rightWrist/, -2500, -220),
    });

    expect(result).toMatchObject({
      quality: 'usable',
      qualityReasons: ['occludedArm'],
    });
  });

  it('makes a round usable when the first half of one backswing is hidden', async () => {
    const result = await analyzeScene(SCENE, {
      editFrame: hideKeypoints(/rightWrist/, -2500, -340),
    });

    expect(result).toMatchObject({
      quality: 'usable',
      qualityReasons: ['occludedArm'],
    });
  });

  it('fails a round when a release is hidden', async () => {
    const result = await analyzeScene(SCENE, {
      editFrame: hideKeypoints(/rightWrist/, -110, 110),
    });

    expect(result.quality).toBe('failed');
    expect(result.qualityReasons).toContain('occludedArm');
  });

  it('explains a recording in which the arm is never visible', async () => {
    const { qualityReasons } = await analyzeScene(SCENE, {
      editFrame: frame => removeKeypoints(frame, /right(Wrist|Elbow)/),
    });

    expect(qualityReasons).toContain('occludedArm');
  });

  it('makes a round usable when the joints scatter by 3 cm', async () => {
    const result = await analyzeScene(SCENE, {
      editFrame: frame => addNoise(frame, 0.035 / METERS_PER_PIXEL),
    });

    expect(result).toMatchObject({
      quality: 'usable',
      qualityReasons: ['occludedArm'],
    });
  });

  it('is not raised when the joints scatter by 1.5 cm', async () => {
    expect(
      await analyzeScene(SCENE, {
        editFrame: frame => addNoise(frame, 0.018 / METERS_PER_PIXEL),
      }),
    ).toMatchObject(GOOD);
  });

  it('is not raised by 70 ms without the wrist, however many frames that is', async () => {
    const scene = createScene({ camera: { fps: 240 } });

    expect(
      await analyzeScene(scene, {
        editFrame: hideKeypoints(/rightWrist/, -35, 35),
      }),
    ).toMatchObject(GOOD);
  });
});

describe('cameraMoved', () => {
  it.each([1, 30])(
    'is raised by a shift of %d overview pixels between darts',
    async shiftPx => {
      const result = await analyzeScene(SCENE, {
        getImage: changeBackground(createBackground({ shiftPx })),
      });

      expect(result).toMatchObject({
        quality: 'usable',
        qualityReasons: ['cameraMoved'],
      });
    },
  );

  it('is not raised by a change of exposure', async () => {
    expect(
      await analyzeScene(SCENE, {
        getImage: changeBackground(createBackground({ luma: 90 })),
      }),
    ).toMatchObject(GOOD);
  });

  it('is not raised by touching the phone after the darts', async () => {
    const getImage = timeMs =>
      createBackground({ shiftPx: timeMs > RELEASES_MS[2] + 600 ? 30 : 0 });

    expect(await analyzeScene(SCENE, { getImage })).toMatchObject(GOOD);
  });
});
