import { Platform } from 'react-native';
import { useResizer } from 'react-native-vision-camera-resizer';
import { flushPromises } from '../support';
import { camera, resetCamera } from './fakeVisionCamera';
import { renderCamera } from './renderCamera';

jest.mock('react-native-vision-camera', () => require('./fakeVisionCamera'));
jest.mock('react-native-vision-camera-resizer', () => ({
  useResizer: jest.fn(),
}));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback, value) => Promise.resolve(value).then(callback),
  createSynchronizable: value => ({
    getBlocking: () => value,
    setBlocking: newValue => (value = newValue),
  }),
}));

/** Each row of the luma plane ends in white padding. */
function createFrame({
  width = 72,
  height = 128,
  luma = 100,
  ...overrides
} = {}) {
  const bytesPerRow = width + 56;
  const plane = Uint8Array.from({ length: bytesPerRow * height }, (_, index) =>
    index % bytesPerRow < width ? luma : 255,
  );
  return {
    width,
    height,
    timestamp: 1,
    pixelFormat: 'yuv-420-8-bit-full',
    getPlanes: () => [{ bytesPerRow, getPixelBuffer: () => plane.buffer }],
    dispose: jest.fn(),
    ...overrides,
  };
}

/** Its RGB bytes count up from 200, and wrap. */
function createResizer({ width, height }) {
  const { buffer } = new Uint8Array(width * height * 3).map(
    (_, index) => index + 200,
  );
  return {
    resize: () => ({
      width,
      height,
      getPixelBuffer: () => buffer,
      dispose() {},
    }),
  };
}

/** Returns the live frames that the app receives for `frames`. */
async function deliverFrames(...frames) {
  const { onFrame } = await renderCamera();
  for (const frame of frames) {
    camera.emitFrame(frame);
    await flushPromises();
  }
  return onFrame.mock.calls.map(([liveFrame]) => liveFrame);
}

beforeEach(() => {
  resetCamera();
  useResizer.mockImplementation(options => ({
    resizer: createResizer(options),
  }));
});
afterEach(() => jest.restoreAllMocks());

describe('live frames', () => {
  it.each([
    ['ios', 2.5],
    ['android', 2.5e9],
  ])('converts the timestamp to milliseconds on %s', async (os, timestamp) => {
    jest.replaceProperty(Platform, 'OS', os);

    const [{ timeMs }] = await deliverFrames(createFrame({ timestamp }));

    expect(timeMs).toBeCloseTo(2500);
  });

  it('leaves row padding out of the luma', async () => {
    const [{ luma }] = await deliverFrames(createFrame({ luma: 40 }));

    expect(luma).toBe(40);
  });

  it.each([
    [16, 0],
    [235, 255],
  ])('expands the video-range luma %d to %d', async (videoLuma, expected) => {
    const [{ luma }] = await deliverFrames(
      createFrame({ luma: videoLuma, pixelFormat: 'yuv-420-8-bit-video' }),
    );

    expect(luma).toBe(expected);
  });

  it.each([
    [{ width: 72, height: 128 }, [360, 640]],
    [{ width: 128, height: 72 }, [640, 360]],
  ])('resizes a frame of %j to %j', async (size, expectedSize) => {
    const [{ image }] = await deliverFrames(createFrame(size));

    expect([image.width, image.height]).toEqual(expectedSize);
  });

  it('adds an opaque alpha channel to every pixel', async () => {
    const [{ image }] = await deliverFrames(createFrame());

    const expected = new Uint8Array(360 * 640 * 4).map((_, index) =>
      index % 4 === 3 ? 255 : index - Math.floor(index / 4) + 200,
    );
    expect(Buffer.compare(Buffer.from(image.data), Buffer.from(expected))).toBe(
      0,
    );
  });

  it.each([
    ['is unavailable', undefined],
    [
      'throws',
      {
        resize() {
          throw new Error('Unsupported AHardwareBuffer');
        },
      },
    ],
  ])(
    'delivers luma without an image when the resizer %s',
    async (_, resizer) => {
      useResizer.mockReturnValue({ resizer });

      expect(await deliverFrames(createFrame())).toEqual([
        { timeMs: 1000, luma: 100, image: null },
      ]);
    },
  );

  it('keeps frames at least the interval apart', async () => {
    const frames = [1, 1.0625, 1.125].map(timestamp =>
      createFrame({ timestamp }),
    );

    const liveFrames = await deliverFrames(...frames);

    expect(liveFrames.map(({ timeMs }) => timeMs)).toEqual([1000, 1125]);
  });

  it("continues when the next camera's clock is behind", async () => {
    const frames = [5000, 1].map(timestamp => createFrame({ timestamp }));

    const liveFrames = await deliverFrames(...frames);

    expect(liveFrames.map(({ timeMs }) => timeMs)).toEqual([5_000_000, 1000]);
  });

  it('disposes of skipped frames too', async () => {
    const frames = [createFrame(), createFrame()];

    await deliverFrames(...frames);

    expect(frames.map(frame => frame.dispose.mock.calls.length)).toEqual([
      1, 1,
    ]);
  });

  it('queues one frame while the JavaScript thread is busy', async () => {
    const { onFrame } = await renderCamera();

    [1, 2, 3].forEach(timestamp =>
      camera.emitFrame(createFrame({ timestamp })),
    );
    await flushPromises();

    expect(onFrame).toHaveBeenCalledTimes(1);
  });
});
