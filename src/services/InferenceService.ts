/** Each model is the file `assets/models/<name>.onnx`. */
export type ModelName = 'movenet_thunder' | 'movenet_lightning';

export interface InputTensor {
  /** Spans its whole buffer, and stays unchanged until the run resolves. */
  data: Uint8Array;
  dims: number[];
  /** The model flips the image from left to right before it analyses it. */
  isMirrored?: boolean;
}

/** Runs the bundled ONNX models. Each has the uint8 inputs `pixels` and `mirror`, and one float32 output. */
export interface InferenceService {
  /** Loads the model once and keeps it in memory. `runModel` also loads on first use. */
  loadModel(modelName: ModelName): Promise<void>;
  runModel(modelName: ModelName, input: InputTensor): Promise<Float32Array>;
}
