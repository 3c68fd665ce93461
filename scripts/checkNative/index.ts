import path from 'node:path';

import { androidChecks } from './android';
import { crossPlatformChecks } from './crossPlatform';
import { iosChecks } from './ios';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

for (const check of [...androidChecks, ...iosChecks, ...crossPlatformChecks]) {
  const problems = check.findProblems(PROJECT_ROOT);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${check.name}`);
  for (const problem of problems) {
    console.log(`  ${problem}`);
    process.exitCode = 1;
  }
}
