import { InferenceSession } from 'onnxruntime-react-native';
import { DeviceInferenceService } from '../../device/DeviceInferenceService';

// Both packages implement onnxruntime-common, and the iOS bundle has the layout of assets/.
jest.mock('onnxruntime-react-native', () => require('onnxruntime-node'));
jest.mock('react-native-fs', () => ({ MainBundlePath: 'assets' }));

afterEach(() => jest.restoreAllMocks());

describe('DeviceInferenceService', () => {
  it.each([
    ['movenet_lightning', 192],
    ['movenet_thunder', 256],
  ])('returns 17 keypoints from the bundled %s', async (modelName, size) => {
    const input = {
      data: new Uint8Array(size * size * 3),
      dims: [1, size, size, 3],
    };

    const output = await new DeviceInferenceService().runModel(
      modelName,
      input,
    );

    expect(output).toHaveLength(17 * 3);
  });

  it('analyses the mirror image when the input is marked as mirrored', async () => {
    const service = new DeviceInferenceService();
    const dims = [1, 2, 2, 3];
    const data = Uint8Array.from([9, 90, 200, 250, 40, 7, 60, 3, 120, 0, 0, 0]);
    const flippedData = Uint8Array.from([
      250, 40, 7, 9, 90, 200, 0, 0, 0, 60, 3, 120,
    ]);

    const output = await service.runModel('movenet_thunder', {
      data,
      dims,
      isMirrored: true,
    });

    expect(output).toEqual(
      await service.runModel('movenet_thunder', { data: flippedData, dims }),
    );
  });

  it('loads a model once for concurrent calls', async () => {
    jest.spyOn(InferenceSession, 'create').mockResolvedValue({});
    const service = new DeviceInferenceService();

    await Promise.all([
      service.loadModel('movenet_thunder'),
      service.loadModel('movenet_thunder'),
    ]);

    expect(InferenceSession.create).toHaveBeenCalledTimes(1);
  });

  it('turns the string that the library rejects with into an Error', async () => {
    jest.spyOn(InferenceSession, 'create').mockRejectedValue('bad_alloc');

    await expect(
      new DeviceInferenceService().loadModel('movenet_thunder'),
    ).rejects.toEqual(new Error('bad_alloc'));
  });

  it('loads again after a failed load', async () => {
    jest
      .spyOn(InferenceSession, 'create')
      .mockRejectedValueOnce('bad_alloc')
      .mockResolvedValue({});
    const service = new DeviceInferenceService();
    await expect(service.loadModel('movenet_thunder')).rejects.toThrow();

    await expect(service.loadModel('movenet_thunder')).resolves.toBeUndefined();
  });
});
