import { startExtraction } from '../../analysis/frames/extraction';

/** Starts an extraction of two frames, whose video service the test controls. */
async function startControlledExtraction() {
  const service = {};
  const video = {
    getFrameTimes: async () => [0, 40],
    extractFrames: (_request, _signal, reportFrame) =>
      new Promise((resolve, reject) =>
        Object.assign(service, { resolve, reject, reportFrame }),
      ),
  };
  const { frames } = await startExtraction(
    { video, files: { makeDirectory: async () => {} } },
    {
      videoPath: '/video.mp4',
      outputDirectory: '/frames',
      timesMs: [0, 40],
      crop: { x: 0, y: 0, width: 16, height: 16 },
      resolution: 16,
    },
    new AbortController().signal,
  );
  return { frames, service };
}

describe('startExtraction', () => {
  it('provides a reported frame before the extraction ends', async () => {
    const { frames, service } = await startControlledExtraction();

    service.reportFrame('/frames/0.jpg');

    expect(await frames[0].waitForFile()).toBe('/frames/0.jpg');
  });

  it('provides an unreported frame when the extraction ends', async () => {
    const { frames, service } = await startControlledExtraction();

    service.resolve(['/frames/0.jpg', '/frames/1.jpg']);

    expect(await frames[1].waitForFile()).toBe('/frames/1.jpg');
  });

  it('rejects an unreported frame when the extraction fails', async () => {
    const { frames, service } = await startControlledExtraction();
    service.reportFrame('/frames/0.jpg');
    const path = frames[1].waitForFile();

    service.reject(new Error('The disk is full'));

    await expect(path).rejects.toThrow('The disk is full');
  });
});
