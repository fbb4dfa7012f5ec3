import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

export const IOS_SOURCE_DIRECTORY = 'ios/Throwprint';
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
export const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

export function readText(filePath: string): string {
  return fs.readFileSync(filePath, 'utf8');
}

/** Returns the paths under `directory`, at any depth, that end in `suffix`. */
export function findFiles(directory: string, suffix: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(name => path.join(directory, name))
    .filter(filePath => filePath.endsWith(suffix));
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Returns the standard output. Throws with all output unless the command exits with 0. */
export function runCommand(command: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });
  if (error) {
    throw new Error(`Cannot run ${command}: ${error.message}`);
  }
  if (status !== 0) {
    throw new Error(`${command} exited with ${status}\n${stdout}${stderr}`);
  }
  return stdout;
}
