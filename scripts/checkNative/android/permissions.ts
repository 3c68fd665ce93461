import fs from 'node:fs';
import path from 'node:path';

import { findCaptures } from '../findCaptures';
import { readPackageJson } from '../packageJson';
import { readProjectFile } from '../projectFiles';
import { MANIFEST_PATH } from './androidPaths';

const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;
const LIBRARY_MANIFEST_NAMES = ['AndroidManifest.xml', 'AndroidManifestNew.xml'];

/** Requires the app's manifest to declare or remove each permission that a package merges in. */
export function findPermissionProblems(projectRoot: string): string[] {
  const listPermissions = (manifestPath: string): string[] =>
    findCaptures(readProjectFile(projectRoot, manifestPath), PERMISSION_PATTERN);
  const appPermissions = listPermissions(MANIFEST_PATH);

  return Object.keys(readPackageJson(projectRoot).dependencies).flatMap(packageName =>
    LIBRARY_MANIFEST_NAMES.map(name => `node_modules/${packageName}/android/src/main/${name}`)
      .filter(manifestPath => fs.existsSync(path.join(projectRoot, manifestPath)))
      .flatMap(listPermissions)
      .filter(permission => !appPermissions.includes(permission))
      .map(permission => `${MANIFEST_PATH}: declare or remove ${permission} of ${packageName}`),
  );
}
