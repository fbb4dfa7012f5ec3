/** A child process that runs the job in its argument and sends the result to its parent. */
import { withAnalysisServices } from '../../dev/node/withAnalysisServices';
import { renderVideo } from '../../dev/synthetic/renderVideo';
import { analyzeVideo } from '../../src/analysis/analyzeVideo';
import type { AnalysisOptions } from '../../src/analysis/types';
import { createClipVariant } from './clipVariants';
import type { AnalysisJob, JobResult } from './types';

const THREAD_COUNT = 1;

async function prepareVideo(job: AnalysisJob): Promise<AnalysisOptions> {
  if ('scene' in job) {
    const { hand, heightCm } = job.scene.player;
    return {
      videoPath: await renderVideo(job.scene),
      hand,
      bodyHeightCm: heightCm,
    };
  }
  const { videoPath, hand, variant } = job;
  return {
    videoPath: variant
      ? await createClipVariant(videoPath, variant)
      : videoPath,
    hand,
    bodyHeightCm: null,
  };
}

async function runJob(job: AnalysisJob): Promise<JobResult> {
  const options = await prepareVideo(job);
  const result = await withAnalysisServices(THREAD_COUNT, services =>
    analyzeVideo(services, options),
  );
  return { ...result, videoPath: options.videoPath };
}

runJob(JSON.parse(process.argv[2])).then(result => process.send?.(result));
