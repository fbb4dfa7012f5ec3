import type { ZodType } from 'zod';
import type { StorageService } from '../services/StorageService';

/** A kind of stored value. Each record is JSON under the key `<name>:<id>`. */
export interface RecordType<Value> {
  name: string;
  schema: ZodType<Value>;
}

/** The id of a record type that has one record. */
export const SINGLETON_ID = 'current';

/** A record that fails validation is moved to `damaged:<key>:<epoch ms>`. */
const DAMAGED_KEY_PREFIX = 'damaged:';

export function getRecordKey(type: RecordType<unknown>, id: string): string {
  return `${type.name}:${id}`;
}

/** Returns one entry for `setMany`. Throws when `value` could not be read back. */
export function encodeRecord<Value>(
  type: RecordType<Value>,
  id: string,
  value: Value,
): Record<string, string> {
  return { [getRecordKey(type, id)]: JSON.stringify(type.schema.parse(value)) };
}

/** Returns the ids of the records of `type` among `keys`, including those that were moved aside. */
export function listRecordIds(
  type: RecordType<unknown>,
  keys: string[],
): string[] {
  const prefix = getRecordKey(type, '');
  return keys
    .map(key =>
      key.startsWith(DAMAGED_KEY_PREFIX)
        ? key.slice(DAMAGED_KEY_PREFIX.length, key.lastIndexOf(':'))
        : key,
    )
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

/** Copies before it removes, so an interruption loses nothing. */
export async function moveDamagedRecord(
  storage: StorageService,
  key: string,
  json: string,
): Promise<void> {
  await storage.setMany({
    [`${DAMAGED_KEY_PREFIX}${key}:${Date.now()}`]: json,
  });
  await storage.removeMany([key]);
}

/** The stored text of each record that failed validation, by key. */
export type DamagedEntries = Map<string, string>;

/** Reads the records of `type` among `keys`, and adds the invalid ones to `damagedEntries`. */
export async function readRecords<Value>(
  storage: StorageService,
  type: RecordType<Value>,
  keys: string[],
  damagedEntries: DamagedEntries,
): Promise<Value[]> {
  const prefix = getRecordKey(type, '');
  const entries = await storage.getMany(
    keys.filter(key => key.startsWith(prefix)),
  );
  const records: Value[] = [];
  for (const [key, json] of Object.entries(entries)) {
    if (json === null) {
      continue;
    }
    try {
      // Immer traverses every object that enters the state, unless it is frozen.
      records.push(Object.freeze(type.schema.parse(JSON.parse(json))));
    } catch {
      damagedEntries.set(key, json);
    }
  }
  return records;
}

/** Returns null for a missing record, and for a damaged one, which it moves aside. */
export async function readRecord<Value>(
  storage: StorageService,
  type: RecordType<Value>,
  id: string,
): Promise<Value | null> {
  const damagedEntries: DamagedEntries = new Map();
  const keys = [getRecordKey(type, id)];
  const records = await readRecords(storage, type, keys, damagedEntries);
  // On a full disk the record stays where it is, until the next read.
  await Promise.allSettled(
    [...damagedEntries].map(([key, json]) =>
      moveDamagedRecord(storage, key, json),
    ),
  );
  return records[0] ?? null;
}
