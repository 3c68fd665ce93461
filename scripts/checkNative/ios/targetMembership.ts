import { findMatches, listIosFiles } from './iosFiles';
import { readXcodeProject, type XcodeTarget } from './xcodeProject';

const SOURCE_EXTENSIONS = ['.swift', '.m', '.mm'];
const RESOURCE_EXTENSIONS = ['.xcassets', '.xcprivacy', '.xcstrings', '.storyboard', '.js', '.ttf'];
const SHARED_DIRECTORY = 'ios/Shared';

const TOP_LEVEL_TYPE_PATTERN = /(?<=^(?:final )?(?:class|enum|struct|protocol) )\w+/gm;
/** A capitalized identifier that no comment marker precedes on its line. */
const TYPE_USE_PATTERN = /\b[A-Z]\w+(?<!\/\/.*)/g;

/** The directory `ios/<target name>` belongs to that target, and `ios/Shared` to its users. */
export function findTargetMembershipProblems(projectRoot: string): string[] {
  const { targets } = readXcodeProject(projectRoot);
  return [
    ...targets.flatMap(target => [
      ...findUnbuiltFiles(projectRoot, `ios/${target.name}`, [target]).map(
        filePath => `${filePath} is not in target ${target.name}`,
      ),
      ...findMissingSharedSources(projectRoot, target),
    ]),
    ...findUnbuiltFiles(projectRoot, SHARED_DIRECTORY, targets).map(
      filePath => `${filePath} is in no target`,
    ),
  ];
}

function findUnbuiltFiles(
  projectRoot: string,
  directory: string,
  targets: XcodeTarget[],
): string[] {
  return [
    ...listIosFiles(projectRoot, SOURCE_EXTENSIONS, directory).filter(
      filePath => !targets.some(target => target.sourcePaths.includes(filePath)),
    ),
    ...listIosFiles(projectRoot, RESOURCE_EXTENSIONS, directory).filter(
      filePath => !targets.some(target => target.resourcePaths.includes(filePath)),
    ),
  ];
}

function findMissingSharedSources(projectRoot: string, target: XcodeTarget): string[] {
  const usedTypeNames = findMatches(projectRoot, target.sourcePaths, TYPE_USE_PATTERN);
  return listIosFiles(projectRoot, ['.swift'], SHARED_DIRECTORY)
    .filter(filePath => !target.sourcePaths.includes(filePath))
    .flatMap(filePath =>
      findMatches(projectRoot, [filePath], TOP_LEVEL_TYPE_PATTERN)
        .filter(typeName => usedTypeNames.includes(typeName))
        .map(typeName => `Target ${target.name} uses ${typeName} but does not build ${filePath}`),
    );
}
