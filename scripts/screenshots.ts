import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...filters] = process.argv.slice(2);
if (!outputDirectory) {
  console.error(
    'Usage: npm run screenshots -- <output directory> [gallery file filter]',
  );
  process.exit(2);
}

const { status } = spawnSync(
  'playwright',
  ['test', ...filters, '--project=gallery'],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: path.resolve(outputDirectory),
    },
  },
);
process.exit(status ?? 1);
