import { DeviceVideoService } from '../../device/DeviceVideoService';
import { createNativeError, flushPromises, mockAppState } from './support';

const request = {
  videoPath: '/video.mp4',
  timesMs: [0],
  crop: { x: 0, y: 0, width: 16, height: 16 },
  outputWidth: 16,
  outputHeight: 16,
  jpegQuality: 90,
  outputDirectory: '/frames',
};

const encodeRequest = {
  framePaths: ['/0.jpg'],
  fps: 30,
  outputPath: '/out.mp4',
};

function createService() {
  const listeners = new Set();
  const nativeVideo = {
    onFrameWritten: listener => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitFrame: (requestId, index) =>
      listeners.forEach(listener => listener({ requestId, index })),
    extractFrames: jest.fn(),
    encodeVideo: jest.fn(),
    cancelRequest: jest.fn(),
  };
  const files = { remove: jest.fn().mockResolvedValue() };
  const service = new DeviceVideoService(nativeVideo, files);
  return { nativeVideo, files, service, setAppState: mockAppState() };
}

function failInBackground({ nativeVideo, setAppState }) {
  nativeVideo.extractFrames.mockImplementationOnce(async () => {
    setAppState('background');
    throw createNativeError('unreadable');
  });
}

describe('DeviceVideoService', () => {
  it.each([
    ['diskFull', 'diskFull'],
    ['EUNSPECIFIED', 'unreadable'],
  ])('rejects the native code %s as %s', async (nativeCode, code) => {
    const { nativeVideo, service } = createService();
    nativeVideo.extractFrames.mockRejectedValue(createNativeError(nativeCode));

    await expect(service.extractFrames(request)).rejects.toMatchObject({
      name: 'VideoError',
      code,
    });
  });

  it('cancels only the aborted one of two requests', () => {
    const { nativeVideo, service } = createService();
    nativeVideo.extractFrames.mockReturnValue(new Promise(() => {}));
    const controller = new AbortController();
    service.extractFrames(request);
    service.extractFrames(request, controller.signal);

    controller.abort();

    const [firstId, secondId] = nativeVideo.extractFrames.mock.calls.map(
      ([id]) => id,
    );
    expect(secondId).not.toBe(firstId);
    expect(nativeVideo.cancelRequest.mock.calls).toEqual([[secondId]]);
  });

  it('removes the partial file of a failed encoding', async () => {
    const { nativeVideo, files, service } = createService();
    nativeVideo.encodeVideo.mockImplementation(async () => {
      files.remove.mockClear();
      throw createNativeError('diskFull');
    });

    await expect(service.encodeVideo(encodeRequest)).rejects.toMatchObject({
      code: 'diskFull',
    });

    expect(files.remove).toHaveBeenCalledWith('/out.mp4');
  });

  it('repeats a request that failed in the background only when the app returns', async () => {
    const context = createService();
    failInBackground(context);
    const extraction = context.service.extractFrames(request);
    await flushPromises();
    expect(context.nativeVideo.extractFrames).toHaveBeenCalledTimes(1);

    context.setAppState('active');

    expect(await extraction).toEqual(['/frames/0.jpg']);
  });

  it('starts no request in the background', async () => {
    const { nativeVideo, service, setAppState } = createService();
    setAppState('background');

    service.extractFrames(request);
    await flushPromises();

    expect(nativeVideo.extractFrames).not.toHaveBeenCalled();
  });

  it.each([
    ['background', 2],
    ['inactive', 1],
  ])(
    'runs a request that succeeds across the state %s %d time(s)',
    async (appState, expectedCount) => {
      const { nativeVideo, service, setAppState } = createService();
      nativeVideo.extractFrames.mockImplementationOnce(async () => {
        setAppState(appState);
        setAppState('active');
      });

      await service.extractFrames(request);

      expect(nativeVideo.extractFrames).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('removes the earlier file before it repeats an encoding', async () => {
    const { nativeVideo, files, service, setAppState } = createService();
    nativeVideo.encodeVideo.mockImplementationOnce(async () => {
      files.remove.mockClear();
      setAppState('background');
      setAppState('active');
    });

    await service.encodeVideo(encodeRequest);

    expect(files.remove.mock.calls).toEqual([['/out.mp4']]);
  });

  it('rejects as cancelled when aborted in the background', async () => {
    const context = createService();
    failInBackground(context);
    const controller = new AbortController();
    const extraction = context.service.extractFrames(
      request,
      controller.signal,
    );
    await flushPromises();

    controller.abort();

    await expect(extraction).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('frames that are ready before the extraction ends', () => {
  const longRequest = { ...request, timesMs: [0, 40, 80] };

  /** The first attempt writes one frame in the foreground, and one after `appState` came and went. */
  async function extractAcross(appState) {
    const { nativeVideo, service, setAppState } = createService();
    nativeVideo.extractFrames.mockImplementationOnce(async requestId => {
      nativeVideo.emitFrame(requestId, 0);
      setAppState(appState);
      nativeVideo.emitFrame(requestId, 1);
      setAppState('active');
      nativeVideo.emitFrame(requestId, 2);
    });
    const onFrameReady = jest.fn();
    await service.extractFrames(longRequest, undefined, onFrameReady);
    return { nativeVideo, readyPaths: onFrameReady.mock.calls.flat() };
  }

  it('are reported only to their own request', () => {
    const { nativeVideo, service } = createService();
    nativeVideo.extractFrames.mockReturnValue(new Promise(() => {}));
    const listeners = [jest.fn(), jest.fn()];
    listeners.forEach(listener =>
      service.extractFrames(longRequest, undefined, listener),
    );

    nativeVideo.emitFrame(nativeVideo.extractFrames.mock.calls[1][0], 0);

    expect(listeners.map(({ mock }) => mock.calls)).toEqual([
      [],
      [['/frames/0.jpg']],
    ]);
  });

  it.each(['inactive', 'background'])(
    'are no longer reported after the state %s',
    async appState => {
      const { readyPaths } = await extractAcross(appState);

      expect(readyPaths).toEqual(['/frames/0.jpg']);
    },
  );

  it('are left out of a repeated request', async () => {
    const { nativeVideo } = await extractAcross('background');

    const [, , timesMs, outputPaths] = nativeVideo.extractFrames.mock.calls[1];
    expect({ timesMs, outputPaths }).toEqual({
      timesMs: [40, 80],
      outputPaths: ['/frames/1.jpg', '/frames/2.jpg'],
    });
  });
});
