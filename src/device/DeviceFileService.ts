import RNFS from 'react-native-fs';
import { zip } from 'react-native-zip-archive';
import type { DirectoryEntry, FileService } from '../services/FileService';
import { getBundledAssetPath } from './bundledAssets';
import { cacheResult } from './cacheResult';

// Hermes provides these, but React Native's types omit them.
declare function atob(base64: string): string;
declare function btoa(binary: string): string;

/** Android has no such flag; its manifest excludes everything from backup. */
const EXCLUDE_FROM_BACKUP = { NSURLIsExcludedFromBackupKey: true };

// react-native-fs converts UTF-8 one character at a time in JavaScript, which blocks
// the interface on a large pose file. These two use only Hermes's built-in functions.
function encodeText(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}

function decodeText(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}

export class DeviceFileService implements FileService {
  // Subdirectories, because the system and libraries keep their own files in the parents.
  readonly dataDirectory = `${RNFS.DocumentDirectoryPath}/throwprint`;
  readonly cacheDirectory = `${RNFS.CachesDirectoryPath}/throwprint`;

  readonly getSampleVideoPath = cacheResult(() =>
    getBundledAssetPath('sample/sample_round.mp4'),
  );

  private readonly createRootDirectories = cacheResult(async () => {
    await RNFS.mkdir(this.dataDirectory, EXCLUDE_FROM_BACKUP);
    await RNFS.mkdir(this.cacheDirectory);
  });

  getUri(path: string): string {
    return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
  }

  async getFreeBytes(): Promise<number> {
    return (await RNFS.getFSInfo()).freeSpace;
  }

  exists(path: string): Promise<boolean> {
    return RNFS.exists(path);
  }

  async makeDirectory(path: string): Promise<void> {
    await this.createRootDirectories();
    await RNFS.mkdir(path, EXCLUDE_FROM_BACKUP);
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    await this.createRootDirectories();
    const items = await RNFS.readDir(path);
    return items.map(({ name, size }) => ({ name, sizeBytes: size }));
  }

  async remove(path: string): Promise<void> {
    // `unlink` rejects for a missing path, and on Android it resolves when a deletion fails.
    const [result] = await Promise.allSettled([RNFS.unlink(path)]);
    if (await RNFS.exists(path)) {
      throw result.status === 'rejected'
        ? result.reason
        : new Error(`Could not remove ${path}`);
    }
  }

  async readText(path: string): Promise<string> {
    return decodeText(await this.readBase64(path));
  }

  async writeText(path: string, text: string): Promise<void> {
    await this.writeBase64(path, encodeText(text));
  }

  readBase64(path: string): Promise<string> {
    return RNFS.readFile(path, 'base64');
  }

  async writeBase64(path: string, base64: string): Promise<void> {
    await this.createRootDirectories();
    await RNFS.writeFile(path, base64, 'base64');
  }

  async createZip(sourceDirectory: string, outputPath: string): Promise<void> {
    await zip(sourceDirectory, outputPath);
  }
}
