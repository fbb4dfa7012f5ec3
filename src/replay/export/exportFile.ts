import type { FileService } from '../../services/FileService';
import { VideoError } from '../../services/VideoService';
import { createDirectoryName } from '../frameFiles';

/** A receiving app can read a file after the share sheet closes, so this many earlier exports are kept. */
const KEPT_EXPORT_COUNT = 4;

export interface ExportTask {
  signal: AbortSignal;
  /** Receives a non-decreasing fraction from 0 to 1. */
  onProgress(fraction: number): void;
}

interface ExportPaths {
  outputPath: string;
  /** An empty directory for intermediate files. */
  workDirectory: string;
}

interface ExportFileRequest {
  fileName: string;
  /** The most disk space that the export uses at any time. */
  requiredBytes: number;
  signal: AbortSignal;
  write(paths: ExportPaths): Promise<void>;
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new VideoError('cancelled', 'The export was cancelled.');
  }
}

async function throwIfDiskFull(
  files: FileService,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new VideoError(
      'diskFull',
      `The export needs ${requiredBytes} bytes, and ${freeBytes} are free.`,
    );
  }
}

async function removeOldExports(
  files: FileService,
  rootDirectory: string,
): Promise<void> {
  await files.makeDirectory(rootDirectory);
  const names = (await files.listDirectory(rootDirectory))
    .map(entry => entry.name)
    .sort();
  for (const name of names.slice(0, -KEPT_EXPORT_COUNT)) {
    await files.remove(`${rootDirectory}/${name}`);
  }
}

/** Runs `write` and returns the file's path. Only that file remains, and nothing does after a failure. */
export async function createExportFile(
  files: FileService,
  { fileName, requiredBytes, signal, write }: ExportFileRequest,
): Promise<string> {
  const rootDirectory = `${files.cacheDirectory}/export`;
  await removeOldExports(files, rootDirectory);
  await throwIfDiskFull(files, requiredBytes);

  const directory = `${rootDirectory}/${createDirectoryName()}`;
  const paths = {
    outputPath: `${directory}/${fileName}`,
    workDirectory: `${directory}/work`,
  };
  try {
    await files.makeDirectory(paths.workDirectory);
    await write(paths);
    throwIfCancelled(signal);
  } catch (error) {
    await files.remove(directory);
    // FileService errors have no code, so a full disk is recognised by its free space.
    await throwIfDiskFull(files, requiredBytes);
    throw error;
  }
  await files.remove(paths.workDirectory);
  return paths.outputPath;
}
