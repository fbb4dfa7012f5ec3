import type { Page } from '@playwright/test';
import { createGame } from '../../src/scorer/game';
import type { GameSetup } from '../../src/scorer/types';
import {
  decodeGame,
  encodeGame,
  GAME_RECORD,
  type StoredGame,
} from '../../src/storage/gameRecords';
import { encodeRecord } from '../../src/storage/records';
import { openApp, pressButton } from './fixtures';

/** `entries` are in the stored notation, such as "T20 D20 100/3". */
export function createStoredGame(id: string, setup: GameSetup, entries = '') {
  const updatedAt = new Date().toISOString();
  const emptyGame = encodeGame({ ...createGame(setup), id }, updatedAt);
  return encodeGame(decodeGame({ ...emptyGame, entries }), updatedAt);
}

export async function reloadApp(page: Page) {
  await page.reload();
  await page.waitForFunction(() => window.preview?.navigationRef.isReady());
}

export async function openAppWithGames(page: Page, games: StoredGame[]) {
  await openApp(page, { seed: 'noRounds' });
  await page.evaluate(
    entries => window.preview.services.storage.setMany(entries),
    Object.assign(
      {},
      ...games.map(game => encodeRecord(GAME_RECORD, game.id, game)),
    ),
  );
  await reloadApp(page);
}

/** Presses the keys for darts such as "T20 5 Miss". */
export async function enterDarts(page: Page, notations: string) {
  for (const notation of notations.split(' ')) {
    const multiplierName = { D: 'Double', T: 'Treble' }[notation[0]];
    if (multiplierName) {
      await page.getByRole('switch', { name: multiplierName }).click();
    }
    await pressButton(page, notation);
  }
}
