import type { Scene } from '../../dev/synthetic/scene';
import type { AnalysisResult, Hand } from '../../src/analysis/types';
import type { ClipVariant } from './clipVariants';
import type { Clip } from './manifest';

export type AnalysisJob =
  { scene: Scene } | { videoPath: string; hand: Hand; variant?: ClipVariant };

export interface JobResult extends AnalysisResult {
  videoPath: string;
}

export interface EvaluationContext {
  isFullSet: boolean;
  /** Selects the random players and rooms. */
  seed: string;
  clips: Clip[];
  runJob(job: AnalysisJob): Promise<JobResult>;
}

/** One line of the printed table. */
export interface Check {
  name: string;
  measured: string;
  target: string;
  isPassed: boolean;
}

export interface RowReport {
  checks: Check[];
  /** One entry for each video, printed with `--verbose`. */
  details: string[];
}

export type RowEvaluator = (context: EvaluationContext) => Promise<RowReport>;
