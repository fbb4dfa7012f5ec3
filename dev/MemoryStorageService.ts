import type { StorageService } from '../src/services/StorageService';

export class MemoryStorageService implements StorageService {
  readonly entries: Map<string, string>;

  constructor(initialEntries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(initialEntries));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    for (const [key, value] of Object.entries(entries)) {
      this.entries.set(key, value);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.entries.delete(key));
  }
}
