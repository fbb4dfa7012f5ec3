import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/pressControl';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  renderApp,
  restartApp,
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
  skipTapGuard,
} from '../support/scorerScreens';
import { setFontScale } from '../support/setFontScale';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

describe('the dart pad', () => {
  it('applies a multiplier to one dart only', async () => {
    await renderGame(createTestGame('501'));

    await pressControl('switch', 'Treble');
    await pressButton('T20');
    await pressButton('20');

    expect(screen.getByLabelText('Alex: 421, to throw')).toBeTruthy();
  });

  it('refuses a treble bull', async () => {
    await renderGame(createTestGame('cricket'));

    await pressControl('switch', 'Treble');

    expect(screen.getByRole('button', { name: '25' })).toBeDisabled();
  });

  it('says when the darts left have no finish', async () => {
    await renderGame(throwDarts(createGameAt(121), '20'));

    await pressButton('Miss');

    expect(screen.getByText('No finish with 1 dart')).toBeTruthy();
  });

  it('keeps the score and tells the player when a write fails', async () => {
    const { storage } = await renderGame(createTestGame('501'));
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
    jest.spyOn(console, 'warn').mockImplementation();

    await pressButton('20');

    expect(screen.getByText('The score was not changed')).toBeTruthy();
    expect(screen.getByLabelText('Alex: 501, to throw')).toBeTruthy();
  });
});

describe('the visit total pad', () => {
  it('enters typed digits', async () => {
    await renderGame(createGameAt(301));

    for (const name of ['9', '5', 'Delete digit', '7', 'Enter']) {
      await pressButton(name);
    }

    expect(screen.getByLabelText('Alex: 204, to throw')).toBeTruthy();
  });

  it('refuses an impossible total', async () => {
    await renderGame(createGameAt(301));

    await pressRapidly(['1', '7', '9']);

    expect(screen.getByText('Not a possible score')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Enter' })).toBeDisabled();
  });

  it('offers only the dart counts that can finish', async () => {
    await renderGame(createGameAt(100));

    await pressButton('Score 100');

    expect(screen.getAllByRole('button', { name: /^\d darts?$/ })).toHaveLength(
      2,
    );
  });

  it('does not ask for a dart count that is forced', async () => {
    await renderGame(createGameAt(140));

    await pressButton('Score 140');

    expect(screen.getByText('Did 140 end on a double?')).toBeTruthy();
  });

  it('busts a finishing total that had no double', async () => {
    await renderGame(createGameAt(60));
    await pressButton('Score 60');
    await skipTapGuard();

    await pressButton('No double, bust');

    expect(screen.getByLabelText(/^Last visit.*Bust, score 60/)).toBeTruthy();
  });

  it('asks about a finish that follows a rapid tap', async () => {
    await renderGame(createGameAt(160));

    await pressRapidly(['Score 100', 'Score 60']);

    expect(screen.getByText('How many darts for 60?')).toBeTruthy();
  });

  it('drops the checkout question when the pad is switched', async () => {
    await renderGame(createGameAt(60));
    await pressButton('Score 60');

    await pressControl('radio', 'Dart by dart');
    await pressControl('radio', 'Visit total');

    expect(screen.queryByText('How many darts for 60?')).toBeNull();
  });

  it('waits for the end of a visit that began dart by dart', async () => {
    await renderGame(throwDarts(createTestGame('501'), '20 20'));
    await pressControl('radio', 'Visit total');

    await pressButton('20');

    expect(screen.getByRole('button', { name: 'Score 60' })).toBeTruthy();
  });
});

describe('with large text', () => {
  beforeEach(() => setFontScale(2));

  it('names a key by its treble, and shows only its number', async () => {
    await renderGame(createTestGame('501'));

    await pressControl('switch', 'Treble');

    expect(screen.getByRole('button', { name: 'T19' })).toHaveTextContent('19');
  });

  it('switches the pad from the header', async () => {
    await renderGame(createTestGame('501'));

    await pressButton('Enter visit totals');

    expect(screen.getByRole('button', { name: 'Score 180' })).toBeTruthy();
  });

  it('scores Cricket from the number pad', async () => {
    await renderGame(createTestGame('cricket'));

    await pressButton('17');

    expect(screen.getByLabelText('Alex, 17: 1 mark')).toBeTruthy();
  });
});

describe('a winning dart', () => {
  const gameOn50 = throwDarts(createGameAt(70, 2), '20');

  it('is stored once after a double tap', async () => {
    const services = await renderGame(gameOn50);

    await pressRapidly(['Bull', 'Bull']);

    const games = await readStoredGames(services);
    expect(games.map(game => game.entries)).toEqual([
      expect.stringMatching(/ 20 Bull$/),
    ]);
  });

  it('reports no failure after a double tap', async () => {
    await renderGame(gameOn50);

    await pressRapidly(['Bull', 'Bull']);

    expect(screen.queryByText('The score was not changed')).toBeNull();
  });

  it('does not repeat in the next leg after a double tap', async () => {
    const services = await renderGame(throwDarts(createGameAt(70, 2, 3), '20'));

    await pressRapidly(['Bull', 'Bull']);

    const [{ entries }] = await readStoredGames(services);
    expect(entries).toMatch(/ 20 Bull$/);
  });

  it('does not pass a second tap to the summary', async () => {
    await renderGame(gameOn50);
    await pressButton('Bull');

    await pressButton('Rematch');

    expect(getCurrentRouteName()).toBe('GameSummary');
  });

  it('can be undone from the summary', async () => {
    await renderGame(gameOn50);
    await pressButton('Bull');
    await skipTapGuard();

    await pressButton('Undo win');

    expect(screen.getByLabelText('Alex: 50, to throw')).toBeTruthy();
  });

  it('tells a solo player how many legs are left', async () => {
    await renderGame(throwDarts(createGameAt(70, 1, 3), '20'));

    await pressButton('Bull');

    expect(screen.getByText('2 legs to go.')).toBeTruthy();
  });

  it('shows the leg result again after an undo from the next leg', async () => {
    await renderGame(throwDarts(createGameAt(50, 2, 3), 'Bull'));
    await pressButton('Undo');

    await pressButton('Bull');

    expect(screen.getByText('Alex wins leg 1')).toBeTruthy();
  });
});

describe('the game screen', () => {
  it('advances Around the Clock once for each rapid hit', async () => {
    await renderGame(createTestGame('atc'));

    await pressRapidly(['Hit 1', 'Hit 1']);

    expect(screen.getByLabelText('Dartboard. The target is 3.')).toBeTruthy();
  });

  it('counts the closed numbers of a solo Cricket game', async () => {
    await renderGame(throwDarts(createTestGame('cricket'), 'T20 T19 D18'));

    expect(screen.getByLabelText('Alex: 2/7, to throw')).toBeTruthy();
  });

  it('keeps the display awake', async () => {
    const { system } = await renderGame(createTestGame('501'));

    expect(system.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it('explains a game that was deleted', async () => {
    await renderApp();

    await openScreen('Game', { gameId: 'deleted' });

    expect(screen.getByText('Game deleted')).toBeTruthy();
  });

  it('explains a game with damaged entries', async () => {
    const game = createTestGame('501');
    await renderAppWithGame(game, 'T21');

    await openScreen('Game', { gameId: game.id });

    expect(screen.getByText('This game can’t be opened')).toBeTruthy();
  });
});

describe('a game that is killed after dart 2', () => {
  beforeEach(async () => {
    const services = await renderGame(throwDarts(createGameAt(70, 2), '10'));
    await pressButton('20');
    await restartApp(services);
    await openScreen('Tabs', { screen: 'Scorer' });
    await pressButton('Resume');
    await skipTapGuard();
  });

  it('resumes with the same score and player', () => {
    expect(screen.getByLabelText('Alex: 40, to throw')).toBeTruthy();
  });

  it('resumes with one dart left', () => {
    expect(screen.queryAllByText(/^Dart \d$/)).toHaveLength(1);
  });

  it('resumes with the same suggestion', () => {
    expect(screen.getByLabelText('Checkout: D20')).toBeTruthy();
  });

  it('keeps its undo history', async () => {
    await pressRapidly(['Undo', 'Undo']);

    expect(screen.getByLabelText('Alex: 70, to throw')).toBeTruthy();
  });
});
