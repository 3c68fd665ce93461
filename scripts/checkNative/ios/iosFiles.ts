import fs from 'node:fs';
import path from 'node:path';

const GENERATED_DIRECTORY_NAMES = ['Pods', 'build', 'DerivedData', 'xcuserdata'];

/**
 * Returns paths relative to `projectRoot`. A directory with one of `extensions`, such as an asset
 * catalog, counts as a file.
 */
export function listIosFiles(
  projectRoot: string,
  extensions: string[],
  directory = 'ios',
): string[] {
  const entries = fs.readdirSync(path.join(projectRoot, directory), { withFileTypes: true });
  return entries.flatMap(entry => {
    const entryPath = `${directory}/${entry.name}`;
    if (extensions.includes(path.extname(entry.name))) {
      return [entryPath];
    }
    return entry.isDirectory() && !GENERATED_DIRECTORY_NAMES.includes(entry.name)
      ? listIosFiles(projectRoot, extensions, entryPath)
      : [];
  });
}

export function readProjectFile(projectRoot: string, filePath: string): string {
  return fs.readFileSync(path.join(projectRoot, filePath), 'utf8');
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
