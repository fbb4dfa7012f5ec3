import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

/**
 * Returns a readable path for a file under the project's `assets` directory.
 * An Android asset is inside the APK, so each call copies it out. Callers cache
 * the path for one launch, which also replaces the copy after an app update.
 */
export async function getBundledAssetPath(assetPath: string): Promise<string> {
  if (Platform.OS === 'ios') {
    return `${RNFS.MainBundlePath}/${assetPath}`;
  }
  const outputDirectory = `${RNFS.DocumentDirectoryPath}/bundled`;
  const outputPath = `${outputDirectory}/${assetPath.replaceAll('/', '_')}`;
  await RNFS.mkdir(outputDirectory);
  await RNFS.copyFileAssets(assetPath, outputPath);
  return outputPath;
}
