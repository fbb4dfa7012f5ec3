import type { StorageService } from '../services/StorageService';
import {
  BADGE_RECORD,
  PROGRAM_RECORD,
  type Badge,
  type Program,
} from './coachingRecords';
import { GAME_RECORD, type StoredGame } from './gameRecords';
import { readRecords, type DamagedEntries, type RecordType } from './records';
import {
  PENDING_RECORDING_RECORD,
  PROFILE_RECORD,
  RECORDING_RECORD,
  ROUND_RECORD,
  SUBSCRIPTION_RECORD,
} from './recordTypes';
import type {
  PendingRecording,
  Profile,
  Recording,
  Round,
  Subscription,
} from './schemas';
import { checkSchemaVersion } from './schemaVersion';

/** Everything that the app reads at launch. Arrays are in no particular order. */
export interface StoredState {
  profile: Profile | null;
  subscription: Subscription | null;
  recordings: Recording[];
  pendingRecordings: PendingRecording[];
  rounds: Round[];
  program: Program | null;
  badges: Badge[];
  games: StoredGame[];
}

export const EMPTY_STATE: StoredState = {
  profile: null,
  subscription: null,
  recordings: [],
  pendingRecordings: [],
  rounds: [],
  program: null,
  badges: [],
  games: [],
};

/** Changes no record. A damaged one is left out of the state and added to `damagedEntries`. */
export async function loadState(
  storage: StorageService,
  damagedEntries: DamagedEntries = new Map(),
): Promise<StoredState> {
  await checkSchemaVersion(storage);
  const keys = await storage.getAllKeys();
  const readAll = <Value>(type: RecordType<Value>): Promise<Value[]> =>
    readRecords(storage, type, keys, damagedEntries);
  return {
    profile: (await readAll(PROFILE_RECORD))[0] ?? null,
    subscription: (await readAll(SUBSCRIPTION_RECORD))[0] ?? null,
    recordings: await readAll(RECORDING_RECORD),
    pendingRecordings: await readAll(PENDING_RECORDING_RECORD),
    rounds: await readAll(ROUND_RECORD),
    program: (await readAll(PROGRAM_RECORD))[0] ?? null,
    badges: await readAll(BADGE_RECORD),
    games: await readAll(GAME_RECORD),
  };
}
