import type { Entitlement } from '../../src/services/PurchaseService';
import {
  RECORDINGS_DIRECTORY,
  resolveDataPath,
} from '../../src/storage/recordingFiles';
import { createEntitlement } from '../FakePurchaseService';
import { createGames } from '../scenarios/createGames';
import { createHistory } from '../scenarios/createHistory';
import { seedStorage } from '../scenarios/seedStorage';
import type { PreviewServices } from './createPreviewServices';

/** `freshInstall` has no profile. Rounds have the ids `round-1` (oldest) to `round-<roundCount>`. */
export const SEEDS = {
  freshInstall: null,
  noRounds: { roundCount: 0, dayCount: 0 },
  oneRound: { roundCount: 1, dayCount: 0 },
  twoRounds: { roundCount: 2, dayCount: 0 },
  oneWeek: { roundCount: 21, dayCount: 6 },
  fortyDays: { roundCount: 90, dayCount: 40 },
  oneYear: { roundCount: 600, dayCount: 365 },
  fiveThousandRounds: { roundCount: 5000, dayCount: 900 },
};

/** Query parameters that replace the stored data once. */
export interface SeedParameters {
  seed: keyof typeof SEEDS;
  plan?: NonNullable<Entitlement['source']>;
  autoTrimsUsed?: number;
}

const VIDEO_COUNT = 3;
const ROUNDS_PER_GAME = 5;

/** Applies the page's `SeedParameters`, and removes them so that a reload keeps the data. */
export async function applySeedParameters(
  services: PreviewServices,
): Promise<void> {
  const url = new URL(location.href);
  const { seed, plan, autoTrimsUsed } = Object.fromEntries(
    url.searchParams,
  ) as Partial<SeedParameters>;
  if (seed === undefined) {
    return;
  }
  if (!Object.hasOwn(SEEDS, seed)) {
    throw new Error(
      `Query parameter seed is "${seed}"; expected one of ${Object.keys(SEEDS).join(', ')}.`,
    );
  }
  const { storage, files, purchases } = services;
  await storage.removeMany(await storage.getAllKeys());
  await files.remove(resolveDataPath(files, RECORDINGS_DIRECTORY));
  purchases.setPlan(plan ?? null);

  const historySize = SEEDS[seed];
  if (historySize) {
    await seedStorage(services, {
      preferences: { focus: 'droppingElbow' },
      subscription: {
        ...createEntitlement(plan ?? null),
        autoTrimsUsed: Number(autoTrimsUsed ?? 0),
      },
      rounds: createHistory({ ...historySize, nowMs: Date.now() }),
      videoCount: VIDEO_COUNT,
      games: createGames({
        gameCount: Math.floor(historySize.roundCount / ROUNDS_PER_GAME),
        nowMs: Date.now(),
      }),
    });
  }
  ['seed', 'plan', 'autoTrimsUsed'].forEach(name =>
    url.searchParams.delete(name),
  );
  history.replaceState(null, '', url);
}
