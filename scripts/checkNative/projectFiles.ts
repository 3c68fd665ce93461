import fs from 'node:fs';
import path from 'node:path';

const GENERATED_DIRECTORY_NAMES = ['Pods', 'build', 'DerivedData', 'xcuserdata'];

/**
 * Returns paths relative to `projectRoot`. A directory with one of `extensions`, such as an asset
 * catalog, counts as a file.
 */
export function listProjectFiles(
  projectRoot: string,
  directory: string,
  extensions: string[],
): string[] {
  const entries = fs.readdirSync(path.join(projectRoot, directory), { withFileTypes: true });
  return entries.flatMap(entry => {
    const entryPath = `${directory}/${entry.name}`;
    if (extensions.includes(path.extname(entry.name))) {
      return [entryPath];
    }
    return entry.isDirectory() && !GENERATED_DIRECTORY_NAMES.includes(entry.name)
      ? listProjectFiles(projectRoot, entryPath, extensions)
      : [];
  });
}

export function readProjectFile(projectRoot: string, filePath: string): string {
  return fs.readFileSync(path.join(projectRoot, filePath), 'utf8');
}

export function readProjectFiles(
  projectRoot: string,
  directory: string,
  extensions: string[],
): string[] {
  return listProjectFiles(projectRoot, directory, extensions).map(filePath =>
    readProjectFile(projectRoot, filePath),
  );
}
