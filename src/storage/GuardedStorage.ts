import type { StorageService } from '../services/StorageService';
import { moveDamagedRecord, type DamagedEntries } from './records';

/**
 * Keeps writes from replacing a damaged record. On a full disk the launch
 * cannot move such a record aside, so every later write moves it first.
 */
export class GuardedStorage implements StorageService {
  private damagedEntries: DamagedEntries = new Map();

  constructor(private readonly storage: StorageService) {}

  getAllKeys(): Promise<string[]> {
    return this.storage.getAllKeys();
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.storage.getMany(keys);
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    await this.moveDamagedRecords();
    await this.storage.setMany(entries);
  }

  async removeMany(keys: string[]): Promise<void> {
    await this.storage.removeMany(keys);
    keys.forEach(key => this.damagedEntries.delete(key));
  }

  /** Rejects when a record cannot be moved now. It is then moved before the next write. */
  quarantineRecords(damagedEntries: DamagedEntries): Promise<void> {
    this.damagedEntries = new Map(damagedEntries);
    return this.moveDamagedRecords();
  }

  private async moveDamagedRecords(): Promise<void> {
    for (const [key, json] of this.damagedEntries) {
      await moveDamagedRecord(this.storage, key, json);
      this.damagedEntries.delete(key);
    }
  }
}
