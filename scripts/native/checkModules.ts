import path from 'node:path';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  findFiles,
  IOS_SOURCE_DIRECTORY,
  readText,
  runCommand,
} from './support';

const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

function readNamedFile(directory: string, fileName: string): string {
  const [filePath] = findFiles(directory, `${path.sep}${fileName}`);
  if (!filePath) {
    throw new Error(`${fileName} is not in ${directory}`);
  }
  return readText(filePath);
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

/** Turns `name(String id, double fps)` into `name(id:String,fps:Double)`. */
function convertToKotlinSignature(javaSignature: string): string {
  return removeWhitespace(
    javaSignature.replace(
      /(\w+) (\w+)/g,
      (_, type, name) => `${name}:${KOTLIN_TYPES[type] ?? type}`,
    ),
  );
}

function checkKotlinModule(name: string, outputDirectory: string): string[] {
  const spec = readNamedFile(outputDirectory, `Native${name}Spec.java`);
  const source = removeWhitespace(
    readNamedFile(ANDROID_SOURCE_DIRECTORY, `${name}Module.kt`),
  ).replaceAll(',)', ')');
  const problems = findCaptures(spec, /abstract \w+ (\w+\(.*\));/g)
    .map(convertToKotlinSignature)
    .filter(signature => !source.includes(`overridefun${signature}`))
    .map(signature => `${name}Module.kt lacks ${signature}`);
  const registry = readNamedFile(
    ANDROID_SOURCE_DIRECTORY,
    'ThrowprintPackage.kt',
  );
  if (!registry.includes(`Native${name}Spec.NAME to ::${name}Module`)) {
    problems.push(`ThrowprintPackage.kt does not register ${name}`);
  }
  return problems;
}

function checkObjcModule(name: string, outputDirectory: string): string[] {
  const header = readNamedFile(
    path.join(outputDirectory, 'ios'),
    'ThrowprintSpecs.h',
  );
  const [protocol] = findCaptures(
    header,
    new RegExp(`@protocol Native${name}Spec ([^@]*)@end`, 'g'),
  );
  const source = removeWhitespace(
    readNamedFile(IOS_SOURCE_DIRECTORY, `${name}Module.mm`),
  );
  const problems = findCaptures(protocol, /(- \([^;]*);/g)
    .map(removeWhitespace)
    .filter(signature => !source.includes(`${signature}{`))
    .map(signature => `${name}Module.mm lacks ${signature}`);
  const providers = readNamedFile(outputDirectory, 'RCTModuleProviders.mm');
  if (!providers.includes(`@"${name}": @"${name}Module"`)) {
    problems.push(`codegenConfig.ios.modulesProvider lacks ${name}`);
  }
  return problems;
}

/** Every message that Objective-C++ sends to a `_...Bridge` must match an `@objc` function in Swift. */
function checkSwiftSelectors(): string[] {
  const readSources = (suffix: string): string =>
    findFiles(IOS_SOURCE_DIRECTORY, suffix).map(readText).join('\n');
  const swiftSelectors = findCaptures(
    readSources('.swift'),
    /@objc public func ([^{]*)\{/g,
  ).map(declaration =>
    findCaptures(declaration, /(^\w+|(?<=,\s+)\w+(?=:))/g).join(':'),
  );
  return findCaptures(readSources('.mm'), /\[_\w+Bridge ([^;^]*)/g)
    .map(message => findCaptures(message, /(^\w+|\w+(?=:))/g).join(':'))
    .filter(selector => !swiftSelectors.includes(selector))
    .map(selector => `No Swift function has the selector ${selector}`);
}

/** Runs codegen, and compares each module on both platforms with the interface generated from its spec. */
export function checkModules(outputDirectory: string): string[] {
  for (const platform of ['android', 'ios']) {
    runCommand(process.execPath, [
      ...[CODEGEN_SCRIPT, '--path', '.', '--targetPlatform', platform],
      ...['--outputPath', path.join(outputDirectory, platform)],
    ]);
  }
  const moduleNames = findFiles('src/device/specs', '.ts').map(filePath =>
    path.basename(filePath, '.ts').replace(/^Native/, ''),
  );
  return [
    ...moduleNames.flatMap(name => checkKotlinModule(name, outputDirectory)),
    ...moduleNames.flatMap(name => checkObjcModule(name, outputDirectory)),
    ...checkSwiftSelectors(),
  ];
}
