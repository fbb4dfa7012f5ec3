import type { InferenceService } from '../services/InferenceService';

/** Loads both pose models, so that the first throw does not wait for them. */
export async function warmUpModels(inference: InferenceService): Promise<void> {
  await inference.loadModel('movenet_lightning');
  await inference.loadModel('movenet_thunder');
}
