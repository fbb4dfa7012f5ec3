import { act, screen, waitFor } from '@testing-library/react-native';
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
  pressButton,
  pressButtonWithoutWaiting,
  renderApp,
  restartApp,
} from '../support/renderApp';
import {
  FAILED_RESULT,
  getAnalysisOptions,
  GOOD_RESULT,
  recordVideo,
  saveRounds,
} from '../support/reviewScreen';
import { setAppState } from '../support/setAppState';
import { suspendNextCall } from '../support/suspendNextCall';

// The analysis has its own tests, with the real models.
jest.mock('../../analysis/analyzeVideo');
jest.mock('../../analysis/warmUpModels', () => ({
  warmUpModels: async () => {},
}));

beforeEach(() => {
  analyzeVideo.mockReset().mockResolvedValue(GOOD_RESULT);
});

const listRecordingFiles = ({ files }) =>
  fs.readdirSync(`${files.dataDirectory}/recordings`);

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

  it('says what it is doing before the first progress report', async () => {
    await recordVideo();

    expect(screen.getByText('Opening the video')).toBeOnTheScreen();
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
