import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../support/pressControl';
import {
  getCurrentRouteName,
  getStackRouteNames,
  openScreen,
  pressButton,
  pressButtonWithoutWaiting,
  renderApp,
} from '../support/renderApp';
import {
  createGameAt,
  createTestGame,
  throwDarts,
} from '../support/scorerGames';
import {
  pressRapidly,
  readStoredGames,
  renderAppWithGame,
  renderGame,
} from '../support/scorerScreens';
import { suspendNextCall } from '../support/suspendNextCall';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const FINISHED_GAME = throwDarts(createGameAt(40, 2), 'D20');

describe('a new game', () => {
  it('is stored with the chosen setup', async () => {
    const services = await renderApp();
    await openScreen('NewGame');
    await pressControl('radio', /^Cricket/);
    await pressControl('radio', 'Best of 5');
    fireEvent.changeText(screen.getByLabelText('Player 1'), 'Jo');

    await pressButton('Start game');

    expect(await readStoredGames(services)).toMatchObject([
      { type: 'cricket', legCount: 5, players: ['Jo', 'Player 2'] },
    ]);
  });

  it('is stored once after a double tap', async () => {
    const services = await renderApp();
    await openScreen('NewGame');

    await pressRapidly(['Start game', 'Start game']);

    expect(await readStoredGames(services)).toHaveLength(1);
  });

  it('stays on the form when the write fails', async () => {
    const { storage } = await renderApp();
    await openScreen('NewGame');
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
    jest.spyOn(console, 'warn').mockImplementation();

    await pressButton('Start game');

    expect(screen.getByText('The game was not started')).toBeTruthy();
    expect(getCurrentRouteName()).toBe('NewGame');
  });

  it('leaves the tabs in place when the player goes back during the write', async () => {
    const { storage } = await renderApp();
    await openScreen('NewGame');
    const resumeWrite = suspendNextCall(storage, 'setMany');
    await pressButtonWithoutWaiting('Start game');

    await pressButton('Back');
    await resumeWrite();

    expect(getStackRouteNames()).toEqual(['Tabs']);
  });

  it('starts from the names of the latest game', async () => {
    await renderAppWithGame(FINISHED_GAME);

    await openScreen('NewGame');

    expect(screen.getByLabelText('Player 2')).toHaveDisplayValue('Sam');
  });

  it('adds a remembered name with one tap', async () => {
    await renderAppWithGame(FINISHED_GAME);
    await openScreen('NewGame');
    await pressControl('radio', 'Solo');

    await pressButton('Add Sam');

    expect(screen.getByLabelText('Player 2')).toHaveDisplayValue('Sam');
  });
});

describe('the Scorer tab', () => {
  it('opens the summary of a finished game', async () => {
    await renderAppWithGame(FINISHED_GAME);
    await openScreen('Tabs', { screen: 'Scorer' });

    await pressButton(/^Alex beat Sam/);

    expect(screen.getByText('Alex wins')).toBeTruthy();
  });

  it('deletes an unfinished game after a confirmation', async () => {
    await renderAppWithGame(createTestGame('501'));
    await openScreen('Tabs', { screen: 'Scorer' });

    await pressButton('Delete game');
    await pressButton('Delete');

    expect(screen.getByText('No games yet')).toBeTruthy();
  });
});

describe('the summary', () => {
  it('starts a rematch with the other player first', async () => {
    await renderGame(FINISHED_GAME);

    await pressButton('Rematch');

    expect(screen.getByLabelText('Sam: 501, to throw')).toBeTruthy();
  });

  it('closes when its game is deleted', async () => {
    await renderGame(FINISHED_GAME);

    await pressButton('Delete game');
    await pressButton('Delete');

    expect(getCurrentRouteName()).toBe('Home');
  });

  it('lists the visits', async () => {
    await renderGame(FINISHED_GAME);

    await pressButton('Visit history');

    expect(screen.getByLabelText('Alex, D20, 40, won the leg')).toBeTruthy();
  });
});
