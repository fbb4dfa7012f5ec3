import { fireEvent, screen } from '@testing-library/react-native';
import type { Round } from '../../storage/schemas';
import type { TestServices } from '../support/createTestServices';
import { createRounds } from '../support/factories';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  renderApp,
} from '../support/renderApp';

/** `round-1` and `round-2` share a recording, and `round-3` has its own. */
const ROUNDS: Round[] = createRounds(3).map(round =>
  round.id === 'round-2' ? { ...round, recordingId: 'recording-1' } : round,
);

async function openMenu(roundId: string) {
  const services = await renderApp({ rounds: ROUNDS });
  await openScreen('RoundDetail', { roundId });
  await pressButton('More actions');
  return services;
}

async function saveName(name: string) {
  await pressButton('Rename');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Save');
}

async function getStoredRoundKeys({ storage }: TestServices) {
  return (await storage.getAllKeys()).filter(key => key.startsWith('round:'));
}

describe('Rename', () => {
  it('saves the trimmed name', async () => {
    const { storage } = await openMenu('round-1');

    await saveName('  New flights ');

    const stored = await storage.getMany(['round:round-1']);
    expect(stored['round:round-1']).toContain('"name":"New flights"');
  });

  it('refuses a blank name', async () => {
    await openMenu('round-1');

    await saveName('   ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    const { storage } = await openMenu('round-1');
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
    jest.spyOn(console, 'warn').mockImplementation(() => {});

    await saveName('New flights');

    expect(screen.getByText(/^The name was not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('New flights');
  });
});

describe('Delete', () => {
  it('deletes nothing when cancelled', async () => {
    const services = await openMenu('round-1');

    await pressButton('Delete round');
    await pressButton('Cancel');

    expect(await getStoredRoundKeys(services)).toHaveLength(3);
  });

  it('deletes one round of a recording', async () => {
    const services = await openMenu('round-1');

    await pressButton('Delete round');
    await pressButton('Delete');

    expect(await getStoredRoundKeys(services)).toEqual([
      'round:round-2',
      'round:round-3',
    ]);
  });

  it('deletes every round of the whole recording', async () => {
    const services = await openMenu('round-1');

    await pressButton(/^Delete whole recording/);
    await pressButton('Delete 2 rounds');

    expect(await getStoredRoundKeys(services)).toEqual(['round:round-3']);
  });

  it('does not offer the whole recording for its only round', async () => {
    await openMenu('round-3');

    expect(screen.queryByText('Delete whole recording')).toBeNull();
  });

  it('leaves the screen', async () => {
    await openMenu('round-3');

    await pressButton('Delete round');
    await pressButton('Delete');

    expect(getCurrentRouteName()).toBe('Home');
  });

  it('updates the baseline of the remaining rounds', async () => {
    await openMenu('round-1');
    await pressButton('Delete round');
    await pressButton('Delete');

    await openScreen('RoundDetail', { roundId: 'round-3' });

    expect(screen.getByText('2 of 5 Good rounds')).toBeOnTheScreen();
  });
});
