import fs from 'node:fs';
import path from 'node:path';
import fixture from '../storage/fixtures/schemaVersion1.json';
import { createTestServices, type TestServices } from './createTestServices';

export function writeFile(directory: string, relativePath: string, text = '') {
  const filePath = path.join(directory, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, text);
}

export function listRecordingFileNames({ files }: TestServices) {
  return fs.readdirSync(`${files.dataDirectory}/recordings`).sort();
}

/**
 * Creates services that hold the version 1 fixture: the recording `multi` with
 * two rounds, `single` with one, `noVideo` with one, and the pending `unsaved`.
 */
export function createFixtureServices() {
  const services = createTestServices();
  for (const [key, value] of Object.entries(fixture.records)) {
    services.storage.entries.set(key, JSON.stringify(value));
  }
  for (const [relativePath, content] of Object.entries(fixture.files)) {
    writeFile(
      services.files.dataDirectory,
      relativePath,
      JSON.stringify(content),
    );
  }
  return services;
}
