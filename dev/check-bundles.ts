import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { MEGABYTE } from '@yonkoma/domain/common/limits';

const MAX_HERMES_BUNDLE_BYTES = 10 * MEGABYTE;

/** Source maps name files from the project's root, or relative to `server/dist`. */
const UNSHIPPED_SOURCE = /^(\/|(\.\.\/)*)(dev|test|bench)\/|^(?!.*node_modules).*\.test\.tsx?$/;

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((path) =>
    join(directory, path),
  );
}

function findProblems(directory: string): string[] {
  const paths = listFiles(directory);
  const mapPaths = paths.filter((path) => path.endsWith('.map'));
  const problems = mapPaths.length === 0 ? [`no source map found (directory=${directory})`] : [];
  for (const mapPath of mapPaths) {
    const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
    for (const source of sources.filter((path) => UNSHIPPED_SOURCE.test(path))) {
      problems.push(`bundle holds an unshipped file (mapPath=${mapPath}, source=${source})`);
    }
  }
  for (const bundlePath of paths.filter((path) => path.endsWith('.hbc'))) {
    const { size } = statSync(bundlePath);
    console.log(`${bundlePath}: ${(size / MEGABYTE).toFixed(1)} MB`);
    if (size >= MAX_HERMES_BUNDLE_BYTES) {
      problems.push(
        `bundle must be under ${MAX_HERMES_BUNDLE_BYTES} bytes (bundlePath=${bundlePath})`,
      );
    }
  }
  return problems;
}

const problems = process.argv.slice(2).flatMap(findProblems);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
