import path from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type {
  InferenceService,
  InputTensor,
  ModelName,
} from '../../src/services/InferenceService';

/** An `InferenceService` on onnxruntime-node. Model paths are relative to the project root. */
export class NodeInferenceService implements InferenceService {
  private readonly sessions = new Map<ModelName, Promise<InferenceSession>>();

  constructor(private readonly threadCount = 1) {}

  async loadModel(modelName: ModelName): Promise<void> {
    await this.getSession(modelName);
  }

  async runModel(
    modelName: ModelName,
    { data, dims, isMirrored }: InputTensor,
  ): Promise<Float32Array> {
    const session = await this.getSession(modelName);
    const outputs = await session.run({
      pixels: new Tensor('uint8', data, dims),
      mirror: new Tensor('uint8', [isMirrored ? 1 : 0]),
    });
    return outputs[session.outputNames[0]].data as Float32Array;
  }

  private getSession(modelName: ModelName): Promise<InferenceSession> {
    const session =
      this.sessions.get(modelName) ??
      InferenceSession.create(path.resolve(`assets/models/${modelName}.onnx`), {
        intraOpNumThreads: this.threadCount,
        // Idle threads would otherwise spin on cores that ffmpeg needs.
        extra: { session: { intra_op: { allow_spinning: '0' } } },
      });
    this.sessions.set(modelName, session);
    return session;
  }
}
