/** Renders the bundled sample video, and stores the real analysis of it. Usage: npm run sample [-- --skip-render] */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { SAMPLE_VIDEO_PATH } from '../dev/node/NodeFileService';
import { withAnalysisServices } from '../dev/node/withAnalysisServices';
import { writeVideo } from '../dev/synthetic/renderVideo';
import { SAMPLE_SCENE } from '../dev/synthetic/sampleScene';
import { analyzeVideo } from '../src/analysis/analyzeVideo';

const SAMPLE_JSON_PATH = path.resolve('assets/sample/sample_round.json');
const ENCODER_OPTIONS = '-preset slow -crf 16 -aq-mode 3 -bf 0';
const THREAD_COUNT = 2;

/** Positions, times and confidences are most of the file. Other numbers keep their precision. */
const DECIMAL_COUNTS: Record<string, number> = { x: 1, y: 1, t: 3, conf: 2 };

function roundValue(key: string, value: unknown): unknown {
  return typeof value === 'number' && key in DECIMAL_COUNTS
    ? Number(value.toFixed(DECIMAL_COUNTS[key]))
    : value;
}

async function buildSample(): Promise<void> {
  const { values } = parseArgs({
    options: { 'skip-render': { type: 'boolean' } },
  });
  if (!values['skip-render']) {
    await writeVideo(SAMPLE_SCENE, SAMPLE_VIDEO_PATH, ENCODER_OPTIONS);
  }
  const { video, quality, qualityReasons, rounds, poseFrames } =
    await withAnalysisServices(THREAD_COUNT, services =>
      analyzeVideo(services, {
        videoPath: SAMPLE_VIDEO_PATH,
        hand: SAMPLE_SCENE.player.hand,
        bodyHeightCm: null,
      }),
    );
  if (quality !== 'good' || rounds.length !== 1) {
    throw new Error(
      `Expected 1 round of quality good, but got ${rounds.length} of quality ${quality} with reasons [${qualityReasons}]`,
    );
  }
  const [round] = rounds;
  await writeFile(
    SAMPLE_JSON_PATH,
    `${JSON.stringify({ video, round, poseFrames }, roundValue)}\n`,
  );
  console.log(`Wrote ${SAMPLE_JSON_PATH} with index ${round.consistencyIndex}`);
}

buildSample().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
