import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  detectWatermarks,
  readJsonArchive,
} from '../../../dev/node/inspectExport';
import { encodeRecord } from '../../storage/records';
import { MOTIONS_RECORD } from '../../storage/recordTypes';
import { getSample } from '../../storage/sample';
import type { TestServices } from '../support/createTestServices';
import { expirePlan } from '../support/expirePlan';
import { createRounds } from '../support/factories';
import { pressControl } from '../support/pressControl';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  renderApp,
} from '../support/renderApp';

/** Keeps 60 ms on each side of the release, so that an export draws few frames. */
function createShortMotions() {
  const { motions, round } = getSample();
  return motions.map((motion, index) =>
    motion.filter(({ t }) => Math.abs(t - round.darts[index].releaseMs) < 60),
  );
}

async function openExport(plan: 'yearly' | null, videoCount = 1) {
  const services = await renderApp({
    plan,
    rounds: createRounds(1),
    videoCount,
  });
  await services.storage.setMany(
    encodeRecord(MOTIONS_RECORD, 'round-1', createShortMotions()),
  );
  await openScreen('Export', { roundId: 'round-1' });
  return services;
}

/** Presses the button and returns without waiting for the export. */
function startSharing(name: string) {
  act(() => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
}

async function shareFile({ share }: TestServices, buttonName: string) {
  await pressButton(buttonName);
  await screen.findByText(/^(Export shared|Not shared)$/);
  return share.shareFile.mock.lastCall[0].path;
}

/** Starts a video export whose encoder never finishes, and returns the encoder's signal. */
async function startStalledExport({ video }: TestServices) {
  const encodeVideo = jest
    .spyOn(video, 'encodeVideo')
    .mockReturnValue(new Promise(() => {}));
  startSharing('Share video');
  await waitFor(() => expect(encodeVideo).toHaveBeenCalled());
  return encodeVideo.mock.calls[0][1];
}

describe('cleanVideoExport', () => {
  it('puts the watermark in every frame for a free player', async () => {
    const services = await openExport(null);

    const videoPath = await shareFile(services, 'Share video');

    expect(new Set(detectWatermarks(videoPath))).toEqual(new Set([true]));
  });

  it('puts the watermark in no frame for a PRO player', async () => {
    const services = await openExport('yearly');

    const videoPath = await shareFile(services, 'Share video');

    expect(new Set(detectWatermarks(videoPath))).toEqual(new Set([false]));
  });

  it('does not share an earlier clean video after PRO lapses', async () => {
    const services = await openExport('yearly');
    await shareFile(services, 'Share video');
    await expirePlan(services);

    const videoPath = await shareFile(services, 'Share video');

    expect(detectWatermarks(videoPath)[0]).toBe(true);
  });

  it('cancels a clean export when PRO lapses', async () => {
    const services = await openExport('yearly');
    const signal = await startStalledExport(services);

    await expirePlan(services);

    expect(signal?.aborted).toBe(true);
  });
});

describe('dataExport', () => {
  it('leads a free player to the paywall', async () => {
    await openExport(null);
    await pressControl('radio', 'Data package, locked');

    await pressButton('Unlock with PRO');

    expect(getCurrentRouteName()).toBe('Paywall');
  });

  it('shares the ZIP for a PRO player', async () => {
    const services = await openExport('yearly');
    await pressControl('radio', 'Data package');

    const zipPath = await shareFile(services, 'Share data package');

    expect(Object.keys(readJsonArchive(zipPath)).sort()).toEqual([
      'darts.json',
      'pose-frames.json',
      'round.json',
    ]);
  });

  it('locks again when PRO lapses', async () => {
    const services = await openExport('yearly');
    await pressControl('radio', 'Data package');

    await expirePlan(services);

    expect(
      screen.queryByRole('button', { name: 'Share data package' }),
    ).toBeNull();
  });
});

describe('Export', () => {
  it('stops the encoder when the player cancels', async () => {
    const signal = await startStalledExport(await openExport(null));

    await pressButton('Cancel');

    expect(signal?.aborted).toBe(true);
  });

  it('shares the same file again after the share sheet was dismissed', async () => {
    const services = await openExport('yearly');
    services.share.shareFile.mockResolvedValueOnce('dismissed');
    await pressControl('radio', 'Data package');
    const firstPath = await shareFile(services, 'Share data package');

    const secondPath = await shareFile(services, 'Share data package');

    expect(secondPath).toBe(firstPath);
  });

  it('explains a full disk', async () => {
    const { files } = await openExport(null);
    jest.spyOn(files, 'getFreeBytes').mockResolvedValue(0);

    await pressButton('Share video');

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
  });

  it('explains a share sheet that fails to open', async () => {
    const { share } = await openExport('yearly');
    share.shareFile.mockRejectedValue(new Error('No activity.'));
    await pressControl('radio', 'Data package');

    await pressButton('Share data package');

    expect(await screen.findByText('The export failed')).toBeOnTheScreen();
  });

  it('offers no video export after the video was removed', async () => {
    await openExport(null, 0);

    expect(screen.queryByRole('button', { name: 'Share video' })).toBeNull();
  });

  it('leads to the data package after the video was removed', async () => {
    await openExport('yearly', 0);

    await pressButton('See the data package');

    expect(
      screen.getByRole('button', { name: 'Share data package' }),
    ).toBeEnabled();
  });
});
