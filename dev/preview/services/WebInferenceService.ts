import type {
  InferenceService,
  InputTensor,
  ModelName,
} from '../../../src/services/InferenceService';
import { TaskQueue } from '../../../src/analysis/TaskQueue';
import type { InferenceRequest } from './inferenceWorker';

type ModelRunner = (input?: InputTensor) => Promise<Float32Array>;

function createModelRunner(modelName: ModelName): ModelRunner {
  const modelUrl = new URL(
    `../../../assets/models/${modelName}.onnx`,
    import.meta.url,
  ).href;
  const worker = new Worker(new URL('./inferenceWorker.ts', import.meta.url), {
    type: 'module',
  });
  const queue = new TaskQueue();
  return input =>
    queue.runTask(
      () =>
        new Promise((resolve, reject) => {
          worker.onmessage = ({ data }: MessageEvent<Float32Array | Error>) =>
            data instanceof Error ? reject(data) : resolve(data);
          worker.postMessage({ modelUrl, input } satisfies InferenceRequest);
        }),
    );
}

/** Runs each model in its own worker, as the phone runs them off the JavaScript thread. */
export class WebInferenceService implements InferenceService {
  private readonly runners: Partial<Record<ModelName, ModelRunner>> = {};

  async loadModel(modelName: ModelName): Promise<void> {
    await this.getRunner(modelName)();
  }

  runModel(modelName: ModelName, input: InputTensor): Promise<Float32Array> {
    return this.getRunner(modelName)(input);
  }

  private getRunner(modelName: ModelName): ModelRunner {
    return (this.runners[modelName] ??= createModelRunner(modelName));
  }
}
