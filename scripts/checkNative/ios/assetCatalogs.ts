import path from 'node:path';

import { findMatches, hasProjectFile, listIosFiles } from './iosFiles';
import { readXcodeProject, type XcodeTarget } from './xcodeProject';

const ASSET_EXTENSIONS = ['.appiconset', '.colorset', '.imageset'];
const IMAGE_FILE_NAME_PATTERN = /(?<="filename"\s*:\s*")[^"]+/g;
/** A named color or image in Swift or in a storyboard. A missing one fails only at run time. */
const ASSET_NAME_PATTERN = /(?<=(?:\b(?:Color|Image)\(|<(?:namedColor|image) name=)")[^"]+/g;

export function findAssetProblems(projectRoot: string): string[] {
  const assetPaths = listIosFiles(projectRoot, ASSET_EXTENSIONS);
  return [
    ...assetPaths.flatMap(assetPath => findMissingImages(projectRoot, assetPath)),
    ...readXcodeProject(projectRoot).targets.flatMap(target =>
      findMissingAssets(projectRoot, target, assetPaths),
    ),
  ];
}

function findMissingImages(projectRoot: string, assetPath: string): string[] {
  return findMatches(projectRoot, [`${assetPath}/Contents.json`], IMAGE_FILE_NAME_PATTERN)
    .filter(fileName => !hasProjectFile(projectRoot, `${assetPath}/${fileName}`))
    .map(fileName => `${assetPath} does not contain ${fileName}`);
}

function findMissingAssets(
  projectRoot: string,
  target: XcodeTarget,
  assetPaths: string[],
): string[] {
  const bundledNames = assetPaths
    .filter(assetPath => target.resourcePaths.some(catalog => assetPath.startsWith(`${catalog}/`)))
    .map(assetPath => path.parse(assetPath).name);
  const storyboardPaths = target.resourcePaths.filter(filePath => filePath.endsWith('.storyboard'));

  return findMatches(projectRoot, [...target.sourcePaths, ...storyboardPaths], ASSET_NAME_PATTERN)
    .filter(assetName => !bundledNames.includes(assetName))
    .map(assetName => `Target ${target.name} uses asset ${assetName} but does not bundle it`);
}
