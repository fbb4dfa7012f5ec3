import path from 'node:path';
import { REACT_NATIVE_CLI, readText, runCommand } from './support';

const TOOLING_PATH_PATTERN = /^(dev|e2e|scripts|src\/__tests__)\//;

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

/** Builds the release bundle, compiles it to Hermes bytecode and looks for tooling among its sources. */
export function checkBundle(
  platform: 'ios' | 'android',
  outputDirectory: string,
): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runCommand(process.execPath, [
    ...[REACT_NATIVE_CLI, 'bundle', '--platform', platform],
    ...['--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
    ...['--assets-dest', path.join(outputDirectory, `${platform}-assets`)],
  ]);
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`,
    ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
  );

  const sourceMap: { sources: string[] } = JSON.parse(
    readText(`${bundlePath}.map`),
  );
  const sources = sourceMap.sources.map(source => path.relative('.', source));
  if (!sources.includes('App.tsx')) {
    return ['App.tsx is not among the sources of the source map'];
  }
  return sources
    .filter(source => TOOLING_PATH_PATTERN.test(source))
    .map(source => `${source} is in the bundle`);
}
