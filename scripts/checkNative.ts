/** Checks what can be checked of the phone builds without Xcode or the Android SDK. Needs ktlint on PATH. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { checkAutolinking } from './native/checkAutolinking';
import { checkBundle } from './native/checkBundle';
import { checkModules } from './native/checkModules';
import { checkAndroidProject, checkIosProject } from './native/checkProjects';
import { checkKotlinSyntax, checkSwiftSyntax } from './native/checkSyntax';

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'check-native-'));

/** Each check returns the problems that it found. */
const checks: Record<string, () => string[]> = {
  'Swift syntax': checkSwiftSyntax,
  'Kotlin syntax and style': checkKotlinSyntax,
  'iOS project': checkIosProject,
  'Android project': checkAndroidProject,
  'Codegen and TurboModules': () => checkModules(outputDirectory),
  Autolinking: checkAutolinking,
  'iOS release bundle': () => checkBundle('ios', outputDirectory),
  'Android release bundle': () => checkBundle('android', outputDirectory),
};

function runCheck(check: () => string[]): string[] {
  try {
    return check();
  } catch (error) {
    return [error instanceof Error ? error.message : String(error)];
  }
}

for (const [name, check] of Object.entries(checks)) {
  const problems = runCheck(check);
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.log(`     ${problem}`);
    process.exitCode = 1;
  }
}
fs.rmSync(outputDirectory, { recursive: true });
