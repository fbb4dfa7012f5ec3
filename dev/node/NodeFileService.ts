import { zipSync } from 'fflate';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type {
  DirectoryEntry,
  FileService,
} from '../../src/services/FileService';

/** Relative to the project root, which is the working directory of every npm script. */
export const SAMPLE_VIDEO_PATH = path.resolve('assets/sample/sample_round.mp4');

/** A `FileService` whose data and cache directories are under `rootDirectory`. */
export class NodeFileService implements FileService {
  readonly dataDirectory: string;
  readonly cacheDirectory: string;

  constructor(rootDirectory: string) {
    this.dataDirectory = path.join(rootDirectory, 'data');
    this.cacheDirectory = path.join(rootDirectory, 'cache');
    fs.mkdirSync(this.dataDirectory, { recursive: true });
    fs.mkdirSync(this.cacheDirectory, { recursive: true });
  }

  async getSampleVideoPath(): Promise<string> {
    return SAMPLE_VIDEO_PATH;
  }

  getUri(filePath: string): string {
    return pathToFileURL(filePath).href;
  }

  async getFreeBytes(): Promise<number> {
    const { bavail, bsize } = await fs.promises.statfs(this.dataDirectory);
    return bavail * bsize;
  }

  async exists(filePath: string): Promise<boolean> {
    return fs.existsSync(filePath);
  }

  async makeDirectory(directory: string): Promise<void> {
    await fs.promises.mkdir(directory, { recursive: true });
  }

  async listDirectory(directory: string): Promise<DirectoryEntry[]> {
    return fs.readdirSync(directory).map(name => ({
      name,
      sizeBytes: fs.statSync(path.join(directory, name)).size,
    }));
  }

  remove(filePath: string): Promise<void> {
    return fs.promises.rm(filePath, { recursive: true, force: true });
  }

  readText(filePath: string): Promise<string> {
    return fs.promises.readFile(filePath, 'utf8');
  }

  writeText(filePath: string, text: string): Promise<void> {
    return fs.promises.writeFile(filePath, text);
  }

  readBase64(filePath: string): Promise<string> {
    return fs.promises.readFile(filePath, 'base64');
  }

  writeBase64(filePath: string, base64: string): Promise<void> {
    return fs.promises.writeFile(filePath, base64, 'base64');
  }

  async createZip(sourceDirectory: string, outputPath: string): Promise<void> {
    const entries = fs
      .readdirSync(sourceDirectory)
      .map(name => [name, fs.readFileSync(path.join(sourceDirectory, name))]);
    await fs.promises.writeFile(
      outputPath,
      zipSync(Object.fromEntries(entries)),
    );
  }
}
