import { fork } from 'node:child_process';
import path from 'node:path';
import type { AnalysisJob, JobResult } from './types';

function runInChildProcess(job: AnalysisJob): Promise<JobResult> {
  return new Promise((resolve, reject) => {
    fork(path.join(__dirname, 'worker.ts'), [JSON.stringify(job)])
      .once('message', resolve)
      .once('error', reject)
      .once('close', exitCode =>
        reject(
          new Error(
            `The worker exited with code ${exitCode} for job ${JSON.stringify(job)}`,
          ),
        ),
      );
  });
}

/**
 * Rendering and inference block their thread, so each job has its own process.
 * At most `processCount` run at once, and equal jobs run only once.
 */
export function createJobRunner(
  processCount: number,
): (job: AnalysisJob) => Promise<JobResult> {
  const results = new Map<string, Promise<JobResult>>();
  const queue: (() => void)[] = [];
  let runningCount = 0;

  async function runQueued(job: AnalysisJob): Promise<JobResult> {
    if (runningCount < processCount) {
      runningCount++;
    } else {
      await new Promise<void>(resolve => queue.push(resolve));
    }
    const result = await runInChildProcess(job);
    const startNext = queue.shift();
    if (startNext) {
      startNext();
    } else {
      runningCount--;
    }
    return result;
  }

  return job => {
    const key = JSON.stringify(job);
    const result = results.get(key) ?? runQueued(job);
    results.set(key, result);
    return result;
  };
}
