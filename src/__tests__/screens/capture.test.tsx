import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { analyzeVideo } from '../../analysis/analyzeVideo';
import { createLiveTracker } from '../../analysis/live/createLiveTracker';
import { navigationRef } from '../../navigation/navigationRef';
import { loadState } from '../../storage/loadState';
import { createTestServices } from '../support/createTestServices';
import {
  getCurrentRouteName,
  getStackRouteNames,
  openScreen,
  pressButton,
  pressButtonWithoutWaiting,
  renderApp,
} from '../support/renderApp';
import { pressControl } from '../support/pressControl';
import { setAppState } from '../support/setAppState';
import { suspendNextCall } from '../support/suspendNextCall';

// The analysis and the live tracker have their own tests, with the real models.
jest.mock('../../analysis/analyzeVideo');
jest.mock('../../analysis/live/createLiveTracker');
jest.mock('../../analysis/warmUpModels', () => ({
  warmUpModels: async () => {},
}));

const STATUS = {
  joints: {},
  aspectRatio: 0.75,
  isLowLight: false,
  frameIntervalMs: 66,
};

let trackerOptions;

beforeEach(() => {
  analyzeVideo.mockReset().mockReturnValue(new Promise(() => {}));
  createLiveTracker.mockImplementation((_inference, options) => {
    trackerOptions = options;
    return { pushFrame() {}, setCounting() {}, dispose() {} };
  });
});

async function openSetup(options = {}) {
  const services = await renderApp(options);
  await openScreen('Capture');
  return services;
}

async function startRecording(services) {
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Stop' });
  act(() => {
    trackerOptions.onStatus(STATUS);
    services.camera.viewProps.onFrame({
      timeMs: 50_000,
      luma: 120,
      image: null,
    });
  });
}

/** Confirms a throw `releaseMs` into the recording, `latencyMs` after it happened. */
function confirmThrow(services, releaseMs, latencyMs = 300) {
  act(() => {
    services.camera.viewProps.onFrame({
      timeMs: 50_000 + releaseMs + latencyMs,
      luma: 120,
      image: null,
    });
    trackerOptions.onThrow(50_000 + releaseMs);
  });
}

function waitForReview() {
  return waitFor(() => expect(getCurrentRouteName()).toBe('Review'));
}

describe('Setup guide', () => {
  it('shows the low-light banner when the tracker reports low light', async () => {
    await openSetup();

    act(() => trackerOptions.onStatus({ ...STATUS, isLowLight: true }));

    expect(screen.getByText('It’s a bit dark')).toBeOnTheScreen();
  });

  it('remembers the front camera', async () => {
    const { storage } = await openSetup();

    await pressButton('Use the front camera');

    expect((await loadState(storage)).profile.cameraFacing).toBe('front');
  });

  it('disables Start until the other camera is running', async () => {
    const services = createTestServices();
    const { camera } = services;
    camera.CameraView = props => {
      camera.viewProps = props;
      return null;
    };
    await openSetup({ services });
    act(() => camera.viewProps.onReady(60));

    await pressButton('Use the front camera');

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('keeps the display awake', async () => {
    const { system } = await openSetup();

    expect(system.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it('recovers from a busy camera with Try again', async () => {
    const { camera } = await openSetup();
    act(() => camera.viewProps.onError('busy'));

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('explains a permission that was revoked in the background', async () => {
    const { camera } = await openSetup();
    await setAppState('background');

    camera.permission = 'denied';
    await setAppState('active');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('warns before recording with less than 500 MB free', async () => {
    const { files } = await openSetup();
    jest.spyOn(files, 'getFreeBytes').mockResolvedValue(499e6);

    await pressButton('Start');

    expect(await screen.findByText('Storage is running low')).toBeOnTheScreen();
  });

  it('limits the file so that 100 MB stay free', async () => {
    const { files, camera } = await openSetup();
    jest.spyOn(files, 'getFreeBytes').mockResolvedValue(300e6);

    await pressButton('Start');
    await pressButton('Record anyway');

    await waitFor(() => expect(camera.recording?.maxFileSizeBytes).toBe(200e6));
  });

  it('refuses to record on a full phone', async () => {
    const { files } = await openSetup();
    jest.spyOn(files, 'getFreeBytes').mockResolvedValue(20e6);

    await pressButton('Start');

    await screen.findByText('Not enough space to record');
    expect(screen.queryByText('Record anyway')).toBeNull();
  });

  it('leads from a full phone to Settings', async () => {
    const { files } = await openSetup();
    jest.spyOn(files, 'getFreeBytes').mockResolvedValue(20e6);
    await pressButton('Start');

    await pressButton('Go to Settings');

    expect(getCurrentRouteName()).toBe('Settings');
  });

  it('leaves no pending recording when the camera does not start', async () => {
    const { camera, storage } = await openSetup();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(camera, 'startRecording').mockRejectedValue(new Error('Busy'));

    await pressButton('Start');

    await screen.findByText('Recording did not start');
    await waitFor(async () =>
      expect((await loadState(storage)).pendingRecordings).toEqual([]),
    );
  });

  it('sends a free player to the paywall for several rounds', async () => {
    await openSetup();

    await pressControl('radio', 'Several rounds, locked');

    expect(getCurrentRouteName()).toBe('Paywall');
  });
});

describe('Recording', () => {
  it('is limited to 10 minutes', async () => {
    const services = await openSetup();

    await startRecording(services);

    expect(services.camera.recording.maxDurationMs).toBe(600_000);
  });

  it('counts a confirmed throw', async () => {
    const services = await openSetup();
    await startRecording(services);

    confirmThrow(services, 2000);

    expect(screen.getByLabelText('1 of 3 darts')).toBeOnTheScreen();
  });

  it.each([
    [1699, 'Capture'],
    [1700, 'Review'],
  ])(
    'stops 2 s after the third release: %d ms after its confirmation the route is %s',
    async (elapsedMs, routeName) => {
      const services = await openSetup();
      await startRecording(services);
      jest.useFakeTimers();

      [2000, 5000, 8000].forEach(releaseMs =>
        confirmThrow(services, releaseMs, 300),
      );
      await act(async () => jest.advanceTimersByTime(elapsedMs));
      jest.useRealTimers();

      expect(getCurrentRouteName()).toBe(routeName);
    },
  );

  it('shows the full counter briefly when the third dart is confirmed late', async () => {
    const services = await openSetup();
    await startRecording(services);
    jest.useFakeTimers();

    [2000, 5000, 8000].forEach(releaseMs =>
      confirmThrow(services, releaseMs, 2500),
    );
    await act(async () => jest.advanceTimersByTime(500));
    jest.useRealTimers();

    expect(screen.getByLabelText('3 of 3 darts')).toBeOnTheScreen();
  });

  it('passes the live throw times to the analysis', async () => {
    const services = await openSetup();
    await startRecording(services);
    confirmThrow(services, 2000);
    confirmThrow(services, 5000);

    await pressButton('Stop');

    await waitForReview();
    expect(analyzeVideo.mock.lastCall[1].hintTimesMs).toEqual([2000, 5000]);
  });

  it('keeps recording past the third dart when a PRO player chose several rounds', async () => {
    const services = await openSetup({ plan: 'yearly' });
    fireEvent.press(screen.getByRole('radio', { name: 'Several rounds' }));
    await startRecording(services);

    [2000, 5000, 8000, 20_000].forEach(releaseMs =>
      confirmThrow(services, releaseMs, 2000),
    );

    expect(await screen.findByText(/^1 round so far/)).toBeOnTheScreen();
  });

  it('stops and keeps the video when the app goes to the background', async () => {
    await startRecording(await openSetup());

    await setAppState('background');
    await setAppState('active');

    expect(getCurrentRouteName()).toBe('Review');
  });

  it('waits for the paywall to close before it opens the review', async () => {
    const { camera } = await openSetup();
    const resumeStart = suspendNextCall(camera, 'startRecording');
    await pressButtonWithoutWaiting('Start');
    await pressControl('radio', 'Several rounds, locked');
    await resumeStart();

    await act(() => camera.stopRecording());
    await act(async () => navigationRef.goBack());

    expect(getStackRouteNames()).toEqual(['Tabs', 'Review']);
  });

  it('treats going back as Stop', async () => {
    await startRecording(await openSetup());

    await act(async () => navigationRef.goBack());

    expect(getCurrentRouteName()).toBe('Review');
  });
});
