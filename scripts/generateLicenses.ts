/** Writes the notices that the Licences screen shows. Run `npm run licenses` after a dependency changes. */
import fs from 'node:fs';
import type { LicenseNotice } from '../src/components/settings/licenseNotices';
import { createLicenseText, readParagraphs } from './licenses/licenseText';
import { NATIVE_LIBRARIES } from './licenses/nativeLibraries';
import { readPackageNotices } from './licenses/packageNotices';

const OUTPUT_PATH = 'assets/licenses.json';

/** From android/app/build.gradle. It is closed source, so it has no SPDX text. */
const PLAY_BILLING_NOTICE: LicenseNotice = {
  name: 'Google Play Billing Library',
  license: 'Android SDK License',
  text: 'The Android app takes payments through this library from Google. It is not open source, and is used under the Android Software Development Kit License: https://developer.android.com/studio/terms',
};

function readAssetNotices(): LicenseNotice[] {
  const modelNotice = readParagraphs('assets/models/NOTICE.md').replace(
    /^#.*\n+|`| \(\[.*?\]\(.*?\)\)/g,
    '',
  );
  return [
    {
      name: 'MoveNet pose models',
      license: 'Apache-2.0',
      text: `${modelNotice}\n\n${readParagraphs('assets/models/LICENSE.txt')}`,
    },
    {
      name: 'Barlow fonts',
      license: 'OFL-1.1',
      text: readParagraphs('assets/fonts/OFL.txt'),
    },
  ];
}

const nativeNotices = NATIVE_LIBRARIES.map(({ name, license, credits }) => ({
  name,
  license,
  text: createLicenseText(license, credits),
}));
const libraryNotices = [
  ...readPackageNotices(),
  ...nativeNotices,
  PLAY_BILLING_NOTICE,
].sort((first, second) => first.name.localeCompare(second.name, 'en'));
const notices = [...readAssetNotices(), ...libraryNotices];
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`Wrote ${notices.length} notices to ${OUTPUT_PATH}.`);
