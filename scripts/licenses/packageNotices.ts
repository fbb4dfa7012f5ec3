import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import type { LicenseNotice } from '../../src/components/settings/licenseNotices';
import { createLicenseText, readParagraphs } from './licenseText';

const BUNDLE_DIRECTORY = '.cache/licenses';

interface Manifest {
  name: string;
  version: string;
  license?: string;
  /** The older form of `license`. */
  licenses?: { type: string }[];
  author?: string | { name: string };
  repository?: string | { url: string };
}

/** Returns the directory of each package that has code in the release bundle for `platform`. */
function listBundledPackages(platform: string): string[] {
  const bundlePath = `${BUNDLE_DIRECTORY}/${platform}.js`;
  fs.mkdirSync(BUNDLE_DIRECTORY, { recursive: true });
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: 'inherit' },
  );
  const { sources }: { sources: string[] } = JSON.parse(
    fs.readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources.flatMap(
    source => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(source) ?? [],
  );
}

/** Builds the notice of an MIT package that is published without its licence file. */
function describeManifest(manifest: Manifest): string {
  const { name, license, author, repository } = manifest;
  if (license !== 'MIT') {
    throw new Error(
      `Package ${name} has license ${license} and no license file.`,
    );
  }
  const authorName = typeof author === 'object' ? author.name : author;
  const url = typeof repository === 'object' ? repository.url : repository;
  return createLicenseText(license, [
    ...(authorName ? [`Author: ${authorName.replace(/\s*[<(].*/, '')}`] : []),
    ...(url
      ? [`Source and copyright notice: ${url.replace(/^git\+/, '')}`]
      : []),
  ]);
}

function readPackageNotice(directory: string): LicenseNotice {
  const manifest: Manifest = JSON.parse(
    fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const texts = fs
    .readdirSync(directory)
    .filter(name => /^(licen[cs]e|notice|copying)/i.test(name))
    .map(name => readParagraphs(path.join(directory, name)));
  const license = manifest.license ?? manifest.licenses?.[0].type;
  if (license === undefined) {
    throw new Error(`Package ${manifest.name} declares no license.`);
  }
  return {
    name: manifest.name,
    version: manifest.version,
    license,
    text: texts.length > 0 ? texts.join('\n\n') : describeManifest(manifest),
  };
}

/** Returns the notice of every npm package that the app ships. */
export function readPackageNotices(): LicenseNotice[] {
  const directories = [
    // A direct dependency can ship native code without any JavaScript.
    ...Object.keys(packageJson.dependencies).map(
      name => `node_modules/${name}`,
    ),
    ...['android', 'ios'].flatMap(listBundledPackages),
  ];
  return [...new Set(directories.map(name => fs.realpathSync(name)))].map(
    readPackageNotice,
  );
}
