import type { Page } from '@playwright/test';
import { createGames } from '../../dev/scenarios/createGames';
import { captureState } from '../support/captureState';
import {
  openApp,
  openScreen,
  openTab,
  pressButton,
  test,
} from '../support/fixtures';
import {
  createStoredGame,
  enterDarts,
  openAppWithGames,
} from '../support/scorer';

const TWO_PLAYERS = ['Alex', 'Sam'];
const AWKWARD_NAMES = [
  'Alexandria-Wilhelmin',
  'Alexandria-Wilhelmin',
  '',
  '🎯 Jo',
];
const CRICKET_ENTRIES =
  'T20 T20 19 T20 D18 18 D19 T17 17 T18 T18 25 16 D16 15 T17';
const CLOCK_ENTRIES = '1 2 Miss 1 Miss Miss 3 4 5 2 3 Miss 6';

const MATCH = createStoredGame(
  'match',
  { type: '501', players: TWO_PLAYERS, legCount: 3 },
  '180/3 60/3 140/3 45/3 141/3 100/3 40/1 140/3 100/3 97/3 140/3 60/3 160/3 40/3 20',
);

async function openGame(page: Page, gameId: string) {
  await openScreen(page, 'Game', { gameId });
}

test('the Scorer tab', async ({ page }) => {
  await openApp(page, { seed: 'noRounds' });
  await openTab(page, 'Scorer');
  await captureState(page, 'scorer-empty');
  await pressButton(page, 'New game');
  await captureState(page, 'new-game-first');

  const games = createGames({ gameCount: 12, nowMs: Date.now() - 3_600_000 });
  await openAppWithGames(page, [...games, MATCH]);
  await openTab(page, 'Scorer');
  await captureState(page, 'scorer-games');
  await pressButton(page, 'Delete game');
  await captureState(page, 'scorer-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'New game');
  await page.getByRole('radio', { name: '3', exact: true }).click();
  await captureState(page, 'new-game-remembered', { isTall: true });
});

test('x01', async ({ page }) => {
  await openAppWithGames(page, [MATCH]);
  await openGame(page, MATCH.id);
  await page.getByRole('switch', { name: 'Treble' }).click();
  await captureState(page, 'x01-checkout');
  await pressButton(page, 'T20');
  await enterDarts(page, 'T20');
  await captureState(page, 'x01-bust');
  await pressButton(page, 'Visit history');
  await captureState(page, 'x01-history');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: 'Visit total' }).click();
  await enterDarts(page, '1 7 9');
  await captureState(page, 'x01-impossible-total');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Check out 164');
  await pressButton(page, 'No double, bust');
  await pressButton(page, 'Score 85');
  await pressButton(page, 'No score');
  await captureState(page, 'x01-total-pad');
  await pressButton(page, 'Check out 16');
  await captureState(page, 'x01-checkout-question');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'No score');
  await pressButton(page, 'Check out 164');
  await pressButton(page, 'Yes, checked out');
  await captureState(page, 'x01-leg-result');
});

test('every game with one to four players', async ({ page }) => {
  const games = (
    [
      ['501', ['Alex'], 1, ''],
      ['301', ['Alex', 'Sam', 'Jo'], 5, '100/3 45/3 60/3 81/3 T20'],
      ['501', AWKWARD_NAMES, 7, '100/3 45/3 60/3 81/3 180/3 T20 5 1'],
      ['cricket', ['Alex'], 1, CRICKET_ENTRIES],
      ['cricket', TWO_PLAYERS, 3, CRICKET_ENTRIES],
      ['cricket', AWKWARD_NAMES, 3, CRICKET_ENTRIES],
      ['cricket', ['Alex', 'Sam', 'Jo'], 1, CRICKET_ENTRIES],
      ['atc', TWO_PLAYERS, 1, CLOCK_ENTRIES],
      ['atc', AWKWARD_NAMES, 3, CLOCK_ENTRIES],
    ] as const
  ).map(([type, players, legCount, entries]) =>
    createStoredGame(
      `game-${type}-${players.length}-players`,
      { type, players: [...players], legCount },
      entries,
    ),
  );
  await openAppWithGames(page, games);
  for (const { id } of games) {
    await openGame(page, id);
    await captureState(page, id);
  }
  await openGame(page, games[0].id);
  await pressButton(page, 'Visit history');
  await captureState(page, 'game-history-empty');
});

test('summaries', async ({ page }) => {
  const games = createGames({ gameCount: 4, nowMs: Date.now() });
  await openAppWithGames(page, games);
  for (const { id, type } of games) {
    await openScreen(page, 'GameSummary', { gameId: id });
    await captureState(page, `summary-${type}`, { isTall: true });
  }
});

test('a score that is not saved', async ({ page }) => {
  await openAppWithGames(page, [MATCH]);
  await openGame(page, MATCH.id);
  await page.evaluate(() => {
    window.preview.services.storage.setMany = () =>
      Promise.reject(new Error('Disk full'));
  });
  await enterDarts(page, '20');
  await captureState(page, 'x01-not-saved');
});

test('unavailable games', async ({ page }) => {
  await openAppWithGames(page, [{ ...MATCH, entries: 'T21' }]);
  await openGame(page, MATCH.id);
  await captureState(page, 'game-damaged');
  await openGame(page, 'deleted');
  await captureState(page, 'game-deleted');
});
