import { act, fireEvent, screen } from '@testing-library/react-native';
import sample from '../../../assets/sample/sample_round.json';
import { analyzeVideo } from '../../analysis/analyzeVideo';
import { loadState } from '../../storage/loadState';
import { pressButton, restartApp } from '../support/renderApp';
import {
  FAILED_RESULT,
  getAnalysisOptions,
  GOOD_RESULT,
  recordVideo,
  saveRounds,
} from '../support/reviewScreen';

// The analysis has its own tests, with the real models.
jest.mock('../../analysis/analyzeVideo');
jest.mock('../../analysis/warmUpModels', () => ({
  warmUpModels: async () => {},
}));

const TWO_ROUND_RESULT = {
  ...GOOD_RESULT,
  rounds: [sample.round, { ...sample.round, startMs: 20_000, endMs: 28_000 }],
};
const NO_AUTO_TRIMS = { subscription: { autoTrimsUsed: 5 } };

beforeEach(() => {
  analyzeVideo.mockReset().mockResolvedValue(GOOD_RESULT);
});

async function confirmTrim() {
  await screen.findByLabelText('Start');
  await pressButton('Analyse');
}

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

    await pressButton('Trim again');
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
