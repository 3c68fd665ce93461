import path from 'node:path';

import { findCaptures } from '../findCaptures';
import { listProjectFiles, readProjectFile } from '../projectFiles';

export function findKotlinPackageProblems(projectRoot: string): string[] {
  return listProjectFiles(projectRoot, 'android/app/src', ['.kt']).flatMap(filePath => {
    const expectedPackage = path
      .dirname(filePath)
      .replace(/^.*?\/java\//, '')
      .replaceAll('/', '.');
    const [actualPackage] = findCaptures(
      readProjectFile(projectRoot, filePath),
      /^package (\S+)/gm,
    );
    return actualPackage === expectedPackage
      ? []
      : [`${filePath}: expected package ${expectedPackage}, found ${actualPackage}`];
  });
}
