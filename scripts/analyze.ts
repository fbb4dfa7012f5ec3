/** Runs the app's analysis on a video file, with ffmpeg as the decoder. */
import path from 'node:path';
import { parseArgs } from 'node:util';
import { withAnalysisServices } from '../dev/node/withAnalysisServices';
import { analyzeVideo } from '../src/analysis/analyzeVideo';
import {
  HANDS,
  type AnalysisOptions,
  type AnalysisResult,
} from '../src/analysis/types';
import { VideoError } from '../src/services/VideoService';

const USAGE =
  'Usage: npm run --silent analyze -- <video> --hand R|L [--height <cm>] [--json]';
const THREAD_COUNT = 2;

function parseCommandLine(): { options: AnalysisOptions; isJson: boolean } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      hand: { type: 'string' },
      height: { type: 'string' },
      json: { type: 'boolean' },
    },
  });
  const hand = HANDS.find(candidate => candidate === values.hand);
  if (!hand || positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const bodyHeightCm =
    values.height === undefined ? null : Number(values.height);
  if (bodyHeightCm !== null && !(bodyHeightCm >= 100 && bodyHeightCm <= 250)) {
    throw new Error(
      `--height must be from 100 to 250 cm, not ${values.height}`,
    );
  }
  // npm runs scripts in the project root, and INIT_CWD is the caller's directory.
  const videoPath = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);
  return {
    options: { videoPath, hand, bodyHeightCm },
    isJson: values.json ?? false,
  };
}

/** Leaves out the pose frames and motions, which are most of the data. */
function formatJson(result: AnalysisResult): string {
  const rounds = result.rounds.map(round => ({
    ...round,
    releaseSpreadCm: round.metrics.release?.spread,
    motions: undefined,
  }));
  return JSON.stringify({ ...result, rounds, poseFrames: undefined }, null, 2);
}

function formatText({
  quality,
  qualityReasons,
  throws,
  rounds,
  stats,
}: AnalysisResult): string {
  const releases = throws.map(({ releaseMs }) => `${releaseMs.toFixed(0)} ms`);
  return [
    `Quality: ${[quality, ...qualityReasons].join(', ')}`,
    `Releases: ${releases.join(', ') || 'none'}`,
    ...rounds.map(
      ({ consistencyIndex, level, metrics }, index) =>
        `Round ${index + 1}: index ${consistencyIndex}, level ${level}, release spread ${metrics.release?.spread.toFixed(1)} cm`,
    ),
    `${stats.inferenceCount} inferences in ${stats.elapsedMs} ms`,
  ].join('\n');
}

async function runAnalysis(): Promise<void> {
  const { options, isJson } = parseCommandLine();
  const result = await withAnalysisServices(THREAD_COUNT, services =>
    analyzeVideo(services, options),
  );
  console.log(isJson ? formatJson(result) : formatText(result));
}

runAnalysis().catch((error: Error) => {
  const prefix = error instanceof VideoError ? 'Cannot read the video. ' : '';
  console.error(prefix + error.message.split('\n')[0]);
  process.exitCode = 1;
});
