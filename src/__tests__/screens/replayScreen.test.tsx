import { act, fireEvent, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import * as transportBar from '../../components/replay/TransportBar';
import { navigationRef } from '../../navigation/navigationRef';
import { getVideoPath } from '../../storage/recordingFiles';
import { SAMPLE_ID } from '../../storage/sample';
import { expirePlan } from '../support/expirePlan';
import { createRounds } from '../support/factories';
import { pressControl } from '../support/pressControl';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { setAppState } from '../support/setAppState';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const ROUND = { roundId: 'round-1' };

/** The round has no video, so its skeleton shows without waiting for frames. */
async function openReplay(plan: 'yearly' | null, params = ROUND) {
  const services = await renderApp({ plan, rounds: createRounds(1) });
  await openScreen('Replay', params);
  return services;
}

/** The event reaches the nearest view around the controls that measures itself. */
function layOutPlayer(width: number, height: number) {
  fireEvent(screen.getByRole('button', { name: 'Play' }), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
});

describe('Replay', () => {
  it('waits at the release when the system asks for reduced motion', async () => {
    await openReplay(null);

    expect(screen.getByText('Release · 0 ms')).toBeOnTheScreen();
  });

  it('plays on opening', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(false);

    await openReplay(null);

    expect(await screen.findByText('Draw back')).toBeOnTheScreen();
    screen.unmount();
  });

  it('does not render its controls for each frame', async () => {
    const renderTransportBar = jest.spyOn(transportBar, 'TransportBar');
    await openReplay(null);
    await pressButton('Play');
    renderTransportBar.mockClear();

    await screen.findByText('Follow-through');

    expect(renderTransportBar).not.toHaveBeenCalled();
    screen.unmount();
  });

  it('pauses in the background', async () => {
    await openReplay(null);
    await pressButton('Play');

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('keeps the zoom when the phone rotates', async () => {
    await openReplay(null);
    layOutPlayer(390, 700);
    await pressButton('Zoom in');

    layOutPlayer(844, 320);

    expect(
      screen.getByRole('button', { name: 'Reset zoom' }),
    ).toBeOnTheScreen();
  });

  it('shows All three to a free player', async () => {
    await openReplay(null);

    await pressControl('radio', 'All three');

    expect(
      screen.getByRole('img', { name: /all three darts/ }),
    ).toBeOnTheScreen();
  });

  it('lets a free player hide the skeleton', async () => {
    await openReplay(null);

    await pressControl('switch', 'Skeleton');

    expect(screen.getByRole('switch', { name: 'Skeleton' })).not.toBeChecked();
  });

  it('still shows the metrics when the video file is missing', async () => {
    const { files } = await renderApp({
      rounds: createRounds(1),
      videoCount: 1,
    });
    await files.remove(getVideoPath(files, 'recording-1'));

    await openScreen('Replay', ROUND);

    expect(await screen.findByText('The video is missing')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Dart 1: Time/)).toBeOnTheScreen();
  });

  it('still shows the metrics when the motions are lost', async () => {
    await renderApp({ rounds: createRounds(41) });

    await openScreen('Replay', ROUND);

    expect(screen.getAllByLabelText(/^Dart \d: Time/)).toHaveLength(3);
  });

  it('explains a deleted round', async () => {
    await openReplay(null, { roundId: 'deleted' });

    expect(screen.getByText('This round is gone')).toBeOnTheScreen();
  });
});

describe('frameByFrame', () => {
  it.each([
    'Next frame, locked',
    'Previous frame, locked',
    'Jump to release, locked',
  ])('opens the paywall when a free player presses "%s"', async name => {
    await openReplay(null);

    await pressButton(name);

    expect(getCurrentRouteName()).toBe('Paywall');
  });

  it('turns on the chosen layer after the player buys PRO', async () => {
    const { purchases } = await openReplay(null);
    await pressControl('switch', 'Release marker, locked');

    await act(async () => purchases.setPlan('lifetime'));
    await act(async () =>
      navigationRef.navigate('Replay', ROUND, { pop: true }),
    );

    expect(
      screen.getByRole('switch', { name: 'Release marker' }),
    ).toBeChecked();
  });

  it('is free on the sample round', async () => {
    await openReplay(null, { roundId: SAMPLE_ID });

    await pressControl('switch', 'Head drift');

    expect(screen.getByRole('switch', { name: 'Head drift' })).toBeChecked();
  });

  it('steps one frame for a PRO player', async () => {
    await openReplay('yearly');

    await pressButton('Next frame');

    expect(screen.getByText('Follow-through · +17 ms')).toBeOnTheScreen();
  });

  it('jumps to the release for a PRO player', async () => {
    await openReplay('yearly');
    await pressButton('Previous frame');

    await pressButton('Jump to release');

    expect(screen.getByText('Release · 0 ms')).toBeOnTheScreen();
  });

  it('turns its layers off when PRO lapses', async () => {
    const services = await openReplay('yearly');
    await pressControl('switch', 'Release marker');

    await expirePlan(services);

    expect(
      screen.getByRole('switch', { name: 'Release marker, locked' }),
    ).not.toBeChecked();
  });
});
