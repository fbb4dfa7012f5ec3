import { act, fireEvent, screen } from '@testing-library/react-native';
import { GUARD_DURATION_MS } from '../../components/scorer/TapGuard';
import type { Game } from '../../scorer/types';
import { encodeGame, GAME_RECORD } from '../../storage/gameRecords';
import { loadState } from '../../storage/loadState';
import { encodeRecord } from '../../storage/records';
import { createTestServices, type TestServices } from './createTestServices';
import { openScreen, renderApp } from './renderApp';

/** Requires Jest's fake timers. */
export async function skipTapGuard() {
  await act(async () => jest.advanceTimersByTime(GUARD_DURATION_MS));
}

/** `entries` replaces the game's stored entries, to damage them. */
export async function renderAppWithGame(game: Game, entries?: string) {
  const services = createTestServices();
  const storedGame = encodeGame(game, '2020-01-01T00:00:00.000Z');
  await services.storage.setMany(
    encodeRecord(GAME_RECORD, game.id, {
      ...storedGame,
      entries: entries ?? storedGame.entries,
    }),
  );
  return renderApp({ services });
}

/** A finished game opens its summary. */
export async function renderGame(game: Game) {
  const services = await renderAppWithGame(game);
  await openScreen('Game', { gameId: game.id });
  await skipTapGuard();
  return services;
}

/** Presses every button before the first write completes. */
export async function pressRapidly(names: string[]) {
  const buttons = names.map(name => screen.getByRole('button', { name }));
  await act(async () => buttons.forEach(button => fireEvent.press(button)));
}

export async function readStoredGames({ storage }: TestServices) {
  return (await loadState(storage)).games;
}
