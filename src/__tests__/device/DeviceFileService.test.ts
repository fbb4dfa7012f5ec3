import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { DeviceFileService } from '../../device/DeviceFileService';

jest.mock('react-native-zip-archive', () => ({}));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  MainBundlePath: '/Throwprint.app',
  copyFileAssets: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const TEXT = 'Zoë 100% \u{1F3AF}';
const BASE64 = Buffer.from(TEXT).toString('base64');

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('DeviceFileService', () => {
  it('excludes the data directory from backup before the first write', async () => {
    const files = new DeviceFileService();
    RNFS.writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(
      files.writeText(`${files.dataDirectory}/a.json`, ''),
    ).rejects.toThrow();

    expect(RNFS.mkdir).toHaveBeenCalledWith(files.dataDirectory, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('writes text as UTF-8', async () => {
    await new DeviceFileService().writeText('/a.json', TEXT);

    expect(RNFS.writeFile).toHaveBeenCalledWith('/a.json', BASE64, 'base64');
  });

  it('reads text as UTF-8', async () => {
    RNFS.readFile.mockResolvedValue(BASE64);

    expect(await new DeviceFileService().readText('/a.json')).toBe(TEXT);
  });

  it('resolves when removing a missing path', async () => {
    RNFS.unlink.mockRejectedValue(new Error('ENOENT'));
    RNFS.exists.mockResolvedValue(false);

    await expect(new DeviceFileService().remove('/a')).resolves.toBeUndefined();
  });

  it('rejects when a removal resolves and leaves the file, as on Android', async () => {
    RNFS.exists.mockResolvedValue(true);

    await expect(new DeviceFileService().remove('/a')).rejects.toThrow(
      'Could not remove /a',
    );
  });

  it('escapes reserved characters in a URI', () => {
    expect(new DeviceFileService().getUri('/caches/Round #1?.mp4')).toBe(
      'file:///caches/Round%20%231%3F.mp4',
    );
  });

  it('reads the sample from the app bundle on iOS', async () => {
    expect(await new DeviceFileService().getSampleVideoPath()).toBe(
      '/Throwprint.app/sample/sample_round.mp4',
    );
  });

  it('copies the sample out of the APK once on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const files = new DeviceFileService();

    const [samplePath] = await Promise.all([
      files.getSampleVideoPath(),
      files.getSampleVideoPath(),
    ]);

    expect(RNFS.copyFileAssets.mock.calls).toEqual([
      ['sample/sample_round.mp4', samplePath],
    ]);
  });
});
