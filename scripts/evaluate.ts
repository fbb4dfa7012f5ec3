/** Prints the accuracy table that docs/accuracy.md describes. Exits with 1 on a missed target and 2 on an error. */
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { evaluateFootage, evaluateVariants } from './evaluation/footageRows';
import { createJobRunner } from './evaluation/jobRunner';
import { readManifest } from './evaluation/manifest';
import {
  evaluateFaults,
  evaluateGrouping,
  evaluateIdenticalThrows,
  evaluatePoorConditions,
  evaluateSeededRounds,
} from './evaluation/renderedRows';
import type {
  Check,
  EvaluationContext,
  RowEvaluator,
} from './evaluation/types';

/** The rows with the longest jobs are first, so that all processes finish at about the same time. */
const ROW_EVALUATORS: Record<string, RowEvaluator> = {
  grouping: evaluateGrouping,
  identical: evaluateIdenticalThrows,
  seeded: evaluateSeededRounds,
  conditions: evaluatePoorConditions,
  faults: evaluateFaults,
  footage: evaluateFootage,
  variants: evaluateVariants,
};
const ROW_NAMES = Object.keys(ROW_EVALUATORS);
const CLIP_ROW_NAMES = ['footage', 'variants'];
const USAGE = `Usage: npm run evaluate -- [directory with manifest.json] [--full] [--seed <text>] [--verbose] [--jobs <count>] [--only ${ROW_NAMES.join('|')}]...`;

interface Options {
  rowNames: string[];
  isVerbose: boolean;
  context: EvaluationContext;
}

function parseOptions(): Options {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      full: { type: 'boolean', default: false },
      seed: { type: 'string', default: '' },
      verbose: { type: 'boolean', default: false },
      jobs: { type: 'string', default: `${availableParallelism()}` },
      only: { type: 'string', multiple: true },
    },
  });
  const clips = positionals.flatMap(directory =>
    readManifest(path.resolve(process.env.INIT_CWD ?? '', directory)),
  );
  const availableRowNames = ROW_NAMES.filter(
    name => clips.length > 0 || !CLIP_ROW_NAMES.includes(name),
  );
  const rowNames = values.only ?? availableRowNames;
  const unavailableRowName = rowNames.find(
    name => !availableRowNames.includes(name),
  );
  if (unavailableRowName !== undefined) {
    throw new Error(
      `Row "${unavailableRowName}" is unknown or needs a directory.\n${USAGE}`,
    );
  }
  const processCount = Number(values.jobs);
  if (!Number.isInteger(processCount) || processCount < 1) {
    throw new Error(`--jobs must be a positive integer, not "${values.jobs}".`);
  }
  return {
    rowNames,
    isVerbose: values.verbose,
    context: {
      isFullSet: values.full,
      seed: values.seed,
      clips,
      runJob: createJobRunner(processCount),
    },
  };
}

function printTable(checks: (Check & { rowName: string })[]): void {
  const lines = [
    ['Row', 'Case', 'Measured', 'Target', 'Result'],
    ...checks.map(({ rowName, name, measured, target, isPassed }) => [
      rowName,
      name,
      measured,
      target,
      isPassed ? 'pass' : 'MISS',
    ]),
  ];
  const widths = lines[0].map((_, column) =>
    Math.max(...lines.map(cells => cells[column].length)),
  );
  for (const cells of lines) {
    console.log(
      cells
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd(),
    );
  }
}

async function evaluateAccuracy(): Promise<void> {
  const { rowNames, isVerbose, context } = parseOptions();
  const rows = await Promise.all(
    rowNames.map(async rowName => {
      const { checks, details } = await ROW_EVALUATORS[rowName](context);
      console.log(
        `Finished ${rowName} after ${Math.round(process.uptime())} s`,
      );
      if (isVerbose) {
        console.log(`${details.join('\n')}\n`);
      }
      return checks.map(check => ({ ...check, rowName }));
    }),
  );
  const checks = rows.flat();
  const missCount = checks.filter(({ isPassed }) => !isPassed).length;
  console.log();
  printTable(checks);
  if (context.clips.length === 0) {
    console.log('\nNo directory was given, so no real clips were evaluated.');
  }
  console.log(`\n${checks.length - missCount} passed, ${missCount} failed`);
  process.exitCode = missCount > 0 ? 1 : 0;
}

evaluateAccuracy().catch((error: Error) => {
  console.error(error.message);
  process.exit(2);
});
