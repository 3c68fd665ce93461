import { findMatches, listIosFiles } from './iosFiles';
import { readStringArray } from './propertyLists';
import { readXcodeProject } from './xcodeProject';

const ENTITLEMENT_KEY = 'com.apple.security.application-groups';
const APP_GROUP_LITERAL_PATTERN = /(?<=")group\.[\w.-]+(?=")/g;

export function findAppGroupProblems(projectRoot: string): string[] {
  const swiftPaths = listIosFiles(projectRoot, ['.swift']);
  const appGroups = findMatches(projectRoot, swiftPaths, APP_GROUP_LITERAL_PATTERN);
  const [appGroup] = appGroups;
  if (appGroup === undefined || appGroups.length > 1) {
    return [`Expected one App Group in the Swift sources, found [${appGroups.join(', ')}]`];
  }

  return readXcodeProject(projectRoot)
    .targets.flatMap(target => target.entitlementsPaths)
    .filter(filePath => !readStringArray(projectRoot, filePath, ENTITLEMENT_KEY).includes(appGroup))
    .map(filePath => `${filePath} does not contain App Group ${appGroup}`);
}
