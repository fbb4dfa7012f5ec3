import fs from 'node:fs';
import path from 'node:path';
import { STORE_PRODUCT_IDS } from '../../src/device/storeProducts';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  findFiles,
  IOS_SOURCE_DIRECTORY,
  readText,
} from './support';

/** The files that `getBundledAssetPath` is asked for. */
const BUNDLED_ASSET_PATHS = [
  'assets/models/movenet_thunder.onnx',
  'assets/models/movenet_lightning.onnx',
  'assets/sample/sample_round.mp4',
];

function findMissingFiles(filePaths: string[]): string[] {
  return filePaths
    .filter(filePath => !fs.existsSync(filePath))
    .map(filePath => `${filePath} does not exist`);
}

function findMissingText(filePath: string, expectedTexts: string[]): string[] {
  const text = readText(filePath);
  return expectedTexts
    .filter(expectedText => !text.includes(expectedText))
    .map(expectedText => `${filePath} lacks ${expectedText}`);
}

/** Follows a build phase's entries through their file references, to paths from the project root. */
function readBuildPhasePaths(project: string, phaseName: string): string[] {
  const readProperty = (objectId: string, name: string): string =>
    findCaptures(
      project,
      new RegExp(`${objectId} .* = \\{.* ${name} = "?([^ ;"]+)`, 'g'),
    )[0];
  const entryPattern = new RegExp(
    `(\\w{24}) /\\* .* in ${phaseName} \\*/,`,
    'g',
  );
  return findCaptures(project, entryPattern).map(buildFileId =>
    path.join(
      'ios',
      readProperty(readProperty(buildFileId, 'fileRef'), 'path'),
    ),
  );
}

export function checkIosProject(): string[] {
  const project = readText('ios/Throwprint.xcodeproj/project.pbxproj');
  const builtPaths = ['Sources', 'Resources'].flatMap(phaseName =>
    readBuildPhasePaths(project, phaseName),
  );
  const fontPaths = findFiles('assets/fonts', '.ttf');
  const expectedPaths = [
    ...['.swift', '.mm', '.xcassets', '.xcprivacy'].flatMap(suffix =>
      findFiles(IOS_SOURCE_DIRECTORY, suffix),
    ),
    ...new Set([...BUNDLED_ASSET_PATHS, ...fontPaths].map(path.dirname)),
  ];
  const imagePaths = findFiles(IOS_SOURCE_DIRECTORY, 'Contents.json').flatMap(
    filePath =>
      findCaptures(readText(filePath), /"filename" ?: "(.+)"/g).map(name =>
        path.join(path.dirname(filePath), name),
      ),
  );
  return [
    ...expectedPaths
      .filter(filePath => !builtPaths.includes(filePath))
      .map(filePath => `${filePath} is not in an Xcode build phase`),
    ...findMissingFiles([...builtPaths, ...imagePaths, ...BUNDLED_ASSET_PATHS]),
    ...findMissingText(
      `${IOS_SOURCE_DIRECTORY}/Info.plist`,
      fontPaths.map(fontPath => path.relative('assets', fontPath)),
    ),
    ...findMissingText(
      'ios/Throwprint.storekit',
      Object.values(STORE_PRODUCT_IDS),
    ),
  ];
}

/** Returns names such as `mipmap/ic_launcher` and `color/background`. */
function listAndroidResources(): string[] {
  const directory = `${ANDROID_SOURCE_DIRECTORY}/res`;
  return ['.xml', '.png']
    .flatMap(suffix => findFiles(directory, suffix))
    .flatMap(filePath => {
      const [type] = path.basename(path.dirname(filePath)).split('-');
      return type === 'values'
        ? [...readText(filePath).matchAll(/<(\w+) name="(\w+)"/g)].map(
            ([, valueType, name]) => `${valueType}/${name}`,
          )
        : [`${type}/${path.parse(filePath).name}`];
    });
}

export function checkAndroidProject(): string[] {
  const resources = listAndroidResources();
  const references = [
    // DeviceNotificationService names this icon.
    'drawable/ic_notification',
    ...findFiles(ANDROID_SOURCE_DIRECTORY, '.xml').flatMap(filePath =>
      findCaptures(readText(filePath), /@(\w+\/\w+)/g),
    ),
  ];
  const javaDirectory = `${ANDROID_SOURCE_DIRECTORY}/java`;
  return [
    ...references
      .filter(reference => !resources.includes(reference))
      .map(reference => `The resource @${reference} does not exist`),
    ...findFiles(javaDirectory, '.kt').flatMap(filePath => {
      const directory = path.relative(javaDirectory, path.dirname(filePath));
      const packageName = directory.replaceAll(path.sep, '.');
      return findMissingText(filePath, [`package ${packageName}\n`]);
    }),
    ...findMissingText('android/app/build.gradle', ['srcDir("../../assets")']),
    ...findMissingText('android/app/src/release/AndroidManifest.xml', [
      'android.permission.INTERNET" tools:node="remove"',
    ]),
  ];
}
