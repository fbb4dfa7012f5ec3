import type { StorageService } from '../services/StorageService';

const SCHEMA_VERSION = 1;
export const SCHEMA_VERSION_KEY = 'schemaVersion';

export class NewerSchemaError extends Error {
  constructor(storedVersion: string) {
    super(
      `Stored schema version ${storedVersion} is newer than the supported version ${SCHEMA_VERSION}.`,
    );
    this.name = 'NewerSchemaError';
  }
}

/** Marks new storage with the current version. Throws, without writing, when a later release wrote the data. */
export async function checkSchemaVersion(
  storage: StorageService,
): Promise<void> {
  const entries = await storage.getMany([SCHEMA_VERSION_KEY]);
  const storedVersion = entries[SCHEMA_VERSION_KEY];
  if (storedVersion === null) {
    await storage.setMany({ [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION) });
  } else if (Number(storedVersion) > SCHEMA_VERSION) {
    throw new NewerSchemaError(storedVersion);
  }
}
