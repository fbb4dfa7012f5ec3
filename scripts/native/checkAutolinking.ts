import fs from 'node:fs';
import { REACT_NATIVE_CLI, readText, runCommand } from './support';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<string, unknown> }>;
}

function hasNativeCode(packageName: string): boolean {
  return (
    packageName !== 'react-native' &&
    fs
      .readdirSync(`node_modules/${packageName}`)
      .some(name => name.endsWith('.podspec'))
  );
}

/** Every dependency with native code must be linked on both platforms. */
export function checkAutolinking(): string[] {
  const config: CliConfig = JSON.parse(
    runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']),
  );
  const { dependencies } = JSON.parse(readText('package.json'));
  return Object.keys(dependencies)
    .filter(hasNativeCode)
    .flatMap(name =>
      ['ios', 'android']
        .filter(platform => !config.dependencies[name]?.platforms[platform])
        .map(platform => `${name} is not linked on ${platform}`),
    );
}
