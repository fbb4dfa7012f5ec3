import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { TaskQueue } from '../analysis/TaskQueue';
import type { StorageService } from '../services/StorageService';

/** Each key is one SQL variable, and SQLite allows 999 of them up to Android 11. */
const MAX_BATCH_KEY_COUNT = 900;

/** Each value under this prefix is a JSON array of keys that are still to be removed. */
const JOURNAL_KEY_PREFIX = 'removalJournal/';

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let index = 0; index < keys.length; index += MAX_BATCH_KEY_COUNT) {
    batches.push(keys.slice(index, index + MAX_BATCH_KEY_COUNT));
  }
  return batches;
}

export class DeviceStorageService implements StorageService {
  private readonly database = createAsyncStorage('throwprint');
  private readonly queue = new TaskQueue();
  /** True at launch, because the previous launch can have ended during a removal. */
  private mayHaveJournal = true;

  getAllKeys(): Promise<string[]> {
    return this.enqueue(() => this.database.getAllKeys());
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.enqueue(async () => {
      const values: Record<string, string | null> = {};
      for (const batch of splitIntoBatches(keys)) {
        Object.assign(values, await this.database.getMany(batch));
      }
      return values;
    });
  }

  /** Never split, so it stays atomic: up to Android 11, more than 999 entries reject and write nothing. */
  setMany(entries: Record<string, string>): Promise<void> {
    return this.enqueue(() => this.database.setMany(entries));
  }

  /** A removal that needs several transactions first commits its keys to a journal, in one. */
  removeMany(keys: string[]): Promise<void> {
    return this.enqueue(async () => {
      if (keys.length <= MAX_BATCH_KEY_COUNT) {
        await this.database.removeMany(keys);
        return;
      }
      const journalEntries = splitIntoBatches(keys).map((batch, index) => [
        `${JOURNAL_KEY_PREFIX}${index}`,
        JSON.stringify(batch),
      ]);
      await this.database.setMany(Object.fromEntries(journalEntries));
      this.mayHaveJournal = true;
      await this.applyJournal();
    });
  }

  /** Runs operations one at a time, so none sees half of a removal. */
  private enqueue<T>(operation: () => Promise<T>): Promise<T> {
    return this.queue.runTask(async () => {
      await this.applyJournal();
      return operation();
    });
  }

  private async applyJournal(): Promise<void> {
    if (!this.mayHaveJournal) {
      return;
    }
    for (const key of await this.database.getAllKeys()) {
      if (key.startsWith(JOURNAL_KEY_PREFIX)) {
        const json = await this.database.getItem(key);
        const batch: string[] = JSON.parse(json ?? '[]');
        await this.database.removeMany([...batch, key]);
      }
    }
    this.mayHaveJournal = false;
  }
}
