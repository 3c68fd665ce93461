import { findCaptures } from '../findCaptures';
import { readProjectFile, readProjectFiles } from '../projectFiles';
import { APP_GRADLE_PATH, KOTLIN_DIRECTORY, MANIFEST_PATH } from './androidPaths';

/** A name that starts with a dot is relative to the namespace. Other names belong to libraries. */
export function findManifestClassProblems(projectRoot: string): string[] {
  const [namespace] = findCaptures(
    readProjectFile(projectRoot, APP_GRADLE_PATH),
    /namespace = "(.+)"/g,
  );
  const declaredClassNames = readProjectFiles(projectRoot, KOTLIN_DIRECTORY, ['.kt']).flatMap(
    listQualifiedClassNames,
  );
  return findCaptures(readProjectFile(projectRoot, MANIFEST_PATH), /android:name="(\.[\w.]+)"/g)
    .map(relativeName => `${namespace}${relativeName}`)
    .filter(className => !declaredClassNames.includes(className))
    .map(className => `${MANIFEST_PATH}: class ${className} does not exist`);
}

function listQualifiedClassNames(source: string): string[] {
  const [packageName] = findCaptures(source, /^package (\S+)/gm);
  return findCaptures(source, /^class (\w+)/gm).map(className => `${packageName}.${className}`);
}
