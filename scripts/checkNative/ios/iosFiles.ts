import fs from 'node:fs';
import path from 'node:path';

import { listProjectFiles, readProjectFile } from '../projectFiles';

export function listIosFiles(
  projectRoot: string,
  extensions: string[],
  directory = 'ios',
): string[] {
  return listProjectFiles(projectRoot, directory, extensions);
}

export function hasProjectFile(projectRoot: string, filePath: string): boolean {
  return fs.existsSync(path.join(projectRoot, filePath));
}

/** Returns each distinct match of the global `pattern` in those of `filePaths` that exist. */
export function findMatches(projectRoot: string, filePaths: string[], pattern: RegExp): string[] {
  const matches = filePaths
    .filter(filePath => hasProjectFile(projectRoot, filePath))
    .flatMap(filePath => readProjectFile(projectRoot, filePath).match(pattern) ?? []);
  return [...new Set(matches)];
}
