import { waitFor } from '@testing-library/react-native';
import sample from '../../../assets/sample/sample_round.json';
import { analyzeVideo } from '../../analysis/analyzeVideo';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  renderApp,
} from './renderApp';

export const GOOD_RESULT = {
  video: sample.video,
  quality: 'good',
  qualityReasons: [],
  throws: sample.round.darts.map(({ releaseMs }) => ({
    releaseMs,
    isOccluded: false,
  })),
  rounds: [sample.round],
  incompleteVisitCount: 0,
  detectedHand: 'R',
  poseFrames: [],
};
export const FAILED_RESULT = {
  ...GOOD_RESULT,
  quality: 'failed',
  qualityReasons: ['tooFewDarts'],
  throws: [],
  rounds: [],
};
export async function recordVideo(options = {}) {
  const services = await renderApp(options);
  await openScreen('Capture');
  await pressButton('Start');
  await pressButton('Stop');
  await waitFor(() => expect(getCurrentRouteName()).toBe('Review'));
  return services;
}

export async function saveRounds(label = 'Save') {
  await pressButton(label);
  await waitFor(() => expect(getCurrentRouteName()).not.toBe('Review'));
}

export const getAnalysisOptions = () => analyzeVideo.mock.lastCall[1];
