export interface DirectoryEntry {
  name: string;
  sizeBytes: number;
}

/** All paths are absolute and have no `file://` prefix. */
export interface FileService {
  /** Persistent and excluded from backup. The path can change between launches, so store paths relative to it. */
  readonly dataDirectory: string;
  /** The system may empty it. Shared files must be inside it. */
  readonly cacheDirectory: string;
  /** Returns a readable path for the bundled `assets/sample/sample_round.mp4`. */
  getSampleVideoPath(): Promise<string>;
  /** Returns the URI that an `Image` component loads the file from. */
  getUri(path: string): string;
  getFreeBytes(): Promise<number>;
  exists(path: string): Promise<boolean>;
  /** Creates missing parents too. An existing directory is not an error. */
  makeDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Archives the contents of `sourceDirectory` at the root of a ZIP file. */
  createZip(sourceDirectory: string, outputPath: string): Promise<void>;
}
