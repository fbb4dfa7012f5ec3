import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { AnalysisServices } from '../../src/analysis/frames/VideoFrameSource';
import { FfmpegVideoService } from './FfmpegVideoService';
import { NodeFileService } from './NodeFileService';
import { NodeInferenceService } from './NodeInferenceService';

/** Calls `task` with ffmpeg, the real models and a temporary directory, which it then removes. */
export async function withAnalysisServices<Result>(
  threadCount: number,
  task: (services: AnalysisServices) => Promise<Result>,
): Promise<Result> {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'throwprint-'));
  try {
    return await task({
      video: new FfmpegVideoService(threadCount),
      inference: new NodeInferenceService(threadCount),
      files: new NodeFileService(directory),
    });
  } finally {
    fs.rmSync(directory, { recursive: true, force: true });
  }
}
