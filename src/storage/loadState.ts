import type { StorageService } from '../services/StorageService';
import {
  BADGE_RECORD,
  PROGRAM_RECORD,
  type Badge,
  type Program,
} from './coachingRecords';
import { GAME_RECORD, type StoredGame } from './gameRecords';
import { readRecord, readRecords, SINGLETON_ID } from './records';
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

export async function loadState(storage: StorageService): Promise<StoredState> {
  await checkSchemaVersion(storage);
  const keys = await storage.getAllKeys();
  return {
    profile: await readRecord(storage, PROFILE_RECORD, SINGLETON_ID),
    subscription: await readRecord(storage, SUBSCRIPTION_RECORD, SINGLETON_ID),
    recordings: await readRecords(storage, RECORDING_RECORD, keys),
    pendingRecordings: await readRecords(
      storage,
      PENDING_RECORDING_RECORD,
      keys,
    ),
    rounds: await readRecords(storage, ROUND_RECORD, keys),
    program: await readRecord(storage, PROGRAM_RECORD, SINGLETON_ID),
    badges: await readRecords(storage, BADGE_RECORD, keys),
    games: await readRecords(storage, GAME_RECORD, keys),
  };
}
