import { InferenceSession, Tensor } from 'onnxruntime-react-native';
import type {
  InferenceService,
  InputTensor,
  ModelName,
} from '../services/InferenceService';
import { getBundledAssetPath } from './bundledAssets';
import { cacheResult } from './cacheResult';
import { convertToError } from './nativeError';

/** Leaves cores for the camera, the video decoder and JavaScript. */
const INFERENCE_THREAD_COUNT = 2;

async function createSession(modelName: ModelName): Promise<InferenceSession> {
  // The library ignores the session options when it loads a model from bytes.
  const modelPath = await getBundledAssetPath(`models/${modelName}.onnx`);
  return InferenceSession.create(modelPath, {
    intraOpNumThreads: INFERENCE_THREAD_COUNT,
  }).catch(rethrowAsError);
}

function rethrowAsError(error: unknown): never {
  throw convertToError(error);
}

export class DeviceInferenceService implements InferenceService {
  private readonly sessionLoaders = {
    movenet_thunder: cacheResult(() => createSession('movenet_thunder')),
    movenet_lightning: cacheResult(() => createSession('movenet_lightning')),
  };

  async loadModel(modelName: ModelName): Promise<void> {
    await this.sessionLoaders[modelName]();
  }

  async runModel(
    modelName: ModelName,
    { data, dims, isMirrored }: InputTensor,
  ): Promise<Float32Array> {
    const session = await this.sessionLoaders[modelName]();
    const outputs = await session
      .run({
        pixels: new Tensor('uint8', data, dims),
        mirror: new Tensor('uint8', [isMirrored ? 1 : 0]),
      })
      .catch(rethrowAsError);
    const output = outputs[session.outputNames[0]];
    if (!(output.data instanceof Float32Array)) {
      throw new Error(`${modelName} returned ${output.type}, expected float32`);
    }
    return output.data;
  }
}
