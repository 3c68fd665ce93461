import { parse } from '@bacons/xcode/json';

import { readProjectFile } from '../projectFiles';
import { findMatches, hasProjectFile, listIosFiles } from './iosFiles';
import { PBXPROJ_PATH, readXcodeProject } from './xcodeProject';

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

export function findProjectReferenceProblems(projectRoot: string): string[] {
  let definedIds: string[];
  try {
    definedIds = Object.keys(parse(readProjectFile(projectRoot, PBXPROJ_PATH)).objects ?? {});
  } catch (error) {
    return [`${PBXPROJ_PATH}: ${String(error)}`];
  }
  return [...findDanglingIds(projectRoot, definedIds), ...findMissingFiles(projectRoot)];
}

function findDanglingIds(projectRoot: string, definedIds: string[]): string[] {
  return [PBXPROJ_PATH, ...listIosFiles(projectRoot, ['.xcscheme'])].flatMap(filePath =>
    findMatches(projectRoot, [filePath], OBJECT_ID_PATTERN)
      .filter(id => !definedIds.includes(id))
      .map(id => `${filePath}: object ${id} is not defined`),
  );
}

function findMissingFiles(projectRoot: string): string[] {
  const { filePaths, targets } = readXcodeProject(projectRoot);
  const settingPaths = targets.flatMap(target => [
    ...target.infoPlistPaths,
    ...target.entitlementsPaths,
  ]);
  return [...new Set([...filePaths, ...settingPaths])]
    .filter(filePath => !filePath.startsWith('ios/Pods/') && !hasProjectFile(projectRoot, filePath))
    .map(filePath => `${filePath} is referenced by the Xcode project but does not exist`);
}
