import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import sample from '../../../assets/sample/sample_round.json';
import { analyzeVideo } from '../../analysis/analyzeVideo';
import { getLocalDay } from '../../coaching/localDay';
import { VideoError } from '../../services/VideoService';
import { loadState } from '../../storage/loadState';
import { getVideoPath } from '../../storage/recordingFiles';
import { encodeRecord } from '../../storage/records';
import { PENDING_RECORDING_RECORD } from '../../storage/recordTypes';
import { createRound } from '../support/factories';
import {
  getCurrentRouteName,
  getStackRouteNames,
  openScreen,
  pressButton,
  pressButtonWithoutWaiting,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { setAppState } from '../support/setAppState';
import { suspendNextCall } from '../support/suspendNextCall';

// The analysis has its own tests, with the real models.
jest.mock('../../analysis/analyzeVideo');
jest.mock('../../analysis/warmUpModels', () => ({
  warmUpModels: async () => {},
}));

const GOOD_RESULT = {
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
const FAILED_RESULT = {
  ...GOOD_RESULT,
  quality: 'failed',
  qualityReasons: ['tooFewDarts'],
  throws: [],
  rounds: [],
};
const TWO_ROUND_RESULT = {
  ...GOOD_RESULT,
  rounds: [sample.round, { ...sample.round, startMs: 20_000, endMs: 28_000 }],
};
const NO_AUTO_TRIMS = { subscription: { autoTrimsUsed: 5 } };

beforeEach(() => {
  analyzeVideo.mockReset().mockResolvedValue(GOOD_RESULT);
});

async function recordVideo(options = {}) {
  const services = await renderApp(options);
  await openScreen('Capture');
  await pressButton('Start');
  await pressButton('Stop');
  await waitFor(() => expect(getCurrentRouteName()).toBe('Review'));
  return services;
}

async function saveRounds(label = 'Save') {
  await pressButton(label);
  await waitFor(() => expect(getCurrentRouteName()).not.toBe('Review'));
}

async function confirmTrim() {
  await screen.findByLabelText('Start');
  await pressButton('Analyse');
}

const listRecordingFiles = ({ files }) =>
  fs.readdirSync(`${files.dataDirectory}/recordings`);
const getAnalysisOptions = () => analyzeVideo.mock.lastCall[1];

describe('Quality result', () => {
  it('opens the saved round', async () => {
    await recordVideo();

    await saveRounds();

    expect(getCurrentRouteName()).toBe('RoundDetail');
  });

  it('stores the frame rate of the file', async () => {
    analyzeVideo.mockResolvedValue({
      ...GOOD_RESULT,
      video: { ...sample.video, fps: 30 },
    });
    const { storage } = await recordVideo();

    await saveRounds();

    expect((await loadState(storage)).recordings[0].fps).toBe(30);
  });

  it('does not repeat the name of a round after an earlier one was deleted', async () => {
    const today = getLocalDay(Date.now());
    const rounds = [createRound({ name: 'Monday, round 2', localDay: today })];
    await recordVideo({ rounds });

    await saveRounds();

    expect(screen.getByRole('heading', { name: /, round 3$/ })).toBeVisible();
  });

  it('disables Save for a failed recording', async () => {
    analyzeVideo.mockResolvedValue(FAILED_RESULT);

    await recordVideo();

    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('removes the video on Retry', async () => {
    const services = await recordVideo();

    await pressButton('Retry');

    await waitFor(() => expect(listRecordingFiles(services)).toEqual([]));
  });

  it('asks before going back from an unsaved round', async () => {
    await recordVideo();

    await pressButton('Back');

    expect(
      await screen.findByText('Discard this recording?'),
    ).toBeOnTheScreen();
  });

  it('keeps the tabs under the round when Back is pressed during the save', async () => {
    const { files } = await recordVideo();
    const resumeWrite = suspendNextCall(files, 'writeText');
    await pressButtonWithoutWaiting('Save');

    await pressButton('Back');
    await resumeWrite();

    await waitFor(() => expect(getCurrentRouteName()).toBe('RoundDetail'));
    expect(getStackRouteNames()).toEqual(['Tabs', 'RoundDetail']);
  });

  it('can save again after a failed write', async () => {
    const { storage } = await recordVideo({ plan: 'yearly' });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest
      .spyOn(storage, 'setMany')
      .mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Save');
    await screen.findByText('The round was not saved');

    await saveRounds();

    expect((await loadState(storage)).rounds).toHaveLength(1);
  });

  it('offers to switch to the hand that threw', async () => {
    analyzeVideo.mockResolvedValue({ ...GOOD_RESULT, detectedHand: 'L' });
    const { storage } = await recordVideo();

    await pressButton('Switch to left hand');

    expect((await loadState(storage)).profile.hand).toBe('L');
  });

  it('explains an unreadable video', async () => {
    analyzeVideo.mockRejectedValue(
      new VideoError('unreadable', 'No moov atom'),
    );

    await recordVideo();

    expect(
      await screen.findByText('This video could not be read'),
    ).toBeOnTheScreen();
  });

  it('asks before Record again removes a video that can still be analysed', async () => {
    analyzeVideo.mockRejectedValue(new VideoError('diskFull', 'No space'));
    await recordVideo();

    await pressButton('Record again');

    expect(screen.getByText('Discard this recording?')).toBeOnTheScreen();
  });
});

describe('Processing', () => {
  beforeEach(() => {
    analyzeVideo.mockReturnValue(new Promise(() => {}));
  });

  it('shows the progress that the analysis reports', async () => {
    await recordVideo();

    act(() => getAnalysisOptions().onProgress(0.42));

    expect(screen.getByText('42%')).toBeOnTheScreen();
  });

  it('aborts the analysis when the player cancels', async () => {
    await recordVideo();

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(getAnalysisOptions().signal.aborted).toBe(true);
  });

  it('starts again after the app was in the background', async () => {
    await recordVideo();
    await setAppState('background');
    analyzeVideo.mockResolvedValue(GOOD_RESULT);

    await setAppState('active');

    expect(await screen.findByText('Good')).toBeOnTheScreen();
  });

  it('is offered again after the app was killed', async () => {
    const services = await recordVideo();
    analyzeVideo.mockResolvedValue(GOOD_RESULT);
    await restartApp(services);

    await pressButton('Analyse it');

    expect(await screen.findByText('Good')).toBeOnTheScreen();
  });
});

describe('several unsaved recordings', () => {
  it('are offered from the latest', async () => {
    const services = await renderApp();
    const { files, storage } = services;
    for (const [id, day] of Object.entries({ a: 4, b: 6, c: 5 })) {
      const createdAt = new Date(2027, 0, day, 20, 30).toISOString();
      const pending = { id, createdAt, hasUsedAutoTrim: false };
      await storage.setMany(
        encodeRecord(PENDING_RECORDING_RECORD, id, pending),
      );
      await files.writeText(getVideoPath(files, id), '');
    }

    await restartApp(services);

    expect(screen.getByText(/Wednesday 6 January at 20:30/)).toBeOnTheScreen();
  });
});

describe('auto-trim', () => {
  it('uses one free auto-trim for a Good result', async () => {
    await recordVideo();

    expect(
      await screen.findByText('4 of 5 free auto-trims left'),
    ).toBeOnTheScreen();
  });

  it('uses none for a Failed result', async () => {
    analyzeVideo.mockResolvedValue(FAILED_RESULT);
    const { storage } = await recordVideo();

    await screen.findByText('Failed');

    expect((await loadState(storage)).subscription.autoTrimsUsed).toBe(0);
  });

  it('does not charge a recovered recording twice', async () => {
    const services = await recordVideo({ subscription: { autoTrimsUsed: 4 } });
    await screen.findByText(/^No free auto-trims left/);
    await restartApp(services);

    await pressButton('Analyse it');
    await saveRounds();

    expect((await loadState(services.storage)).subscription.autoTrimsUsed).toBe(
      5,
    );
  });

  it('is replaced by manual trim after five free uses', async () => {
    await recordVideo(NO_AUTO_TRIMS);

    expect(screen.getByText('Mark your three darts')).toBeOnTheScreen();
  });

  it('is unlimited for a PRO player', async () => {
    await recordVideo({ ...NO_AUTO_TRIMS, plan: 'monthly' });

    expect(await screen.findByText('Good')).toBeOnTheScreen();
  });

  it('starts when the player gets PRO during manual trim', async () => {
    const { purchases } = await recordVideo(NO_AUTO_TRIMS);

    await act(async () => purchases.setPlan('lifetime'));

    expect(await screen.findByText('Good')).toBeOnTheScreen();
  });
});

describe('manual trim', () => {
  it('has handles that VoiceOver can adjust', async () => {
    await recordVideo(NO_AUTO_TRIMS);

    // React Native maps only this prop and value to iOS's adjustable trait.
    expect(await screen.findByLabelText('Start')).toHaveProp(
      'accessibilityRole',
      'adjustable',
    );
  });

  it('analyses the marked window', async () => {
    await recordVideo(NO_AUTO_TRIMS);
    fireEvent(await screen.findByLabelText('Start'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await confirmTrim();

    expect(getAnalysisOptions().range).toEqual({
      startMs: 500,
      endMs: expect.closeTo(sample.video.durationMs, 0),
    });
  });

  it('can be adjusted after a window without three darts', async () => {
    analyzeVideo.mockResolvedValueOnce(FAILED_RESULT);
    await recordVideo(NO_AUTO_TRIMS);
    await confirmTrim();

    await pressButton('Adjust the window');
    await confirmTrim();

    expect(await screen.findByText('Good')).toBeOnTheScreen();
  });
});

describe('several rounds in one recording', () => {
  it('is limited to one round for a free player', async () => {
    await recordVideo();

    expect(getAnalysisOptions().maxRoundCount).toBe(1);
  });

  it('is unlimited for a PRO player', async () => {
    await recordVideo({ plan: 'yearly' });

    expect(getAnalysisOptions().maxRoundCount).toBeUndefined();
  });

  it('saves only the selected rounds', async () => {
    analyzeVideo.mockResolvedValue(TWO_ROUND_RESULT);
    const { storage } = await recordVideo({ plan: 'yearly' });

    fireEvent.press(await screen.findByRole('checkbox', { name: /^Round 1/ }));
    await saveRounds('Save 1 round');

    expect((await loadState(storage)).rounds).toMatchObject([
      { startMs: 20_000 },
    ]);
  });
});
