/** Renders the bundled sample video. Usage: npm run sample */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { SAMPLE_VIDEO_PATH } from '../dev/node/NodeFileService';
import { writeVideo } from '../dev/synthetic/renderVideo';
import { SAMPLE_SCENE } from '../dev/synthetic/sampleScene';

const ENCODER_OPTIONS = '-preset slow -crf 16 -aq-mode 3 -bf 0';

async function buildSample(): Promise<void> {
  await mkdir(path.dirname(SAMPLE_VIDEO_PATH), { recursive: true });
  await writeVideo(SAMPLE_SCENE, SAMPLE_VIDEO_PATH, ENCODER_OPTIONS);
}

buildSample();
