import type { FileService } from '../services/FileService';

/** Removes the paths one at a time. A failure does not stop the rest, and rejects at the end. */
export async function removePaths(
  files: FileService,
  paths: string[],
): Promise<void> {
  const errors: unknown[] = [];
  for (const path of paths) {
    await files.remove(path).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Empties the cache directory, which holds only extracted frames and exports. */
export async function removeTemporaryFiles(files: FileService): Promise<void> {
  // On Android, "Clear cache" removes the directory while the app runs.
  await files.makeDirectory(files.cacheDirectory);
  const entries = await files.listDirectory(files.cacheDirectory);
  await removePaths(
    files,
    entries.map(({ name }) => `${files.cacheDirectory}/${name}`),
  );
}
