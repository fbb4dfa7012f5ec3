import { useEffect, useState } from 'react';
import { analyzeVideo, VideoTooLongError } from '../../analysis/analyzeVideo';
import type {
  AnalysisOptions,
  AnalysisResult,
  MeasuredRound,
} from '../../analysis/types';
import { VideoError } from '../../services/VideoService';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';

export type AnalysisRequest = Omit<
  AnalysisOptions,
  'signal' | 'onProgress' | 'onRound'
>;

export type AnalysisFailure = 'unreadable' | 'tooLong' | 'diskFull' | 'unknown';

export interface RunningAnalysis {
  status: 'running';
  percent: number;
  rounds: MeasuredRound[];
}

export type AnalysisState =
  | RunningAnalysis
  | { status: 'done'; result: AnalysisResult }
  | { status: 'failed'; failure: AnalysisFailure };

const INITIAL_STATE: RunningAnalysis = {
  status: 'running',
  percent: 0,
  rounds: [],
};

export function classifyFailure(error: unknown): AnalysisFailure {
  if (error instanceof VideoTooLongError) {
    return 'tooLong';
  }
  if (error instanceof VideoError) {
    return error.code === 'diskFull' ? 'diskFull' : 'unreadable';
  }
  return 'unknown';
}

/**
 * Analyses the video once for each `request` object. iOS takes video decoders
 * away from a background app, so an unfinished analysis stops there and starts
 * again in the foreground.
 */
export function useAnalysis(request: AnalysisRequest | null): AnalysisState {
  const services = useServices();
  const isForeground = useIsForeground();
  const [latest, setLatest] = useState<{
    request: AnalysisRequest;
    state: AnalysisState;
  }>();
  const state =
    latest && latest.request === request ? latest.state : INITIAL_STATE;
  const shouldRun = isForeground && state.status === 'running';

  useEffect(() => {
    if (!request || !shouldRun) {
      return undefined;
    }
    const controller = new AbortController();
    let running = INITIAL_STATE;
    const setState = (nextState: AnalysisState): void => {
      if (!controller.signal.aborted) {
        setLatest({ request, state: nextState });
      }
    };
    analyzeVideo(services, {
      ...request,
      signal: controller.signal,
      onProgress(fraction) {
        const percent = Math.floor(fraction * 100);
        if (percent !== running.percent) {
          running = { ...running, percent };
          setState(running);
        }
      },
      onRound(round) {
        running = { ...running, rounds: [...running.rounds, round] };
        setState(running);
      },
    }).then(
      result => setState({ status: 'done', result }),
      error => setState({ status: 'failed', failure: classifyFailure(error) }),
    );
    return () => controller.abort();
  }, [request, services, shouldRun]);

  return state;
}
