import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  test,
} from './support/fixtures';
import {
  createStoredGame,
  enterDarts,
  openAppWithGames,
} from './support/scorer';

async function startSoloGame(page: Page, gameName: RegExp) {
  await openApp(page, { seed: 'noRounds' });
  await openTab(page, 'Scorer');
  await pressButton(page, 'New game');
  await page.getByRole('radio', { name: gameName }).click();
  await page.getByRole('radio', { name: 'Solo' }).click();
  await page.getByRole('textbox', { name: 'Player 1' }).fill('Alex');
  await pressButton(page, 'Start game');
}

/** Resumes a 501 game. */
async function resumeGame(
  page: Page,
  entries: string,
  players = ['Alex', 'Sam'],
) {
  const game = createStoredGame(
    'game',
    { type: '501', players, legCount: 1 },
    entries,
  );
  await openAppWithGames(page, [game]);
  await openTab(page, 'Scorer');
  await pressButton(page, 'Resume');
}

function getGroup(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

const ENTRIES_TO_40 = '180/3 26/3 180/3 26/3 101/3 Miss Miss Miss';

test('acceptance 9: D20 is suggested on 40 and wins', async ({ page }) => {
  await resumeGame(page, ENTRIES_TO_40);
  await expect(page.getByLabel('Checkout: D20')).toContainText('D20');

  await enterDarts(page, 'D20');

  await expect(page.getByRole('heading', { name: 'Alex wins' })).toBeVisible();
});

test('acceptance 10: 18 on 10 is a bust', async ({ page }) => {
  await resumeGame(page, '180/3 26/3 180/3 26/3 131/3 Miss Miss Miss');

  await enterDarts(page, '18');

  await expect(getVisibleText(page, 'Bust')).toBeVisible();
  await expect(getGroup(page, 'Alex: 10')).toBeVisible();
});

test('a second tap where the pad was leaves the summary open', async ({
  page,
}) => {
  await resumeGame(page, '180/3 26/3 180/3 26/3 91/3 Miss Miss Miss');

  await getButton(page, 'Bull').dblclick({
    position: { x: 4, y: 20 },
    delay: 80,
  });

  await pressButton(page, 'Back');
  await expect(getButton(page, /^Alex beat Sam/)).toBeVisible();
});

test('the keys stay in position on a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await resumeGame(page, '180/3 26/3 140/3 Miss Miss Miss');
  await getButton(page, 'Miss').click({ trial: true });
  const expectedBox = await getButton(page, 'Miss').boundingBox();

  for (const dart of ['20', 'T20', 'T20', '1', '1', '1', 'T20']) {
    await enterDarts(page, dart);

    expect(await getButton(page, 'Miss').boundingBox()).toEqual(expectedBox);
  }
});

test('on a small screen the player to throw leads a scoreboard of three', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await resumeGame(page, '', ['Alex', 'Sam', 'Jo']);

  await enterDarts(page, '20 20 20');

  await expect(page.getByRole('group')).toHaveText([/^Sam/, /^Jo/, /^Alex/]);
});

test('501 is played dart by dart to its summary', async ({ page }) => {
  await startSoloGame(page, /^501/);

  await enterDarts(page, 'T20 T20 T20 T20 T20 T20 T20 T19 D12');

  await expect(getGroup(page, 'Three-dart average: Alex 167.0')).toBeVisible();
});

test('301 is played with visit totals to its summary', async ({ page }) => {
  await startSoloGame(page, /^301/);
  await page.getByRole('radio', { name: 'Visit total' }).click();

  for (const key of [
    'Score 180',
    '8',
    '1',
    'Enter',
    'Check out 40',
    '1 dart',
  ]) {
    await pressButton(page, key);
  }

  await expect(getGroup(page, 'Three-dart average: Alex 129.0')).toBeVisible();
});

test('Cricket is played to its summary', async ({ page }) => {
  await startSoloGame(page, /^Cricket/);

  await enterDarts(page, 'T20 T19 T18 T17 T16 T15 Miss 25 Bull');

  await expect(getGroup(page, 'Marks per round: Alex 7.00')).toBeVisible();
});

test('Around the Clock is played to its summary', async ({ page }) => {
  await startSoloGame(page, /^Around the Clock/);

  await enterDarts(page, 'Miss Miss Miss');
  for (let target = 1; target <= 20; target++) {
    await pressButton(page, `Hit ${target}`);
  }
  await pressButton(page, 'Hit Bull');

  await expect(getGroup(page, 'Hit rate: Alex 88%')).toBeVisible();
});
