import moduleUrl from 'onnxruntime-web/ort-wasm-simd-threaded.mjs?url';
import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import type { InputTensor } from '../../../src/services/InferenceService';

/** Without `input`, the worker only loads the model. */
export interface InferenceRequest {
  modelUrl: string;
  input?: InputTensor;
}

// Threads load `mjs`. Without it they would load this worker's own bundle, and never start.
env.wasm.wasmPaths = { mjs: moduleUrl, wasm: wasmUrl };

let session: InferenceSession | undefined;

async function runRequest({
  modelUrl,
  input,
}: InferenceRequest): Promise<unknown> {
  session ??= await InferenceSession.create(modelUrl);
  if (!input) {
    return new Float32Array();
  }
  const outputs = await session.run({
    pixels: new Tensor('uint8', input.data, input.dims),
    mirror: new Tensor('uint8', [input.isMirrored ? 1 : 0]),
  });
  return outputs[session.outputNames[0]].data;
}

self.onmessage = ({ data }: MessageEvent<InferenceRequest>) => {
  runRequest(data).then(
    output => self.postMessage(output),
    error => self.postMessage(new Error(String(error))),
  );
};
