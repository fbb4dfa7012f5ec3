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
export const DAMAGED_KEY_PREFIX = 'damaged:';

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

async function moveDamagedRecord(
  storage: StorageService,
  key: string,
  json: string,
): Promise<void> {
  await storage.setMany({
    [`${DAMAGED_KEY_PREFIX}${key}:${Date.now()}`]: json,
  });
  await storage.removeMany([key]);
}

/**
 * Reads the records of `type` among `keys`. A damaged record is moved aside
 * and left out, so that no later write replaces it.
 */
export async function readRecords<Value>(
  storage: StorageService,
  type: RecordType<Value>,
  keys: string[],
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
      records.push(type.schema.parse(JSON.parse(json)));
    } catch {
      await moveDamagedRecord(storage, key, json);
    }
  }
  return records;
}

export async function readRecord<Value>(
  storage: StorageService,
  type: RecordType<Value>,
  id: string,
): Promise<Value | null> {
  const records = await readRecords(storage, type, [getRecordKey(type, id)]);
  return records[0] ?? null;
}
